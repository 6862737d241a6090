import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { StandingOrder } from '../../../api/api.generated';
import { describeSchedule } from '../../../components/standingOrders/standingOrderText';
import {
  Badge,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import { describePause, getStatusBadge } from './standingOrderStatus';
import { WeekdayStrip } from './WeekdayStrip';

interface StandingOrderCardProps {
  standingOrder: StandingOrder;
  isSelected: boolean;
  onPress: () => void;
}

export function StandingOrderCard({
  standingOrder,
  isSelected,
  onPress,
}: StandingOrderCardProps): ReactNode {
  const today = useToday();
  const { weekdays, lines, nextDeliveryDate } = standingOrder;
  const schedule = describeSchedule(weekdays);
  const status = getStatusBadge(standingOrder, today);
  const productNames = lines.map(line => line.name).join(' · ');
  const timing =
    describePause(standingOrder, today) ??
    (nextDeliveryDate
      ? `Next order is for ${formatDate(nextDeliveryDate, today)}`
      : 'No delivery date open');
  return (
    <Touchable
      label={`${schedule}, ${status.label}, ${productNames}, ${timing}`}
      onPress={onPress}
    >
      <Card isHighlighted={isSelected}>
        <Column gap="xs">
          <Row>
            <Text variant="heading" fill>
              {schedule}
            </Text>
            <Badge {...status} />
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {productNames}
          </Text>
        </Column>
        <WeekdayStrip weekdays={weekdays} surface="card" />
        <Row>
          <Text variant="labelMedium" color="brand" fill>
            {timing}
          </Text>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}
