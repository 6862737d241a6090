import {
  type BasketContent,
  listAddedLines,
  mergeContent,
  rebaseContent,
  toBasketContent,
} from './basketContent';

function createContent(
  quantities: Record<string, number>,
  note = '',
): BasketContent {
  const lines = Object.entries(quantities).map(([name, orderedQty]) => ({
    productId: name,
    name,
    orderedQty,
    note: '',
  }));
  return { lines, note, poReference: '' };
}

it('omits lines that staff added during review', () => {
  expect(toBasketContent(createContent({ milk: 2, cream: 0 }))).toEqual(
    createContent({ milk: 2 }),
  );
});

it('sums decimal quantities exactly', () => {
  const merged = mergeContent(
    createContent({ beef: 0.1 }),
    createContent({ beef: 0.2 }),
    'sum',
  );

  expect(merged).toEqual(createContent({ beef: 0.3 }));
});

it('overwrites only the quantities of the source', () => {
  const merged = mergeContent(
    createContent({ milk: 2, eggs: 1 }),
    createContent({ milk: 5 }),
    'overwrite',
  );

  expect(merged).toEqual(createContent({ milk: 5, eggs: 1 }));
});

it('keeps both order notes in a merge', () => {
  const merged = mergeContent(
    createContent({}, 'Side door'),
    createContent({}, 'Before 7'),
    'sum',
  );

  expect(merged.note).toBe('Side door\nBefore 7');
});

it.each([
  [
    'keeps additions of both sides',
    { milk: 2, eggs: 1 },
    { milk: 2, ham: 3 },
    { milk: 2, ham: 3, eggs: 1 },
  ],
  [
    'takes the latest quantity of an unchanged line',
    { milk: 2 },
    { milk: 9 },
    { milk: 9 },
  ],
  [
    'prefers the draft where both changed',
    { milk: 3 },
    { milk: 9 },
    { milk: 3 },
  ],
  ["keeps the draft's removal", {}, { milk: 9 }, {}],
  ['keeps the latest removal of an unchanged line', { milk: 2 }, {}, {}],
])('a rebase %s', (_name, draft, latest, expected) => {
  const base = createContent({ milk: 2 });

  expect(
    rebaseContent(base, createContent(draft), createContent(latest)),
  ).toEqual(createContent(expected));
});

it('lists only the increases of a draft', () => {
  const lines = listAddedLines(
    createContent({ milk: 2, ham: 4 }),
    createContent({ milk: 5, ham: 1, eggs: 1 }),
  );

  expect(lines).toEqual(createContent({ milk: 3, eggs: 1 }).lines);
});
