import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StandingOrderOccurrence } from '../../../api/api.generated';
import { ORDER_STATUSES } from '../../../components/orders/orderStatuses';
import { describeOccurrenceProblem } from '../../../components/standingOrders/standingOrderText';
import {
  Badge,
  ListRow,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';

const NOT_PLACED = { label: 'Not placed', tone: 'warning' } as const;

function OccurrenceRow({
  occurrence,
}: {
  occurrence: StandingOrderOccurrence;
}): ReactNode {
  const navigation = useNavigation();
  const { order, outcome } = occurrence;
  const placedOrder = outcome === 'placed' ? order : null;
  // Staff may have moved the order since it was placed.
  const { deliveryDate } = placedOrder ?? occurrence;
  const title = formatRelativeDate(deliveryDate, useToday());
  const subtitle = placedOrder ? `Order ${placedOrder.number}` : undefined;
  const { label, tone } = placedOrder
    ? ORDER_STATUSES[placedOrder.status]
    : NOT_PLACED;
  const problem = describeOccurrenceProblem(occurrence);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityDetails={[problem, label]}
      trailing={<Badge label={label} tone={tone} />}
      onPress={
        order
          ? () => navigation.navigate('OrderDetail', { orderId: order.id })
          : undefined
      }
    >
      {problem ? (
        <Text variant="caption" color="warning">
          {problem}
        </Text>
      ) : null}
    </ListRow>
  );
}

interface OccurrenceListProps {
  title: string;
  occurrences: StandingOrderOccurrence[];
}

export function OccurrenceList({
  title,
  occurrences,
}: OccurrenceListProps): ReactNode {
  return (
    occurrences.length > 0 && (
      <>
        <SectionTitle title={title} />
        <RowGroup>
          {occurrences.map(occurrence => (
            <OccurrenceRow
              key={occurrence.deliveryDate}
              occurrence={occurrence}
            />
          ))}
        </RowGroup>
      </>
    )
  );
}
