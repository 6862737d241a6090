import type {
  Catalogue,
  CatalogueProduct,
  Order,
  OrderingTerms,
  OrderLine,
  PlaceOrderRequest,
  RequestedLine,
} from '../../src/api/api.generated';
import {
  calculateLineAmounts,
  calculateTotals,
} from '../../src/domain/lineAmounts';
import { createProductLine } from '../factories/catalogueFactories';
import { createTestOrder } from '../factories/orderFactories';
import { FakeApiError, type FakeApiServer } from './FakeApiServer';
import { getStoredOrder } from './orderRoutes';

interface OrderingData {
  orders: Order[];
  catalogueProducts: CatalogueProduct[];
  orderingTerms: OrderingTerms;
}

function resolveLines(
  data: OrderingData,
  requestedLines: RequestedLine[],
  existingLines: OrderLine[] = [],
): OrderLine[] {
  const snapshots = [
    ...existingLines,
    ...data.catalogueProducts.map(product => createProductLine(product)),
  ];
  return requestedLines.map(requested => {
    const snapshot = snapshots.find(
      line => line.productId === requested.productId,
    );
    if (!snapshot) {
      throw new FakeApiError(409, 'PRODUCT_UNAVAILABLE');
    }
    if (snapshot.unitPriceMinor !== requested.unitPriceMinor) {
      throw new FakeApiError(409, 'PRICE_CHANGED', { products: [snapshot] });
    }
    const line = { ...snapshot, ...requested };
    return { ...line, ...calculateLineAmounts(line) };
  });
}

function createOrder(data: OrderingData, request: PlaceOrderRequest): Order {
  const openOrder = data.orders.find(
    order =>
      order.status === 'open' && order.deliveryDate === request.deliveryDate,
  );
  if (openOrder) {
    throw new FakeApiError(409, 'ORDER_EXISTS', { orderId: openOrder.id });
  }
  const orderableDate = data.orderingTerms.deliveryDates.find(
    ({ date }) => date === request.deliveryDate,
  );
  if (!orderableDate) {
    throw new FakeApiError(409, 'DELIVERY_DATE_UNAVAILABLE');
  }
  const order = createTestOrder({
    ...request,
    cutoffAt: orderableDate.cutoffAt,
    number: 1001 + data.orders.length,
    lines: resolveLines(data, request.lines),
  });
  data.orders.push(order);
  return order;
}

export function addOrderingRoutes(server: FakeApiServer, data: OrderingData) {
  const ordersByRequest = new Map<string, Order>();
  server.setHandler('GET /catalogue', (): Catalogue => ({
    etag: 'test',
    categories: [{ id: 'meat', name: 'Meat', icon: 'meat' }],
    products: data.catalogueProducts,
  }));
  server.setHandler('GET /ordering-terms', () => data.orderingTerms);
  server.setHandler('POST /orders', ({ body }): Order => {
    const order =
      ordersByRequest.get(JSON.stringify(body)) ?? createOrder(data, body);
    ordersByRequest.set(JSON.stringify(body), order);
    return order;
  });
  server.setHandler('PUT /orders/:id', ({ params, body }): Order => {
    const order = getStoredOrder(data.orders, params.id, body.version);
    const lines = resolveLines(data, body.lines, order.lines);
    return Object.assign(order, body, calculateTotals(lines), {
      lines,
      lineCount: lines.length,
      version: body.version + 1,
    });
  });
}
