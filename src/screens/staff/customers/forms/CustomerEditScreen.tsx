import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  type Customer,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
} from '../../../../api/api.generated';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { KEEP_EDITS } from '../../../../components/forms/resetOptions';
import { ScreenLoader } from '../../../../components/ScreenLoader';
import { Header } from '../../../../design-system';
import { useCloseWithToast } from '../../../../hooks/useCloseWithToast';
import type { ScreenProps } from '../../../../navigation/routeParams';
import {
  OptionalCustomerFields,
  RequiredCustomerFields,
} from './CustomerFields';
import {
  createCustomerFormValues,
  CUSTOMER_NAME_ERROR,
  customerFormSchema,
} from './customerFormValues';

const TITLE = 'Edit customer';

function CustomerForm({ customer }: { customer: Customer }): ReactNode {
  const closeWithToast = useCloseWithToast();
  const [updateCustomer] = useUpdateCustomerMutation();
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    values: createCustomerFormValues(customer),
    resetOptions: KEEP_EDITS,
  });
  return (
    <FormScreen
      header={<Header title={TITLE} subtitle={customer.name} />}
      form={form}
      revision={customer.revision}
      submitLabel="Save customer"
      fieldError={CUSTOMER_NAME_ERROR}
      saveValues={(customerInput, revision) =>
        updateCustomer({ id: customer.id, revision, customerInput }).unwrap()
      }
      onSaved={() => closeWithToast('Customer saved')}
    >
      <FormProvider {...form}>
        <RequiredCustomerFields />
        <OptionalCustomerFields />
      </FormProvider>
    </FormScreen>
  );
}

export function CustomerEditScreen({
  route,
}: ScreenProps<'CustomerEdit'>): ReactNode {
  const query = useGetCustomerQuery({ id: route.params.customerId });
  return (
    <ScreenLoader title={TITLE} query={query}>
      {customer => <CustomerForm customer={customer} />}
    </ScreenLoader>
  );
}
