import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAcceptInvitationMutation } from '../../../api/api.generated';
import {
  currentPasswordSchema,
  newPasswordSchema,
} from '../../../domain/credentialSchemas';
import {
  type FormSubmission,
  useFormSubmission,
} from '../../../hooks/useFormSubmission';
import type { RootRoutes } from '../../../navigation/routeParams';
import { startSession } from '../../../store/session/sessionThunks';
import { useAppDispatch } from '../../../store/storeHooks';

const newUserSchema = z.object({
  displayName: z.string().trim().min(1, 'Enter your name.'),
  password: newPasswordSchema,
});
const existingUserSchema = z.object({
  displayName: z.string(),
  password: currentPasswordSchema,
});

export function useAcceptInvitationForm({
  email,
  code,
  preview,
}: RootRoutes['AcceptInvitation']): FormSubmission<
  z.infer<typeof newUserSchema>
> {
  const dispatch = useAppDispatch();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const form = useForm({
    resolver: zodResolver(
      preview.hasAccount ? existingUserSchema : newUserSchema,
    ),
    defaultValues: { displayName: '', password: '' },
  });
  return useFormSubmission(
    form,
    async ({ displayName, password }) => {
      const response = await acceptInvitation({
        acceptInvitationRequest: {
          email,
          code,
          password,
          displayName: displayName || undefined,
        },
      }).unwrap();
      await dispatch(startSession(response));
    },
    { code: 'PASSWORD_INCORRECT', name: 'password' },
  );
}
