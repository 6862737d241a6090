import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  type Category,
  useCreateCategoryMutation,
} from '../../../api/api.generated';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { IconButton, IconTile, Row, SelectField } from '../../../design-system';
import { useNamePrompt } from '../../../hooks/useNamePrompt';
import type { ProductForm } from './productForm';

const NO_CATEGORY = { id: null, name: 'No category', icon: 'other' } as const;

interface CategoryFieldProps {
  form: ProductForm;
  categories: Category[];
}

export function CategoryField({
  form,
  categories,
}: CategoryFieldProps): ReactNode {
  const promptForName = useNamePrompt();
  const [createCategory] = useCreateCategoryMutation();
  const { field } = useController({
    control: form.control,
    name: 'categoryId',
  });
  const options = [NO_CATEGORY, ...categories].map(({ id, name, icon }) => ({
    value: id,
    label: name,
    leading: <IconTile {...CATEGORY_ICONS[icon]} />,
  }));

  function promptForCategory(): void {
    promptForName({
      title: 'New category',
      message: 'You can choose its icon and position under Categories.',
      label: 'Category name',
      submitLabel: 'Add category',
      async saveName(name) {
        const category = await createCategory({
          categoryRequest: { name, icon: 'other' },
        }).unwrap();
        field.onChange(category.id);
      },
    });
  }

  return (
    <Row align="flex-end">
      <SelectField
        label="Category"
        options={options}
        value={field.value}
        onChange={field.onChange}
        fill
      />
      <View style={styles.button}>
        <IconButton
          icon={Plus}
          label="New category"
          variant="secondary"
          onPress={promptForCategory}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { marginBottom: 3 } });
