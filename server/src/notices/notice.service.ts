import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { Database } from '../database/database.js';
import { DocumentPdfService } from '../documents/document-pdf.service.js';
import { type JobDefinition, JobQueue } from '../jobs/job-queue.js';
import type { Email, EmailContent } from '../mail/email.model.js';
import { EMAIL_JOB_OPTIONS, MailService } from '../mail/mail.service.js';
import { NoticeRepository } from './notice.repository.js';
import type {
  NoticeKind,
  NoticePreferenceRequest,
  NoticePreferences,
} from './notices.dto.js';

/** An email to the users of one customer. */
export interface Notice {
  supplierId: string;
  customerId: string;
  kind: NoticeKind;
  content: EmailContent;
  /** The document whose PDF is attached. */
  documentId?: string;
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
    private readonly pdfs: DocumentPdfService,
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

  setPreference(actor: Actor, request: NoticePreferenceRequest): Promise<void> {
    return this.notices.updatePreference(actor.membershipId, request);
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

  private async sendNotice(notice: AddressedNotice): Promise<void> {
    const email = await this.database.runAsSystem(notice.supplierId, () =>
      this.createEmail(notice),
    );
    if (email) {
      await this.mail.sendEmail(email);
    }
  }

  /** Returns undefined if the membership was disabled after the job was enqueued. */
  private async createEmail({
    supplierId,
    membershipId,
    content,
    documentId,
  }: AddressedNotice): Promise<Email | undefined> {
    const addressing = await this.notices.findAddressing(
      supplierId,
      membershipId,
    );
    if (!addressing) {
      return undefined;
    }
    return {
      ...addressing,
      ...content,
      footer: 'Choose which emails you receive in Dawnrun, under About me.',
      attachments: documentId
        ? [await this.pdfs.getPdf(supplierId, documentId)]
        : [],
    };
  }
}
