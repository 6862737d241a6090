import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  type Category,
  type CategoryIcon,
  type CategoryRequest,
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useListCategoriesQuery,
  useUpdateCategoryMutation,
} from '../../../api/api.generated';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import type { EditorState } from '../../../components/editor/EditorScreen';
import { useEditorForm } from '../../../components/editor/useEditorForm';
import { useDialogs } from '../../../design-system';

const categoryFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  icon: z.custom<CategoryIcon>(),
});

interface CategoryEditorState extends EditorState {
  form: UseFormReturn<CategoryRequest>;
  category: Category | undefined;
  confirmDeletion: (category: Category) => Promise<void>;
}

export function useCategoryEditor({
  id,
  onSaved,
  onDeleted,
}: EditorProps): CategoryEditorState {
  const dialogs = useDialogs();
  const query = useListCategoriesQuery();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const category = query.currentData?.items.find(item => item.id === id);
  const editor = useEditorForm(categoryFormSchema, {
    name: category?.name ?? '',
    icon: category?.icon ?? 'other',
  });

  async function saveCategory(categoryRequest: CategoryRequest): Promise<void> {
    const saved = await (
      id
        ? updateCategory({ id, categoryRequest })
        : createCategory({ categoryRequest })
    ).unwrap();
    editor.markSaved('Category saved', categoryRequest);
    onSaved(saved.id);
  }

  async function confirmDeletion(target: Category): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${target.name}?`,
      message: 'Its products stay in the catalogue, without a category.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCategory({ id: target.id }).unwrap();
      editor.markSaved('Category deleted');
      onDeleted();
    }
  }

  return {
    ...editor,
    query,
    category,
    submitForm: editor.form.handleSubmit(values =>
      editor.runRequest(() => saveCategory(values)),
    ),
    confirmDeletion: target => editor.runRequest(() => confirmDeletion(target)),
  };
}
