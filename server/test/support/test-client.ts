import type { InjectOptions } from 'fastify';
import type { TestServer } from './test-server.js';

/** Sends requests as one signed-in membership. */
export class TestClient {
  constructor(
    private readonly server: TestServer,
    readonly token: string,
    readonly membershipId: string,
    readonly user: { id: string; email: string },
  ) {}

  sendRequest(options: InjectOptions) {
    return this.server.sendRequest({
      ...options,
      headers: {
        authorization: `Bearer ${this.token}`,
        'x-membership-id': this.membershipId,
        ...options.headers,
      },
    });
  }

  get(url: string) {
    return this.sendRequest({ method: 'GET', url });
  }

  post(url: string, body?: object) {
    return this.sendRequest({ method: 'POST', url, body });
  }

  put(url: string, body?: object) {
    return this.sendRequest({ method: 'PUT', url, body });
  }

  delete(url: string) {
    return this.sendRequest({ method: 'DELETE', url });
  }
}

/** Returns the body of a set-up request, and throws if the request failed. */
export async function getSuccessBody(
  request: ReturnType<TestServer['sendRequest']>,
) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(
      `Set-up request failed: status=${status} body=${JSON.stringify(body)}`,
    );
  }
  return body;
}
