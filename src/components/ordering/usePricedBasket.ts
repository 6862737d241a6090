import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import {
  type Catalogue,
  type CatalogueProduct,
  type OrderLine,
  type RequestedLine,
  useGetCatalogueQuery,
} from '../../api/api.generated';
import type { QueryState } from '../../api/QueryState';
import type { BasketLine } from '../../domain/basketContent';
import {
  type BillableLine,
  calculateTotals,
  type Totals,
} from '../../domain/lineAmounts';
import { type Basket, selectBasket } from '../../store/baskets/basketsSlice';
import { useAppSelector } from '../../store/storeHooks';
import { useBasketScope } from './BasketScope';

/** What a catalogue product and an order line's snapshot have in common, and the line's quantities. */
export type BasketProduct = Pick<
  CatalogueProduct,
  keyof CatalogueProduct & keyof OrderLine
> &
  Partial<Pick<OrderLine, 'orderedQty' | 'approvedQty' | 'actualWeightKg'>>;

interface BasketPricing {
  /** The available lines, at the prices shown. */
  requestedLines: RequestedLine[];
  unavailableNames: string[];
  totals: Totals;
}

interface PricedLines extends BasketPricing {
  catalogueQuery: QueryState<Catalogue>;
  productsById: Map<string, BasketProduct>;
}

const indexProducts = weakMapMemoize(
  (products: CatalogueProduct[] = [], orderLines: OrderLine[] = []) => {
    const productsById = new Map<string, BasketProduct>(
      products.map(product => [product.id, product]),
    );
    for (const line of orderLines) {
      productsById.set(line.productId, {
        ...productsById.get(line.productId),
        ...line,
      });
    }
    return productsById;
  },
);

export function toBillableLine(
  product: BasketProduct,
  line: BasketLine,
): BasketLine & BillableLine {
  // The server keeps a reviewed quantity and weight until the ordered quantity changes.
  return line.orderedQty === product.orderedQty
    ? { ...product, ...line }
    : { ...product, ...line, approvedQty: null, actualWeightKg: null };
}

function priceLines(
  lines: BasketLine[],
  productsById: Map<string, BasketProduct>,
): BasketPricing {
  const pricedLines = lines.flatMap(line => {
    const product = productsById.get(line.productId);
    return product ? [toBillableLine(product, line)] : [];
  });
  return {
    requestedLines: pricedLines.map(
      ({ productId, orderedQty, unitPriceMinor, note }) => ({
        productId,
        orderedQty,
        unitPriceMinor,
        note,
      }),
    ),
    unavailableNames: lines
      .filter(line => !productsById.has(line.productId))
      .map(line => line.name),
    totals: calculateTotals(pricedLines),
  };
}

/** Prices `lines` from the customer's catalogue. A product in `orderLines` keeps that line's price. */
export function usePricedLines(
  customerId: string,
  lines: BasketLine[],
  orderLines?: OrderLine[],
): PricedLines {
  const catalogueQuery = useGetCatalogueQuery({ customerId });
  const productsById = indexProducts(
    catalogueQuery.currentData?.products,
    orderLines,
  );
  const pricing = useMemo(
    () => priceLines(lines, productsById),
    [lines, productsById],
  );
  return { catalogueQuery, productsById, ...pricing };
}

export function usePricedBasket(): PricedLines & { basket: Basket } {
  const { basketKey, customerId, orderLines } = useBasketScope();
  const basket = useAppSelector(state => selectBasket(state, basketKey));
  return { basket, ...usePricedLines(customerId, basket.lines, orderLines) };
}
