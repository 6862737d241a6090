import { memo, type ReactNode } from 'react';
import type { CatalogueProduct } from '../../../api/api.generated';
import { Text } from '../../../design-system';
import { describePack } from '../../../domain/packs';
import { ProductRowLayout } from '../ProductRowLayout';
import { describePrice, OfferBadge, ProductPrice } from './ProductPrice';
import { ProductQuantity } from './ProductQuantity';

interface ProductRowProps {
  product: CatalogueProduct;
  lastQuantity: number | undefined;
  isCompact: boolean;
  onOpen: (productId: string) => void;
}

function ProductRowContent({
  product,
  lastQuantity,
  isCompact,
  onOpen,
}: ProductRowProps): ReactNode {
  const pack = describePack(product);
  return (
    <ProductRowLayout
      product={product}
      isCompact={isCompact}
      badge={product.isOffer && <OfferBadge />}
      label={`${product.isOffer ? 'Offer, ' : ''}${product.name}, ${pack}, ${describePrice(product)}`}
      accessibilityHint="Shows details and allergens"
      onPress={() => onOpen(product.id)}
      control={
        <ProductQuantity product={product} lastQuantity={lastQuantity} />
      }
    >
      <Text variant="caption">{pack}</Text>
      <ProductPrice product={product} />
    </ProductRowLayout>
  );
}

export const ProductRow = memo(ProductRowContent);
