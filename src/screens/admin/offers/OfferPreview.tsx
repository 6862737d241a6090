import type { ReactNode } from 'react';
import type { ProductSummary } from '../../../api/api.generated';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { Column, Row, SummaryCard, Text } from '../../../design-system';
import { formatUnitPrice } from '../../../domain/money';
import { parsePrice } from '../../../domain/prices';
import { useToday } from '../../../hooks/useSupplierTime';
import { getCustomerIds, type OfferFormValues } from './offerForm';
import { describeCustomers, describePeriod } from './offerLabels';

interface OfferPreviewProps {
  product: ProductSummary;
  values: OfferFormValues;
}

export function OfferPreview({
  product,
  values,
}: OfferPreviewProps): ReactNode {
  const today = useToday();
  const unitPriceMinor = parsePrice(values.price);
  return (
    <SummaryCard accessible>
      <Row gap="lg">
        <ProductThumbnail product={product} size={64} />
        <Column fill>
          <Text variant="heading" color="onGradient">
            {product.name}
          </Text>
          <Text variant="display" color="gold">
            {unitPriceMinor === null
              ? '£–'
              : formatUnitPrice({ ...product, unitPriceMinor })}
          </Text>
        </Column>
      </Row>
      <Text
        variant="labelMedium"
        color="onGradientSecondary"
      >{`${describePeriod(values, today)} · ${describeCustomers(getCustomerIds(values))}`}</Text>
    </SummaryCard>
  );
}
