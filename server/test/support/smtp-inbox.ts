import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** A real SMTP server that keeps what it receives. */
export class SmtpInbox {
  private readonly emails: ParsedMail[] = [];
  private readonly errorsByRecipient = new Map<string, Error>();
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(this.errorsByRecipient.get(address)),
    onData: async (stream, _session, callback) => {
      this.emails.push(await simpleParser(stream));
      callback();
    },
  });

  get url() {
    return `smtp://127.0.0.1:${this.smtp.server.address().port}`;
  }

  start() {
    return new Promise(resolve => this.smtp.listen(0, '127.0.0.1', resolve));
  }

  stop() {
    return new Promise(resolve => this.smtp.close(resolve));
  }

  listEmails(recipient: string) {
    return this.emails.filter(email => email.to.text === recipient);
  }

  rejectRecipient(
    recipient: string,
    responseCode = 451,
    message = '4.3.0 Temporary failure',
  ) {
    this.errorsByRecipient.set(
      recipient,
      Object.assign(new Error(message), { responseCode }),
    );
  }

  acceptAllRecipients() {
    this.errorsByRecipient.clear();
  }
}

/** Runs an inbox for the current test file. Call it before `useTestServer`, which needs its URL. */
export function useSmtpInbox() {
  const inbox = new SmtpInbox();
  beforeAll(() => inbox.start());
  beforeEach(() => inbox.acceptAllRecipients());
  afterAll(() => inbox.stop());
  return inbox;
}
