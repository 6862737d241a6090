import { Injectable, type OnModuleInit } from '@nestjs/common';
import { generateCode, hashCode } from '../auth/secrets.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { mapConstraintViolation } from '../database/constraint-errors.js';
import { Database } from '../database/database.js';
import { type JobDefinition, JobQueue } from '../jobs/job-queue.js';
import { EMAIL_JOB_OPTIONS, MailService } from '../mail/mail.service.js';
import {
  createInvitationEmail,
  INVITATION_LIFETIME_DAYS,
} from './invitation-email.js';
import {
  type InvitationDetails,
  InvitationRepository,
} from './invitation.repository.js';
import type { InvitationRequest } from './invitations.dto.js';

/** The supplier's side of invitations. */
@Injectable()
export class InvitationService implements OnModuleInit {
  private readonly sendJob: JobDefinition<{ supplierId: string; id: string }> =
    {
      name: 'send-invitation',
      options: EMAIL_JOB_OPTIONS,
      execute: ({ supplierId, id }) => this.sendInvitation(supplierId, id),
    };

  constructor(
    private readonly invitations: InvitationRepository,
    private readonly mail: MailService,
    private readonly jobs: JobQueue,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(this.sendJob);
  }

  /** Repeating a pending invitation resends it. */
  async createInvitation(
    supplierId: string,
    request: InvitationRequest,
  ): Promise<void> {
    if (await this.invitations.hasMembership(supplierId, request)) {
      throw new ApiError(
        'ALREADY_MEMBER',
        `A membership exists for this email with role=${request.role}`,
      );
    }
    const id = await this.invitations
      .upsertInvitation(supplierId, request, this.clock.getNow())
      .catch(
        mapConstraintViolation(
          'invitations_customer_key',
          () => new NotFoundError('Customer', String(request.customerId)),
        ),
      );
    await this.jobs.enqueueJobs(this.sendJob, [{ supplierId, id }]);
  }

  async resendInvitation(supplierId: string, id: string): Promise<void> {
    if (
      !(await this.invitations.updateInvitation(supplierId, id, {
        isSent: false,
      }))
    ) {
      throw new NotFoundError('Invitation', id);
    }
    await this.jobs.enqueueJobs(this.sendJob, [{ supplierId, id }]);
  }

  async revokeInvitation(supplierId: string, id: string): Promise<void> {
    if (!(await this.invitations.deleteInvitation(supplierId, id))) {
      throw new NotFoundError('Invitation', id);
    }
  }

  /** The code commits before the email is sent, so it is valid when the email arrives. */
  private async sendInvitation(supplierId: string, id: string): Promise<void> {
    const code = generateCode();
    const invitation = await this.database.runAsSystem(supplierId, () =>
      this.replaceCode(supplierId, id, code),
    );
    if (invitation) {
      await this.mail.sendEmail(createInvitationEmail(invitation, code));
      await this.database.runAsSystem(supplierId, () =>
        this.invitations.updateInvitation(supplierId, id, { isSent: true }),
      );
    }
  }

  /** Returns undefined, and changes nothing, if the invitation was sent, revoked or accepted. */
  private async replaceCode(
    supplierId: string,
    id: string,
    code: string,
  ): Promise<InvitationDetails | undefined> {
    const invitation = await this.invitations.findUnsentInvitation(
      supplierId,
      id,
    );
    if (invitation) {
      await this.invitations.updateInvitation(supplierId, id, {
        codeHash: hashCode(code),
        expiresAt: this.clock.getInstantAfter({
          days: INVITATION_LIFETIME_DAYS,
        }),
      });
    }
    return invitation;
  }
}
