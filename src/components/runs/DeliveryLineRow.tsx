import type { ReactNode } from 'react';
import type { DriverLine } from '../../api/api.generated';
import { Badge, StackableRow } from '../../design-system';
import { formatCount } from '../../domain/quantities';
import { QuantityStepper } from '../QuantityStepper';
import { describeShortage } from './describeStops';

interface DeliveryLineRowProps {
  line: DriverLine;
  deliveredQty: number;
  onChange: (deliveredQty: number) => void;
}

export function DeliveryLineRow({
  line,
  deliveredQty,
  onChange,
}: DeliveryLineRowProps): ReactNode {
  const { name, unit, approvedQty } = line;
  const isShort = deliveredQty < approvedQty;
  return (
    <StackableRow
      title={name}
      subtitle={
        isShort ? undefined : `${formatCount(approvedQty, unit)} on the note`
      }
      trailing={
        <QuantityStepper
          product={line}
          value={deliveredQty}
          max={approvedQty}
          onChange={onChange}
        />
      }
    >
      {isShort && (
        <Badge
          tone="warning"
          label={describeShortage({ approvedQty, deliveredQty })}
        />
      )}
    </StackableRow>
  );
}
