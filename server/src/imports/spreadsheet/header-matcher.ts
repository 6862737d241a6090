import { HEADER_SEARCH_ROW_COUNT } from '../import-limits.js';
import type { ImportField } from '../imports.dto.js';
import type { SheetRow } from './sheet-row.js';

/** One match is not enough, because a data cell such as "pack" is also a known heading. */
const MIN_HEADING_COUNT = 2;

/** "Unit price (£)", "unit_price" and "UnitPrice" are the same heading. */
function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replaceAll(/[^\p{L}\d]/gu, '');
}

/** Returns the first of the items with the highest score. */
export function findMaxBy<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Recognises a sheet's header row and the field that each of its columns holds. */
export class HeaderMatcher {
  private readonly headingsByField: [ImportField, string[]][];

  /** Each field lists its headings in order of preference. */
  constructor(fields: Partial<Record<ImportField, { headings: string[] }>>) {
    this.headingsByField = Object.entries(fields).map(
      ([field, { headings }]) => [
        field as ImportField,
        headings.map(normalizeHeading),
      ],
    );
  }

  /** Returns fields by column index. A heading that occurs twice is ambiguous and left unmatched. */
  matchFields(cells: string[]): Map<number, ImportField> {
    const headings = cells.map(normalizeHeading);
    const fieldByColumnIndex = new Map<number, ImportField>();
    for (const [field, knownHeadings] of this.headingsByField) {
      const heading = knownHeadings.find(
        known =>
          headings.includes(known) &&
          !fieldByColumnIndex.has(headings.indexOf(known)),
      );
      if (
        heading &&
        headings.indexOf(heading) === headings.lastIndexOf(heading)
      ) {
        fieldByColumnIndex.set(headings.indexOf(heading), field);
      }
    }
    return fieldByColumnIndex;
  }

  findHeader(rows: SheetRow[]): SheetRow | undefined {
    const candidates = rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .filter(row => this.matchFields(row.cells).size >= MIN_HEADING_COUNT);
    return findMaxBy(candidates, row => this.matchFields(row.cells).size);
  }

  countHeadings(rows: SheetRow[]): number {
    return this.matchFields(this.findHeader(rows)?.cells ?? []).size;
  }
}
