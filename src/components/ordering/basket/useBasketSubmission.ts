import { useState } from 'react';
import type { ErrorDetails, RequestedLine } from '../../../api/api.generated';
import { toRequestError } from '../../../api/requestError';
import { useDialogs } from '../../../design-system';
import { type BasketLine, indexLines } from '../../../domain/basketContent';
import type { Totals } from '../../../domain/lineAmounts';
import { formatMoney } from '../../../domain/money';
import { useActiveContext } from '../../../hooks/useActiveContext';
import type { Basket } from '../../../store/baskets/basketsSlice';
import { dataInvalidated } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { useOrderingTerms } from '../useOrderingTerms';
import { usePricedBasket } from '../usePricedBasket';

/** The part of a request that the basket provides. */
export interface RequestContent {
  lines: RequestedLine[];
  note?: string;
  poReference?: string;
}

/** Something that the user confirms before the basket is sent. */
export interface Warning {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Sends the request and handles its success. Rejects with the request's error. */
type ContentSender = (content: RequestContent) => Promise<void>;

export interface BasketSubmission {
  basket: Basket;
  totals: Totals;
  isOnline: boolean;
  shortfallMessage: string | undefined;
  canSubmit: boolean;
  isSubmitting: boolean;
  /** The last failure, until a line or the delivery date changes. */
  error: unknown;
  /** Asks about `warnings` and its own, then sends the basket at the prices shown. */
  submitBasket: (send: ContentSender, warnings?: Warning[]) => Promise<void>;
  /** Sends `content`, and again if prices changed and the user accepts them. */
  submitContent: (
    send: ContentSender,
    content: RequestContent,
  ) => Promise<void>;
}

function applyNewPrices(
  lines: RequestedLine[],
  { products = [] }: ErrorDetails,
): { lines: RequestedLine[]; description: string } {
  const changesById = indexLines(products);
  const descriptions: string[] = [];
  const repricedLines = lines.map(line => {
    const { name, unitPriceMinor } = changesById.get(line.productId) ?? {};
    if (unitPriceMinor === undefined) {
      return line;
    }
    descriptions.push(
      `${name} was ${formatMoney(line.unitPriceMinor)} and is now ${formatMoney(unitPriceMinor)}.`,
    );
    return { ...line, unitPriceMinor };
  });
  return { lines: repricedLines, description: descriptions.join('\n') };
}

/**
 * The steps that placing an order, changing one and saving a standing order share.
 * `acceptedNetMinor` is the value already saved, which stays valid even below the minimum order.
 */
export function useBasketSubmission(
  acceptedNetMinor = Infinity,
  deliveryDate?: string,
): BasketSubmission {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const isStaff = useActiveContext().membership.role === 'staff';
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const { basket, catalogueQuery, requestedLines, unavailableNames, totals } =
    usePricedBasket();
  const minimumMinor = useOrderingTerms().currentData?.minimumOrderMinor ?? 0;
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<{
    error: unknown;
    lines: BasketLine[];
    deliveryDate: string | undefined;
  }>();
  const isFailureCurrent =
    failure?.lines === basket.lines && failure.deliveryDate === deliveryDate;

  const hasLines =
    catalogueQuery.currentData !== undefined && requestedLines.length > 0;
  const shortfallMessage =
    hasLines && totals.netMinor < Math.min(minimumMinor, acceptedNetMinor)
      ? `Add ${formatMoney(minimumMinor - totals.netMinor)} to reach the ${formatMoney(minimumMinor)} minimum.`
      : undefined;

  function listWarnings(): Warning[] {
    const warnings: Warning[] = [];
    if (unavailableNames.length > 0) {
      warnings.push({
        title: 'Some products are unavailable',
        message: `These will be left out: ${unavailableNames.join('; ')}.`,
        confirmLabel: 'Continue without them',
      });
    }
    if (shortfallMessage) {
      warnings.push({
        title: 'Below the minimum order',
        message: `This comes to ${formatMoney(totals.netMinor)} before VAT. The customer’s minimum is ${formatMoney(minimumMinor)}.`,
        confirmLabel: 'Override the minimum',
      });
    }
    return warnings;
  }

  async function sendContent(
    send: ContentSender,
    content: RequestContent,
  ): Promise<unknown> {
    setFailure(undefined);
    setIsSubmitting(true);
    const error = await send(content).catch((reason: unknown) => reason);
    setIsSubmitting(false);
    return error;
  }

  async function submitContent(
    send: ContentSender,
    content: RequestContent,
  ): Promise<void> {
    const error = await sendContent(send, content);
    if (!error) {
      return;
    }
    const { status, code, details = {} } = toRequestError(error);
    if (status === 409) {
      dispatch(dataInvalidated());
    }
    if (code !== 'PRICE_CHANGED') {
      return setFailure({ error, lines: basket.lines, deliveryDate });
    }
    const { lines, description } = applyNewPrices(content.lines, details);
    const isAccepted = await dialogs.requestConfirmation({
      title: 'Prices have changed',
      message: description,
      confirmLabel: 'Accept new prices',
    });
    if (isAccepted) {
      await submitContent(send, { ...content, lines });
    }
  }

  async function submitBasket(
    send: ContentSender,
    otherWarnings: Warning[] = [],
  ): Promise<void> {
    const warnings = [...otherWarnings, ...listWarnings()];
    const message = warnings.map(warning => warning.message).join('\n\n');
    if (
      warnings.length === 0 ||
      (await dialogs.requestConfirmation({ ...warnings[0], message }))
    ) {
      const { note, poReference } = basket;
      await submitContent(send, { lines: requestedLines, note, poReference });
    }
  }

  return {
    basket,
    totals,
    isOnline,
    shortfallMessage,
    canSubmit: isOnline && hasLines && (isStaff || !shortfallMessage),
    isSubmitting,
    error: isFailureCurrent ? failure.error : undefined,
    submitBasket,
    submitContent,
  };
}
