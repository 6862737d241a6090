import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useListCustomersQuery } from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Card, SelectField } from '../../../design-system';
import type { InvitationValues } from './invitationForm';

export function CustomerField({
  control,
}: {
  control: Control<InvitationValues>;
}): ReactNode {
  const { field, fieldState } = useController({ control, name: 'customerId' });
  const { data, error, isLoading, refetch } = useListCustomersQuery({});
  const customers = data?.items ?? [];
  return (
    <Card>
      <SelectField
        label="Orders for"
        placeholder={isLoading ? 'Loading customers…' : 'Choose a customer'}
        hint={
          data?.items.length === 0
            ? 'Add the business in Customers first.'
            : undefined
        }
        options={customers.map(({ id, name }) => ({ value: id, label: name }))}
        value={field.value}
        onChange={field.onChange}
        errorMessage={fieldState.error?.message}
      />
      {!data && <ErrorBanner error={error} onRetry={refetch} />}
    </Card>
  );
}
