import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { PriceListSummary, Product } from '../../../api/api.generated';
import { FormCard } from '../../../components/forms/FormCard';
import { INPUT_PROPS } from '../../../components/forms/inputProps';
import { FirstPriceListButton } from '../../../components/products/FirstPriceListButton';
import {
  Banner,
  Field,
  FormTextField,
  SegmentedControl,
  Text,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import type { ProductForm } from './productForm';

const VAT_RATES = [0, 5, 20].map(value => ({ value, label: `${value}%` }));

interface PriceFieldsProps {
  form: ProductForm;
  product: Product | undefined;
  priceLists: PriceListSummary[];
}

export function PriceFields({
  form,
  product,
  priceLists,
}: PriceFieldsProps): ReactNode {
  const { control } = form;
  const { isVatRegistered } = useActiveContext().membership.supplier;
  const { field: vatRate } = useController({ control, name: 'vatRate' });
  const isSoldByWeight =
    useWatch({ control, name: 'saleMethod' }) !== 'counted';
  const prices = useWatch({ control, name: 'prices' });
  // A list that has just loaded reaches the form's values one render later.
  const listsInForm = priceLists.filter(({ id }) => id in prices);

  return (
    <FormCard
      title="Prices"
      description="Excluding VAT"
      icon={PoundSterling}
      tone="green"
    >
      <Text variant="caption">
        Customers see this product once their price list has a price for it.
      </Text>
      {product && product.soldByWeight !== isSoldByWeight && (
        <Banner
          message={`Prices and offers will now be per ${isSoldByWeight ? 'kg' : 'item'}. Check that they are still right.`}
        />
      )}
      {priceLists.length === 0 && <FirstPriceListButton />}
      {listsInForm.map(({ id, name }) => (
        <FormTextField
          key={id}
          form={form}
          name={`prices.${id}`}
          label={`${name} price`}
          prefix="£"
          suffix={isSoldByWeight ? 'per kg' : 'each'}
          placeholder="No price"
          {...INPUT_PROPS.money}
        />
      ))}
      <Field
        label="VAT rate"
        hint={
          isVatRegistered
            ? undefined
            : 'No VAT is charged until Business details has your VAT number.'
        }
      >
        <SegmentedControl
          label="VAT rate"
          options={VAT_RATES}
          value={vatRate.value}
          onChange={vatRate.onChange}
        />
      </Field>
    </FormCard>
  );
}
