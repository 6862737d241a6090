import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  type PriceListSummary,
  useCreateCustomerMutation,
  useListPriceListsQuery,
} from '../../../../api/api.generated';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { KEEP_EDITS } from '../../../../components/forms/resetOptions';
import { Header, useToast } from '../../../../design-system';
import {
  OptionalCustomerFields,
  RequiredCustomerFields,
} from './CustomerFields';
import {
  createCustomerFormValues,
  CUSTOMER_NAME_ERROR,
  customerFormSchema,
} from './customerFormValues';
import { SiteFields } from './SiteFields';
import {
  createSiteFormValues,
  siteFormSchema,
  toSiteInput,
} from './siteFormValues';

const newCustomerFormSchema = customerFormSchema.extend({
  site: siteFormSchema,
});

function findMostUsedPriceList(
  priceLists: PriceListSummary[] = [],
): PriceListSummary | undefined {
  return [...priceLists].sort((a, b) => b.customerCount - a.customerCount)[0];
}

export function NewCustomerForm({
  onCreated,
  onCancel,
}: {
  onCreated: (customerId: string) => void;
  onCancel: () => void;
}): ReactNode {
  const showToast = useToast();
  const [createCustomer] = useCreateCustomerMutation();
  const priceLists = useListPriceListsQuery().currentData?.items;
  const form = useForm({
    resolver: zodResolver(newCustomerFormSchema),
    values: {
      ...createCustomerFormValues(),
      priceListId: findMostUsedPriceList(priceLists)?.id ?? '',
      site: createSiteFormValues(),
    },
    resetOptions: KEEP_EDITS,
  });
  return (
    <FormScreen
      header={<Header title="New customer" />}
      form={form}
      submitLabel="Save customer"
      fieldError={CUSTOMER_NAME_ERROR}
      saveValues={values =>
        createCustomer({
          newCustomerInput: {
            ...values,
            site: toSiteInput(values.site, values.name),
          },
        }).unwrap()
      }
      onSaved={customer => {
        showToast(`${customer.name} added`);
        onCreated(customer.id);
      }}
      onCancel={onCancel}
    >
      <FormProvider {...form}>
        <RequiredCustomerFields />
        <SiteFields />
        <OptionalCustomerFields />
      </FormProvider>
    </FormScreen>
  );
}
