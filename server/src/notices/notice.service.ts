import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { Database } from '../database/database.js';
import { type JobDefinition, JobQueue } from '../jobs/job-queue.js';
import type { EmailContent } from '../mail/email.model.js';
import { EMAIL_JOB_OPTIONS, MailService } from '../mail/mail.service.js';
import { NoticeRepository } from './notice.repository.js';
import type { NoticeKind, NoticePreferences } from './notices.dto.js';

/** An email to the users of one customer. */
export interface Notice {
  supplierId: string;
  customerId: string;
  kind: NoticeKind;
  content: EmailContent;
}

/** Names the recipient by membership, so the queue holds no email address. */
type AddressedNotice = Notice & { membershipId: string };

@Injectable()
export class NoticeService implements OnModuleInit {
  private readonly sendJob: JobDefinition<AddressedNotice> = {
    name: 'send-notice',
    options: EMAIL_JOB_OPTIONS,
    execute: notice => this.sendNotice(notice),
  };

  constructor(
    private readonly notices: NoticeRepository,
    private readonly mail: MailService,
    private readonly jobs: JobQueue,
    private readonly database: Database,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(this.sendJob);
  }

  getPreferences(actor: Actor): Promise<NoticePreferences> {
    return this.notices.getPreferences(actor.membershipId);
  }

  async updatePreferences(
    actor: Actor,
    preferences: NoticePreferences,
  ): Promise<NoticePreferences> {
    await this.notices.updatePreferences(actor.membershipId, preferences);
    return preferences;
  }

  /** Requires the staff or system role. Each recipient has a job, so a retry reaches no other. */
  async enqueueNotice(notice: Notice): Promise<void> {
    const subscribers = await this.notices.findSubscribers(
      notice.supplierId,
      notice.customerId,
      notice.kind,
    );
    await this.jobs.enqueueJobs(
      this.sendJob,
      subscribers.map(subscriber => ({ ...notice, ...subscriber })),
    );
  }

  private async sendNotice({
    supplierId,
    membershipId,
    content,
  }: AddressedNotice): Promise<void> {
    const addressing = await this.database.runAsSystem(supplierId, () =>
      this.notices.findAddressing(supplierId, membershipId),
    );
    if (addressing) {
      await this.mail.sendEmail({
        ...addressing,
        ...content,
        footer: 'Choose which emails you receive in Dawnrun, under About me.',
      });
    }
  }
}
