import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import {
  type CatalogueProduct,
  type ProductInformation,
  useGetProductInformationQuery,
} from '../../../api/api.generated';
import {
  Badge,
  Banner,
  Column,
  Divider,
  Row,
  Sheet,
  Skeleton,
  Text,
} from '../../../design-system';
import { ALLERGEN_LABELS } from '../../../domain/allergens';
import { describePack } from '../../../domain/packs';
import { ErrorBanner } from '../../ErrorBanner';
import { ProductThumbnail } from '../../ProductThumbnail';
import { BasketScopeContext, useBasketScope } from '../BasketScope';
import { OfferBadge, ProductPrice } from './ProductPrice';
import { ProductQuantity } from './ProductQuantity';

const PHOTO_SIZE = 124;

function AllergenList({
  allergens,
}: Pick<ProductInformation, 'allergens'>): ReactNode {
  if (allergens === null) {
    return (
      <Text color="textSecondary">
        Not stated. Check the label or ask your supplier.
      </Text>
    );
  }
  return (
    <>
      <Row wrap>
        {allergens.length === 0 && (
          <Badge tone="success" label="None of the 14 major allergens" />
        )}
        {allergens.map(allergen => (
          <Badge
            key={allergen}
            tone="danger"
            label={ALLERGEN_LABELS[allergen]}
          />
        ))}
      </Row>
      <Text variant="caption">
        As stated by your supplier. Always check the label.
      </Text>
    </>
  );
}

function ProductDetails({ productId }: { productId: string }): ReactNode {
  const { currentData, error, isFetching, refetch } =
    useGetProductInformationQuery({ id: productId });
  if (!currentData) {
    return isFetching ? (
      <Skeleton rowCount={1} />
    ) : (
      <ErrorBanner error={error} onRetry={refetch} />
    );
  }
  return (
    <>
      {currentData.description ? <Text>{currentData.description}</Text> : null}
      <Column gap="sm">
        <Text role="heading" variant="heading">
          Allergens
        </Text>
        <AllergenList allergens={currentData.allergens} />
      </Column>
    </>
  );
}

interface ProductSheetProps {
  product: CatalogueProduct;
  onClose: () => void;
}

export function ProductSheet({
  product,
  onClose,
}: ProductSheetProps): ReactNode {
  const scope = useBasketScope();
  return (
    <Sheet title={product.name} onClose={onClose}>
      <Row gap="lg">
        <ProductThumbnail product={product} size={PHOTO_SIZE} />
        <Column fill gap="sm">
          <Column>
            {product.isOffer && <OfferBadge />}
            <ProductPrice product={product} variant="title" />
            <Text variant="bodyMedium">{describePack(product)}</Text>
            <Text variant="caption">
              {product.sku}
              {product.vatRate > 0 && ` · plus ${product.vatRate}% VAT`}
            </Text>
          </Column>
          <Row>
            {/* A sheet renders through a portal, outside the screen's context. */}
            <BasketScopeContext value={scope}>
              <ProductQuantity product={product} />
            </BasketScopeContext>
          </Row>
        </Column>
      </Row>
      {product.soldByWeight && (
        <Banner
          icon={Scale}
          message="Weighed when packed and charged on actual weight."
        />
      )}
      <Divider />
      <ProductDetails productId={product.id} />
    </Sheet>
  );
}
