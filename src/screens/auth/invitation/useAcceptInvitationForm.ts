import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAcceptInvitationMutation } from '../../../api/api.generated';
import {
  currentPasswordSchema,
  displayNameSchema,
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
  displayName: displayNameSchema,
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
    { PASSWORD_INCORRECT: 'password' },
  );
}
