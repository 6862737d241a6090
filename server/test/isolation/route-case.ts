import type { InjectOptions } from 'fastify';
import type { MembershipRole } from '../../src/database/tables.generated.js';
import type { TestTenant } from '../support/tenant-factories.js';

type RequestResult = InjectOptions | Promise<InjectOptions>;

export interface MemberRouteCase {
  access: MembershipRole[];
  /**
   * 'resource': the request names a row of the tenant, so an outsider is refused.
   * 'shared-resource': it names a row that all of the supplier's customers may read.
   * 'collection': it names none, so an outsider's response must hold no id of the tenant.
   */
  target: 'resource' | 'shared-resource' | 'collection';
  /** Creates the rows that the route needs, and returns a request that succeeds for `access`. */
  createRequest(tenant: TestTenant): RequestResult;
  /** For each id in the body or query: a request of `tenant` that is valid but for that id of `other`. */
  foreignReferences?: Record<
    string,
    (tenant: TestTenant, other: TestTenant) => RequestResult
  >;
}

interface AccountRouteCase {
  access: 'public' | 'session';
  /** A well-formed body, if the route takes one. */
  body?: object;
}

/** Isolation cases by operationId. */
export type RouteCases = Record<string, MemberRouteCase | AccountRouteCase>;
