import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { type ChangePasswordRequest, useChangePasswordMutation } from '../../../api/api.generated';
import { useToast, useUnsavedChangesGuard } from '../../../design-system';
import { currentPasswordSchema, newPasswordSchema } from '../../../domain/credentialSchemas';
import { type FormSubmission, useFormSubmission } from '../../../hooks/useFormSubmission';

const changePasswordSchema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function useChangePasswordForm(): FormSubmission<ChangePasswordRequest> {
  const navigation = useNavigation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);
  return useFormSubmission(
    form,
    async changePasswordRequest => {
      await changePassword({ changePasswordRequest }).unwrap();
      markSaved();
      showToast('Password changed');
      navigation.goBack();
    },
    { PASSWORD_INCORRECT: 'currentPassword' },
  );
}
