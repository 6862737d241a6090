import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useListPriceListsQuery } from '../../../../api/api.generated';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { FirstPriceListButton } from '../../../../components/products/FirstPriceListButton';
import { Field, SelectField } from '../../../../design-system';
import { formatCount } from '../../../../domain/quantities';
import { useRevalidation } from '../../../../hooks/useRevalidation';
import type { CustomerFormValues } from './customerFormValues';

export function PriceListField(): ReactNode {
  const { field, fieldState } = useController<
    CustomerFormValues,
    'priceListId'
  >({ name: 'priceListId' });
  const query = useListPriceListsQuery();
  useRevalidation(query);
  const priceLists = query.currentData?.items;
  const fieldProps = {
    label: 'Price list',
    errorMessage: fieldState.error?.message,
  };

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
        <FirstPriceListButton onCreated={field.onChange} />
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
