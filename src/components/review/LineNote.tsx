import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../design-system';

/** A customer's note on one line. Nothing is shown for an empty note. */
export function LineNote({ note }: { note: string }): ReactNode {
  return note ? (
    <Row align="flex-start">
      <Icon icon={MessageSquareText} color="warning" size={18} />
      <Text variant="labelMedium" color="warning" fill>{`“${note}”`}</Text>
    </Row>
  ) : null;
}
