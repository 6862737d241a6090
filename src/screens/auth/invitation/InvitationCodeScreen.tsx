import type { ReactNode } from 'react';
import {
  CODE_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
} from '../../../components/account/fieldProps';
import { AuthLayout } from '../../../components/AuthLayout';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Button, FormTextField, Text } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routeParams';
import { useInvitationCodeForm } from './useInvitationCodeForm';

export function InvitationCodeScreen({
  route,
}: ScreenProps<'InvitationCode'>): ReactNode {
  const { form, error, isSubmitting, submitForm } = useInvitationCodeForm(
    route.params.email,
  );
  return (
    <AuthLayout
      title="Your invitation"
      description="Enter the address that your invitation was sent to, and its code."
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        form={form}
        name="email"
        nextName="code"
      />
      <FormTextField
        {...CODE_FIELD_PROPS}
        form={form}
        name="code"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} onRetry={submitForm} />
      <Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />
      <Text variant="caption" align="center">
        A code lasts 7 days. Your supplier can resend it.
      </Text>
    </AuthLayout>
  );
}
