import type { ReactNode } from 'react';
import type { StandingOrderLine } from '../../../api/api.generated';
import {
  type BasketProduct,
  toBillableLine,
} from '../../../components/ordering/usePricedBasket';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { Badge, StackableRow, Text } from '../../../design-system';
import { calculateLineAmounts } from '../../../domain/lineAmounts';
import { formatAmount } from '../../../domain/money';
import { formatCount } from '../../../domain/quantities';

interface StandingLineRowProps {
  line: StandingOrderLine;
  /** Undefined when the product cannot be ordered at present. */
  product: BasketProduct | undefined;
}

export function StandingLineRow({
  line,
  product,
}: StandingLineRowProps): ReactNode {
  if (!product) {
    return (
      <StackableRow
        leading={
          <ProductThumbnail
            product={{ categoryIcon: 'other', photoStoragePath: null }}
          />
        }
        title={line.name}
        trailing={<Badge tone="danger" label="Unavailable" />}
      />
    );
  }
  const { lineTotalMinor, isEstimate } = calculateLineAmounts(
    toBillableLine(product, line),
  );
  return (
    <StackableRow
      leading={<ProductThumbnail product={product} />}
      title={line.name}
      subtitle={formatCount(line.orderedQty, product.unit)}
      trailing={
        <Text variant="label" color="brand">
          {formatAmount(lineTotalMinor, isEstimate)}
        </Text>
      }
    >
      {line.note ? <Text variant="caption">“{line.note}”</Text> : null}
    </StackableRow>
  );
}
