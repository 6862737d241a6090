import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  type ButtonProps,
  Row,
  spacing,
  SummaryCard,
  Text,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { formatOrderTotal } from '../../orders/OrderSummaryRow';
import { usePaneLayout } from '../usePaneLayout';
import { usePricedBasket } from '../usePricedBasket';

function BasketBarContent({ action }: { action: ButtonProps }): ReactNode {
  const { isCompact } = usePaneLayout();
  const { basket, totals, catalogueQuery } = usePricedBasket();
  if (basket.lines.length === 0 || !catalogueQuery.currentData) {
    return null;
  }
  return (
    <SummaryCard padding="sm">
      <Row>
        <Text
          variant="labelMedium"
          color="onGradient"
          maxFontSizeMultiplier={1.4}
          fill
          style={styles.total}
        >
          <Text variant="label" color="onGradient" maxFontSizeMultiplier={1.4}>
            {formatCount(basket.lines.length, 'product')}
          </Text>
          {isCompact ? '\n' : ' · '}
          {formatOrderTotal(totals)}
        </Text>
        <Button variant="gold" size="small" {...action} />
      </Row>
    </SummaryCard>
  );
}

/** The running total that floats over the catalogue once the basket has a product. */
export const BasketBar = memo(BasketBarContent);

const styles = StyleSheet.create({ total: { paddingLeft: spacing.sm } });
