import type { ReactNode } from 'react';
import type { CreditableLine } from '../../api/api.generated';
import { Column, Row, Text } from '../../design-system';
import { calculateCredit } from '../../domain/creditAmounts';
import { formatMoney } from '../../domain/money';
import { formatCount } from '../../domain/quantities';
import { QuantityStepper } from '../QuantityStepper';

interface CreditQuantityRowProps {
  line: CreditableLine;
  quantity: number;
  onChange: (quantity: number) => void;
}

/** A stepper up to the quantity that is left to credit, beside the value of the credit. */
export function CreditQuantityRow({
  line,
  quantity,
  onChange,
}: CreditQuantityRowProps): ReactNode {
  return (
    <Row>
      <QuantityStepper
        product={line}
        value={quantity}
        max={line.availableQty}
        onChange={onChange}
      />
      <Text
        variant="caption"
        fill
      >{`of ${formatCount(line.availableQty, line.unit)}`}</Text>
      <Column align="flex-end">
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {formatMoney(calculateCredit(line, quantity))}
        </Text>
        {line.vatRate > 0 && (
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            inc. VAT
          </Text>
        )}
      </Column>
    </Row>
  );
}
