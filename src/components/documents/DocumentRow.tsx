import type { ReactNode } from 'react';
import type { DocumentSummary, OrderDocument } from '../../api/api.generated';
import {
  Column,
  IconTile,
  ListRow,
  Text,
  useIsNarrow,
} from '../../design-system';
import { formatDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { useToday } from '../../hooks/useSupplierTime';
import { DOCUMENT_KINDS } from './documentKinds';

interface DocumentRowProps {
  document: OrderDocument & Partial<DocumentSummary>;
  /** Leaves out the issue date, for a row under a heading that dates it. */
  isDateHidden?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function DocumentRow({
  document: { kind, reference, issueDate, dueDate, totalMinor = null },
  isDateHidden,
  ...rowProps
}: DocumentRowProps): ReactNode {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const { label, icon, tone } = DOCUMENT_KINDS[kind];
  const isDateShown = issueDate !== undefined && !isDateHidden;
  const isIconShown = !isNarrow || !isDateShown;
  const subtitle = isDateShown
    ? `${reference} · ${formatDate(issueDate, today)}`
    : reference;
  const totalText = totalMinor === null ? undefined : formatMoney(totalMinor);
  const dueText =
    kind === 'invoice' && dueDate
      ? `Due ${formatDate(dueDate, today)}`
      : undefined;
  return (
    <ListRow
      leading={isIconShown && <IconTile icon={icon} tone={tone} />}
      title={label}
      subtitle={subtitle}
      accessibilityDetails={[totalText, dueText]}
      trailing={
        totalText ? (
          <Column align="flex-end">
            <Text
              variant="bodyStrong"
              color={kind === 'credit_note' ? 'success' : 'brand'}
              maxFontSizeMultiplier={1.4}
            >
              {totalText}
            </Text>
            {dueText ? (
              <Text variant="caption" maxFontSizeMultiplier={1.2}>
                {dueText}
              </Text>
            ) : null}
          </Column>
        ) : undefined
      }
      {...rowProps}
    />
  );
}
