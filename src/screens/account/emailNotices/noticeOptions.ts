import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Truck from 'lucide-react-native/icons/truck';
import type { NoticeKind } from '../../../api/api.generated';
import type { IconComponent, Tone } from '../../../design-system';

interface NoticeOption {
  kind: NoticeKind;
  title: string;
  subtitle: string;
  icon: IconComponent;
  tone: Tone;
}

export const NOTICE_OPTIONS: NoticeOption[] = [
  {
    kind: 'order_confirmed',
    title: 'Order confirmed',
    subtitle: 'A copy of each new order',
    icon: CircleCheck,
    tone: 'green',
  },
  {
    kind: 'order_rescheduled',
    title: 'Delivery date changed',
    subtitle: 'If the supplier moves an order',
    icon: CalendarClock,
    tone: 'orange',
  },
  {
    kind: 'order_adjusted',
    title: 'Shortages and substitutions',
    subtitle: 'Changes made at approval',
    icon: ArrowLeftRight,
    tone: 'orange',
  },
  {
    kind: 'order_cancelled',
    title: 'Cancelled by the supplier',
    subtitle: 'With their reason',
    icon: CircleX,
    tone: 'red',
  },
  {
    kind: 'not_delivered',
    title: 'Not delivered',
    subtitle: 'If the driver couldn’t deliver',
    icon: Truck,
    tone: 'red',
  },
  {
    kind: 'invoice',
    title: 'Invoices',
    subtitle: 'The PDF, after each delivery',
    icon: FileText,
    tone: 'blue',
  },
  {
    kind: 'standing_order',
    title: 'Standing orders',
    subtitle: 'If one can’t be placed in full',
    icon: Repeat,
    tone: 'purple',
  },
];
