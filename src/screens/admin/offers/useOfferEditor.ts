import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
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
import type { EditorProps } from '../../../components/editor/EditorLayout';
import type { EditorState } from '../../../components/editor/EditorScreen';
import { useEditorForm } from '../../../components/editor/useEditorForm';
import { useDialogs } from '../../../design-system';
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

interface OfferEditorState extends EditorState {
  form: OfferForm;
  values: OfferFormValues;
  offer: Offer | undefined;
  products: ProductSummary[] | undefined;
  /** Each customer's own price for the chosen product. */
  customerPrices: CustomerPrice[];
  confirmDeletion: (offerId: string) => Promise<void>;
}

export function useOfferEditor({
  id,
  onSaved,
  onDeleted,
}: EditorProps): OfferEditorState {
  const dialogs = useDialogs();
  const today = useToday();
  const clientId = useClientId();
  const offerQuery = useGetOfferQuery(id ? { id } : skipToken);
  const productsQuery = useListProductsQuery();
  const [createOffer] = useCreateOfferMutation();
  const [updateOffer] = useUpdateOfferMutation();
  const [deleteOffer] = useDeleteOfferMutation();
  const editor = useEditorForm(
    offerFormSchema,
    toFormValues(offerQuery.currentData, today),
  );
  const values = useWatch({ control: editor.form.control }) as OfferFormValues;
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
      variant: 'neutral' as const,
    };
    return dialogs.requestChoice({
      title,
      message,
      choices:
        comparison.otherIds.length > 0
          ? [limitChoice, keepChoice]
          : [keepChoice],
    });
  }

  async function saveOffer(submitted: OfferFormValues): Promise<void> {
    const confirmed = await confirmCustomers(submitted);
    if (!confirmed) {
      return;
    }
    const { productId, price, startsOn, endsOn } = confirmed;
    const offerRequest = {
      productId,
      priceMinor: parsePrice(price)!,
      startsOn,
      endsOn,
      customerIds: getCustomerIds(confirmed),
    };
    const saved = await (
      id
        ? updateOffer({ id, offerRequest })
        : createOffer({ createOfferRequest: { ...offerRequest, clientId } })
    ).unwrap();
    editor.markSaved(
      `Offer saved under ${OFFER_STATUSES[saved.status].label}`,
      toFormValues(saved, today),
    );
    onSaved(saved.id);
  }

  async function confirmDeletion(offerId: string): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this offer?',
      message: 'Orders already placed keep the offer price.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteOffer({ id: offerId }).unwrap();
      editor.markSaved('Offer deleted');
      onDeleted();
    }
  }

  return {
    ...editor,
    values,
    offer: offerQuery.currentData,
    products: productsQuery.currentData?.items,
    customerPrices: pricesQuery.currentData?.items ?? [],
    query: combineQueries(offerQuery, productsQuery),
    submitForm: editor.form.handleSubmit(submitted =>
      editor.runRequest(() => saveOffer(submitted)),
    ),
    confirmDeletion: offerId =>
      editor.runRequest(() => confirmDeletion(offerId)),
  };
}
