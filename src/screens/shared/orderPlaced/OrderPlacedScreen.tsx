import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { formatOrderTotal } from '../../../components/orders/OrderSummaryRow';
import {
  ActionBar,
  Button,
  Column,
  createStylesHook,
  Icon,
  IconTile,
  ListRow,
  radius,
  RowGroup,
  Screen,
  ScreenScroll,
  SummaryCard,
  Text,
  useIsShort,
} from '../../../design-system';
import { formatDeadline } from '../../../domain/cutoff';
import { formatRelativeDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useToday } from '../../../hooks/useSupplierTime';
import type { ScreenProps } from '../../../navigation/routeParams';

export function OrderPlacedScreen({
  route,
}: ScreenProps<'OrderPlaced'>): ReactNode {
  const { order } = route.params;
  const navigation = useNavigation();
  const styles = useStyles();
  const isShort = useIsShort();
  const today = useToday();
  const { supplier } = useActiveContext().membership;
  const textAlign = isShort ? undefined : 'center';

  function showOrder(): void {
    navigation.dispatch(
      StackActions.replace('OrderDetail', { orderId: order.id }),
    );
  }

  return (
    <Screen
      footer={
        <ActionBar>
          <Button
            fill
            variant="secondary"
            label="View order"
            onPress={showOrder}
          />
          <Button fill label="Done" onPress={navigation.goBack} />
        </ActionBar>
      }
    >
      <ScreenScroll>
        <SummaryCard
          align="center"
          justify="center"
          padding={isShort ? 'sm' : 'xl'}
          style={[styles.summary, isShort && styles.compactSummary]}
        >
          <Column padding={isShort ? 'sm' : 'md'} style={styles.outerCircle}>
            <Column padding={isShort ? 'sm' : 'lg'} style={styles.innerCircle}>
              <Icon icon={Check} color="night" size={isShort ? 32 : 40} />
            </Column>
          </Column>
          <Column gap="xs">
            <Text
              role="heading"
              variant="display"
              color="onGradient"
              align={textAlign}
            >
              Order placed
            </Text>
            <Text color="onGradientSecondary" align={textAlign}>
              Order {order.number} · {supplier.name}
            </Text>
          </Column>
        </SummaryCard>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Truck} />}
            title={formatRelativeDate(order.deliveryDate, today)}
            subtitle="Delivery date"
          />
          <ListRow
            leading={<IconTile icon={MapPin} />}
            title={order.siteName}
            subtitle="Delivery site"
          />
          <ListRow
            leading={<IconTile icon={ReceiptText} />}
            title={formatOrderTotal(order)}
            subtitle={formatCount(order.lineCount, 'product')}
          />
          <ListRow
            leading={<IconTile icon={Clock} tone="warning" />}
            {...(order.status === 'open'
              ? {
                  title: `Open until ${formatDeadline(order.cutoffAt, today)}`,
                  subtitle: 'Change or cancel it until then',
                }
              : {
                  title: 'The cut-off has passed',
                  subtitle: 'The order goes straight to packing',
                })}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  summary: { flexGrow: 1, maxHeight: 420 },
  compactSummary: { flexDirection: 'row' },
  outerCircle: {
    borderRadius: radius.full,
    backgroundColor: colors.onGradientTint,
  },
  innerCircle: { borderRadius: radius.full, backgroundColor: colors.gold },
}));
