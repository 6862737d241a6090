import { join } from 'node:path';
import { CORNER_RADIUS, PAGE, type TextStyle } from './theme.js';

const FONT_DIRECTORY = join(import.meta.dirname, '../../../assets/fonts');

const FONT_PATHS = {
  DMSans: {
    Regular: join(FONT_DIRECTORY, 'DMSans-Regular.ttf'),
    Bold: join(FONT_DIRECTORY, 'DMSans-Bold.ttf'),
  },
  NotoSans: {
    Regular: join(FONT_DIRECTORY, 'NotoSans-Regular.ttf'),
    Bold: join(FONT_DIRECTORY, 'NotoSans-Bold.ttf'),
  },
};

/** Greek, Cyrillic and Vietnamese letters, which DM Sans lacks. */
const FALLBACK_FONT_PATTERN =
  /[\p{Script=Greek}\p{Script=Cyrillic}\u01A0-\u01B0\u1EA0-\u1EF9]/u;

type DrawOperation = (document: PDFKit.PDFDocument) => void;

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

/**
 * Draws from the top of a page downwards. `y` is where the next content starts. Drawing is deferred
 * until the page count is known, because PDFKit's own page buffer takes about 1 MB a page.
 */
export class PageWriter {
  y = PAGE.contentTop;
  private readonly document: PDFKit.PDFDocument;
  private readonly pendingPages: DrawOperation[][] = [];
  private currentPage: DrawOperation[] = [];

  constructor(document: PDFKit.PDFDocument) {
    this.document = document;
  }

  addPage(): void {
    this.currentPage = [];
    this.pendingPages.push(this.currentPage);
    this.y = PAGE.contentTop;
  }

  addOperation(operation: DrawOperation): void {
    this.currentPage.push(operation);
  }

  /** Writes the pages added since the last call. `decoratePage` draws last on each of them. */
  flushPages(
    decoratePage: (pageNumber: number, pageCount: number) => void,
  ): void {
    const pages = this.pendingPages.splice(0);
    for (const [index, page] of pages.entries()) {
      this.currentPage = page;
      decoratePage(index + 1, pages.length);
      // Without margins, PDFKit inserts no page break of its own.
      this.document.addPage({ size: 'A4', margin: 0 });
      for (const operation of page.splice(0)) {
        operation(this.document);
      }
    }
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
        (this.measureWidth(paragraph) < width
          ? this.document.currentLineHeight(true)
          : this.document.heightOfString(paragraph.text, { width })),
      0,
    );
  }

  /** Returns the y coordinate below the last paragraph. */
  drawText(
    paragraphs: Paragraph[],
    column: Column,
    top: number = this.y,
  ): number {
    return paragraphs.reduce((y, paragraph) => {
      this.addOperation(() => this.writeParagraph(paragraph, column, y));
      return y + this.measureHeight([paragraph], column);
    }, top);
  }

  drawRule({ x, width }: Column, color: string, thickness = 0.5): void {
    const { y } = this;
    this.addOperation(document =>
      document
        .moveTo(x, y)
        .lineTo(x + width, y)
        .lineWidth(thickness)
        .stroke(color),
    );
  }

  drawPanel({ x, width }: Column, height: number, color: string): void {
    const { y } = this;
    this.addOperation(document =>
      document.roundedRect(x, y, width, height, CORNER_RADIUS).fill(color),
    );
  }

  private writeParagraph(
    paragraph: Paragraph,
    { x, width, align }: Column,
    y: number,
  ): void {
    const freeWidth = width - this.measureWidth(paragraph);
    this.document.fillColor(paragraph.style.color);
    if (freeWidth > 0) {
      // Most cells fit on one line, and can skip PDFKit's costly line wrapper.
      const left = align === 'right' ? x + freeWidth : x;
      this.document.text(paragraph.text, left, y, { lineBreak: false });
    } else {
      this.document.text(paragraph.text, x, y, { width, align });
    }
  }

  private selectFont({ text, style }: Paragraph): PDFKit.PDFDocument {
    const family = FALLBACK_FONT_PATTERN.test(text) ? 'NotoSans' : 'DMSans';
    return this.document
      .font(FONT_PATHS[family][style.weight])
      .fontSize(style.size);
  }
}
