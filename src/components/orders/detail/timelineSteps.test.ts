import type { OrderEvent, OrderStatus } from '../../../api/api.generated';
import { listTimelineSteps } from './timelineSteps';

const CUTOFF = '2027-01-11T22:00:00.000+00:00';

function listSteps(status: OrderStatus, ...events: Partial<OrderEvent>[]) {
  const defaults = {
    kind: 'placed',
    occurredAt: '2027-01-11T20:37:00.000+00:00',
    actorName: 'Sam',
    actorRole: 'customer',
    reason: null,
  } as const;
  return listTimelineSteps(
    {
      status,
      cutoffAt: CUTOFF,
      events: events.map(event => ({ ...defaults, ...event })),
    },
    'Harbour Foods',
  );
}

it('lists the statuses that are still to come', () => {
  expect(listSteps('approved', { kind: 'approved' })).toMatchObject([
    { label: 'Approved', state: 'completed' },
    { label: 'Out for delivery', state: 'pending' },
    { label: 'Delivered', state: 'pending' },
  ]);
});

it('ends at a cancellation', () => {
  expect(listSteps('cancelled', { kind: 'cancelled' })).toMatchObject([
    { label: 'Cancelled', state: 'failed' },
  ]);
});

it('names the supplier when staff placed the order', () => {
  const [step] = listSteps('open', { actorName: 'Priya', actorRole: 'staff' });

  expect(step.actorName).toBe('Priya at Harbour Foods');
});

it('attributes an order without an actor to a standing order', () => {
  const [step] = listSteps('open', { actorName: null, actorRole: null });

  expect(step.actorName).toBe('standing order');
});

it('merges consecutive changes by one person', () => {
  const steps = listSteps('open', { kind: 'changed' }, { kind: 'changed' });

  expect(steps.filter(step => step.label === 'Changed')).toHaveLength(1);
});

it('adds the closing step before the server has sent it', () => {
  expect(listSteps('closed', { kind: 'placed' })[1]).toMatchObject({
    label: 'Closed',
    occurredAt: CUTOFF,
  });
});

it('lists a closing event from the server once', () => {
  const steps = listSteps('closed', { kind: 'closed', occurredAt: CUTOFF });

  expect(steps.filter(step => step.label === 'Closed')).toHaveLength(1);
});
