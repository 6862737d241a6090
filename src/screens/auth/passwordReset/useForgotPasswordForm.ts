import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  type ResetCodeRequest,
  useRequestResetCodeMutation,
} from '../../../api/api.generated';
import { emailSchema } from '../../../domain/credentialSchemas';
import {
  type FormSubmission,
  useFormSubmission,
} from '../../../hooks/useFormSubmission';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function useForgotPasswordForm(
  initialEmail: string,
): FormSubmission<ResetCodeRequest> {
  const navigation = useNavigation();
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: initialEmail },
  });
  return useFormSubmission(form, async resetCodeRequest => {
    await requestResetCode({ resetCodeRequest }).unwrap();
    navigation.navigate('ResetPassword', resetCodeRequest);
  });
}
