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
};

/** Returns undefined for an occurrence placed in full, which the order confirmation covers. */
export function createOccurrenceEmail(
  siteName: string,
  deliveryDate: string,
  { outcome, droppedProductNames = [] }: OccurrenceResult,
): EmailContent | undefined {
  const date = formatDate(deliveryDate);
  const description = `Your standing order for ${siteName} on ${date}`;
  if (outcome !== 'placed') {
    return {
      subject: `Standing order skipped for ${date}`,
      heading: 'Your standing order was skipped',
      paragraphs: [`${description} was not placed.`, SKIP_REASONS[outcome]],
    };
  }
  if (droppedProductNames.length === 0) {
    return undefined;
  }
  return {
    subject: `Products left out of your standing order for ${date}`,
    heading: 'Some products were left out',
    paragraphs: [`${description} was placed without these products.`],
    rows: droppedProductNames.map(label => ({ label, value: 'Unavailable' })),
    closingParagraphs: [
      'You can add something else to the order in Dawnrun until the cut-off.',
    ],
  };
}
