import type { ReactNode } from 'react';
import { AuthLayout } from '../../../components/AuthLayout';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Button, FormTextField, Text } from '../../../design-system';
import { useSignInForm } from './useSignInForm';

export function SignInScreen(): ReactNode {
  const { form, error, submitForm } = useSignInForm();
  return (
    <AuthLayout title="Sign in">
      <FormTextField
        form={form}
        name="email"
        nextName="password"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={error} onRetry={submitForm} />
      <Button
        label="Sign in"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Text variant="caption" align="center">
        No account? Your supplier sets one up for you.
      </Text>
    </AuthLayout>
  );
}
