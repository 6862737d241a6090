import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useResetPasswordMutation } from '../../../api/api.generated';
import {
  codeSchema,
  newPasswordSchema,
} from '../../../domain/credentialSchemas';
import {
  type FormSubmission,
  useFormSubmission,
} from '../../../hooks/useFormSubmission';

const resetPasswordSchema = z.object({
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export function useResetPasswordForm(
  email: string,
): FormSubmission<z.infer<typeof resetPasswordSchema>> {
  const navigation = useNavigation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  return useFormSubmission(
    form,
    async values => {
      await resetPassword({
        resetPasswordRequest: { email, ...values },
      }).unwrap();
      navigation.reset({
        routes: [{ name: 'SignIn', params: { passwordResetEmail: email } }],
      });
    },
    { code: 'CODE_INVALID', name: 'code' },
  );
}
