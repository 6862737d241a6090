import { type ReactNode, useMemo } from 'react';
import {
  type CatalogueProduct,
  useGetCatalogueQuery,
} from '../../api/api.generated';
import { type Option, OptionDialog, useIsLargeText } from '../../design-system';
import { formatUnitPrice } from '../../domain/money';
import { describeProduct } from '../products/describeProduct';
import { ProductThumbnail } from '../ProductThumbnail';
import { QueryPlaceholder } from '../QueryView';
import type { ReviewLine } from './reviewLines';

/** The products of the replaced product's category come first. */
function createOptions(
  products: CatalogueProduct[],
  replacedProductId: string | undefined,
  hasThumbnails: boolean,
): Option<CatalogueProduct>[] {
  const categoryId = products.find(
    ({ id }) => id === replacedProductId,
  )?.categoryId;
  return [
    ...products.filter(
      product =>
        product.categoryId === categoryId && product.id !== replacedProductId,
    ),
    ...products.filter(product => product.categoryId !== categoryId),
  ].map(product => ({
    value: product,
    label: product.name,
    description: `${describeProduct(product)}\n${formatUnitPrice(product)}`,
    leading: hasThumbnails && <ProductThumbnail product={product} />,
  }));
}

interface AddProductDialogProps {
  customerId: string;
  replacedLine: ReviewLine | undefined;
  onSelect: (product: CatalogueProduct) => void;
  onClose: () => void;
}

/** Offers the products of one customer's catalogue, at their prices. */
export function AddProductDialog({
  customerId,
  replacedLine,
  ...dialogProps
}: AddProductDialogProps): ReactNode {
  const query = useGetCatalogueQuery({ customerId });
  const products = query.currentData?.products;
  const isLargeText = useIsLargeText();
  const options = useMemo(
    () => createOptions(products ?? [], replacedLine?.productId, !isLargeText),
    [isLargeText, products, replacedLine],
  );
  return (
    <OptionDialog
      title={replacedLine ? `Instead of ${replacedLine.name}` : 'Add product'}
      options={options}
      placeholder={products ? undefined : <QueryPlaceholder query={query} />}
      {...dialogProps}
    />
  );
}
