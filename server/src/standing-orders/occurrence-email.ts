import { formatDate } from '../common/formatting.js';
import type { OccurrenceOutcome } from '../database/tables.generated.js';
import type { EmailContent } from '../mail/email.model.js';
import type { OccurrenceResult } from './occurrence.repository.js';

const SKIP_REASONS: Record<Exclude<OccurrenceOutcome, 'placed'>, string> = {
  order_exists:
    'The site already has an order for that date, and that order stands unchanged.',
  account_on_hold: 'Your account is on hold. Contact us to order again.',
  no_delivery: 'We are not delivering to you on that date.',
  no_products: 'None of its products is available.',
  total_too_large: 'Its total is more than one order can come to.',
  failed:
    'A fault on our side stopped it. Place the order in Dawnrun before the cut-off, or contact us.',
  missed:
    'The cut-off passed before we could place it. Contact us if you still need these products.',
};

interface OccurrenceDetails extends OccurrenceResult {
  siteName: string;
  deliveryDate: string;
  /** Whether the cut-off has passed. */
  isLate: boolean;
}

/** Returns undefined for an occurrence placed in full and on time, which the order confirmation covers. */
export function createOccurrenceEmail({
  siteName,
  deliveryDate,
  isLate,
  outcome,
  droppedProductNames = [],
}: OccurrenceDetails): EmailContent | undefined {
  const date = formatDate(deliveryDate);
  const description = `Your standing order for ${siteName} on ${date}`;
  if (outcome !== 'placed') {
    return {
      subject: `Standing order skipped for ${date}`,
      heading: 'Your standing order was skipped',
      paragraphs: [`${description} was not placed.`, SKIP_REASONS[outcome]],
    };
  }
  const rows = droppedProductNames.map(label => ({
    label,
    value: 'Unavailable',
  }));
  if (isLate) {
    return {
      subject: `Standing order placed late for ${date}`,
      heading: 'Your standing order was placed late',
      paragraphs: [
        `${description} was placed after the cut-off, so it can’t be changed in Dawnrun. We’ll tell you if we can’t deliver it.`,
      ],
      rows,
      closingParagraphs: ['Contact us to change or cancel it.'],
    };
  }
  if (rows.length === 0) {
    return undefined;
  }
  return {
    subject: `Products left out of your standing order for ${date}`,
    heading: 'Some products were left out',
    paragraphs: [`${description} was placed without these products.`],
    rows,
    closingParagraphs: [
      'You can add something else to the order in Dawnrun until the cut-off.',
    ],
  };
}
