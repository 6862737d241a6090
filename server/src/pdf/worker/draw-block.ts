import type {
  PdfAddressesBlock,
  PdfBlock,
  PdfFact,
  PdfFactsBlock,
  PdfNoteBlock,
  PdfSignatureBlock,
  PdfTotalsBlock,
} from '../pdf-description.js';
import { drawTable } from './draw-table.js';
import {
  type Column,
  createParagraphs,
  FULL_WIDTH,
  insetColumn,
  type PageWriter,
  type Paragraph,
  splitColumn,
} from './page-writer.js';
import { layOutTable, measureTable } from './table-layout.js';
import { COLORS, PAGE, TEXT_STYLES, type TextStyle } from './theme.js';

const COLUMN_GAP = 16;
const PANEL_PADDING = 12;
const SIGNATURE_HEIGHT = 26;
const SUBTOTAL_HEIGHT = 18;
const TOTAL_HEIGHT = 32;
const TOTALS_WIDTH = 210;
const TOTALS_BOUNDS: Column = {
  x: PAGE.left + PAGE.contentWidth - TOTALS_WIDTH,
  width: TOTALS_WIDTH,
};
const BREAKDOWN_BOUNDS: Column = { x: PAGE.left, width: 240 };

/** Returns a function that draws `block`. It runs in both passes, which share a table's layout. */
export function prepareBlock(writer: PageWriter, block: PdfBlock): () => void {
  switch (block.type) {
    case 'addresses':
      return () => drawAddresses(writer, block);
    case 'facts':
      return () => drawFacts(writer, block);
    case 'note':
      return () => drawNote(writer, block);
    case 'signature':
      return () => drawSignature(writer, block);
    case 'table': {
      const layout = layOutTable(writer, block);
      return () => drawTable(writer, layout);
    }
    case 'totals':
      return () => drawTotals(writer, block);
  }
}

function measureColumns(
  writer: PageWriter,
  texts: Paragraph[][],
  bounds: Column,
): number {
  const [column] = splitColumn(bounds, texts.length, COLUMN_GAP);
  return Math.max(0, ...texts.map(text => writer.measureHeight(text, column)));
}

function drawColumns(
  writer: PageWriter,
  texts: Paragraph[][],
  bounds: Column,
  top: number,
): void {
  const columns = splitColumn(bounds, texts.length, COLUMN_GAP);
  texts.forEach((text, index) => writer.drawText(text, columns[index], top));
}

function drawAddresses(
  writer: PageWriter,
  { addresses }: PdfAddressesBlock,
): void {
  const texts = addresses.map(({ label, name, lines }) => [
    ...createParagraphs(TEXT_STYLES.label, label),
    ...createParagraphs(TEXT_STYLES.heading, name),
    ...createParagraphs(TEXT_STYLES.secondary, ...lines),
  ]);
  const height = measureColumns(writer, texts, FULL_WIDTH);
  writer.reserveSpace(height);
  drawColumns(writer, texts, FULL_WIDTH, writer.y);
  writer.y += height;
}

function drawFacts(writer: PageWriter, { facts }: PdfFactsBlock): void {
  const texts = facts
    .filter(({ value }) => value !== '')
    .map(({ label, value }) => [
      ...createParagraphs(TEXT_STYLES.caption, label),
      ...createParagraphs(TEXT_STYLES.bold, value),
    ]);
  const bounds = insetColumn(FULL_WIDTH, PANEL_PADDING);
  const height = measureColumns(writer, texts, bounds) + 2 * PANEL_PADDING;
  writer.reserveSpace(height);
  writer.drawPanel(FULL_WIDTH, height, COLORS.shading);
  drawColumns(writer, texts, bounds, writer.y + PANEL_PADDING);
  writer.y += height;
}

/** Keeps the line breaks of `text`, and may continue on the next page at any of them. */
function drawNote(writer: PageWriter, { label, text }: PdfNoteBlock): void {
  const [firstLine, ...otherLines] = createParagraphs(
    TEXT_STYLES.body,
    ...text.split('\n'),
  );
  const unbreakableGroups = [
    [...createParagraphs(TEXT_STYLES.label, label), firstLine],
    ...otherLines.map(line => [line]),
  ];
  for (const paragraphs of unbreakableGroups) {
    writer.reserveSpace(writer.measureHeight(paragraphs, FULL_WIDTH));
    writer.y = writer.drawText(paragraphs, FULL_WIDTH);
  }
}

function drawSignature(
  writer: PageWriter,
  { labels }: PdfSignatureBlock,
): void {
  const texts = labels.map(label =>
    createParagraphs(TEXT_STYLES.caption, label),
  );
  const labelHeight = measureColumns(writer, texts, FULL_WIDTH);
  writer.reserveSpace(SIGNATURE_HEIGHT + labelHeight);
  writer.y += SIGNATURE_HEIGHT;
  for (const column of splitColumn(FULL_WIDTH, labels.length, COLUMN_GAP)) {
    writer.drawRule(column, COLORS.outline);
  }
  drawColumns(writer, texts, FULL_WIDTH, writer.y + 3);
  writer.y += labelHeight;
}

function drawTotals(
  writer: PageWriter,
  { subtotals, total, breakdown }: PdfTotalsBlock,
): void {
  const breakdownLayout =
    breakdown && layOutTable(writer, breakdown, BREAKDOWN_BOUNDS);
  const height = Math.max(
    subtotals.length * SUBTOTAL_HEIGHT + TOTAL_HEIGHT,
    breakdownLayout ? measureTable(breakdownLayout) : 0,
  );
  writer.reserveSpace(height);
  const top = writer.y;
  if (breakdownLayout) {
    drawTable(writer, breakdownLayout);
    writer.y = top;
  }
  for (const subtotal of subtotals) {
    drawAmount(writer, subtotal, TEXT_STYLES.body, writer.y);
    writer.y += SUBTOTAL_HEIGHT;
  }
  writer.drawPanel(TOTALS_BOUNDS, TOTAL_HEIGHT, COLORS.brand);
  drawAmount(writer, total, TEXT_STYLES.total, writer.y + TOTAL_HEIGHT / 4);
  writer.y = top + height;
}

function drawAmount(
  writer: PageWriter,
  { label, value }: PdfFact,
  style: TextStyle,
  top: number,
): void {
  const bounds = insetColumn(TOTALS_BOUNDS, PANEL_PADDING);
  writer.drawText(createParagraphs(style, label), bounds, top);
  writer.drawText(
    createParagraphs(style, value),
    { ...bounds, align: 'right' },
    top,
  );
}
