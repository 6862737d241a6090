import { expect, type Page, type Request, type Route } from '@playwright/test';
import {
  createOverrideResponder,
  type Overrides,
  type Responder,
} from './responders';
import { waitForStableLayout } from './waitForStableLayout';

/** As in src/api/sendRequest.ts. */
const REQUEST_TIMEOUT_MS = 15_000;

type RequestFilter = (request: Request) => boolean;

export function isMutation(request: Request) {
  return request.method() !== 'GET';
}

/** Excludes the profile, whose failure would end the session. */
export function isScreenQuery(request: Request) {
  return !isMutation(request) && !request.url().endsWith('/api/me');
}

/** Delays or replaces the API's responses to one page. */
export class ApiInterceptor {
  private readonly pendingRequests = new Set<Request>();
  private suspendedRoutes: Route[] = [];
  private responder: Responder = route => route.fallback();

  constructor(private readonly page: Page) {}

  async install() {
    const { page, pendingRequests } = this;
    page.on('request', request => pendingRequests.add(request));
    page.on('requestfinished', request => pendingRequests.delete(request));
    page.on('requestfailed', request => pendingRequests.delete(request));
    await page.route(/\/api\/(?!product-photos)/, route =>
      this.responder(route),
    );
    // A suspended request must not time out while its loading state is captured.
    await page.addInitScript(timeoutMs => {
      const { setTimeout } = window;
      window.setTimeout = (callback, delayMs, ...callbackArguments) =>
        delayMs === timeoutMs
          ? 0
          : setTimeout(callback, delayMs, ...callbackArguments);
    }, REQUEST_TIMEOUT_MS);
  }

  /** Leaves each request that matches `filter` unanswered until the responder changes. */
  suspendRequests(filter: RequestFilter) {
    return this.setResponder(async route => {
      this.pendingRequests.delete(route.request());
      this.suspendedRoutes.push(route);
    }, filter);
  }

  /** Requests that do not match `filter` go to the API. */
  async setResponder(responder: Responder, filter: RequestFilter = () => true) {
    this.responder = route =>
      filter(route.request()) ? responder(route) : route.fallback();
    await Promise.all(this.suspendedRoutes.splice(0).map(this.responder));
  }

  resetResponder() {
    return this.setResponder(route => route.fallback());
  }

  /** Refetches the visible screen with `overrides` in each response to `path`. */
  async overrideResponse(path: string | RegExp, overrides: Overrides) {
    await this.setResponder(createOverrideResponder(path, overrides));
    await this.refetchQueries();
  }

  /** Refetches the visible screen from the API. */
  async restoreResponses() {
    await this.resetResponder();
    await this.refetchQueries();
  }

  /** Simulates a return to the foreground, on which the visible screen refetches its queries. */
  async refetchQueries() {
    await this.waitUntilIdle();
    await this.page.evaluate(() => {
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await this.waitUntilIdle();
  }

  /** A response can cause a render, and a render can start a request. */
  async waitUntilIdle() {
    do {
      await this.waitForResponses();
      await waitForStableLayout(this.page);
    } while (this.pendingRequests.size > 0);
  }

  private waitForResponses() {
    return expect
      .poll(() => [...this.pendingRequests].map(request => request.url()), {
        intervals: [25],
      })
      .toEqual([]);
  }
}
