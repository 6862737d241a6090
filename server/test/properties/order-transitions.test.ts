import * as fc from 'fast-check';
import { ORDER_TRANSITIONS } from '../../src/orders/order-transitions.js';
import type { Order } from '../../src/orders/orders.dto.js';
import { createOpenOrder } from '../support/order-factories.js';
import { fetchOrder } from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { NOW } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';
import { ORDER_ACTIONS } from './order-actions.js';

type Step = [role: string, actionName: string];

const SEED = 20270112;
const EVENTS_WITHOUT_TRANSITION = ['placed', 'changed', 'rescheduled'];
const DELIVERY_STEPS: Step[] = [
  ['staff', 'passCutoff'],
  ['staff', 'approveOrder'],
  ['staff', 'createRun'],
  ['driver', 'startRun'],
  ['driver', 'completeStop'],
];

const server = useTestServer();

const stepArbitrary = fc.tuple(
  fc.oneof(
    { arbitrary: fc.constant('staff'), weight: 3 },
    { arbitrary: fc.constantFrom('customer', 'driver'), weight: 1 },
  ),
  fc.constantFrom(...Object.keys(ORDER_ACTIONS)),
);

/** Surrounds each of DELIVERY_STEPS with random steps, which alone would seldom reach a late status. */
const sequenceArbitrary = fc
  .array(fc.array(stepArbitrary, { maxLength: 5 }), {
    minLength: DELIVERY_STEPS.length + 1,
    maxLength: DELIVERY_STEPS.length + 1,
  })
  .map(([initialSteps, ...laterSteps]) => [
    ...initialSteps,
    ...DELIVERY_STEPS.flatMap((step, index) => [step, ...laterSteps[index]]),
  ]);

/** Asserts that declared transitions lead from `open` to the order's status, and returns them. */
function replayEvents(order: Order) {
  let status = 'open';
  const transitions = order.events
    .filter(({ kind }) => !EVENTS_WITHOUT_TRANSITION.includes(kind))
    .map(({ kind, actorRole }) => {
      const role = actorRole ?? 'system';
      const transition = ORDER_TRANSITIONS.find(
        ({ from, event, roles }) =>
          from === status && event === kind && roles.includes(role),
      );
      expect(
        transition,
        `status=${status} event=${kind} role=${role}`,
      ).toBeDefined();
      status = transition.to;
      return transition;
    });
  expect(order.status).toBe(status);
  return transitions;
}

it('takes only declared transitions under any sequence of actions', async () => {
  const observedTransitions = new Set();
  const property = fc.asyncProperty(sequenceArbitrary, async steps => {
    server.clock.setNow(NOW);
    const tenant = await createTestTenant(server);
    const stops = [];
    let order = await fetchOrder(tenant, await createOpenOrder(tenant));

    for (const [role, actionName] of steps) {
      const previousOrder = order;
      const response = await ORDER_ACTIONS[actionName]({
        tenant,
        client: tenant[role],
        order,
        stops,
      });
      order = await fetchOrder(tenant, order);

      if (response?.status >= 400) {
        expect(response.status).toBeLessThan(500);
        expect(order).toEqual(previousOrder);
      }
      for (const transition of replayEvents(order)) {
        observedTransitions.add(transition);
      }
    }
  });

  await fc.assert(property, {
    seed: SEED,
    numRuns: 50,
    plugins: [fc.unbiased()],
  });

  // The generated sequences exercise every transition.
  expect(observedTransitions).toEqual(new Set(ORDER_TRANSITIONS));
}, 180_000);
