import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import {
  type Catalogue,
  generatedApi,
  type Order,
} from '../../api/api.generated';
import { getErrorMessage } from '../../api/errorMessages';
import { useDialogs } from '../../design-system';
import {
  type BasketContent,
  EMPTY_CONTENT,
  mergeContent,
  toBasketContent,
} from '../../domain/basketContent';
import { formatCount } from '../../domain/quantities';
import { useActiveContext } from '../../hooks/useActiveContext';
import {
  basketChanged,
  getBasketKey,
  selectBasket,
} from '../../store/baskets/basketsSlice';
import { useAppDispatch } from '../../store/storeHooks';
import type { AppThunk, RootState } from '../../store/storeTypes';

const FETCH_OPTIONS = { forceRefetch: true, subscribe: false };

function fetchOrderWithCatalogue(
  orderId: string,
): AppThunk<Promise<[Order, Catalogue]>> {
  return async dispatch => {
    const { getOrder, getCatalogue } = generatedApi.endpoints;
    const order = await dispatch(
      getOrder.initiate({ id: orderId }, FETCH_OPTIONS),
    ).unwrap();
    const catalogue = await dispatch(
      getCatalogue.initiate({ customerId: order.customerId }, FETCH_OPTIONS),
    ).unwrap();
    return [order, catalogue];
  };
}

/** Returns a function that copies an order's available products into the basket, and opens it. */
export function useRepeatOrder(): (orderId: string) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const dialogs = useDialogs();
  const { membership, site } = useActiveContext();

  function showFailure(message: string): Promise<void> {
    return dialogs.showMessage({ title: 'Can’t repeat this order', message });
  }

  /** Returns the content to add the order to, or undefined when the user closes the question. */
  async function chooseBaseContent(
    basket: BasketContent,
  ): Promise<BasketContent | undefined> {
    if (basket.lines.length === 0) {
      return basket;
    }
    return dialogs.requestChoice({
      title: 'Your basket isn’t empty',
      message: `It already has ${formatCount(basket.lines.length, 'product')}.`,
      choices: [
        { value: basket, label: 'Add to basket' },
        { value: EMPTY_CONTENT, label: 'Replace basket', variant: 'secondary' },
      ],
    });
  }

  function openBasket({ customerId, siteId, siteName }: Order): void {
    if (membership.role === 'staff') {
      navigation.navigate('PhoneOrder', {
        customerId,
        siteId,
        siteName,
        opensBasket: true,
      });
    } else {
      navigation.navigate('Tabs', { screen: 'Basket' }, { pop: true });
    }
  }

  async function copyToBasket(
    order: Order,
    catalogue: Catalogue,
  ): Promise<void> {
    const availableIds = new Set(catalogue.products.map(({ id }) => id));
    const orderedLines = toBasketContent(order).lines;
    const lines = orderedLines.filter(line => availableIds.has(line.productId));
    const droppedProductNames = orderedLines
      .filter(line => !availableIds.has(line.productId))
      .map(line => line.name);
    if (lines.length === 0) {
      return showFailure(
        `No longer available: ${droppedProductNames.join('; ')}.`,
      );
    }

    const basketKey = getBasketKey(membership.id, site?.id ?? order.siteId);
    const baseContent = await chooseBaseContent(
      selectBasket(store.getState(), basketKey),
    );
    if (baseContent) {
      const changes = {
        ...mergeContent(baseContent, { ...EMPTY_CONTENT, lines }, 'sum'),
        repeatedFromId: order.id,
        droppedProductNames,
        deliveryDate: undefined,
      };
      dispatch(basketChanged({ basketKey, changes }));
      openBasket(order);
    }
  }

  return orderId =>
    dispatch(fetchOrderWithCatalogue(orderId)).then(
      ([order, catalogue]) => copyToBasket(order, catalogue),
      error => showFailure(getErrorMessage(error)),
    );
}
