import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import type { Run, RunOrder } from '../../../api/api.generated';
import {
  type IconComponent,
  IconTile,
  ListRow,
  RowGroup,
  Sheet,
} from '../../../design-system';
import { formatDestination } from '../../../domain/orderNames';
import { formatCount } from '../../../domain/quantities';

export interface SheetAction {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function createRunAction(
  prefix: string,
  run: Run,
  onSelect: (run: Run) => void,
): SheetAction {
  return {
    icon: Truck,
    title: `${prefix} ${run.name}`,
    subtitle: `${run.driverName ?? 'No driver yet'} · ${formatCount(run.stops.length, 'stop')}`,
    onPress: () => onSelect(run),
  };
}

interface OrderActionSheetProps {
  order: RunOrder;
  actions: SheetAction[];
  children?: ReactNode;
  onClose: () => void;
}

/** Lists `actions`, then a link to the order. Each closes the sheet. */
export function OrderActionSheet({
  order,
  actions,
  children,
  onClose,
}: OrderActionSheetProps): ReactNode {
  const navigation = useNavigation();
  const openAction: SheetAction = {
    icon: ReceiptText,
    title: `Open order ${order.number}`,
    onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }),
  };
  return (
    <Sheet title={formatDestination(order)} onClose={onClose}>
      {children}
      <RowGroup>
        {[...actions, openAction].map(
          ({ icon, isDestructive, onPress, ...text }) => (
            <ListRow
              key={text.title}
              leading={
                <IconTile
                  icon={icon}
                  tone={isDestructive ? 'danger' : 'brand'}
                  size={36}
                />
              }
              titleColor={isDestructive ? 'danger' : undefined}
              trailing={false}
              onPress={() => {
                onClose();
                onPress();
              }}
              {...text}
            />
          ),
        )}
      </RowGroup>
    </Sheet>
  );
}
