import type {
  DayView,
  LineEdit,
  Order,
  ProductTotal,
} from '../../src/api/api.generated';
import {
  calculateLineAmounts,
  calculateTotals,
  getBilledQty,
} from '../../src/domain/lineAmounts';
import type { FakeApiServer, FakeRequest } from './FakeApiServer';
import { getStoredOrder } from './orderRoutes';

/** Applies the line edits of a review request to the stored order. */
export function saveLineEdits(orders: Order[], { params, body }: FakeRequest) {
  const order = getStoredOrder(orders, params.id, body.version);
  const edits: LineEdit[] = body.lines ?? [];
  const lines = order.lines
    .map(line => ({
      ...line,
      ...edits.find(edit => edit.productId === line.productId),
    }))
    .map(line => ({ ...line, ...calculateLineAmounts(line) }));
  return Object.assign(order, calculateTotals(lines), {
    lines,
    version: order.version + 1,
  });
}

function sumProducts(orders: Order[]): ProductTotal[] {
  const lines = orders.flatMap(order => order.lines);
  return [...new Set(lines.map(line => line.productId))].map(productId => {
    const productLines = lines.filter(line => line.productId === productId);
    const quantity = productLines.reduce(
      (sum, line) => sum + getBilledQty(line),
      0,
    );
    const missingWeightCount = productLines.filter(
      line => line.isEstimate,
    ).length;
    const [{ nominalWeightKg }] = productLines;
    return {
      ...productLines[0],
      photoStoragePath: null,
      customerCount: productLines.length,
      quantity,
      weightKg: nominalWeightKg && quantity * nominalWeightKg,
      isWeightEstimate: missingWeightCount > 0,
      missingWeightCount,
    };
  });
}

export function addStaffRoutes(
  server: FakeApiServer,
  data: { orders: Order[] },
) {
  server.setHandler('GET /day-view', ({ query }): DayView => {
    const orders = data.orders.filter(
      order => order.deliveryDate === query.date,
    );
    return {
      cutoffAt: '2027-01-11T22:00:00.000+00:00',
      failedDeliveryCount: orders.filter(
        order => order.lastDeliveryAttempt?.isDelivered === false,
      ).length,
      nextOrderDate:
        data.orders.find(order => order.deliveryDate > query.date!)
          ?.deliveryDate ?? null,
      statusTotals: [...new Set(orders.map(order => order.status))].map(
        status => {
          const matches = orders.filter(order => order.status === status);
          const { netMinor, vatMinor, isEstimate } = calculateTotals(
            matches.flatMap(order => order.lines),
          );
          return {
            status,
            orderCount: matches.length,
            totalMinor: netMinor + vatMinor,
            isEstimate,
          };
        },
      ),
      products: sumProducts(
        orders.filter(order => order.status !== 'cancelled'),
      ),
    };
  });
  server.setHandler('POST /orders/:id/approve', (request): Order => {
    const order = saveLineEdits(data.orders, request);
    return Object.assign(order, {
      status: 'approved',
      allowedActions: ['cancel', 'reopen'],
      documents: [
        {
          id: `note-${order.id}`,
          kind: 'delivery_note',
          reference: `DN-${order.number}`,
        },
      ],
    });
  });
}
