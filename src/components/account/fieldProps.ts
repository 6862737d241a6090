import type { TextFieldProps } from '../../design-system';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentialSchemas';
import { INPUT_PROPS } from '../forms/inputProps';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  ...INPUT_PROPS.email,
  label: 'Email',
  autoComplete: 'username',
};

export const CODE_FIELD_PROPS: TextFieldProps = {
  label: 'Code',
  placeholder: 'XXXXX-XXXXX',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: 20,
};

export const CURRENT_PASSWORD_FIELD_PROPS: TextFieldProps = {
  label: 'Password',
  isPassword: true,
  autoComplete: 'current-password',
};

export const NEW_PASSWORD_FIELD_PROPS: TextFieldProps = {
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. Three random words work well.`,
  isPassword: true,
  autoComplete: 'new-password',
};
