import { formatDate } from '../../common/formatting.js';
import type { PdfSection } from '../../pdf/pdf-description.js';
import type { CreditNote } from '../document.model.js';
import { describePricedLines, describeTotals } from './priced-blocks.js';
import {
  describeAddress,
  describeLetterhead,
  describeOrderFacts,
} from './shared-blocks.js';

export function describeCreditNote(creditNote: CreditNote): PdfSection {
  const { reference, snapshot } = creditNote;
  return {
    letterhead: describeLetterhead(snapshot),
    title: 'Credit note',
    subtitle: reference,
    blocks: [
      {
        type: 'facts',
        facts: [
          { label: 'Issue date', value: formatDate(creditNote.issueDate) },
          { label: 'Against invoice', value: snapshot.invoiceReference },
          { label: 'Invoice date', value: formatDate(snapshot.invoiceDate) },
          ...describeOrderFacts(snapshot),
        ],
      },
      {
        type: 'addresses',
        addresses: [
          describeAddress('Credit to', snapshot.customer),
          describeAddress('Delivered to', snapshot.site),
        ],
      },
      describePricedLines(creditNote),
      describeTotals(creditNote, 'Total credit'),
      { type: 'note', label: 'Note', text: snapshot.note },
    ],
  };
}
