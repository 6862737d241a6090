import type { Page, Route } from '@playwright/test';
import {
  addUsualProducts,
  chooseDateWithoutOrder,
  openCustomer,
  pressButton,
} from './support/actions';
import { isMutation } from './support/ApiInterceptor';
import { test } from './support/fixtures';
import { createErrorResponder } from './support/responders';

async function fillBasket(page: Page) {
  await addUsualProducts(page, 4);
  await chooseDateWithoutOrder(page);
  await pressButton(page, 'View basket');
}

function respondWithPriceChange(route: Route) {
  const [{ productId, unitPriceMinor }] = route.request().postDataJSON().lines;
  const products = [
    {
      productId,
      name: 'Beef mince, 15% fat',
      unitPriceMinor: unitPriceMinor + 40,
    },
  ];
  return createErrorResponder(409, 'PRICE_CHANGED', { products })(route);
}

test('phone order', async ({ page, recorder }) => {
  await openCustomer(page, /^The Anchor/);
  await recorder.captureQueryStates('phone-order', /^Place an order/);
  await fillBasket(page);
  await recorder.captureSavingStates(
    'phone-order-basket',
    'Place order',
    'DELIVERY_DATE_UNAVAILABLE',
  );
});

test('order warnings', async ({ api, page, recorder }) => {
  await openCustomer(page, /^The Anchor/);
  await pressButton(page, /^Place an order/);
  await fillBasket(page);

  await api.overrideResponse('/ordering-terms', { minimumOrderMinor: 50_000 });
  await recorder.captureState('basket-below-minimum');
  await recorder.captureDialog('basket-below-minimum-dialog', 'Place order');

  await api.overrideResponse('/catalogue', ({ products }) => ({
    products: products.filter(product => !product.soldByWeight),
  }));
  await recorder.captureState('basket-unavailable');
  await recorder.captureDialog('basket-unavailable-dialog', 'Place order');

  const closedOrder = { id: 'closed-order', number: 1145 };
  await api.overrideResponse('/ordering-terms', ({ deliveryDates }) => ({
    deliveryDates: deliveryDates.map(date => ({ ...date, closedOrder })),
  }));
  await recorder.captureDialog('basket-second-order-dialog', 'Place order');

  await api.overrideResponse('/ordering-terms', ({ deliveryDates }) => ({
    deliveryDates: deliveryDates.slice(-1),
  }));
  await recorder.captureDialog('basket-missed-date-dialog', 'Place order');

  await api.restoreResponses();
  await api.setResponder(respondWithPriceChange, isMutation);
  await recorder.captureDialog('basket-price-change-dialog', 'Place order');
  await api.setResponder(createErrorResponder(404, 'NOT_FOUND'), isMutation);
  await recorder.captureDialog('basket-archived-site-dialog', 'Place order');
  await api.overrideResponse('/orders', { status: 'cancelled' });
  await recorder.captureDialog('basket-cancelled-order-dialog', 'Place order');
});
