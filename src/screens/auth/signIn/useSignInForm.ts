import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  type LoginRequest,
  useLogInMutation,
} from '../../../api/api.generated';
import { startSession } from '../../../store/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

const signInSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter your email address.')),
  password: z.string().min(1, 'Enter your password.'),
});

interface SignInForm {
  form: UseFormReturn<LoginRequest>;
  error: unknown;
  submitForm: () => Promise<void>;
}

export function useSignInForm(): SignInForm {
  const dispatch = useAppDispatch();
  const lastEmail = useAppSelector(state => state.session.user?.email ?? '');
  const [logIn] = useLogInMutation();
  const [error, setError] = useState<unknown>();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: lastEmail, password: '' },
  });

  const submitForm = form.handleSubmit(async loginRequest => {
    setError(undefined);
    try {
      await dispatch(startSession(await logIn({ loginRequest }).unwrap()));
    } catch (signInError) {
      setError(signInError);
    }
  });

  return { form, error, submitForm };
}
