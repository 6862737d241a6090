import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { DeleteButton } from '../../../components/editor/DeleteButton';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { Card, Field, FormTextField, Header } from '../../../design-system';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { formatCount } from '../../../domain/quantities';
import { CategoryIconPicker } from './CategoryIconPicker';
import { useCategoryEditor } from './useCategoryEditor';

export function CategoryEditor(props: EditorProps): ReactNode {
  const editor = useCategoryEditor(props);
  const title = props.id ? 'Edit category' : 'New category';
  const { form, category } = editor;
  return (
    <ScreenLoader title={title} query={editor.query}>
      {() => (
        <FormScreen
          header={
            <Header
              title={title}
              subtitle={
                category && formatCount(category.productCount, 'product')
              }
            />
          }
          form={form}
          revision={category?.revision}
          saveValues={editor.saveCategory}
          onSaved={editor.handleSaved}
          onCancel={props.onCancel}
          submitLabel="Save category"
          fieldError={{ code: 'NAME_TAKEN', name: 'name' }}
        >
          <Card>
            <FormTextField
              form={form}
              name="name"
              label="Category name"
              maxLength={MAX_NAME_LENGTH}
              returnKeyType="done"
            />
            <Field
              label="Icon"
              hint="Also shown for products that have no photo."
            >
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
            <DeleteButton
              label="Delete category"
              confirmation={{
                title: `Delete ${category.name}?`,
                message:
                  'Its products stay in the catalogue, without a category.',
              }}
              deleteItem={() => editor.deleteCategory(category.id)}
            />
          )}
        </FormScreen>
      )}
    </ScreenLoader>
  );
}
