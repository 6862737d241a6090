import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Route from 'lucide-react-native/icons/route';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Order, OrderAction } from '../../../api/api.generated';
import type { ButtonProps } from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useAppSelector } from '../../../store/storeHooks';
import { DOCUMENT_KINDS } from '../../documents/documentKinds';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { useStartStandingOrder } from '../../standingOrders/useStartStandingOrder';
import { useCancelOrder } from '../useCancelOrder';
import { useTrackedRepeat } from '../useTrackedRepeat';
import {
  type ActionName,
  CUSTOMER_ACTION_LAYOUTS,
  STAFF_ACTION_LAYOUTS,
} from './orderActionLayout';
import { useReopenOrder } from './useReopenOrder';

export interface ActionControl extends ButtonProps {
  description?: string;
  isDestructive?: boolean;
}

interface OrderActions {
  barActions: ActionControl[];
  shortcutActions: ActionControl[];
  menuActions: ActionControl[];
  error: unknown;
  clearError: () => void;
}

export function useOrderActions(
  order: Order | undefined,
  isFromReview: boolean,
): OrderActions {
  const navigation = useNavigation();
  const isStaff = useActiveContext().membership.role === 'staff';
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const openDocument = useOpenDocument();
  const { repeatOrder, repeatingOrderId } = useTrackedRepeat();
  const startStandingOrder = useStartStandingOrder('order');
  const cancelOrder = useCancelOrder();
  const { reopenOrder, isReopening, ...errorState } = useReopenOrder();
  if (!order) {
    return {
      barActions: [],
      shortcutActions: [],
      menuActions: [],
      ...errorState,
    };
  }

  const orderId = order.id;
  const documentKind =
    order.status === 'delivered' ? 'invoice' : 'delivery_note';
  const document = order.documents.find(({ kind }) => kind === documentKind);
  const isDisabled = (action: OrderAction): boolean =>
    !isOnline || !order.allowedActions.includes(action);

  const controls: Record<ActionName, ActionControl> = {
    edit: {
      label: 'Change order',
      disabled: isDisabled('edit'),
      onPress: () => navigation.navigate('OrderEdit', { orderId }),
    },
    cancel: {
      label: 'Cancel order',
      icon: Ban,
      isDestructive: true,
      disabled: isDisabled('cancel'),
      onPress: () => cancelOrder(order),
    },
    approve: {
      label: 'Review',
      accessibilityLabel: 'Review this order',
      icon: ClipboardCheck,
      disabled: isDisabled('approve'),
      onPress: () =>
        isFromReview
          ? navigation.goBack()
          : navigation.navigate('OrderReview', { orderId }),
    },
    reopen: {
      label: 'Reopen',
      icon: Undo,
      isLoading: isReopening,
      disabled: isDisabled('reopen'),
      onPress: () => reopenOrder(order),
    },
    repeat: {
      label: 'Repeat',
      description: 'Start a new order with these products',
      icon: Repeat,
      isLoading: repeatingOrderId === orderId,
      disabled: isDisabled('repeat'),
      onPress: () => repeatOrder(orderId),
    },
    standingOrder: {
      label: 'Make this a standing order',
      description: 'Get these products every week',
      icon: CalendarSync,
      disabled: !isOnline,
      onPress: () => startStandingOrder(order),
    },
    runs: {
      label: 'Open this day’s runs',
      description:
        order.status === 'out_for_delivery'
          ? 'To change or cancel this order, first take it off its run'
          : 'Put this order on a run, or move it',
      icon: Route,
      onPress: () => navigation.navigate('Runs', { date: order.deliveryDate }),
    },
    document: {
      label: DOCUMENT_KINDS[documentKind].label,
      icon: FileText,
      disabled: !document,
      onPress: () => document && openDocument(document),
    },
    report: {
      label: isStaff ? 'Raise a credit' : 'Report a problem',
      description: 'For anything missing or damaged',
      icon: MessageSquareWarning,
      onPress: () => navigation.navigate('ReportProblem', { orderId }),
    },
  };
  const layouts = isStaff ? STAFF_ACTION_LAYOUTS : CUSTOMER_ACTION_LAYOUTS;
  const { bar, shortcuts = [], menu } = layouts[order.status];
  return {
    barActions: bar.map(name => controls[name]),
    shortcutActions: shortcuts.map(name => controls[name]),
    menuActions: menu.map(name => controls[name]),
    ...errorState,
  };
}
