import { useState } from 'react';
import {
  type Category,
  generatedApi,
  useReorderCategoriesMutation,
} from '../../../api/api.generated';
import { useToast, useUnsavedChangesGuard } from '../../../design-system';
import { moveItem } from '../../../domain/arrays';
import { useAppDispatch } from '../../../store/storeHooks';

export interface CategoryOrder {
  /** The unsaved order; undefined unless the user is reordering. */
  draft: Category[] | undefined;
  error: unknown;
  isSaving: boolean;
  startReordering: () => void;
  cancelReordering: () => void;
  moveCategory: (fromIndex: number, toIndex: number) => void;
  saveOrder: () => Promise<void>;
}

export function useCategoryOrder(categories: Category[] = []): CategoryOrder {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [draft, setDraft] = useState<Category[]>();
  const [reorderCategories, { error, isLoading, reset }] =
    useReorderCategoriesMutation();
  const categoryIds = (draft ?? categories).map(({ id }) => id);
  useUnsavedChangesGuard(
    categoryIds.some((id, index) => id !== categories[index]?.id),
  );

  return {
    draft,
    error,
    isSaving: isLoading,
    startReordering() {
      reset();
      setDraft(categories);
    },
    cancelReordering: () => setDraft(undefined),
    moveCategory: (fromIndex, toIndex) =>
      setDraft(moveItem(draft ?? categories, fromIndex, toIndex)),
    async saveOrder() {
      const { data } = await reorderCategories({
        reorderCategoriesRequest: { categoryIds },
      });
      if (data) {
        dispatch(
          generatedApi.util.updateQueryData(
            'listCategories',
            undefined,
            () => data,
          ),
        );
        setDraft(undefined);
        showToast('Categories reordered');
      }
    },
  };
}
