import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Badge, type TextFieldProps } from '../../design-system';

export const BATCH_REFERENCE_FIELD: TextFieldProps = {
  label: 'Batch reference',
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: 120,
};

/** Nothing is shown for an empty reference. */
export function BatchBadge({
  batchReference,
}: {
  batchReference: string;
}): ReactNode {
  return batchReference ? (
    <Badge icon={Tag} label={`Batch ${batchReference}`} />
  ) : null;
}
