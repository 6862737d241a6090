import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useForm } from 'react-hook-form';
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
import type { QueryState } from '../../../api/QueryState';
import type { EditorProps } from '../../../components/editor/EditorLayout';
import {
  CLEAR_EDITS,
  KEEP_EDITS,
} from '../../../components/forms/resetOptions';
import { useToast } from '../../../design-system';
import {
  type ProductForm,
  productFormSchema,
  type ProductFormValues,
  toFormValues,
  toProductRequest,
} from './productForm';

interface ProductEditorState {
  query: QueryState<unknown>;
  form: ProductForm;
  product: Product | undefined;
  categories: Category[];
  priceLists: PriceListSummary[];
  saveProduct: (
    values: ProductFormValues,
    revision?: string,
  ) => Promise<Product>;
  handleSaved: (product: Product) => void;
}

export function useProductEditor({
  id,
  onSaved,
}: EditorProps): ProductEditorState {
  const showToast = useToast();
  const productQuery = useGetProductQuery(id ? { id } : skipToken);
  const categoriesQuery = useListCategoriesQuery();
  const priceListsQuery = useListPriceListsQuery();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const product = productQuery.currentData;
  const priceLists = priceListsQuery.currentData?.items ?? [];
  const savedValues = toFormValues(product, priceLists);
  const form = useForm<ProductFormValues>({
    resolver: zodResolver(productFormSchema),
    values: savedValues,
    resetOptions: KEEP_EDITS,
  });

  return {
    query: combineQueries(productQuery, categoriesQuery, priceListsQuery),
    form,
    product,
    priceLists,
    categories: categoriesQuery.currentData?.items ?? [],
    saveProduct(values, revision) {
      const productRequest = toProductRequest(values, savedValues);
      return (
        id
          ? updateProduct({ id, revision, productRequest })
          : createProduct({ productRequest })
      ).unwrap();
    },
    handleSaved(saved) {
      form.reset(toFormValues(saved, priceLists), CLEAR_EDITS);
      showToast('Product saved');
      onSaved(saved.id);
    },
  };
}
