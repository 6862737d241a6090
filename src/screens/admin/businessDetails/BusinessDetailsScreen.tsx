import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  type BusinessDetails,
  useGetBusinessDetailsQuery,
  useUpdateBusinessDetailsMutation,
} from '../../../api/api.generated';
import { FormScreen } from '../../../components/forms/FormScreen';
import { KEEP_EDITS } from '../../../components/forms/resetOptions';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { Header } from '../../../design-system';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { BusinessFields } from './BusinessFields';
import {
  businessFormSchema,
  createBusinessFormValues,
  toBusinessDetailsInput,
} from './businessFormValues';
import { InvoiceFields } from './InvoiceFields';

const TITLE = 'Business details';

function BusinessDetailsForm({
  details,
}: {
  details: BusinessDetails;
}): ReactNode {
  const closeWithToast = useCloseWithToast();
  const [updateBusinessDetails] = useUpdateBusinessDetailsMutation();
  const form = useForm({
    resolver: zodResolver(businessFormSchema),
    values: createBusinessFormValues(details),
    resetOptions: KEEP_EDITS,
  });
  return (
    <FormScreen
      header={<Header title={TITLE} subtitle={details.name} />}
      form={form}
      revision={details.revision}
      submitLabel="Save details"
      saveValues={(values, revision) =>
        updateBusinessDetails({
          revision,
          businessDetailsInput: toBusinessDetailsInput(
            values,
            details.hasInvoices,
          ),
        }).unwrap()
      }
      onSaved={() => closeWithToast('Business details saved')}
    >
      <FormProvider {...form}>
        <BusinessFields timezones={details.availableTimezones} />
        <InvoiceFields hasInvoices={details.hasInvoices} />
      </FormProvider>
    </FormScreen>
  );
}

export function BusinessDetailsScreen(): ReactNode {
  const query = useGetBusinessDetailsQuery();
  return (
    <ScreenLoader title={TITLE} query={query}>
      {details => <BusinessDetailsForm details={details} />}
    </ScreenLoader>
  );
}
