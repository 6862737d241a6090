import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import type { CustomerPrice } from '../../../api/api.generated';
import { FormCard } from '../../../components/forms/FormCard';
import {
  OptionDialog,
  PickerField,
  SegmentedControl,
  Text,
} from '../../../design-system';
import { toggleItem } from '../../../domain/arrays';
import { formatMoney } from '../../../domain/money';
import type { OfferForm } from './offerForm';

interface OfferCustomerFieldsProps {
  form: OfferForm;
  customerPrices: CustomerPrice[];
}

export function OfferCustomerFields({
  form,
  customerPrices,
}: OfferCustomerFieldsProps): ReactNode {
  const { control } = form;
  const { field: isForAll } = useController({
    control,
    name: 'isForAllCustomers',
    rules: { deps: ['customerIds'] },
  });
  const { field: customerIds, fieldState } = useController({
    control,
    name: 'customerIds',
  });
  const [isChoosing, setIsChoosing] = useState(false);
  const options = customerPrices.map(
    ({ customerId, customerName, unitPriceMinor }) => ({
      value: customerId,
      label: customerName,
      description:
        unitPriceMinor === null
          ? 'No price of their own'
          : `Pays ${formatMoney(unitPriceMinor)}`,
    }),
  );
  const chosenNames = options
    .filter(option => customerIds.value.includes(option.value))
    .map(option => option.label);

  /** The options show each customer's price for the product, so the product comes first. */
  async function openOptions(): Promise<void> {
    setIsChoosing(await form.trigger('productId'));
  }

  return (
    <FormCard
      title="Who gets it"
      description="Everyone, or those you choose"
      icon={Users}
      tone="purple"
    >
      <SegmentedControl
        label="Who gets it"
        options={[
          { value: true, label: 'Everyone' },
          { value: false, label: 'Only some' },
        ]}
        value={isForAll.value}
        onChange={isForAll.onChange}
      />
      {isForAll.value ? (
        <Text variant="caption">
          Includes customers you add later, and those with no price for this
          product.
        </Text>
      ) : (
        <PickerField
          label="Customers"
          placeholder="Choose customers"
          valueText={chosenNames.join(', ') || undefined}
          errorMessage={fieldState.error?.message}
          onPress={openOptions}
        />
      )}

      {isChoosing && (
        <OptionDialog
          title="Customers"
          isMultiple
          options={options}
          selectedValues={customerIds.value}
          onSelect={customerId =>
            customerIds.onChange(toggleItem(customerIds.value, customerId))
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FormCard>
  );
}
