import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ErrorCode, ErrorDetails } from '../../src/api/api.generated';

export interface FakeRequest {
  route: string;
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  headers: Record<string, string | undefined>;
  body: InternalAxiosRequestConfig['data'];
}

type RouteHandler = (request: FakeRequest) => unknown;

/** Thrown by a route handler to answer with an error status. */
export class FakeApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code?: ErrorCode,
    readonly details?: ErrorDetails,
  ) {
    super(code);
  }
}

/** An in-memory API, passed to the app as its axios adapter. */
export class FakeApiServer {
  /** 'slow' handles the request, but the client times out before the response. */
  mode: 'normal' | 'conflict' | 'forbidden' | 'slow' | 'unreachable' = 'normal';
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly requests: FakeRequest[] = [];

  /** Adds or replaces the handler of a route such as "POST /orders/:id/cancel". */
  setHandler(route: string, handler: RouteHandler) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  readonly adapter: AxiosAdapter = async config => {
    const { mode } = this;
    if (mode === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const { status, body } = await this.createResponse(config);
    if (mode === 'slow') {
      await new Promise(resolve =>
        config.signal?.addEventListener?.('abort', resolve),
      );
      throw new AxiosError('canceled', AxiosError.ERR_CANCELED);
    }
    return {
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers: {},
      config,
    };
  };

  private async createResponse(config: InternalAxiosRequestConfig) {
    try {
      if (this.mode === 'forbidden') {
        throw new FakeApiError(403, 'FORBIDDEN');
      }
      if (this.mode === 'conflict' && config.method !== 'get') {
        throw new FakeApiError(409, 'VERSION_CONFLICT');
      }
      return { status: 200, body: await this.callHandler(config) };
    } catch (error) {
      if (error instanceof FakeApiError) {
        return {
          status: error.statusCode,
          body: { ...error, message: error.message },
        };
      }
      throw error;
    }
  }

  private callHandler({
    method,
    url,
    params = {},
    headers,
    data,
  }: InternalAxiosRequestConfig) {
    const requestLine = `${method?.toUpperCase()} ${url}`;
    // A route without parameters takes precedence over one that also matches.
    const routes = this.handlers.has(requestLine)
      ? [requestLine]
      : this.handlers.keys();
    for (const route of routes) {
      const match = new RegExp(
        `^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
      ).exec(requestLine);
      if (match) {
        const request = {
          route,
          params: { ...match.groups },
          query: params,
          headers: headers.toJSON(true),
          body: data && JSON.parse(data),
        };
        this.requests.push(request);
        return this.handlers.get(route)!(request);
      }
    }
    throw new FakeApiError(404, 'NOT_FOUND');
  }
}
