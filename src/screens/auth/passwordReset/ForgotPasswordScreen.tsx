import type { ReactNode } from 'react';
import { EMAIL_FIELD_PROPS } from '../../../components/account/fieldProps';
import { AuthLayout } from '../../../components/AuthLayout';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Button, FormTextField } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routeParams';
import { useForgotPasswordForm } from './useForgotPasswordForm';

export function ForgotPasswordScreen({
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { form, error, isSubmitting, submitForm } = useForgotPasswordForm(
    route.params.email,
  );
  return (
    <AuthLayout
      title="Forgot password?"
      description="Enter the email you sign in with, and we’ll send you a code to choose a new password."
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        form={form}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} onRetry={submitForm} />
      <Button
        label="Email me a code"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
