import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DayLine } from '../../../api/api.generated';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import { ORDER_STATUSES } from '../../../components/orders/orderStatuses';
import { BatchBadge } from '../../../components/review/BatchBadge';
import { LineNote } from '../../../components/review/LineNote';
import type { WeightEntry } from '../../../components/weighing/useWeightEntry';
import { WeightInput } from '../../../components/weighing/WeightInput';
import {
  Row,
  StackableRow,
  Text,
  useIsLargeText,
} from '../../../design-system';
import { formatDestination } from '../../../domain/orderNames';
import {
  formatCount,
  formatWeight,
  isLooseGoods,
} from '../../../domain/quantities';

interface DayLineRowProps {
  line: DayLine;
  weights: WeightEntry;
}

/** A weight field while the line can be weighed, and otherwise a link to its order. */
export function DayLineRow({ line, weights }: DayLineRowProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const field = weights.fieldById.get(line.orderId);
  const title = formatDestination(line);
  const quantity = formatCount(line.quantity, line.unit);
  const annotations = (
    <>
      <LineNote note={line.note} />
      <BatchBadge batchReference={line.batchReference} />
    </>
  );
  if (field) {
    return (
      <StackableRow
        title={title}
        subtitle={`${quantity} · Order\u00a0${line.orderNumber}`}
        trailing={
          <Row style={isLargeText ? styles.stackedWeight : styles.weight}>
            <WeightInput
              field={field}
              state={weights.getInputState(field.id)}
              handlers={weights.handlers}
            />
          </Row>
        }
      >
        {annotations}
      </StackableRow>
    );
  }
  const amount =
    line.actualWeightKg && !isLooseGoods(line)
      ? `${quantity} · ${formatWeight(line.actualWeightKg)}`
      : quantity;
  return (
    <StackableRow
      title={title}
      subtitle={`Order ${line.orderNumber}`}
      accessibilityDetails={[
        line.note,
        line.batchReference && `Batch ${line.batchReference}`,
        amount,
        ORDER_STATUSES[line.orderStatus].label,
      ]}
      trailing={
        <>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {amount}
          </Text>
          <OrderStatusChip status={line.orderStatus} />
        </>
      }
      onPress={() =>
        navigation.navigate('OrderReview', { orderId: line.orderId })
      }
    >
      {annotations}
    </StackableRow>
  );
}

const styles = StyleSheet.create({
  weight: { width: 144 },
  stackedWeight: { width: '100%' },
});
