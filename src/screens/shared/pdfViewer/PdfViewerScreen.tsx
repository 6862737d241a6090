import type { ReactNode } from 'react';
import { PdfViewer } from '../../../components/documents/PdfViewer';
import type { ScreenProps } from '../../../navigation/routeParams';

export function PdfViewerScreen({
  route,
}: ScreenProps<'PdfViewer'>): ReactNode {
  return <PdfViewer {...route.params} />;
}
