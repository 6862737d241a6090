import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import { DEMO_PASSWORD, DRIVER_EMAIL, STAFF_EMAIL } from './actions';

interface Stop {
  id: string;
  lines: { id: string; approvedQty: number }[];
}

async function createApiClient(request: APIRequestContext, email: string) {
  const login = await request.post('/api/auth/login', {
    data: { email, password: DEMO_PASSWORD },
  });
  const { token, memberships } = await login.json();
  const headers = {
    Authorization: `Bearer ${token}`,
    'X-Membership-Id': memberships[0].id,
  };
  return (method: string, path: string, data?: object) =>
    request.fetch(`/api${path}`, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
}

function createStopReport() {
  return { clientId: randomUUID(), completedAt: new Date().toISOString() };
}

function createShortDelivery({ lines }: Stop) {
  return {
    ...createStopReport(),
    comment: 'One pack split in the van.',
    recipientName: 'Sam Okafor',
    signaturePath: 'M80 200L140 80L180 220L240 100L300 190L520 130',
    lines: lines.map(({ id, approvedQty }, index) => ({
      lineId: id,
      approvedQty,
      deliveredQty: index === 0 ? Math.ceil(approvedQty - 1) : approvedQty,
    })),
  };
}

/** Starts the demo driver's run through the API. */
export async function startRun(request: APIRequestContext) {
  const sendAsDriver = await createApiClient(request, DRIVER_EMAIL);
  const response = await sendAsDriver('GET', '/runs/today');
  const [run]: { id: string; stops: Stop[] }[] = (await response.json()).items;
  await sendAsDriver('POST', `/runs/${run.id}/start`, {});
  return { stops: run.stops, sendAsDriver };
}

/** Gives the demo driver's run a short delivery, a skipped stop and a delivery conflict. */
export async function recordDeliveries(request: APIRequestContext) {
  const { stops, sendAsDriver } = await startRun(request);
  const sendAsStaff = await createApiClient(request, STAFF_EMAIL);
  const [shortStop, skippedStop, removedStop] = stops;
  await sendAsStaff('DELETE', `/stops/${removedStop.id}`);
  for (const stop of [shortStop, removedStop]) {
    const delivery = createShortDelivery(stop);
    await sendAsDriver('POST', `/stops/${stop.id}/complete`, delivery);
  }
  await sendAsDriver('POST', `/stops/${skippedStop.id}/skip`, {
    ...createStopReport(),
    reason: 'Nobody there. Shutters down.',
  });
}

export async function completeRun(request: APIRequestContext) {
  const { stops, sendAsDriver } = await startRun(request);
  for (const stop of stops) {
    const delivery = createShortDelivery(stop);
    await sendAsDriver('POST', `/stops/${stop.id}/complete`, delivery);
  }
}

export async function removeFirstStop(request: APIRequestContext) {
  const { stops } = await startRun(request);
  const sendAsStaff = await createApiClient(request, STAFF_EMAIL);
  await sendAsStaff('DELETE', `/stops/${stops[0].id}`);
}
