import { useState } from 'react';
import {
  generatedApi,
  type PriceList,
  useUpdatePricesMutation,
} from '../../../api/api.generated';
import {
  useDiscardConfirmation,
  useToast,
  useUnsavedChangesGuard,
} from '../../../design-system';
import { formatMoneyInput } from '../../../domain/money';
import {
  adjustPrice,
  isValidOptionalPrice,
  parsePrice,
} from '../../../domain/prices';
import { formatCount } from '../../../domain/quantities';
import { useDraftValues } from '../../../hooks/useDraftValues';
import { useAppDispatch } from '../../../store/storeHooks';

/** Parsed once on entry, so that a keystroke stays cheap beside thousands of changed prices. */
export interface PriceEntry {
  text: string;
  /** Null when `text` is blank or invalid. */
  priceMinor: number | null;
  isValid: boolean;
}

export interface PriceDraft {
  changeCount: number;
  /** The product whose invalid price blocked the last save, until it is corrected. */
  rejectedProductId: string | undefined;
  error: unknown;
  isSaving: boolean;
  getSavedPrice: (productId: string) => number | null;
  /** Returns the price that the product's field holds, saved or not. */
  getPrice: (productId: string) => number | null;
  getEntry: (productId: string) => PriceEntry | undefined;
  setText: (productId: string, text: string) => void;
  adjustPrices: (productIds: string[], percentage: number) => void;
  discardChanges: () => Promise<void>;
  saveChanges: () => Promise<void>;
}

function parseEntry(text: string): PriceEntry {
  const priceMinor = parsePrice(text);
  return {
    text,
    priceMinor,
    isValid: priceMinor !== null || isValidOptionalPrice(text),
  };
}

export function usePriceDraft(
  id: string,
  priceList: PriceList | undefined,
): PriceDraft {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const [updatePrices, { error, isLoading, reset }] = useUpdatePricesMutation();
  const {
    valueById: entryById,
    setValue,
    setValues,
    clearValues,
  } = useDraftValues<PriceEntry>();
  const [wasRejected, setWasRejected] = useState(false);

  function getSavedPrice(productId: string): number | null {
    return priceList?.priceMinorByProductId[productId] ?? null;
  }

  function getPrice(productId: string): number | null {
    const entry = entryById[productId];
    return entry ? entry.priceMinor : getSavedPrice(productId);
  }

  const changedIds = Object.keys(entryById).filter(
    productId =>
      !entryById[productId]?.isValid ||
      getPrice(productId) !== getSavedPrice(productId),
  );
  const invalidId = changedIds.find(
    productId => !entryById[productId]?.isValid,
  );
  useUnsavedChangesGuard(changedIds.length > 0);

  function adjustPrices(productIds: string[], percentage: number): void {
    const entries = productIds.map(productId => {
      const priceMinor = adjustPrice(getPrice(productId) ?? 0, percentage);
      return [productId, parseEntry(formatMoneyInput(priceMinor))];
    });
    setValues(Object.fromEntries(entries));
  }

  async function discardChanges(): Promise<void> {
    if (await confirmDiscard()) {
      clearValues();
      reset();
    }
  }

  async function saveChanges(): Promise<void> {
    setWasRejected(invalidId !== undefined);
    if (invalidId) {
      return;
    }
    const prices = changedIds.map(productId => ({
      productId,
      unitPriceMinor: getPrice(productId),
    }));
    const { data } = await updatePrices({
      id,
      updatePricesRequest: { prices },
    });
    if (data) {
      // Without this, the fields would show the previous prices until the refetch completes.
      dispatch(
        generatedApi.util.updateQueryData('getPriceList', { id }, () => data),
      );
      clearValues();
      showToast(`${formatCount(prices.length, 'price')} saved`);
    }
  }

  return {
    changeCount: changedIds.length,
    rejectedProductId: wasRejected ? invalidId : undefined,
    error,
    isSaving: isLoading,
    getSavedPrice,
    getPrice,
    getEntry: productId => entryById[productId],
    setText: (productId, text) => setValue(productId, parseEntry(text)),
    adjustPrices,
    discardChanges,
    saveChanges,
  };
}
