import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
} from '../../../components/account/fieldProps';
import { AuthLayout } from '../../../components/AuthLayout';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  Button,
  Column,
  FormTextField,
  Row,
  Text,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routeParams';
import { SignInReasonBanner } from './SignInReasonBanner';
import { useSignInForm } from './useSignInForm';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const navigation = useNavigation();
  const passwordResetEmail = route.params?.passwordResetEmail;
  const { form, error, isSubmitting, submitForm } =
    useSignInForm(passwordResetEmail);

  function openWithEmail(routeName: 'ForgotPassword' | 'InvitationCode'): void {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <AuthLayout title="Sign in">
      <SignInReasonBanner isPasswordReset={passwordResetEmail !== undefined} />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        form={form}
        name="email"
        nextName="password"
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        form={form}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} onRetry={submitForm} />
      <Column gap="sm">
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
        <Row justify="space-between" gap="none" wrap>
          <Button
            label="Forgot password?"
            variant="link"
            size="small"
            onPress={() => openWithEmail('ForgotPassword')}
          />
          <Button
            label="I have an invitation"
            variant="link"
            size="small"
            onPress={() => openWithEmail('InvitationCode')}
          />
        </Row>
        <Text variant="caption" align="center">
          No account? Ask your supplier for one.
        </Text>
      </Column>
    </AuthLayout>
  );
}
