import { formatMoney } from '../../domain/money';
import type { NotePromptText } from '../../hooks/useNotePrompt';

export function describeCreditPrompt(totalMinor: number): NotePromptText {
  return {
    title: `Credit ${formatMoney(totalMinor)}?`,
    message:
      'The customer gets a credit note, which can’t be changed afterwards.',
    fieldLabel: 'Message to print on it',
    submitLabel: 'Issue credit note',
  };
}
