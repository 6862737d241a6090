import type { ReactNode } from 'react';
import { ActionBar, Banner, Button, useIsShort } from '../../design-system';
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
  secondaryButton,
}: FormFooterProps): ReactNode {
  // Above the keyboard of a short window, the banner would cover the invalid field.
  const isShort = useIsShort();
  return (
    <>
      {hasFieldErrors && !error && !isShort && (
        <Banner tone="danger" message="Some details need correcting." />
      )}
      <ErrorBanner error={error} onRetry={onSubmit} onReload={onReload} />
      <ActionBar>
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
