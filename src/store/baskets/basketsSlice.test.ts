import type { UnknownAction } from '@reduxjs/toolkit';
import { sessionRejected } from '../../api/apiActions';
import { signedOut } from '../session/sessionSlice';
import {
  basketsSlice,
  getBasketKey,
  lineChanged,
  selectLineCount,
} from './basketsSlice';

const basketKey = getBasketKey('membership-1', 'site-1');
const line = { productId: 'milk', name: 'Whole milk', orderedQty: 2 };
const baskets = basketsSlice.reducer(
  undefined,
  lineChanged({ basketKey, line }),
);

function countLinesAfter(action: UnknownAction) {
  return selectLineCount(
    { baskets: basketsSlice.reducer(baskets, action) },
    basketKey,
  );
}

it.each([
  ['membership-2', 'site-1'],
  ['membership-1', 'site-2'],
])('keeps a separate basket for %s and %s', (membershipId, siteId) => {
  expect(selectLineCount({ baskets }, getBasketKey(membershipId, siteId))).toBe(
    0,
  );
});

it('removes a line at quantity 0', () => {
  expect(
    countLinesAfter(
      lineChanged({ basketKey, line: { ...line, orderedQty: 0 } }),
    ),
  ).toBe(0);
});

it('clears baskets on sign-out', () => {
  expect(countLinesAfter(signedOut())).toBe(0);
});

it('keeps baskets when the session expires', () => {
  expect(countLinesAfter(sessionRejected())).toBe(1);
});
