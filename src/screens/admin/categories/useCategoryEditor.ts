import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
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
import type { QueryState } from '../../../api/QueryState';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import {
  CLEAR_EDITS,
  KEEP_EDITS,
} from '../../../components/forms/resetOptions';
import { useToast } from '../../../design-system';

const categoryFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  icon: z.custom<CategoryIcon>(),
});

function toFormValues(category: Category | undefined): CategoryRequest {
  return { name: category?.name ?? '', icon: category?.icon ?? 'other' };
}

interface CategoryEditorState {
  query: QueryState<unknown>;
  form: UseFormReturn<CategoryRequest>;
  category: Category | undefined;
  saveCategory: (
    values: CategoryRequest,
    revision?: string,
  ) => Promise<Category>;
  handleSaved: (category: Category) => void;
  deleteCategory: (categoryId: string) => Promise<void>;
}

export function useCategoryEditor({
  id,
  onSaved,
  onDeleted,
}: EditorProps): CategoryEditorState {
  const showToast = useToast();
  const query = useListCategoriesQuery();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [sendDeletion] = useDeleteCategoryMutation();
  const category = query.currentData?.items.find(item => item.id === id);
  const form = useForm<CategoryRequest>({
    resolver: zodResolver(categoryFormSchema),
    values: toFormValues(category),
    resetOptions: KEEP_EDITS,
  });

  return {
    query,
    form,
    category,
    saveCategory: (categoryRequest, revision) =>
      (id
        ? updateCategory({ id, revision, categoryRequest })
        : createCategory({ categoryRequest })
      ).unwrap(),
    handleSaved(saved) {
      form.reset(toFormValues(saved), CLEAR_EDITS);
      showToast('Category saved');
      onSaved(saved.id);
    },
    async deleteCategory(categoryId) {
      await sendDeletion({ id: categoryId }).unwrap();
      showToast('Category deleted');
      onDeleted();
    },
  };
}
