import PDFDocument from 'pdfkit';
import type {
  PdfBlock,
  PdfDescription,
  PdfSection,
} from '../pdf-description.js';
import { prepareBlock } from './draw-block.js';
import { type Column, createParagraphs, PageWriter } from './page-writer.js';
import { BLOCK_GAP, COLORS, PAGE, TEXT_STYLES } from './theme.js';

const STRIPE_HEIGHT = 8;
const STRIPE_ACCENT_WIDTH = 120;
const LETTERHEAD_BOUNDS: Column = { x: PAGE.left, width: 275 };
const TITLE_BOUNDS: Column = { x: PAGE.left + 285, width: 230, align: 'right' };
const FOOTER_BOUNDS: Column = { x: PAGE.left, width: 425 };
const PAGE_NUMBER_BOUNDS: Column = {
  x: PAGE.left + 435,
  width: 80,
  align: 'right',
};

/** The entry point of PdfRenderer's worker threads. */
export default function drawPdf({
  title,
  createdAt,
  sections,
}: PdfDescription): Promise<Buffer> {
  const document = new PDFDocument({
    autoFirstPage: false,
    displayTitle: true,
    lang: 'en-GB',
    info: {
      Title: title,
      Creator: 'Dawnrun',
      CreationDate: new Date(createdAt),
    },
  });
  const writer = new PageWriter(document);
  for (const section of sections) {
    drawSection(writer, section);
  }
  return writer.finishDocument();
}

function drawSection(writer: PageWriter, section: PdfSection): void {
  const drawFunctions = section.blocks
    .filter(hasContent)
    .map(block => prepareBlock(writer, block));
  writer.writePages(
    () => {
      drawLetterhead(writer, section);
      for (const drawBlock of drawFunctions) {
        writer.y += BLOCK_GAP;
        drawBlock();
      }
    },
    (pageNumber, pageCount) => {
      writer.runOperation(drawStripe);
      drawFooter(writer, section, `Page ${pageNumber} of ${pageCount}`);
    },
  );
}

function hasContent(block: PdfBlock): boolean {
  return block.type !== 'note' || block.text.trim() !== '';
}

function drawLetterhead(
  writer: PageWriter,
  { letterhead, title, subtitle }: PdfSection,
): void {
  const letterheadBottom = writer.drawText(
    [
      ...createParagraphs(TEXT_STYLES.letterhead, letterhead.name),
      ...createParagraphs(TEXT_STYLES.secondary, ...letterhead.lines),
    ],
    LETTERHEAD_BOUNDS,
    // Aligns the name's baseline with the title's.
    writer.y + TEXT_STYLES.title.size - TEXT_STYLES.letterhead.size,
  );
  const titleBottom = writer.drawText(
    [
      ...createParagraphs(TEXT_STYLES.title, title),
      ...createParagraphs(TEXT_STYLES.subtitle, subtitle),
    ],
    TITLE_BOUNDS,
  );
  writer.y = Math.max(letterheadBottom, titleBottom);
}

function drawStripe(document: PDFKit.PDFDocument): void {
  const accentX = PAGE.width - STRIPE_ACCENT_WIDTH;
  document.rect(0, 0, PAGE.width, STRIPE_HEIGHT).fill(COLORS.brand);
  document
    .rect(accentX, 0, STRIPE_ACCENT_WIDTH, STRIPE_HEIGHT)
    .fill(COLORS.accent);
}

function drawFooter(
  writer: PageWriter,
  { letterhead, title, subtitle }: PdfSection,
  pageLabel: string,
): void {
  const identity = [letterhead.name, title, subtitle]
    .filter(Boolean)
    .join(' · ');
  writer.drawText(
    createParagraphs(TEXT_STYLES.caption, identity),
    FOOTER_BOUNDS,
    PAGE.footerTop,
  );
  writer.drawText(
    createParagraphs(TEXT_STYLES.caption, pageLabel),
    PAGE_NUMBER_BOUNDS,
    PAGE.footerTop,
  );
}
