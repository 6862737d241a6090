import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlaceOrderRequest } from '../../api/api.generated';
import {
  type BasketContent,
  type BasketLine,
  EMPTY_CONTENT,
} from '../../domain/basketContent';
import { signedOut } from '../session/sessionSlice';

export interface Basket extends BasketContent {
  /** The date that the user chose, or saw while filling the basket. */
  deliveryDate?: string;
  repeatedFromId?: string;
  /** The products that Repeat left out. */
  droppedProductNames?: string[];
  /** The idempotency key of every attempt to place this basket. */
  clientId?: string;
  /** An attempt with an unknown result. Until the basket changes, a retry sends it unaltered. */
  unconfirmedRequest?: PlaceOrderRequest;
}

interface BasketsState {
  byKey: Partial<Record<string, Basket>>;
}

type BasketAction<Payload = unknown> = PayloadAction<
  { basketKey: string } & Payload
>;

const initialState: BasketsState = { byKey: {} };

export function getBasketKey(membershipId: string, siteId: string): string {
  return `${membershipId}:${siteId}`;
}

function getBasket(state: BasketsState, basketKey: string): Basket {
  return state.byKey[basketKey] ?? EMPTY_CONTENT;
}

function updateBasket(
  state: BasketsState,
  basketKey: string,
  changes: Partial<Basket>,
): void {
  state.byKey[basketKey] = {
    ...getBasket(state, basketKey),
    unconfirmedRequest: undefined,
    ...changes,
  };
}

export const basketsSlice = createSlice({
  name: 'baskets',
  initialState,
  reducers: {
    /** Adds or updates a line; a quantity of 0 removes it. */
    lineChanged(
      state,
      {
        payload: { basketKey, line },
      }: BasketAction<{ line: Omit<BasketLine, 'note'> & { note?: string } }>,
    ) {
      const lines = [...getBasket(state, basketKey).lines];
      const index = lines.findIndex(
        ({ productId }) => productId === line.productId,
      );
      if (index === -1) {
        lines.push({ note: '', ...line });
      } else {
        lines[index] = { ...lines[index], ...line };
      }
      const keptLines = lines.filter(({ orderedQty }) => orderedQty > 0);
      updateBasket(state, basketKey, {
        lines: keptLines,
        ...(keptLines.length === 0 && {
          repeatedFromId: undefined,
          droppedProductNames: undefined,
        }),
      });
    },
    basketChanged(
      state,
      { payload }: BasketAction<{ changes: Partial<Basket> }>,
    ) {
      updateBasket(state, payload.basketKey, payload.changes);
    },
    basketCleared(state, { payload }: BasketAction) {
      delete state.byKey[payload.basketKey];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectBasket: getBasket,
    selectLineCount: (state, basketKey: string): number =>
      getBasket(state, basketKey).lines.length,
    selectQuantity: (state, basketKey: string, productId: string): number =>
      getBasket(state, basketKey).lines.find(
        line => line.productId === productId,
      )?.orderedQty ?? 0,
  },
});

export const { basketChanged, basketCleared, lineChanged } =
  basketsSlice.actions;
export const { selectBasket, selectLineCount, selectQuantity } =
  basketsSlice.selectors;
