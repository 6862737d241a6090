import { join } from 'node:path';
import { CORNER_RADIUS, PAGE, type TextStyle } from './theme.js';

const FONT_DIRECTORY = join(import.meta.dirname, '../../../assets/fonts');

/** Greek, Cyrillic and Vietnamese letters, which DM Sans lacks. */
const FALLBACK_FONT_PATTERN =
  /[\p{Script=Greek}\p{Script=Cyrillic}\u01A0-\u01B0\u1EA0-\u1EF9]/u;

export interface Paragraph {
  text: string;
  style: TextStyle;
}

/** A horizontal extent of the page. */
export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'right';
}

export const FULL_WIDTH: Column = { x: PAGE.left, width: PAGE.contentWidth };

/** Returns one paragraph for each text that is not blank. */
export function createParagraphs(
  style: TextStyle,
  ...texts: string[]
): Paragraph[] {
  return texts
    .map(text => ({
      text: text.normalize().replace(/\s+/g, ' ').trim(),
      style,
    }))
    .filter(({ text }) => text !== '');
}

export function splitColumn(
  { x, width }: Column,
  count: number,
  gap: number,
): Column[] {
  const partWidth = (width - gap * (count - 1)) / count;
  return Array.from({ length: count }, (_, index) => ({
    x: x + index * (partWidth + gap),
    width: partWidth,
  }));
}

export function insetColumn(column: Column, padding: number): Column {
  return {
    ...column,
    x: column.x + padding,
    width: column.width - 2 * padding,
  };
}

/** Draws from the top of a page downwards. `y` is where the next content starts. */
export class PageWriter {
  readonly document: PDFKit.PDFDocument;
  y = PAGE.contentTop;

  constructor(document: PDFKit.PDFDocument) {
    this.document = document;
  }

  addPage(): void {
    // Without margins, PDFKit inserts no page break of its own.
    this.document.addPage({ size: 'A4', margin: 0 });
    this.y = PAGE.contentTop;
  }

  hasSpace(height: number): boolean {
    return this.y + height <= PAGE.contentBottom;
  }

  /** Adds a page unless `height` fits on the current one. */
  reserveSpace(height: number): void {
    if (!this.hasSpace(height)) {
      this.addPage();
    }
  }

  measureWidth(paragraph: Paragraph): number {
    return this.selectFont(paragraph).widthOfString(paragraph.text);
  }

  measureHeight(paragraphs: Paragraph[], { width }: Column): number {
    return paragraphs.reduce(
      (height, paragraph) =>
        height +
        this.selectFont(paragraph).heightOfString(paragraph.text, { width }),
      0,
    );
  }

  /** Returns the y coordinate below the last paragraph. */
  drawText(
    paragraphs: Paragraph[],
    { x, width, align }: Column,
    top: number = this.y,
  ): number {
    let y = top;
    for (const paragraph of paragraphs) {
      this.selectFont(paragraph)
        .fillColor(paragraph.style.color)
        .text(paragraph.text, x, y, { width, align });
      y = this.document.y;
    }
    return y;
  }

  drawRule({ x, width }: Column, color: string, thickness = 0.5): void {
    this.document
      .moveTo(x, this.y)
      .lineTo(x + width, this.y)
      .lineWidth(thickness)
      .stroke(color);
  }

  drawPanel({ x, width }: Column, height: number, color: string): void {
    this.document
      .roundedRect(x, this.y, width, height, CORNER_RADIUS)
      .fill(color);
  }

  private selectFont({ text, style }: Paragraph): PDFKit.PDFDocument {
    const family = FALLBACK_FONT_PATTERN.test(text) ? 'NotoSans' : 'DMSans';
    return this.document
      .font(join(FONT_DIRECTORY, `${family}-${style.weight}.ttf`))
      .fontSize(style.size);
  }
}
