import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import {
  Button,
  Card,
  Field,
  FormTextField,
  Header,
} from '../../../design-system';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { formatCount } from '../../../domain/quantities';
import { CategoryIconPicker } from './CategoryIconPicker';
import { useCategoryEditor } from './useCategoryEditor';

export function CategoryEditor(props: EditorProps): ReactNode {
  const editor = useCategoryEditor(props);
  const { form, category, confirmDeletion } = editor;
  return (
    <EditorScreen
      header={
        <Header
          title={props.id ? 'Edit category' : 'New category'}
          subtitle={category && formatCount(category.productCount, 'product')}
        />
      }
      editor={editor}
      saveLabel="Save category"
    >
      <Card>
        <FormTextField
          form={form}
          name="name"
          label="Category name"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        <Field label="Icon" hint="Also shown for products that have no photo.">
          <Controller
            control={form.control}
            name="icon"
            render={({ field }) => (
              <CategoryIconPicker
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
      </Card>
      {category && (
        <Button
          label="Delete category"
          variant="dangerLink"
          size="small"
          onPress={() => confirmDeletion(category)}
        />
      )}
    </EditorScreen>
  );
}
