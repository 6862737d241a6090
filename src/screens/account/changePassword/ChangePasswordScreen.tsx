import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { CURRENT_PASSWORD_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../../../components/account/fieldProps';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ActionBar, Banner, Button, Card, FormTextField, Header, Screen, ScreenScroll } from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useChangePasswordForm } from './useChangePasswordForm';

export function ChangePasswordScreen(): ReactNode {
  const { user } = useActiveContext();
  const { form, error, isSubmitting, submitForm } = useChangePasswordForm();
  return (
    <Screen
      header={<Header title="Change password" subtitle={user.email} />}
      footer={
        <>
          <ErrorBanner error={error} onRetry={submitForm} />
          <ActionBar>
            <Button label="Save new password" fill isLoading={isSubmitting} onPress={submitForm} />
          </ActionBar>
        </>
      }
    >
      <ScreenScroll>
        <Card gap="lg">
          <FormTextField {...CURRENT_PASSWORD_FIELD_PROPS} label="Current password" form={form} name="currentPassword" nextName="newPassword" />
          <FormTextField {...NEW_PASSWORD_FIELD_PROPS} form={form} name="newPassword" returnKeyType="done" onSubmitEditing={submitForm} />
        </Card>
        <Banner tone="brand" icon={ShieldCheck} message="You stay signed in here, and are signed out on every other device." />
      </ScreenScroll>
    </Screen>
  );
}
