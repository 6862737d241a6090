import type { MembershipRole } from '../database/tables.generated.js';
import type { Email } from '../mail/email.model.js';
import type { InvitationDetails } from './invitation.repository.js';

export const INVITATION_LIFETIME_DAYS = 7;

export function createInvitationEmail(
  { email, role, customerName, supplier }: InvitationDetails,
  code: string,
): Email {
  const purposeByRole: Record<MembershipRole, string> = {
    customer: `order for ${customerName}`,
    staff: 'manage their orders and deliveries',
    driver: 'drive their delivery runs',
  };
  return {
    to: email,
    supplier,
    subject: `${supplier.name} has invited you to Dawnrun`,
    heading: 'You’re invited',
    paragraphs: [
      `${supplier.name} has invited you to ${purposeByRole[role]} with Dawnrun.`,
      `Open the Dawnrun app, choose “I have an invitation”, and enter ${email} with this code.`,
    ],
    code,
    closingParagraphs: [
      `The code works once and lasts ${INVITATION_LIFETIME_DAYS} days.`,
      'Already signed in to Dawnrun? Choose “Accept an invitation” under About me.',
    ],
    footer: 'If you weren’t expecting this, you can ignore it.',
  };
}
