import { skipToken } from '@reduxjs/toolkit/query/react';
import {
  type Category,
  type PriceListSummary,
  type Product,
  useCreateProductMutation,
  useGetProductQuery,
  useListCategoriesQuery,
  useListPriceListsQuery,
  useUpdateProductMutation,
} from '../../../api/api.generated';
import { combineQueries } from '../../../api/combineQueries';
import { getErrorMessage } from '../../../api/errorMessages';
import { toRequestError } from '../../../api/requestError';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import type { EditorState } from '../../../components/editor/EditorScreen';
import { useEditorForm } from '../../../components/editor/useEditorForm';
import {
  type ProductForm,
  productFormSchema,
  type ProductFormValues,
  toFormValues,
  toProductRequest,
} from './productForm';

interface ProductEditorState extends EditorState {
  form: ProductForm;
  product: Product | undefined;
  categories: Category[];
  priceLists: PriceListSummary[];
}

export function useProductEditor({
  id,
  onSaved,
}: EditorProps): ProductEditorState {
  const productQuery = useGetProductQuery(id ? { id } : skipToken);
  const categoriesQuery = useListCategoriesQuery();
  const priceListsQuery = useListPriceListsQuery();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const product = productQuery.currentData;
  const priceLists = priceListsQuery.currentData?.items ?? [];
  const savedValues = toFormValues(product, priceLists);
  const editor = useEditorForm(productFormSchema, savedValues);

  async function saveProduct(values: ProductFormValues): Promise<void> {
    const productRequest = toProductRequest(values, savedValues);
    const { data, error } = await (id
      ? updateProduct({ id, productRequest })
      : createProduct({ productRequest }));
    if (data) {
      editor.markSaved('Product saved', toFormValues(data, priceLists));
      onSaved(data.id);
    } else if (toRequestError(error).code === 'SKU_TAKEN') {
      editor.form.setError(
        'sku',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    } else {
      throw error;
    }
  }

  return {
    ...editor,
    product,
    priceLists,
    categories: categoriesQuery.currentData?.items ?? [],
    query: combineQueries(productQuery, categoriesQuery, priceListsQuery),
    submitForm: editor.form.handleSubmit(values =>
      editor.runRequest(() => saveProduct(values)),
    ),
  };
}
