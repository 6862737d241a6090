import type { ReactNode } from 'react';
import type { ProductSummary } from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ActionBar, Banner, Button } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import type { PriceDraft } from './usePriceDraft';

interface PriceDraftFooterProps {
  draft: PriceDraft;
  products: ProductSummary[] | undefined;
  onShowProduct: (product: ProductSummary) => void;
}

export function PriceDraftFooter({
  draft,
  products,
  onShowProduct,
}: PriceDraftFooterProps): ReactNode {
  const rejectedProduct = products?.find(
    ({ id }) => id === draft.rejectedProductId,
  );
  return (
    <>
      {rejectedProduct && (
        <Banner
          tone="danger"
          message={`Correct the price of ${rejectedProduct.name}.`}
          action={{
            label: 'Show',
            onPress: () => onShowProduct(rejectedProduct),
          }}
        />
      )}
      <ErrorBanner error={draft.error} />
      <ActionBar>
        <Button
          label="Discard"
          variant="neutral"
          onPress={draft.discardChanges}
        />
        <Button
          label={`Save ${formatCount(draft.changeCount, 'price')}`}
          fill
          isLoading={draft.isSaving}
          onPress={draft.saveChanges}
        />
      </ActionBar>
    </>
  );
}
