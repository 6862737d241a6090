import { memo, type ReactNode } from 'react';
import { Card, Divider, Text, ValueRow } from '../../../design-system';
import type { Totals } from '../../../domain/lineAmounts';
import { formatAmount, formatMoney } from '../../../domain/money';
import { useActiveContext } from '../../../hooks/useActiveContext';

interface BasketTotalsProps {
  totals: Totals;
  footnote: string | undefined;
}

function BasketTotalsContent({
  totals,
  footnote,
}: BasketTotalsProps): ReactNode {
  const { isVatRegistered } = useActiveContext().membership.supplier;
  return (
    <Card gap="sm">
      <ValueRow
        label="Subtotal"
        value={formatAmount(totals.netMinor, totals.isEstimate)}
      />
      {(isVatRegistered || totals.vatMinor > 0) && (
        <ValueRow label="VAT" value={formatMoney(totals.vatMinor)} />
      )}
      {footnote ? (
        <>
          <Divider />
          <Text variant="caption">{footnote}</Text>
        </>
      ) : null}
    </Card>
  );
}

export const BasketTotals = memo(BasketTotalsContent);
