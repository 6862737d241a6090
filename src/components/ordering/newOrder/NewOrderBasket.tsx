import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import type { Order } from '../../../api/api.generated';
import {
  Button,
  Header,
  Icon,
  ListRow,
  useDialogs,
} from '../../../design-system';
import { formatDeadline } from '../../../domain/cutoff';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useToday } from '../../../hooks/useSupplierTime';
import { basketCleared } from '../../../store/baskets/basketsSlice';
import { useAppDispatch } from '../../../store/storeHooks';
import { useStartStandingOrder } from '../../standingOrders/useStartStandingOrder';
import { BasketActionBar } from '../basket/BasketActionBar';
import { BasketPane } from '../basket/BasketPane';
import {
  type BasketSubmission,
  useBasketSubmission,
} from '../basket/useBasketSubmission';
import { useBasketScope } from '../BasketScope';
import { DeliveryDatePicker } from '../DeliveryDatePicker';
import type { Notice } from '../Notices';
import { type DeliveryChoice, useDeliveryChoice } from '../useDeliveryChoice';
import { useDeliveryNotices } from '../useDeliveryNotices';
import { listDateWarnings, usePlaceOrder } from './usePlaceOrder';

function listBasketNotices(
  { basket, isSubmitting }: BasketSubmission,
  choice: DeliveryChoice,
): Notice[] {
  const notices: Notice[] = [];
  if (!basket.unconfirmedRequest) {
    notices.push(
      ...listDateWarnings(choice).map(({ message }) => ({ message })),
    );
  } else if (!isSubmitting) {
    notices.push({
      message:
        'We couldn’t confirm this order. Place it again: it won’t be ordered twice.',
    });
  }
  if (basket.droppedProductNames?.length) {
    notices.push({
      message: `No longer available, so left out: ${basket.droppedProductNames.join('; ')}.`,
    });
  }
  return notices;
}

function describeDeadline(
  { selected, isLate }: DeliveryChoice,
  today: string,
): string | undefined {
  if (isLate) {
    return 'The cut-off has passed, so this order goes straight to Review.';
  }
  return (
    selected &&
    `You can change or cancel this order until ${formatDeadline(selected.cutoffAt, today)}.`
  );
}

function ClearBasketButton(): ReactNode {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const { basketKey } = useBasketScope();

  async function clearBasket(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Clear this basket?',
      message: 'Its products and notes will be removed.',
      confirmLabel: 'Clear basket',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(basketCleared({ basketKey }));
    }
  }

  return (
    <Button variant="link" size="small" label="Clear" onPress={clearBasket} />
  );
}

interface NewOrderBasketProps {
  onBrowse: () => void;
  onPlaced: (order: Order) => void;
}

export function NewOrderBasket({
  onBrowse,
  onPlaced,
}: NewOrderBasketProps): ReactNode {
  const today = useToday();
  const { role, supplier } = useActiveContext().membership;
  const site = useBasketScope();
  const choice = useDeliveryChoice();
  const deliveryNotices = useDeliveryNotices(choice);
  const hasOpenOrder = Boolean(choice.selected?.openOrder);
  // A basket that joins an open order need not reach the minimum by itself.
  const submission = useBasketSubmission(
    hasOpenOrder ? 0 : undefined,
    choice.selected?.date,
  );
  const placeBasket = usePlaceOrder(submission, choice, onPlaced);
  const startStandingOrder = useStartStandingOrder('basket');
  const { lines, unconfirmedRequest } = submission.basket;
  const clearButton = lines.length > 0 && <ClearBasketButton />;
  const canOrder = choice.selected && !choice.termsQuery.currentData?.onHold;

  return (
    <BasketPane
      header={
        <Header
          title="Basket"
          subtitle={
            role === 'staff'
              ? site.siteName
              : `${supplier.name} · ${site.siteName}`
          }
          trailing={clearButton}
        />
      }
      deliveryCard={<DeliveryDatePicker choice={choice} />}
      panelTitle="Basket"
      panelAction={clearButton}
      notices={[...listBasketNotices(submission, choice), ...deliveryNotices]}
      emptyTitle="Your basket is empty"
      extraRow={
        lines.length > 0 && (
          <ListRow
            leading={<Icon icon={CalendarSync} color="brand" />}
            title="Make this a standing order"
            onPress={() =>
              startStandingOrder({ ...site, ...submission.basket })
            }
          />
        )
      }
      footnote={describeDeadline(choice, today)}
      onBrowse={onBrowse}
      footer={
        <BasketActionBar
          submission={submission}
          label={
            hasOpenOrder && !unconfirmedRequest ? 'Add to order' : 'Place order'
          }
          disabled={!canOrder && !unconfirmedRequest}
          onSubmit={placeBasket}
        />
      }
    />
  );
}
