import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeAccess } from '../../../components/account/describeAccess';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '../../../components/account/fieldProps';
import { AuthLayout } from '../../../components/AuthLayout';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { INPUT_PROPS } from '../../../components/forms/inputProps';
import {
  Avatar,
  Button,
  FormTextField,
  ListRow,
  RowGroup,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routeParams';
import { useAcceptInvitationForm } from './useAcceptInvitationForm';

export function AcceptInvitationScreen({
  route,
}: ScreenProps<'AcceptInvitation'>): ReactNode {
  const navigation = useNavigation();
  const { email, preview } = route.params;
  const { supplierName, hasAccount } = preview;
  const { form, error, isSubmitting, submitForm } = useAcceptInvitationForm(
    route.params,
  );
  return (
    <AuthLayout
      title={hasAccount ? 'Welcome back' : 'Set up your account'}
      description={
        hasAccount
          ? 'Enter your Dawnrun password to add this to your account.'
          : undefined
      }
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={supplierName} />}
          title={supplierName}
          subtitle={describeAccess(preview)}
        />
      </RowGroup>
      {!hasAccount && (
        <FormTextField
          {...INPUT_PROPS.name}
          label="Your name"
          autoComplete="name"
          form={form}
          name="displayName"
          nextName="password"
        />
      )}
      <FormTextField
        {...(hasAccount
          ? CURRENT_PASSWORD_FIELD_PROPS
          : NEW_PASSWORD_FIELD_PROPS)}
        form={form}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} onRetry={submitForm} />
      <Button
        label="Accept invitation"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {hasAccount && (
        <Button
          label="Forgot password?"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('ForgotPassword', { email })}
        />
      )}
    </AuthLayout>
  );
}
