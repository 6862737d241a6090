import { formatDate } from '../../common/formatting.js';
import type { PdfSection } from '../../pdf/pdf-description.js';
import type { Invoice } from '../document.model.js';
import { describePricedLines, describeTotals } from './priced-blocks.js';
import {
  describeAddress,
  describeLetterhead,
  describeOrderFacts,
} from './shared-blocks.js';

export function describeInvoice(invoice: Invoice): PdfSection {
  const { reference, snapshot } = invoice;
  const dueDate = formatDate(invoice.dueDate);
  return {
    letterhead: describeLetterhead(snapshot),
    title: 'Invoice',
    subtitle: reference,
    blocks: [
      {
        type: 'facts',
        facts: [
          { label: 'Issue date', value: formatDate(invoice.issueDate) },
          { label: 'Supply date', value: formatDate(snapshot.supplyDate) },
          { label: 'Due date', value: dueDate },
          ...describeOrderFacts(snapshot),
        ],
      },
      {
        type: 'addresses',
        addresses: [
          describeAddress('Invoice to', snapshot.customer),
          describeAddress('Delivered to', snapshot.site),
        ],
      },
      describePricedLines(invoice),
      describeTotals(invoice, 'Total due'),
      {
        type: 'note',
        label: 'Payment',
        text: `Please pay by ${dueDate}, quoting ${reference}.\n${snapshot.paymentDetails}`,
      },
    ],
  };
}
