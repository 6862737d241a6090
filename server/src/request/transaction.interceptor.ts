import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyReply } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { hashToken } from '../auth/secrets.js';
import {
  type Identity,
  type MemberIdentity,
  SessionRepository,
} from '../auth/session.repository.js';
import type { Actor } from '../common/actor.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { toZonedInstant } from '../common/dates.js';
import {
  type Access,
  type AuthenticatedRequest,
  RequiredAccess,
} from '../common/decorators.js';
import { responseTimezone } from '../common/response-timezone.js';
import { idSchema } from '../common/schemas.js';
import { Database } from '../database/database.js';
import type { MembershipRole } from '../database/tables.generated.js';
import { CutoffService } from '../orders/cutoff.service.js';

/**
 * Enforces each route's declared access, and runs its handler in one transaction that is bound
 * to the caller's membership and database role. Public routes manage their own transactions.
 */
@Injectable()
export class TransactionInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database,
    private readonly sessions: SessionRepository,
    private readonly cutoff: CutoffService,
    private readonly clock: Clock,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    // A route without @Endpoint permits no role.
    const access: Access =
      this.reflector.get(RequiredAccess, context.getHandler()) ?? [];
    if (access === 'public') {
      return next.handle();
    }
    return from(
      access === 'session'
        ? this.handleAsUser(context, next)
        : this.handleAsMember(context, next, access),
    );
  }

  private handleAsUser(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<unknown> {
    return this.database.runInTransaction(async () => {
      await this.authenticateRequest(context.switchToHttp().getRequest(), null);
      return lastValueFrom(next.handle());
    });
  }

  /**
   * Closes expired orders first, so handlers can rely on order status when the cut-off job is late.
   * That commits separately: the handler would otherwise take its own locks after the orders'.
   */
  private async handleAsMember(
    context: ExecutionContext,
    next: CallHandler,
    allowedRoles: MembershipRole[],
  ): Promise<unknown> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const outcome = await this.database.runInTransaction(async () => {
      const actor = await this.authorizeMember(request, allowedRoles);
      return actor.hasExpiredOrders
        ? { actor }
        : { actor, response: await this.runHandler(context, next, actor) };
    });
    if (!outcome.actor.hasExpiredOrders) {
      return outcome.response;
    }
    await this.database.runAsSystem(outcome.actor.supplierId, () =>
      this.cutoff.closeExpiredOrders(outcome.actor),
    );
    return this.handleAsMember(context, next, allowedRoles);
  }

  private async authorizeMember(
    request: AuthenticatedRequest,
    allowedRoles: MembershipRole[],
  ): Promise<MemberIdentity> {
    const membershipId =
      idSchema.safeParse(request.headers['x-membership-id']).data ?? null;
    const actor = await this.authenticateRequest(request, membershipId);
    if (actor.role === null) {
      throw new ApiError(
        'MEMBERSHIP_INVALID',
        'X-Membership-Id is not an active membership of the user',
      );
    }
    if (!allowedRoles.includes(actor.role)) {
      throw new ApiError(
        'FORBIDDEN',
        `Route is not permitted for role=${actor.role}`,
      );
    }
    return actor;
  }

  private runHandler(
    context: ExecutionContext,
    next: CallHandler,
    actor: Actor,
  ): Promise<unknown> {
    context.switchToHttp().getRequest<AuthenticatedRequest>().actor = actor;
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    reply.header(
      'X-Server-Time',
      toZonedInstant(this.clock.getNow(), actor.timezone),
    );
    return responseTimezone.run(actor.timezone, () =>
      lastValueFrom(next.handle()),
    );
  }

  private async authenticateRequest(
    request: AuthenticatedRequest,
    membershipId: string | null,
  ): Promise<Identity> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
      throw new ApiError(
        'UNAUTHENTICATED',
        'Authorization header has no bearer token',
      );
    }
    const tokenHash = hashToken(token);
    const identity = await this.sessions.authenticateTransaction(
      tokenHash,
      membershipId,
      this.clock.getNow(),
    );
    if (!identity) {
      throw new ApiError(
        'UNAUTHENTICATED',
        'Session token is invalid or expired',
      );
    }
    request.session = { userId: identity.userId, tokenHash };
    return identity;
  }
}
