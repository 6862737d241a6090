import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import type { DriverLine } from '../../api/api.generated';
import {
  ActionBar,
  Banner,
  Button,
  Card,
  Screen,
  ScreenList,
  SectionTitle,
  TextField,
  useIsNarrow,
  useUnsavedChangesGuard,
} from '../../design-system';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { StopOutcome } from '../../store/deliveryQueue/pendingDelivery';
import { DeliveryLineRow } from './DeliveryLineRow';
import { ProofRow } from './ProofRow';
import { SkipDialog } from './SkipDialog';
import { useDeliveryDraft } from './useDeliveryDraft';

/** The largest scale at which both labels fit on one line in a 320-point window. */
const MAX_BUTTON_FONT_SCALE = 1.3;

interface DeliveryFormProps {
  header: ReactNode;
  /** Shown above the lines. */
  children?: ReactNode;
  linesTitle: string;
  /** Empty for an order that is not approved, which can only be skipped. */
  lines: DriverLine[];
  /** Replaces the two buttons while the stop cannot be recorded. */
  blockingAction?: ReactNode;
  saveOutcome: (outcome: StopOutcome) => Promise<unknown>;
  describeError: (error: unknown) => string;
  onSaved: (outcome: StopOutcome) => void;
}

/** The screen on which a driver, or staff on their behalf, completes or skips a stop. */
export function DeliveryForm({
  header,
  children,
  linesTitle,
  lines,
  blockingAction,
  saveOutcome,
  describeError,
  onSaved,
}: DeliveryFormProps): ReactNode {
  const { completion, isDirty, setQuantity, updateDetails } =
    useDeliveryDraft(lines);
  const markSaved = useUnsavedChangesGuard(isDirty);
  const [isSkipping, setIsSkipping] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isNarrow = useIsNarrow();
  const buttonSize = isNarrow ? 'small' : undefined;
  const hasLines = lines.length > 0;

  async function submitOutcome(outcome: StopOutcome): Promise<void> {
    setIsSaving(true);
    setErrorMessage(undefined);
    try {
      await saveOutcome(outcome);
      markSaved();
      onSaved(outcome);
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsSaving(false);
    }
  }

  async function completeStop(): Promise<void> {
    if (completion.lines.some(line => line.deliveredQty > 0)) {
      await submitOutcome({ kind: 'complete', payload: completion });
    } else {
      setIsSkipping(true);
    }
  }

  const footer = (
    <>
      {errorMessage && !isSkipping ? (
        <Banner tone="danger" message={errorMessage} />
      ) : null}
      {blockingAction ?? (
        <ActionBar>
          <Button
            label="Can’t deliver"
            variant="secondary"
            size={buttonSize}
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            disabled={isSaving}
            onPress={() => setIsSkipping(true)}
          />
          <Button
            label="Complete"
            icon={isNarrow ? undefined : Check}
            size={buttonSize}
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            disabled={!hasLines}
            isLoading={isSaving && !isSkipping}
            onPress={completeStop}
            fill
          />
        </ActionBar>
      )}
    </>
  );

  return (
    <Screen header={header} isHeaderAlwaysPinned footer={footer}>
      <ScreenList
        items={lines}
        getKey={line => line.id}
        renderItem={(line, index) => (
          <DeliveryLineRow
            line={line}
            deliveredQty={completion.lines[index].deliveredQty}
            onChange={quantity => setQuantity(line.id, quantity)}
          />
        )}
        header={
          <>
            {children}
            {hasLines && <SectionTitle title={linesTitle} />}
          </>
        }
        footer={
          hasLines && (
            <>
              <Card>
                <TextField
                  label="Comment"
                  placeholder="The office and the customer see this"
                  value={completion.comment}
                  onChangeText={comment => updateDetails({ comment })}
                  maxLength={MAX_NOTE_LENGTH}
                  multiline
                />
              </Card>
              <ProofRow proof={completion} onChange={updateDetails} />
            </>
          )
        }
      />
      {isSkipping && (
        <SkipDialog
          initialDetails={completion.comment}
          errorMessage={errorMessage}
          isSubmitting={isSaving}
          onSubmit={reason =>
            submitOutcome({ kind: 'skip', payload: { reason } })
          }
          onClose={() => setIsSkipping(false)}
        />
      )}
    </Screen>
  );
}
