import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  type LoginRequest,
  useLogInMutation,
} from '../../../api/api.generated';
import {
  currentPasswordSchema,
  emailSchema,
} from '../../../domain/credentialSchemas';
import {
  type FormSubmission,
  useFormSubmission,
} from '../../../hooks/useFormSubmission';
import { startSession } from '../../../store/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function useSignInForm(
  initialEmail?: string,
): FormSubmission<LoginRequest> {
  const dispatch = useAppDispatch();
  const lastEmail = useAppSelector(state => state.session.user?.email);
  const [logIn] = useLogInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: initialEmail ?? lastEmail ?? '', password: '' },
  });
  return useFormSubmission(form, async loginRequest => {
    await dispatch(startSession(await logIn({ loginRequest }).unwrap()));
  });
}
