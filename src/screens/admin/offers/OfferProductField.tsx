import { type ReactNode, useMemo } from 'react';
import { useController } from 'react-hook-form';
import type { ProductSummary } from '../../../api/api.generated';
import { describeProduct } from '../../../components/products/describeProduct';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { SelectField } from '../../../design-system';
import { createTextSearch } from '../../../domain/textSearch';
import type { OfferForm } from './offerForm';

interface OfferProductFieldProps {
  form: OfferForm;
  products: ProductSummary[] | undefined;
}

export function OfferProductField({
  form,
  products,
}: OfferProductFieldProps): ReactNode {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'productId',
  });
  const options = useMemo(
    () =>
      (products ?? [])
        .filter(product => product.active || product.id === field.value)
        .map(product => ({
          value: product.id,
          label: product.name,
          description: describeProduct(product),
          leading: <ProductThumbnail product={product} />,
        })),
    [field.value, products],
  );
  const searchOptions = useMemo(
    () =>
      createTextSearch(
        options,
        option => `${option.label} ${option.description}`,
      ),
    [options],
  );
  return (
    <SelectField
      label="Product"
      placeholder="Choose a product"
      options={options}
      searchOptions={searchOptions}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
