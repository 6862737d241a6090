import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeliverySchedule } from '../../../api/api.generated';
import {
  Calendar,
  Card,
  Divider,
  radius,
  Row,
  spacing,
  Text,
  useColors,
} from '../../../design-system';
import { useToday } from '../../../hooks/useSupplierTime';
import { DAY_KINDS, findScheduledDay, getDayKind } from './dayKinds';

export interface DateSelectorProps {
  schedule: DeliverySchedule;
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

function Legend(): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden wrap justify="center" style={styles.legend}>
      {Object.values(DAY_KINDS).map(({ label, color }) => (
        <Row key={label} gap="xs" style={styles.legendItem}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text variant="small" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function ScheduleCalendar({
  schedule,
  selectedDate,
  onSelect,
}: DateSelectorProps): ReactNode {
  const today = useToday();
  return (
    <Card padding="sm" gap="sm">
      <Calendar
        today={today}
        value={selectedDate}
        onChange={onSelect}
        isDateEnabled={date => date >= today && date <= schedule.lastDate}
        getMarker={date => {
          const day = findScheduledDay(schedule, date);
          return day && getDayKind(schedule, day);
        }}
      />
      <Divider />
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { padding: spacing.xs },
  legendItem: { minWidth: '42%' },
  dot: { width: 7, height: 7, borderRadius: radius.full },
});
