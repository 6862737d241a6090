import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Chip,
  Dialog,
  spacing,
  Text,
  TextField,
} from '../../design-system';
import { MAX_NOTE_LENGTH } from '../../domain/limits';

const COMMON_REASONS = [
  'Nobody there',
  'No access',
  'Refused',
  'Not on the van',
  'Out of time',
];

interface SkipDialogProps {
  initialDetails: string;
  /** Why the last submission failed. */
  errorMessage: string | undefined;
  isSubmitting: boolean;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function SkipDialog({
  initialDetails,
  errorMessage,
  isSubmitting,
  onSubmit,
  onClose,
}: SkipDialogProps): ReactNode {
  const [commonReason, setCommonReason] = useState('');
  const [details, setDetails] = useState(initialDetails);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const reason = [commonReason, details.trim()].filter(Boolean).join('. ');
  const isTooLong = reason.length > MAX_NOTE_LENGTH;
  const isValid = reason !== '' && !isTooLong;
  const validationMessage = isTooLong
    ? 'Shorten the details a little.'
    : 'Choose a reason or type one.';

  async function submitReason(): Promise<void> {
    setWasSubmitted(true);
    if (isValid) {
      await onSubmit(reason);
    }
  }

  return (
    <Dialog
      title="What went wrong?"
      onClose={onClose}
      actions={
        <>
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : null}
          <Button
            label="Mark as not delivered"
            variant="dangerFilled"
            isLoading={isSubmitting}
            onPress={submitReason}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Nothing is charged. The office and the customer see the reason.
      </Text>
      <View role="radiogroup" style={styles.reasons}>
        {COMMON_REASONS.map(label => (
          <Chip
            key={label}
            label={label}
            isSelected={label === commonReason}
            onPress={() => setCommonReason(label === commonReason ? '' : label)}
          />
        ))}
      </View>
      <TextField
        label="Details"
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_NOTE_LENGTH}
        errorMessage={wasSubmitted && !isValid ? validationMessage : undefined}
        multiline
      />
    </Dialog>
  );
}

// The chips' touch targets provide the vertical gap.
const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
