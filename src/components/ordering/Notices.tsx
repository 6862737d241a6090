import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '../../design-system';

export type Notice = ComponentProps<typeof Banner>;

export function Notices({ notices }: { notices: Notice[] }): ReactNode {
  return notices.map(notice => <Banner key={notice.message} {...notice} />);
}
