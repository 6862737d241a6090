import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosInstance, AxiosResponse } from 'axios';
import moment from 'moment';
import {
  membershipRejected,
  serverClockMeasured,
  sessionRejected,
} from './apiActions';
import { startIdleTimeout } from './idleTimeout';
import { createResponseError, type RequestError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
  headers?: Record<string, string | undefined>;
  /** Defaults to the chosen membership. */
  membershipId?: string;
}

export interface Credentials {
  token: string | null;
  membershipId: string | null;
}

export interface RequestContext {
  httpClient: AxiosInstance;
  dispatch: Dispatch;
  getState: () => { session: Credentials };
  signal?: AbortSignal;
}

export type RequestResult<Data> =
  { status: number; data: Data; error?: undefined } | { error: RequestError };

export function createAuthHeaders({
  token,
  membershipId,
}: Credentials): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(membershipId && { 'X-Membership-Id': membershipId }),
  };
}

export async function sendRequest<Data>(
  context: RequestContext,
  request: ApiRequest,
): Promise<RequestResult<Data>> {
  const { token, membershipId } = context.getState().session;
  const credentials = {
    token,
    membershipId: request.membershipId ?? membershipId,
  };
  const timeout = startIdleTimeout(REQUEST_TIMEOUT_MS, context.signal);
  let response: AxiosResponse;
  try {
    response = await context.httpClient.request({
      url: request.url,
      method: request.method,
      data: request.body,
      params: request.params,
      // Without a body, axios would otherwise declare a form content type.
      headers: {
        'Content-Type': request.body !== undefined && 'application/json',
        ...createAuthHeaders(credentials),
        ...request.headers,
      },
      signal: timeout.signal,
      // A fixed timeout would make a large upload impossible on a slow connection.
      onUploadProgress: timeout.restart,
      validateStatus: () => true,
    });
  } catch {
    const isTimeout = timeout.signal.aborted;
    return {
      error: { code: isTimeout ? 'REQUEST_TIMEOUT' : 'NETWORK_UNREACHABLE' },
    };
  } finally {
    timeout.cancel();
  }

  const serverTime: string | undefined = response.headers['x-server-time'];
  if (
    serverTime &&
    credentials.membershipId === context.getState().session.membershipId
  ) {
    const time = moment.parseZone(serverTime);
    context.dispatch(
      serverClockMeasured({
        skewMs: time.valueOf() - Date.now(),
        utcOffsetMinutes: time.utcOffset(),
      }),
    );
  }
  if (response.status < 400) {
    return { status: response.status, data: response.data };
  }
  const error = createResponseError(response.status, response.data);
  reportRejectedCredentials(context, credentials, error);
  return { error };
}

/** A late response to an earlier session must not end the current one, hence the token check. */
export function reportRejectedCredentials(
  { dispatch, getState }: Pick<RequestContext, 'dispatch' | 'getState'>,
  { token, membershipId }: Credentials,
  { code }: RequestError,
): void {
  if (!token || token !== getState().session.token) {
    return;
  }
  if (code === 'UNAUTHENTICATED') {
    dispatch(sessionRejected());
  } else if (code === 'MEMBERSHIP_INVALID' && membershipId) {
    dispatch(membershipRejected({ membershipId }));
  }
}
