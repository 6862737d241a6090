import assert from 'node:assert/strict';
import type { ApiProcess } from '../dev/api-process.js';

/** The app's timeout. */
const REQUEST_TIMEOUT_MS = 15_000;

export interface Member {
  token: string;
  membershipId: string;
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  member?: Member;
  body?: object;
}

export interface ApiResponse<Body> {
  status: number;
  /** Parsed JSON, or a Buffer for any other content type. `code` is set on an error. */
  body: Body & { code?: string };
}

/** Rejects on a network error or a timeout. */
export async function sendRequest<Body>(
  instance: ApiProcess,
  { method, path, member, body }: ApiRequest,
): Promise<ApiResponse<Body>> {
  const response = await fetch(`${instance.url}${path}`, {
    method,
    headers: {
      ...(member && {
        authorization: `Bearer ${member.token}`,
        'x-membership-id': member.membershipId,
      }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const content = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    body: isJson ? JSON.parse(content.toString()) : content,
  };
}

export function assertSuccess(
  { method, path }: ApiRequest,
  { status, body }: ApiResponse<unknown>,
): void {
  assert(
    status < 300,
    `${method} ${path} failed: status=${status} code=${body.code}`,
  );
}

export async function fetchSuccessBody<Body>(
  instance: ApiProcess,
  request: ApiRequest,
): Promise<Body> {
  const response = await sendRequest<Body>(instance, request);
  assertSuccess(request, response);
  return response.body;
}
