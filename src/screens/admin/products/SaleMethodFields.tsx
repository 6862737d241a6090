import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormCard } from '../../../components/forms/FormCard';
import { FormTextField, SegmentedControl, Text } from '../../../design-system';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import type { ProductForm } from './productForm';

const SALE_METHODS = [
  { value: 'counted', label: 'Per item' },
  { value: 'weighed', label: 'Weighed' },
  { value: 'loose', label: 'Loose' },
] as const;

const HINT_BY_SALE_METHOD = {
  counted: 'Ordered by the item, at a fixed price each.',
  weighed: 'Ordered by the item, and charged per kg on its actual weight.',
  loose: 'Ordered in kg, and charged on the actual weight.',
};

export function SaleMethodFields({ form }: { form: ProductForm }): ReactNode {
  const { field } = useController({
    control: form.control,
    name: 'saleMethod',
    rules: { deps: ['unit', 'nominalWeight'] },
  });
  return (
    <FormCard
      title="How it’s sold"
      description="By the item or by weight"
      icon={Scale}
      tone="orange"
    >
      <SegmentedControl
        label="How it’s sold"
        options={SALE_METHODS}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="caption">{HINT_BY_SALE_METHOD[field.value]}</Text>
      {field.value !== 'loose' && (
        <FormTextField
          form={form}
          name="unit"
          nextName="packSize"
          label="Unit"
          hint="What customers count: bottle, tray, side."
          autoCapitalize="none"
          maxLength={30}
        />
      )}
      <FormTextField
        form={form}
        name="packSize"
        label="Pack size"
        placeholder="Box of 24 (optional)"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {field.value === 'weighed' && (
        <FormTextField
          form={form}
          name="nominalWeight"
          label="Typical weight"
          hint="Gives customers an estimate until you weigh it."
          suffix="kg"
          inputMode="decimal"
          maxLength={10}
          returnKeyType="done"
        />
      )}
    </FormCard>
  );
}
