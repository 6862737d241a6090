import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useGetDeliveryScheduleQuery } from '../../../api/api.generated';
import { QueryView } from '../../../components/QueryView';
import {
  Header,
  ListDetailLayout,
  Screen,
  ScreenScroll,
  useSelection,
  useToast,
} from '../../../design-system';
import { ChangedDates } from './ChangedDates';
import { DateForm } from './DateForm';
import { PatternSummary } from './PatternSummary';
import { ScheduleCalendar } from './ScheduleCalendar';
import { WeeklyPatternForm } from './WeeklyPatternForm';

/** The selection is this id or a date. */
const PATTERN_ID = 'pattern';

export function DeliveryDaysScreen(): ReactNode {
  const query = useGetDeliveryScheduleQuery();
  const selection = useSelection();
  const showToast = useToast();
  const { selectedId, selectId } = selection;
  const selectedDate =
    selectedId === null || selectedId === PATTERN_ID ? undefined : selectedId;

  function closeDetail(message: string): void {
    showToast(message);
    selectId(null);
  }

  function renderDetail(id: string): ReactNode {
    const schedule = query.currentData;
    if (!schedule) {
      return null;
    }
    return id === PATTERN_ID ? (
      <WeeklyPatternForm schedule={schedule} onSaved={closeDetail} />
    ) : (
      <DateForm schedule={schedule} date={id} onSaved={closeDetail} />
    );
  }

  const list = (
    <Screen
      header={<Header title="Delivery days" subtitle="Cut-offs and holidays" />}
    >
      <QueryView query={query}>
        {schedule => (
          <ScreenScroll onRefresh={query.refetch}>
            <PatternSummary
              rules={schedule.weekdays}
              onChange={() => selectId(PATTERN_ID)}
            />
            <ScheduleCalendar
              schedule={schedule}
              selectedDate={selectedDate}
              onSelect={selectId}
            />
            <ChangedDates
              schedule={schedule}
              selectedDate={selectedDate}
              onSelect={selectId}
            />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );

  return (
    <ListDetailLayout
      selection={selection}
      list={list}
      renderDetail={renderDetail}
      placeholder={{
        icon: CalendarDays,
        title: 'Choose a date',
        message:
          'Close it for a holiday, open it as an extra day or change its cut-off.',
      }}
    />
  );
}
