import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {
  DeliverySchedule,
  ScheduledDay,
} from '../../../api/api.generated';
import type { ColorName, IconComponent, Tone } from '../../../design-system';
import { findPatternRule } from './cutoffRules';

interface DayKind {
  label: string;
  icon: IconComponent;
  tone: Tone;
  /** The colour of the calendar's dot. */
  color: ColorName;
  isCrossedOut?: boolean;
}

export const DAY_KINDS = {
  usual: {
    label: 'Delivery day',
    icon: CalendarCheck,
    tone: 'success',
    color: 'successFill',
  },
  changedCutoff: {
    label: 'Changed cut-off',
    icon: CalendarClock,
    tone: 'warning',
    color: 'warningFill',
  },
  extra: {
    label: 'Extra day',
    icon: CalendarPlus,
    tone: 'purple',
    color: 'purple',
  },
  closed: {
    label: 'Closed',
    icon: CalendarX,
    tone: 'danger',
    color: 'danger',
    isCrossedOut: true,
  },
} satisfies Record<string, DayKind>;

export function getDayKind(
  schedule: DeliverySchedule,
  day: ScheduledDay,
): DayKind {
  if (!day.open) {
    return DAY_KINDS.closed;
  }
  if (!day.isOverride) {
    return DAY_KINDS.usual;
  }
  return findPatternRule(schedule, day.date)
    ? DAY_KINDS.changedCutoff
    : DAY_KINDS.extra;
}

export function findScheduledDay(
  schedule: DeliverySchedule,
  date: string,
): ScheduledDay | undefined {
  return schedule.days.find(day => day.date === date);
}
