import type { Route } from '@playwright/test';

const LONG_NAME_LENGTH = 60;
const LONG_NAME_FILLER =
  ' of Westbury-on-Trym and the Gloucestershire Cotswold Hills';

type JsonObject = Record<string, unknown>;

export type Responder = (route: Route) => Promise<void>;

/** Properties that replace those of a response body, or a function that derives them from it. */
export type Overrides = JsonObject | ((body: JsonObject) => JsonObject);

export function createErrorResponder(
  status: number,
  code: string,
  details?: JsonObject,
): Responder {
  return route => route.fulfill({ status, json: { code, details } });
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

function matchesPath(route: Route, path: string | RegExp) {
  const { pathname } = new URL(route.request().url());
  const apiPath = pathname.slice('/api'.length);
  return typeof path === 'string' ? apiPath === path : path.test(apiPath);
}

export function createOverrideResponder(
  path: string | RegExp,
  overrides: Overrides,
): Responder {
  return route =>
    matchesPath(route, path)
      ? rewriteResponse(route, body => ({
          ...body,
          etag: undefined,
          nextCursor: undefined,
          ...(typeof overrides === 'function' ? overrides(body) : overrides),
        }))
      : route.fallback();
}

function padName(key: string, value: unknown) {
  return /^name$|Name$/.test(key) && typeof value === 'string' && value !== ''
    ? value.padEnd(LONG_NAME_LENGTH, LONG_NAME_FILLER)
    : value;
}

/** route.fetch would reach the API even while the page is offline. */
export async function respondWithLongNames(route: Route) {
  const frame = route.request().frame();
  return (await frame.evaluate(() => navigator.onLine))
    ? rewriteResponse(route, body => JSON.parse(JSON.stringify(body, padName)))
    : route.abort('internetdisconnected');
}
