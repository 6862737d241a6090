import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import {
  type ApiRequest,
  type ApiResponse,
  sendRequest,
} from './api-client.js';
import { forEachConcurrently } from './concurrency.js';
import type { Deployment } from './deployment.js';

const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_MS = 100;

export interface RetriedResponse extends ApiResponse<unknown> {
  request: ApiRequest;
  failedAttemptCount: number;
}

interface Fault {
  name: string;
  inject(deployment: Deployment): Promise<void>;
}

/** Kills an instance and, as a process supervisor would, starts it again. */
function createKillFault(index: number): Fault {
  return {
    name: `SIGKILL instance ${index}`,
    async inject(deployment) {
      await deployment.instances[index].stop('SIGKILL');
      await deployment.startInstance(index);
    },
  };
}

const CONNECTION_FAULT: Fault = {
  name: 'Drop database connections',
  inject: deployment => deployment.dropConnections(),
};

const FAULTS = [
  createKillFault(0),
  CONNECTION_FAULT,
  createKillFault(1),
  CONNECTION_FAULT,
];

/** Retries a network error or a 503 on the next instance. */
async function sendWithRetry(
  { instances }: Deployment,
  request: ApiRequest,
  firstInstanceIndex: number,
): Promise<RetriedResponse> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const instance =
      instances[(firstInstanceIndex + attempt) % instances.length];
    const response = await sendRequest(instance, request).catch(
      () => undefined,
    );
    assert(
      response?.status !== 500,
      `Received status=500: path=${request.path}`,
    );
    if (response && response.status !== 503) {
      return { ...response, request, failedAttemptCount: attempt };
    }
    await setTimeout(RETRY_DELAY_MS);
  }
  throw new Error(
    `API did not recover: path=${request.path} attemptCount=${MAX_ATTEMPT_COUNT}`,
  );
}

/** Sends `requests` concurrently, and injects `fault` when half of them have been sent. */
async function sendBatch(
  deployment: Deployment,
  requests: ApiRequest[],
  fault: Fault,
) {
  const responses: RetriedResponse[] = [];
  const midpoint = Promise.withResolvers<void>();
  const [recoveryMs] = await Promise.all([
    midpoint.promise.then(async () => {
      const startTime = Date.now();
      await fault.inject(deployment);
      await deployment.waitUntilReady();
      return Date.now() - startTime;
    }),
    forEachConcurrently(requests, async (request, index) => {
      if (index >= requests.length / 2) {
        midpoint.resolve();
      }
      responses.push(await sendWithRetry(deployment, request, index));
    }),
  ]);

  const retriedCount = responses.filter(
    response => response.failedAttemptCount > 0,
  ).length;
  assert(retriedCount > 0, `Fault interrupted no request: name=${fault.name}`);
  console.log(
    `  ${fault.name}: ${retriedCount} of ${requests.length} requests retried, both instances ready after ${recoveryMs} ms`,
  );
  return responses;
}

/** Sends `requests` in one batch for each of FAULTS, and returns their final responses. */
export async function sendDuringFaults(
  deployment: Deployment,
  requests: ApiRequest[],
): Promise<RetriedResponse[]> {
  const responses: RetriedResponse[] = [];
  for (const [faultIndex, fault] of FAULTS.entries()) {
    const batch = requests.filter(
      (_request, index) => index % FAULTS.length === faultIndex,
    );
    responses.push(...(await sendBatch(deployment, batch, fault)));
  }
  return responses;
}
