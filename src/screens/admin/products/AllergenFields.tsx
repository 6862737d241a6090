import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Allergen } from '../../../api/api.generated';
import { FormCard } from '../../../components/forms/FormCard';
import { Chip, SegmentedControl, spacing, Text } from '../../../design-system';
import { ALLERGEN_LABELS, ALLERGENS } from '../../../domain/allergens';
import { toggleItem } from '../../../domain/arrays';
import type { ProductForm } from './productForm';

const STATEMENTS = [
  { value: 'notStated', label: 'Not stated' },
  { value: 'none', label: 'None' },
  { value: 'contains', label: 'Contains' },
] as const;

const HINT_BY_STATEMENT = {
  notStated: 'Customers are told that its allergens are not stated.',
  none: 'Customers are told that it contains none of the 14 allergens.',
  contains: 'Choose every allergen that it contains.',
};

export function AllergenFields({ form }: { form: ProductForm }): ReactNode {
  const { control } = form;
  const { field: statement } = useController({
    control,
    name: 'allergenStatement',
    rules: { deps: ['allergens'] },
  });
  const { field: allergens, fieldState } = useController({
    control,
    name: 'allergens',
  });

  function renderChip(allergen: Allergen): ReactNode {
    const isSelected = allergens.value.includes(allergen);
    return (
      <Chip
        key={allergen}
        role="checkbox"
        label={ALLERGEN_LABELS[allergen]}
        icon={isSelected ? Check : Plus}
        isSelected={isSelected}
        onPress={() =>
          allergens.onChange(toggleItem(allergens.value, allergen))
        }
      />
    );
  }

  return (
    <FormCard
      title="Allergens"
      description="The 14 listed in UK law"
      icon={Wheat}
      tone="purple"
    >
      <SegmentedControl
        label="Allergens"
        options={STATEMENTS}
        value={statement.value}
        onChange={statement.onChange}
      />
      {fieldState.error ? (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      ) : (
        <Text variant="caption">{HINT_BY_STATEMENT[statement.value]}</Text>
      )}
      {statement.value === 'contains' && (
        <View style={styles.chips}>{ALLERGENS.map(renderChip)}</View>
      )}
    </FormCard>
  );
}

// Each chip's touch target already extends above and below it.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
