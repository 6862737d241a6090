import { Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import type { QueueOptions } from 'pg-boss';
import { z } from 'zod';
import { AppConfig } from '../config/app-config.js';
import { renderEmailHtml, renderEmailText } from './email-templates.js';
import type { Email } from './email.model.js';

const SMTP_TIMEOUT_MS = 30_000;

/** Retries for about a week, at most 15 minutes apart, so an SMTP outage loses no email. */
export const EMAIL_JOB_OPTIONS: QueueOptions = {
  retryLimit: 700,
  retryDelay: 10,
  retryBackoff: true,
  retryDelayMax: 15 * 60,
};

/** RFC 3463 status 5.1.1: the mailbox does not exist. Other rejections may be a configuration fault. */
const unknownMailboxErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.1\b/),
});

/** Omits the message and the server's response, which can name the recipient. */
const loggableErrorSchema = z
  .object({
    code: z.string(),
    syscall: z.string(),
    command: z.string(),
    responseCode: z.number(),
  })
  .partial();

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport: Transporter;

  constructor(private readonly config: AppConfig) {
    this.transport = createTransport({
      url: config.values.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  /** Call from a job with EMAIL_JOB_OPTIONS, outside a transaction. Throws if a retry may succeed. */
  async sendEmail(email: Email): Promise<void> {
    const { to, subject, supplier, attachments = [] } = email;
    try {
      await this.transport.sendMail({
        from: {
          name: supplier ? `${supplier.name} via Dawnrun` : 'Dawnrun',
          address: this.config.values.MAIL_FROM,
        },
        replyTo: supplier?.contactEmail,
        to,
        subject,
        text: renderEmailText(email),
        html: renderEmailHtml(email),
        attachments: attachments.map(({ fileName, content }) => ({
          filename: fileName,
          content,
        })),
      });
    } catch (error) {
      if (!unknownMailboxErrorSchema.safeParse(error).success) {
        throw new Error(
          `SMTP delivery failed: ${JSON.stringify(loggableErrorSchema.parse(error))}`,
        );
      }
      this.logger.warn('Email discarded: the recipient mailbox does not exist');
    }
  }
}
