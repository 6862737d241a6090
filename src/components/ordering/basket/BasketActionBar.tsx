import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActionBar, Banner, Button } from '../../../design-system';
import { formatMoney } from '../../../domain/money';
import { ErrorBanner } from '../../ErrorBanner';
import { useBasketScope } from '../BasketScope';
import type { BasketSubmission } from './useBasketSubmission';

interface BasketActionBarProps {
  submission: BasketSubmission;
  label: string;
  disabled?: boolean;
  onSubmit: () => unknown;
  onReload?: () => unknown;
}

/** The basket's total and main button, under the reason why it failed or cannot be sent. */
export function BasketActionBar({
  submission,
  label,
  disabled,
  onSubmit,
  onReload,
}: BasketActionBarProps): ReactNode {
  const { siteName, isReadOnly } = useBasketScope();
  const { totals, error, isOnline, shortfallMessage } = submission;

  function renderBanner(): ReactNode {
    if (!isOnline) {
      return (
        <Banner
          icon={WifiOff}
          message="You can send this once you’re online."
        />
      );
    }
    if (error) {
      return (
        <ErrorBanner error={error} onRetry={onSubmit} onReload={onReload} />
      );
    }
    return shortfallMessage ? (
      <Banner icon={ShoppingBasket} message={shortfallMessage} />
    ) : null;
  }

  return (
    <>
      {!isReadOnly && renderBanner()}
      <ActionBar
        summary={{
          label: totals.isEstimate ? 'Estimated total' : 'Total',
          value: formatMoney(totals.netMinor + totals.vatMinor),
          detail: siteName,
        }}
      >
        <Button
          fill
          label={label}
          isLoading={submission.isSubmitting}
          disabled={disabled || !submission.canSubmit}
          onPress={onSubmit}
        />
      </ActionBar>
    </>
  );
}
