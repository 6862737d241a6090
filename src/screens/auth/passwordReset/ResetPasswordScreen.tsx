import type { ReactNode } from 'react';
import { useRequestResetCodeMutation } from '../../../api/api.generated';
import {
  CODE_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '../../../components/account/fieldProps';
import { AuthLayout } from '../../../components/AuthLayout';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  Button,
  Column,
  FormTextField,
  useToast,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routeParams';
import { useResetPasswordForm } from './useResetPasswordForm';

function ResendCodeButton({ email }: { email: string }): ReactNode {
  const showToast = useToast();
  const [requestResetCode, { error, isLoading }] =
    useRequestResetCodeMutation();

  async function resendCode(): Promise<void> {
    const result = await requestResetCode({ resetCodeRequest: { email } });
    if (!result.error) {
      showToast('New code requested');
    }
  }

  return (
    <>
      <Button
        label="Send a new code"
        variant="link"
        size="small"
        isLoading={isLoading}
        onPress={resendCode}
      />
      <ErrorBanner error={error} />
    </>
  );
}

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { email } = route.params;
  const { form, error, isSubmitting, submitForm } = useResetPasswordForm(email);
  return (
    <AuthLayout
      title="Check your email"
      description={`If ${email} has an account, a code is on its way. It lasts 30 minutes.`}
    >
      <FormTextField
        {...CODE_FIELD_PROPS}
        form={form}
        name="code"
        nextName="newPassword"
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        form={form}
        name="newPassword"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} onRetry={submitForm} />
      <Column gap="sm">
        <Button
          label="Save new password"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <ResendCodeButton email={email} />
      </Column>
    </AuthLayout>
  );
}
