import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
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

/** Draws from the top of a page downwards. `y` is where the next content starts. */
export class PageWriter {
  y = PAGE.contentTop;
  private readonly document: PDFKit.PDFDocument;
  private readonly outputChunks: Buffer[] = [];
  private pageNumber = 0;
  /** Undefined during the pass that only counts pages. */
  private finishPage?: () => void;

  constructor(document: PDFKit.PDFDocument) {
    this.document = document;
  }

  /**
   * Runs `drawContent` twice from a new page: to count the pages, and then to draw them. Buffering
   * the pages in PDFKit until their count is known would take about 1 MB each.
   */
  writePages(
    drawContent: () => void,
    decoratePage: (pageNumber: number, pageCount: number) => void,
  ): void {
    this.finishPage = undefined;
    this.runPass(drawContent);
    const pageCount = this.pageNumber;
    this.finishPage = () => decoratePage(this.pageNumber, pageCount);
    this.runPass(drawContent);
    this.finishPage();
  }

  async finishDocument(): Promise<Buffer> {
    this.document.end();
    return Buffer.concat([...this.outputChunks, await buffer(this.document)]);
  }

  addPage(): void {
    this.finishPage?.();
    // Copying the output so far releases the oversized buffers that compression wrote it to.
    this.outputChunks.push(Buffer.from(this.document.read() ?? ''));
    this.startPage(this.pageNumber + 1);
  }

  /** Runs `operation`, except during the pass that only counts pages. */
  runOperation(operation: DrawOperation): void {
    if (this.finishPage) {
      operation(this.document);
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
      this.runOperation(() => this.writeParagraph(paragraph, column, y));
      return y + this.measureHeight([paragraph], column);
    }, top);
  }

  drawRule({ x, width }: Column, color: string, thickness = 0.5): void {
    this.runOperation(document =>
      document
        .moveTo(x, this.y)
        .lineTo(x + width, this.y)
        .lineWidth(thickness)
        .stroke(color),
    );
  }

  drawPanel({ x, width }: Column, height: number, color: string): void {
    this.runOperation(document =>
      document.roundedRect(x, this.y, width, height, CORNER_RADIUS).fill(color),
    );
  }

  private runPass(drawContent: () => void): void {
    this.startPage(1);
    drawContent();
  }

  private startPage(pageNumber: number): void {
    // Without margins, PDFKit inserts no page break of its own.
    this.runOperation(document => document.addPage({ size: 'A4', margin: 0 }));
    this.pageNumber = pageNumber;
    this.y = PAGE.contentTop;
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
