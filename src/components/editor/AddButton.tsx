import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type ButtonProps, IconButton } from '../../design-system';

export function AddButton(
  props: Pick<ButtonProps, 'label' | 'onPress'>,
): ReactNode {
  return <IconButton icon={Plus} variant="primary" {...props} />;
}
