import {
  formatMoney,
  formatQuantity,
  formatWeight,
} from '../../common/formatting.js';
import { describeTable } from '../../pdf/describe-table.js';
import type {
  PdfTableBlock,
  PdfTotalsBlock,
} from '../../pdf/pdf-description.js';
import { sumAmounts } from '../document-lines.js';
import type { CreditNote, DocumentLine, Invoice } from '../document.model.js';
import { describeProduct } from './shared-blocks.js';

// A credit note stores negative values and prints them unsigned, under "Total credit".

export function describePricedLines({
  snapshot,
  lines,
}: Invoice | CreditNote): PdfTableBlock {
  const isVatRegistered = snapshot.supplier.vatNumber !== null;
  return describeTable(lines, [
    {
      header: 'Description',
      getCell: line => describeProduct(line, [line.note]),
    },
    {
      header: 'Quantity',
      width: 56,
      align: 'right',
      getCell: line => formatQuantity(Math.abs(line.quantity)),
    },
    { header: 'Unit', width: 50, getCell: line => line.unit },
    {
      header: 'Weight',
      width: 62,
      align: 'right',
      isHidden: lines.every(line => line.weightKg === null),
      getCell: ({ weightKg }) =>
        weightKg === null ? '' : formatWeight(Math.abs(weightKg)),
    },
    {
      header: 'Unit price',
      width: 70,
      align: 'right',
      getCell: line =>
        `${formatMoney(line.unitPriceMinor)}${line.weightKg === null ? '' : ' / kg'}`,
    },
    {
      header: 'VAT',
      width: 36,
      align: 'right',
      isHidden: !isVatRegistered,
      getCell: line => `${line.vatRate}%`,
    },
    {
      header: isVatRegistered ? 'Net' : 'Amount',
      width: 64,
      align: 'right',
      getCell: line => ({
        text: formatUnsignedMoney(line.netMinor),
        isBold: true,
      }),
    },
  ]);
}

export function describeTotals(
  { snapshot, lines, netMinor, vatMinor }: Invoice | CreditNote,
  totalLabel: string,
): PdfTotalsBlock {
  const total = {
    label: totalLabel,
    value: formatUnsignedMoney(netMinor + vatMinor),
  };
  if (snapshot.supplier.vatNumber === null) {
    return { type: 'totals', subtotals: [], total };
  }
  return {
    type: 'totals',
    breakdown: describeVatBreakdown(lines),
    subtotals: [
      { label: 'Total net', value: formatUnsignedMoney(netMinor) },
      { label: 'Total VAT', value: formatUnsignedMoney(vatMinor) },
    ],
    total,
  };
}

function describeVatBreakdown(lines: DocumentLine[]): PdfTableBlock {
  const rates = [...Map.groupBy(lines, line => line.vatRate)]
    .map(([vatRate, rateLines]) => ({ vatRate, ...sumAmounts(rateLines) }))
    .toSorted((first, second) => first.vatRate - second.vatRate);
  return describeTable(rates, [
    { header: 'VAT rate', width: 60, getCell: rate => `${rate.vatRate}%` },
    {
      header: 'Net',
      align: 'right',
      getCell: rate => formatUnsignedMoney(rate.netMinor),
    },
    {
      header: 'VAT',
      align: 'right',
      getCell: rate => formatUnsignedMoney(rate.vatMinor),
    },
  ]);
}

function formatUnsignedMoney(amountMinor: number): string {
  return formatMoney(Math.abs(amountMinor));
}
