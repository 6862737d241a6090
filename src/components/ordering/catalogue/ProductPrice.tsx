import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogueProduct } from '../../../api/api.generated';
import { Badge, Text, type TextVariant } from '../../../design-system';
import { formatMoney, formatUnitPrice } from '../../../domain/money';

/** Returns the customer's usual price when an offer is lower. */
function formatUsualPrice({
  listPriceMinor,
  unitPriceMinor,
}: CatalogueProduct): string | undefined {
  return listPriceMinor !== null && listPriceMinor > unitPriceMinor
    ? formatMoney(listPriceMinor)
    : undefined;
}

/** Returns the text of ProductPrice for a screen reader. */
export function describePrice(product: CatalogueProduct): string {
  const usualPrice = formatUsualPrice(product);
  return [formatUnitPrice(product), usualPrice && `${usualPrice} usually`]
    .filter(Boolean)
    .join(', ');
}

export function OfferBadge(): ReactNode {
  return <Badge label="Offer" tone="warning" />;
}

interface ProductPriceProps {
  product: CatalogueProduct;
  variant?: TextVariant;
}

export function ProductPrice({
  product,
  variant = 'label',
}: ProductPriceProps): ReactNode {
  const usualPrice = formatUsualPrice(product);
  return (
    <View style={styles.row}>
      <Text variant={variant} color="brand">
        {formatUnitPrice(product)}
      </Text>
      {usualPrice ? (
        <Text
          variant="caption"
          aria-label={`usually ${usualPrice}`}
          style={styles.usualPrice}
        >
          {usualPrice}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  usualPrice: { textDecorationLine: 'line-through' },
});
