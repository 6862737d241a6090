import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import { formatCutoffRule, getDayCutoffRule } from './cutoffRules';
import { getDayKind } from './dayKinds';
import type { DateSelectorProps } from './ScheduleCalendar';

export function ChangedDates({
  schedule,
  selectedDate,
  onSelect,
}: DateSelectorProps): ReactNode {
  const today = useToday();
  const overrides = schedule.days.filter(day => day.isOverride);
  return (
    <>
      <SectionTitle title="Changed dates" />
      <RowGroup>
        {overrides.length === 0 && (
          <ListRow
            leading={<IconTile icon={CalendarDays} tone="neutral" />}
            title="None coming up"
            subtitle="Choose a date above to close it, open it or change its cut-off."
          />
        )}
        {overrides.map(day => {
          const { label, icon, tone } = getDayKind(schedule, day);
          return (
            <ListRow
              key={day.date}
              leading={<IconTile icon={icon} tone={tone} />}
              title={formatRelativeDate(day.date, today)}
              subtitle={
                day.open
                  ? `${label} · ${formatCutoffRule(getDayCutoffRule(day))}`
                  : label
              }
              isSelected={day.date === selectedDate}
              onPress={() => onSelect(day.date)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
