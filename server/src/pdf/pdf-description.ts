/** Plain data from which PdfRenderer draws an A4 PDF. All values are already formatted. */
export interface PdfDescription {
  title: string;
  /** An ISO 8601 instant. Equal descriptions render to equal bytes. */
  createdAt: string;
  sections: PdfSection[];
}

/** One document of a PDF. It starts on a new page and numbers its own pages. */
export interface PdfSection {
  letterhead: { name: string; lines: string[] };
  title: string;
  subtitle: string;
  blocks: PdfBlock[];
}

export type PdfBlock =
  | PdfAddressesBlock
  | PdfFactsBlock
  | PdfNoteBlock
  | PdfSignatureBlock
  | PdfTableBlock
  | PdfTotalsBlock;

export interface PdfFact {
  label: string;
  value: string;
}

/** A band of labelled values. Facts with an empty value are omitted. */
export interface PdfFactsBlock {
  type: 'facts';
  facts: PdfFact[];
}

export interface PdfAddressesBlock {
  type: 'addresses';
  addresses: { label: string; name: string; lines: string[] }[];
}

/** A labelled paragraph, omitted when `text` is empty. */
export interface PdfNoteBlock {
  type: 'note';
  label: string;
  text: string;
}

/** A table whose header repeats on each page. */
export interface PdfTableBlock {
  type: 'table';
  columns: PdfColumn[];
  /** Iterated several times. Only an array can be sent to a worker thread. */
  rows: Iterable<PdfRow>;
}

export interface PdfColumn {
  header: string;
  /** The minimum, in points. Columns without one share what remains of 515. */
  width?: number;
  align?: 'left' | 'right';
}

export interface PdfRow {
  cells: PdfCell[];
  /** A heading is shaded and bold, and is never the last row of a page. */
  isHeading?: boolean;
}

export type PdfCell = string | PdfTextCell | PdfBoxCell;

export interface PdfTextCell {
  text: string;
  /** Smaller lines below `text`. Empty strings are omitted. */
  details?: string[];
  isBold?: boolean;
}

/** An empty box to fill in with a pen: a small square, or a field as wide as the column. */
export interface PdfBoxCell {
  box: 'checkbox' | 'field';
}

export interface PdfTotalsBlock {
  type: 'totals';
  subtotals: PdfFact[];
  total: PdfFact;
  /** A small table drawn to the left of the totals. */
  breakdown?: Omit<PdfTableBlock, 'type'>;
}

/** One line to write on for each label. */
export interface PdfSignatureBlock {
  type: 'signature';
  labels: string[];
}
