import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Session } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { type JobDefinition, JobQueue } from '../jobs/job-queue.js';
import type { Email } from '../mail/email.model.js';
import { EMAIL_JOB_OPTIONS, MailService } from '../mail/mail.service.js';
import { AttemptThrottle } from './attempt-throttle.js';
import type {
  ChangePasswordRequest,
  ResetCodeRequest,
  ResetPasswordRequest,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';
import { CredentialRepository } from './credential.repository.js';
import { InvalidCodeError } from './invalid-code-error.js';
import { generateCode, hashCode, hashPassword } from './secrets.js';

const RESET_CODE_LIFETIME_MINUTES = 30;

@Injectable()
export class PasswordService implements OnModuleInit {
  private readonly resetCodeJob: JobDefinition<{ userId?: string }> = {
    name: 'send-reset-code',
    options: EMAIL_JOB_OPTIONS,
    execute: ({ userId }) => this.sendResetCode(userId),
  };

  constructor(
    private readonly auth: AuthService,
    private readonly credentials: CredentialRepository,
    private readonly throttle: AttemptThrottle,
    private readonly mail: MailService,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(this.resetCodeJob);
  }

  async changePassword(
    session: Session,
    { currentPassword, newPassword }: ChangePasswordRequest,
    ipAddress: string,
  ): Promise<void> {
    const { user } = await this.auth.getProfile(session);
    await this.auth.verifyCredentials(
      { email: user.email, password: currentPassword },
      ipAddress,
      'PASSWORD_INCORRECT',
    );
    await this.credentials.updateOwnPassword(
      await hashPassword(newPassword),
      session.tokenHash,
    );
  }

  /** Enqueues a job for an unknown email too, so timing does not reveal whether an account exists. */
  async requestResetCode(
    { email }: ResetCodeRequest,
    ipAddress: string,
  ): Promise<void> {
    await this.throttle.countAttempt({
      kind: 'resetRequest',
      email,
      ipAddress,
    });
    const credentials = await this.credentials.findCredentials(email);
    await this.jobs.enqueueJobs(this.resetCodeJob, [
      { userId: credentials?.userId },
    ]);
  }

  async resetPassword(
    { email, code, newPassword }: ResetPasswordRequest,
    ipAddress: string,
  ): Promise<void> {
    await this.throttle.limitFailures(
      { kind: 'code', email, ipAddress },
      async () => {
        const isReset = await this.credentials.resetPassword(
          email,
          hashCode(code),
          await hashPassword(newPassword),
          this.clock.getNow(),
        );
        if (!isReset) {
          throw new InvalidCodeError();
        }
      },
    );
    // Guesses at the forgotten password must not block a sign-in with the new one.
    await this.throttle.clearAccountCounter({
      kind: 'password',
      email,
      ipAddress,
    });
  }

  private async sendResetCode(userId: string | undefined): Promise<void> {
    if (!userId) {
      return;
    }
    const code = generateCode();
    const email = await this.credentials.createPasswordReset(
      userId,
      hashCode(code),
      this.clock.getInstantAfter({ minutes: RESET_CODE_LIFETIME_MINUTES }),
    );
    if (email) {
      await this.mail.sendEmail(createResetCodeEmail(email, code));
    }
  }
}

function createResetCodeEmail(to: string, code: string): Email {
  return {
    to,
    subject: 'Reset your Dawnrun password',
    heading: 'Reset your password',
    paragraphs: [
      'Enter this code in the Dawnrun app to choose a new password.',
    ],
    code,
    closingParagraphs: [
      `The code works once and lasts ${RESET_CODE_LIFETIME_MINUTES} minutes. Don’t share it, even with your supplier.`,
    ],
    footer:
      'If you didn’t ask for this, ignore it. Your password has not changed.',
  };
}
