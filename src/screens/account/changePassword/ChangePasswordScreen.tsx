import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChangePasswordMutation } from '../../../api/api.generated';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '../../../components/account/fieldProps';
import { FormCard } from '../../../components/forms/FormCard';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField, Header } from '../../../design-system';
import {
  currentPasswordSchema,
  newPasswordSchema,
} from '../../../domain/credentialSchemas';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactNode {
  const { user } = useActiveContext();
  const closeWithToast = useCloseWithToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return (
    <FormScreen
      header={<Header title="Change password" subtitle={user.email} />}
      form={form}
      submitLabel="Save new password"
      saveValues={changePasswordRequest =>
        changePassword({ changePasswordRequest }).unwrap()
      }
      onSaved={() => closeWithToast('Password changed')}
      fieldError={{ code: 'PASSWORD_INCORRECT', name: 'currentPassword' }}
    >
      <FormCard
        icon={KeyRound}
        tone="blue"
        title="Your password"
        description="Changing it signs you out on every other device."
      >
        <FormTextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          label="Current password"
          form={form}
          name="currentPassword"
          nextName="newPassword"
        />
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          form={form}
          name="newPassword"
          returnKeyType="done"
        />
      </FormCard>
    </FormScreen>
  );
}
