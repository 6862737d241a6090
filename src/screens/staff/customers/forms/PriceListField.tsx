import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  useCreatePriceListMutation,
  useListPriceListsQuery,
} from '../../../../api/api.generated';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { Button, Field, SelectField } from '../../../../design-system';
import { formatCount } from '../../../../domain/quantities';
import { useRevalidation } from '../../../../hooks/useRevalidation';
import type { CustomerFormValues } from './customerFormValues';

export function PriceListField(): ReactNode {
  const { field, fieldState } = useController<
    CustomerFormValues,
    'priceListId'
  >({ name: 'priceListId' });
  const query = useListPriceListsQuery();
  const [createPriceList, creation] = useCreatePriceListMutation();
  useRevalidation(query);
  const priceLists = query.currentData?.items;
  const fieldProps = {
    label: 'Price list',
    errorMessage: fieldState.error?.message,
  };

  async function createFirstPriceList(): Promise<void> {
    const { data } = await createPriceList({
      createPriceListRequest: { name: 'Standard' },
    });
    if (data) {
      field.onChange(data.id);
    }
  }

  if (!priceLists && query.error) {
    return (
      <Field {...fieldProps}>
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      </Field>
    );
  }
  if (priceLists?.length === 0) {
    return (
      <Field
        {...fieldProps}
        hint="Every customer needs one. You can fill in its prices later."
      >
        <Button
          label="Create a price list"
          icon={Tags}
          variant="secondary"
          isLoading={creation.isLoading}
          onPress={createFirstPriceList}
        />
        <ErrorBanner error={creation.error} />
      </Field>
    );
  }
  return (
    <SelectField
      {...fieldProps}
      placeholder={priceLists ? 'Choose' : 'Loading…'}
      options={(priceLists ?? []).map(({ id, name, pricedProductCount }) => ({
        value: id,
        label: name,
        description: formatCount(pricedProductCount, 'price'),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
