import type { TextInputProps } from 'react-native';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';

/** The keyboard and length limit for each kind of text. */
export const INPUT_PROPS = {
  name: {
    autoCapitalize: 'words',
    autoCorrect: false,
    maxLength: MAX_NAME_LENGTH,
  },
  address: { multiline: true, autoCapitalize: 'words', autoCorrect: false },
  postcode: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    maxLength: 12,
    returnKeyType: 'done',
  },
  email: {
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
    maxLength: 254,
  },
  phone: { keyboardType: 'phone-pad', maxLength: 40, returnKeyType: 'done' },
  wholeNumber: {
    keyboardType: 'number-pad',
    maxLength: 9,
    returnKeyType: 'done',
  },
  money: { inputMode: 'decimal', maxLength: 14, returnKeyType: 'done' },
  note: { multiline: true, maxLength: MAX_NOTE_LENGTH },
} satisfies Record<string, TextInputProps>;
