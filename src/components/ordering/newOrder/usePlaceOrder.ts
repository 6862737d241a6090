import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import {
  type Order,
  type PlaceOrderRequest,
  usePlaceOrderMutation,
} from '../../../api/api.generated';
import { toRequestError } from '../../../api/requestError';
import { useDialogs } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import {
  type Basket,
  basketChanged,
  basketCleared,
} from '../../../store/baskets/basketsSlice';
import { dataInvalidated } from '../../../store/connectionSlice';
import { useAppDispatch } from '../../../store/storeHooks';
import type { BasketSubmission, Warning } from '../basket/useBasketSubmission';
import { useBasketScope } from '../BasketScope';
import type { DeliveryChoice } from '../useDeliveryChoice';

export function listDateWarnings({
  missedDate,
  selected,
}: DeliveryChoice): Warning[] {
  if (!missedDate || !selected) {
    return [];
  }
  const nextDate = formatDate(selected.date);
  return [
    {
      title: `Deliver on ${nextDate}?`,
      message: `Orders for ${formatDate(missedDate)} have closed. Your basket is kept for ${nextDate}.`,
      confirmLabel: `Place for ${nextDate}`,
    },
  ];
}

function listSecondOrderWarnings({ selected }: DeliveryChoice): Warning[] {
  if (!selected?.closedOrder || selected.openOrder) {
    return [];
  }
  return [
    {
      title: 'Place a second order?',
      message: `Order ${selected.closedOrder.number} is already placed for ${formatDate(selected.date)}. This one gets its own delivery note and invoice.`,
      confirmLabel: 'Place a second order',
    },
  ];
}

/** Returns a function that places the scope's basket. Any number of retries create one order. */
export function usePlaceOrder(
  { basket, submitBasket, submitContent }: BasketSubmission,
  choice: DeliveryChoice,
  onPlaced: (order: Order) => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const { basketKey, siteId, siteName } = useBasketScope();
  const [placeOrder] = usePlaceOrderMutation();

  function changeBasket(changes: Partial<Basket>): void {
    dispatch(basketChanged({ basketKey, changes }));
  }

  async function handleSuccess(order: Order): Promise<void> {
    if (order.status !== 'cancelled') {
      dispatch(basketCleared({ basketKey }));
      return onPlaced(order);
    }
    changeBasket({ clientId: undefined });
    await dialogs.showMessage({
      title: `Order ${order.number} was cancelled`,
      message:
        'Your earlier attempt went through, and that order was then cancelled. Place this basket again to make a new one.',
    });
  }

  async function handleFailure(error: unknown): Promise<void> {
    const { status, code, details } = toRequestError(error);
    if (code === 'ORDER_EXISTS' && details?.orderId) {
      changeBasket({ clientId: undefined });
      return navigation.navigate('OrderEdit', { orderId: details.orderId });
    }
    if (code === 'NOT_FOUND') {
      changeBasket({ unconfirmedRequest: undefined });
      await dialogs.showMessage({
        title: 'This site is archived',
        message: `New orders can’t be placed for ${siteName} until the supplier restores it.`,
      });
      // Refreshing the profile removes the site, and with it this screen.
      dispatch(dataInvalidated());
      return;
    }
    // Only these statuses prove that no order exists for the request.
    if (status === 400 || status === 409) {
      changeBasket({ unconfirmedRequest: undefined });
    }
    throw error;
  }

  function sendRequest(request: PlaceOrderRequest): Promise<void> {
    const { clientId, deliveryDate } = request;
    changeBasket({ clientId, deliveryDate, unconfirmedRequest: request });
    return placeOrder({ placeOrderRequest: request })
      .unwrap()
      .then(handleSuccess, handleFailure);
  }

  return async function placeBasket() {
    const {
      unconfirmedRequest,
      clientId = createUuid(),
      repeatedFromId,
    } = basket;
    const deliveryDate = choice.selected?.date;
    if (unconfirmedRequest) {
      await submitContent(
        content => sendRequest({ ...unconfirmedRequest, ...content }),
        unconfirmedRequest,
      );
    } else if (deliveryDate) {
      await submitBasket(
        content =>
          sendRequest({
            ...content,
            clientId,
            siteId,
            deliveryDate,
            repeatedFromId,
          }),
        [...listDateWarnings(choice), ...listSecondOrderWarnings(choice)],
      );
    }
  };
}
