import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  type PreviewInvitationRequest,
  usePreviewInvitationMutation,
} from '../../../api/api.generated';
import { codeSchema, emailSchema } from '../../../domain/credentialSchemas';
import {
  type FormSubmission,
  useFormSubmission,
} from '../../../hooks/useFormSubmission';

const invitationCodeSchema = z.object({ email: emailSchema, code: codeSchema });

export function useInvitationCodeForm(
  initialEmail: string,
): FormSubmission<PreviewInvitationRequest> {
  const navigation = useNavigation();
  const [previewInvitation] = usePreviewInvitationMutation();
  const form = useForm({
    resolver: zodResolver(invitationCodeSchema),
    defaultValues: { email: initialEmail, code: '' },
  });
  return useFormSubmission(
    form,
    async values => {
      const preview = await previewInvitation({
        previewInvitationRequest: values,
      }).unwrap();
      navigation.navigate('AcceptInvitation', { ...values, preview });
    },
    { code: 'CODE_INVALID', name: 'code' },
  );
}
