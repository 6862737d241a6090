import Big from 'big.js';
import { MAX_QUANTITY } from './quantities';

export interface BasketLine {
  productId: string;
  /** Identifies the line once its product has left the catalogue. */
  name: string;
  orderedQty: number;
  note: string;
}

/** What a user enters for an order. It holds no prices, which come from the catalogue. */
export interface BasketContent {
  lines: BasketLine[];
  note: string;
  poReference: string;
}

export const EMPTY_CONTENT: BasketContent = {
  lines: [],
  note: '',
  poReference: '',
};

/** Copies what was entered for an order, without the lines that staff added during review. */
export function toBasketContent(source: BasketContent): BasketContent {
  return {
    lines: source.lines
      .filter(line => line.orderedQty > 0)
      .map(({ productId, name, orderedQty, note }) => ({
        productId,
        name,
        orderedQty,
        note,
      })),
    note: source.note,
    poReference: source.poReference,
  };
}

export function indexLines<Line extends { productId: string }>(
  lines: Line[],
): Map<string, Line> {
  return new Map(lines.map(line => [line.productId, line]));
}

function isSameLine(line: BasketLine, other: BasketLine | undefined): boolean {
  return line.orderedQty === other?.orderedQty && line.note === other.note;
}

export function isSameContent(
  first: BasketContent,
  second: BasketContent,
): boolean {
  const secondLines = indexLines(second.lines);
  return (
    first.note === second.note &&
    first.poReference === second.poReference &&
    first.lines.length === second.lines.length &&
    first.lines.every(line => isSameLine(line, secondLines.get(line.productId)))
  );
}

export type MergeMode = 'sum' | 'overwrite';

/** Adds `source` to `target`. `mode` decides the quantity of a product that is in both. */
export function mergeContent(
  target: BasketContent,
  source: BasketContent,
  mode: MergeMode,
): BasketContent {
  const lines = indexLines(target.lines);
  for (const line of source.lines) {
    const { orderedQty = 0, note = '' } = lines.get(line.productId) ?? {};
    const sum = Math.min(
      Big(orderedQty).plus(line.orderedQty).toNumber(),
      MAX_QUANTITY,
    );
    lines.set(line.productId, {
      ...line,
      orderedQty: mode === 'sum' ? sum : line.orderedQty,
      note: line.note || note,
    });
  }
  return {
    lines: [...lines.values()],
    note: [...new Set([target.note, source.note])].filter(Boolean).join('\n'),
    poReference: source.poReference || target.poReference,
  };
}

/** Applies the changes from `base` to `draft` onto `latest`. Where both changed, `draft` wins. */
export function rebaseContent(
  base: BasketContent,
  draft: BasketContent,
  latest: BasketContent,
): BasketContent {
  const baseLines = indexLines(base.lines);
  const draftLines = indexLines(draft.lines);
  const keptLines = latest.lines.filter(
    ({ productId }) => draftLines.has(productId) || !baseLines.has(productId),
  );
  const changedLines = draft.lines.filter(
    line => !isSameLine(line, baseLines.get(line.productId)),
  );
  return {
    lines: [...indexLines([...keptLines, ...changedLines]).values()],
    note: draft.note === base.note ? latest.note : draft.note,
    poReference:
      draft.poReference === base.poReference
        ? latest.poReference
        : draft.poReference,
  };
}

/** Returns the quantities by which `draft` exceeds `base`. */
export function listAddedLines(
  base: BasketContent,
  draft: BasketContent,
): BasketLine[] {
  const baseLines = indexLines(base.lines);
  return draft.lines
    .map(line => ({
      ...line,
      orderedQty: Big(line.orderedQty)
        .minus(baseLines.get(line.productId)?.orderedQty ?? 0)
        .toNumber(),
    }))
    .filter(line => line.orderedQty > 0);
}
