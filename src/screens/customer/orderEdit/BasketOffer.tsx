import type { ReactNode } from 'react';
import { Button, Card, Column, Text } from '../../../design-system';
import {
  type BasketContent,
  indexLines,
  type MergeMode,
} from '../../../domain/basketContent';
import { formatCount, formatQuantity } from '../../../domain/quantities';

interface BasketOfferProps {
  basket: BasketContent;
  order: BasketContent;
  onApply: (mode: MergeMode) => void;
}

/** Offers to apply the site's basket to the order that the site already has. */
export function BasketOffer({
  basket,
  order,
  onApply,
}: BasketOfferProps): ReactNode {
  const orderLines = indexLines(order.lines);
  const sharedCount = basket.lines.filter(line =>
    orderLines.has(line.productId),
  ).length;
  return (
    <Card isHighlighted gap="sm">
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Put your basket on this order?
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {basket.lines
            .map(line => `${formatQuantity(line.orderedQty)} × ${line.name}`)
            .join(' · ')}
        </Text>
      </Column>
      {sharedCount === 0 ? (
        <Button
          size="small"
          label="Add basket to order"
          onPress={() => onApply('sum')}
        />
      ) : (
        <>
          <Text variant="caption" color="warning">
            The order already has {formatCount(sharedCount, 'product')} from
            your basket.
          </Text>
          <Button
            size="small"
            label="Use basket quantities"
            onPress={() => onApply('overwrite')}
          />
          <Button
            size="small"
            variant="secondary"
            label="Add them on top"
            onPress={() => onApply('sum')}
          />
        </>
      )}
    </Card>
  );
}
