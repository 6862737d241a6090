import type { Route } from '@playwright/test';
import type { Responder } from './ApiInterceptor';

const LONG_NAME_LENGTH = 60;
const LONG_NAME_FILLER =
  ' of Westbury-on-Trym and the Gloucestershire Cotswold Hills';

type JsonObject = Record<string, unknown>;

export function createErrorResponder(status: number, code: string): Responder {
  return route => route.fulfill({ status, json: { code } });
}

async function rewriteResponse(
  route: Route,
  transformBody: (body: JsonObject) => unknown,
) {
  // Without the ETag, the API sends a body instead of 304.
  const headers = { ...route.request().headers(), 'if-none-match': '' };
  const response = await route.fetch({ headers });
  const isJson = response.headers()['content-type']?.includes('json');
  await route.fulfill({
    response,
    json: isJson ? transformBody(await response.json()) : undefined,
  });
}

/** Replaces the properties in `overrides` in each response to `path`. */
export function createOverrideResponder(
  path: string,
  overrides: JsonObject,
): Responder {
  return route =>
    new URL(route.request().url()).pathname === `/api${path}`
      ? rewriteResponse(route, body => ({
          ...body,
          etag: undefined,
          nextCursor: undefined,
          ...overrides,
        }))
      : route.fallback();
}

function padName(key: string, value: unknown) {
  return /^name$|Name$/.test(key) && typeof value === 'string' && value !== ''
    ? value.padEnd(LONG_NAME_LENGTH, LONG_NAME_FILLER)
    : value;
}

export function respondWithLongNames(route: Route) {
  return rewriteResponse(route, body =>
    JSON.parse(JSON.stringify(body, padName)),
  );
}
