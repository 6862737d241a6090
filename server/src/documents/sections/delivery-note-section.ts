import {
  formatDate,
  formatQuantity,
  formatWeight,
} from '../../common/formatting.js';
import { describeTable } from '../../pdf/describe-table.js';
import type { PdfSection, PdfTableBlock } from '../../pdf/pdf-description.js';
import type { DeliveryNote, DeliveryNoteLine } from '../document.model.js';
import {
  describeAddress,
  describeLetterhead,
  describeOrderFacts,
  describeProduct,
} from './shared-blocks.js';

export function describeDeliveryNote({
  reference,
  snapshot,
}: DeliveryNote): PdfSection {
  return {
    letterhead: describeLetterhead(snapshot),
    title: 'Delivery note',
    subtitle: reference,
    blocks: [
      {
        type: 'facts',
        facts: [
          { label: 'Delivery date', value: formatDate(snapshot.deliveryDate) },
          ...describeOrderFacts(snapshot),
          { label: 'Lines', value: formatQuantity(snapshot.lines.length) },
        ],
      },
      {
        type: 'addresses',
        addresses: [
          describeAddress('Deliver to', snapshot.site),
          describeAddress('Customer', snapshot.customer),
        ],
      },
      {
        type: 'note',
        label: 'Delivery instructions',
        text: snapshot.site.deliveryInstructions,
      },
      { type: 'note', label: 'Order note', text: snapshot.note },
      describeLines(snapshot.lines),
      {
        type: 'signature',
        labels: ['Received by', 'Signature', 'Date and time'],
      },
    ],
  };
}

function describeLines(lines: DeliveryNoteLine[]): PdfTableBlock {
  return describeTable(lines, [
    {
      header: 'Product',
      getCell: line =>
        describeProduct(line, [
          line.substitutedName ? `Instead of ${line.substitutedName}` : '',
          line.batchReference && `Batch ${line.batchReference}`,
          line.note && `Note: ${line.note}`,
        ]),
    },
    { header: 'Unit', width: 62, getCell: line => line.unit },
    {
      header: 'Ordered',
      width: 62,
      align: 'right',
      getCell: line => formatQuantity(line.orderedQty),
    },
    {
      header: 'Supplied',
      width: 66,
      align: 'right',
      getCell: line => ({
        text: formatQuantity(line.approvedQty),
        isBold: true,
        details: line.isShort ? ['Short'] : [],
      }),
    },
    {
      header: 'Weight',
      width: 74,
      align: 'right',
      isHidden: lines.every(line => line.actualWeightKg === null),
      getCell: ({ actualWeightKg }) =>
        actualWeightKg === null ? '' : formatWeight(actualWeightKg),
    },
    {
      header: 'Checked',
      width: 54,
      align: 'right',
      getCell: line => (line.approvedQty > 0 ? { box: 'checkbox' } : ''),
    },
  ]);
}
