import type { ReactNode } from 'react';
import {
  ActionBar,
  Banner,
  Button,
  useIsShort,
  useIsWide,
} from '../../design-system';
import { ErrorBanner } from '../ErrorBanner';

interface FormFooterProps {
  submitLabel: string;
  /** The failure of the last request. */
  error: unknown;
  hasFieldErrors: boolean;
  isSaving: boolean;
  onSubmit: () => Promise<void>;
  /** Offered after a conflict. */
  onReload?: () => unknown;
  /** Offered in a wide window, where a detail pane has no Back button. */
  onCancel?: () => unknown;
  secondaryButton?: ReactNode;
}

/** A form's submit button, under the reason why the last attempt failed. */
export function FormFooter({
  submitLabel,
  error,
  hasFieldErrors,
  isSaving,
  onSubmit,
  onReload,
  onCancel,
  secondaryButton,
}: FormFooterProps): ReactNode {
  // Above the keyboard of a short window, the banner would cover the invalid field.
  const isShort = useIsShort();
  const isWide = useIsWide();
  return (
    <>
      {hasFieldErrors && !error && !isShort && (
        <Banner tone="danger" message="Some details need correcting." />
      )}
      <ErrorBanner error={error} onRetry={onSubmit} onReload={onReload} />
      <ActionBar>
        {isWide && onCancel && (
          <Button label="Cancel" variant="neutral" onPress={onCancel} />
        )}
        {secondaryButton}
        <Button
          label={submitLabel}
          isLoading={isSaving}
          fill
          onPress={onSubmit}
        />
      </ActionBar>
    </>
  );
}
