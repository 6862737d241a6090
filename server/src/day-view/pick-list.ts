import { DateTime } from 'luxon';
import {
  formatDate,
  formatQuantity,
  formatWeight,
} from '../common/formatting.js';
import type {
  PdfCell,
  PdfColumn,
  PdfDescription,
  PdfRow,
  PdfTableBlock,
} from '../pdf/pdf-description.js';
import type { PickListQuery, ProductTotal } from './day-view.dto.js';
import type { PickListLine } from './pick-list-line.js';

export interface PickList extends PickListQuery {
  supplierName: string;
  /** An instant with the supplier's UTC offset. */
  printedAt: string;
  lines: PickListLine[];
  table: PdfTableBlock;
}

function createColumns(
  nameHeader: string,
  referenceHeader: string,
): PdfColumn[] {
  return [
    { header: '', width: 26 },
    { header: nameHeader },
    { header: referenceHeader, width: 76 },
    { header: 'Quantity', width: 58, align: 'right' },
    { header: 'Unit', width: 56 },
    { header: 'Weight', width: 86, align: 'right' },
  ];
}

function formatNote(note: string): string {
  return note && `Note: ${note}`;
}

/** Returns the customer's name, unless the site's name already holds it. */
function formatCustomer({ customerName, siteName }: PickListLine): string {
  return siteName.includes(customerName) ? '' : customerName;
}

function formatTotalWeight({
  weightKg,
  isWeightEstimate,
}: ProductTotal): string {
  return weightKg
    ? `${isWeightEstimate ? 'est. ' : ''}${formatWeight(weightKg)}`
    : '';
}

function createWeightCell(line: PickListLine): PdfCell {
  if (line.actualWeightKg !== null) {
    return formatWeight(line.actualWeightKg);
  }
  return line.soldByWeight && line.quantity > 0 ? { box: 'field' } : '';
}

function createLineRow(
  line: PickListLine,
  name: string,
  detail: string,
  reference: string,
): PdfRow {
  return {
    cells: [
      line.quantity > 0 ? { box: 'checkbox' } : '',
      { text: name, details: [detail, formatNote(line.note)] },
      reference,
      { text: formatQuantity(line.quantity), isBold: true },
      line.unit,
      createWeightCell(line),
    ],
  };
}

/** Creates each group's rows when they are iterated, so that a long list never holds them all. */
function createRowsLazily<Group>(
  groups: Group[],
  createGroupRows: (group: Group) => PdfRow[],
): Iterable<PdfRow> {
  return {
    *[Symbol.iterator]() {
      for (const group of groups) {
        yield* createGroupRows(group);
      }
    },
  };
}

export function createProductTable(
  products: ProductTotal[],
  lines: PickListLine[],
): PdfTableBlock {
  const linesByProductId = Map.groupBy(lines, line => line.productId);
  const rows = createRowsLazily(products, product => {
    const productLines = (linesByProductId.get(product.productId) ?? []).filter(
      line => line.unit === product.unit,
    );
    const heading: PdfRow = {
      isHeading: true,
      cells: [
        '',
        { text: product.name, details: [productLines[0]?.packSize ?? ''] },
        product.sku,
        formatQuantity(product.quantity),
        product.unit,
        formatTotalWeight(product),
      ],
    };
    return [
      heading,
      ...productLines.map(line =>
        createLineRow(
          line,
          line.siteName,
          formatCustomer(line),
          `Order ${line.orderNumber}`,
        ),
      ),
    ];
  });
  return {
    type: 'table',
    columns: createColumns('Product and customer', 'SKU, order'),
    rows,
  };
}

export function createCustomerTable(lines: PickListLine[]): PdfTableBlock {
  const linesByOrderNumber = Map.groupBy(lines, line => line.orderNumber);
  const rows = createRowsLazily(
    [...linesByOrderNumber.values()],
    orderLines => {
      const [firstLine] = orderLines;
      const heading: PdfRow = {
        isHeading: true,
        cells: [
          '',
          {
            text: firstLine.siteName,
            details: [
              formatCustomer(firstLine),
              formatNote(firstLine.orderNote),
            ],
          },
          `Order ${firstLine.orderNumber}`,
          '',
          '',
          '',
        ],
      };
      return [
        heading,
        ...orderLines.map(line =>
          createLineRow(line, line.name, line.packSize, line.sku),
        ),
      ];
    },
  );
  return {
    type: 'table',
    columns: createColumns('Customer and product', 'Order, SKU'),
    rows,
  };
}

export function describePickList({
  supplierName,
  date,
  groupBy,
  printedAt,
  lines,
  table,
}: PickList): PdfDescription {
  const orderCount = new Set(lines.map(line => line.orderNumber)).size;
  const hasOpenOrders = lines.some(line => line.orderStatus === 'open');
  const printedTime = DateTime.fromISO(printedAt, {
    setZone: true,
    locale: 'en',
  });
  const facts = [
    { label: 'Delivery date', value: formatDate(date) },
    { label: 'Orders', value: formatQuantity(orderCount) },
    { label: 'Lines', value: formatQuantity(lines.length) },
    { label: 'Printed', value: printedTime.toFormat('ccc d LLL, HH:mm') },
  ];
  return {
    title: `Pick list by ${groupBy}, ${formatDate(date)}`,
    createdAt: printedAt,
    sections: [
      {
        letterhead: { name: supplierName, lines: [] },
        title: 'Pick list',
        subtitle: `By ${groupBy}, ${formatDate(date)}`,
        blocks: [
          { type: 'facts', facts },
          {
            type: 'note',
            label: 'Provisional',
            text: hasOpenOrders
              ? 'Customers can change these orders until the cut-off.'
              : '',
          },
          table,
        ],
      },
    ],
  };
}
