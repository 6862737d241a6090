export interface EmailRow {
  label: string;
  /** Shown under the label. */
  detail?: string;
  value: string;
  isTotal?: boolean;
}

/** What an email says, as plain text in display order. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A one-time code. */
  code?: string;
  rows?: EmailRow[];
  closingParagraphs?: string[];
}

export interface EmailAttachment {
  fileName: string;
  content: Buffer;
}

export interface Email extends EmailContent {
  to: string;
  /** The supplier in whose name the email is sent, and who receives replies. */
  supplier?: { name: string; contactEmail: string };
  /** Why the recipient received the email. */
  footer: string;
  attachments?: EmailAttachment[];
}
