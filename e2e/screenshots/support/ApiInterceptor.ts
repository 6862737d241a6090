import { expect, type Page, type Request, type Route } from '@playwright/test';

/** Every API route except those of the session and of photos. */
const SCREEN_REQUEST_PATTERN = /\/api\/(?!auth\/login|me$|product-photos)/;

export type Responder = (route: Route) => Promise<void>;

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
    await page.route(SCREEN_REQUEST_PATTERN, route => this.responder(route));
    // A suspended request must not time out while its loading state is captured.
    await page.addInitScript(() => {
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
    });
  }

  /** Leaves each new request unanswered until the next call of setResponder. */
  suspendRequests() {
    this.responder = async route => {
      this.pendingRequests.delete(route.request());
      this.suspendedRoutes.push(route);
    };
  }

  async setResponder(responder: Responder) {
    this.responder = responder;
    await Promise.all(this.suspendedRoutes.splice(0).map(responder));
  }

  resetResponder() {
    return this.setResponder(route => route.fallback());
  }

  /** Simulates a return to the foreground, on which the visible screen refetches its queries. */
  refetchQueries() {
    return this.page.evaluate(() => {
      document.dispatchEvent(new Event('visibilitychange'));
    });
  }

  get pendingRequestCount() {
    return this.pendingRequests.size;
  }

  waitForResponses() {
    return expect
      .poll(() => [...this.pendingRequests].map(request => request.url()), {
        intervals: [25],
      })
      .toEqual([]);
  }
}
