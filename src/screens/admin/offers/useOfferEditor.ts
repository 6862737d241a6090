import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useForm, useWatch } from 'react-hook-form';
import {
  type CustomerPrice,
  type ProductSummary,
  useCreateOfferMutation,
  useDeleteOfferMutation,
  useGetOfferQuery,
  useListCustomerPricesQuery,
  useListProductsQuery,
  useUpdateOfferMutation,
  type Offer,
} from '../../../api/api.generated';
import { combineQueries } from '../../../api/combineQueries';
import type { QueryState } from '../../../api/QueryState';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import {
  CLEAR_EDITS,
  KEEP_EDITS,
} from '../../../components/forms/resetOptions';
import { useDialogs, useToast } from '../../../design-system';
import { parsePrice } from '../../../domain/prices';
import { useClientId } from '../../../hooks/useClientId';
import { useRevalidation } from '../../../hooks/useRevalidation';
import { useToday } from '../../../hooks/useSupplierTime';
import {
  getCustomerIds,
  type OfferForm,
  offerFormSchema,
  type OfferFormValues,
  toFormValues,
} from './offerForm';
import { OFFER_STATUSES } from './offerLabels';
import { compareWithOwnPrices, describeLowerPrices } from './priceComparison';

interface OfferEditorState {
  query: QueryState<unknown>;
  form: OfferForm;
  values: OfferFormValues;
  offer: Offer | undefined;
  products: ProductSummary[] | undefined;
  /** Each customer's own price for the chosen product. */
  customerPrices: CustomerPrice[];
  /** Resolves with undefined when the user declines the price warning. */
  saveOffer: (
    values: OfferFormValues,
    revision?: string,
  ) => Promise<Offer | undefined>;
  handleSaved: (offer: Offer | undefined) => void;
  deleteOffer: (offerId: string) => Promise<void>;
}

export function useOfferEditor({
  id,
  onSaved,
  onDeleted,
}: EditorProps): OfferEditorState {
  const dialogs = useDialogs();
  const showToast = useToast();
  const today = useToday();
  const clientId = useClientId();
  const offerQuery = useGetOfferQuery(id ? { id } : skipToken);
  const productsQuery = useListProductsQuery();
  const [createOffer] = useCreateOfferMutation();
  const [updateOffer] = useUpdateOfferMutation();
  const [sendDeletion] = useDeleteOfferMutation();
  const form = useForm<OfferFormValues>({
    resolver: zodResolver(offerFormSchema),
    values: toFormValues(offerQuery.currentData, today),
    resetOptions: KEEP_EDITS,
  });
  const values = useWatch({ control: form.control }) as OfferFormValues;
  const pricesQuery = useListCustomerPricesQuery(
    values.productId ? { id: values.productId } : skipToken,
  );
  useRevalidation(pricesQuery);

  /** Checks against fresh prices. Returns the values to save, or undefined when the user goes back. */
  async function confirmCustomers(
    submitted: OfferFormValues,
  ): Promise<OfferFormValues | undefined> {
    const { items } = await pricesQuery.refetch().unwrap();
    const comparison = compareWithOwnPrices(submitted, items);
    if (comparison.lowerPriced.length === 0) {
      return submitted;
    }
    const { title, message, limitLabel } = describeLowerPrices(comparison);
    const limitChoice = {
      label: limitLabel,
      value: {
        ...submitted,
        isForAllCustomers: false,
        customerIds: comparison.otherIds,
      },
    };
    const keepChoice = {
      label: 'Save anyway',
      value: submitted,
      variant: 'secondary' as const,
    };
    const cancelChoice = {
      label: 'Go back',
      value: undefined,
      variant: 'neutral' as const,
    };
    return dialogs.requestChoice<OfferFormValues | undefined>({
      title,
      message,
      choices:
        comparison.otherIds.length > 0
          ? [limitChoice, keepChoice, cancelChoice]
          : [keepChoice, cancelChoice],
    });
  }

  async function saveOffer(
    submitted: OfferFormValues,
    revision?: string,
  ): Promise<Offer | undefined> {
    const confirmed = await confirmCustomers(submitted);
    if (!confirmed) {
      return undefined;
    }
    const { productId, price, startsOn, endsOn } = confirmed;
    const offerRequest = {
      productId,
      priceMinor: parsePrice(price)!,
      startsOn,
      endsOn,
      customerIds: getCustomerIds(confirmed),
    };
    return (
      id
        ? updateOffer({ id, revision, offerRequest })
        : createOffer({ createOfferRequest: { ...offerRequest, clientId } })
    ).unwrap();
  }

  return {
    form,
    values,
    offer: offerQuery.currentData,
    products: productsQuery.currentData?.items,
    customerPrices: pricesQuery.currentData?.items ?? [],
    query: combineQueries(offerQuery, productsQuery),
    saveOffer,
    handleSaved(saved) {
      if (saved) {
        form.reset(toFormValues(saved, today), CLEAR_EDITS);
        showToast(`Offer saved under ${OFFER_STATUSES[saved.status].label}`);
        onSaved(saved.id);
      }
    },
    async deleteOffer(offerId) {
      await sendDeletion({ id: offerId }).unwrap();
      showToast('Offer deleted');
      onDeleted();
    },
  };
}
