import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactNode } from 'react';
import { useAddMembershipMutation } from '../../api/api.generated';
import {
  IconTile,
  ListRow,
  type PromptError,
  useDialogs,
  useToast,
} from '../../design-system';
import { codeSchema } from '../../domain/credentialSchemas';
import { toPromptError } from '../../hooks/toPromptError';
import { useAppSelector } from '../../store/storeHooks';
import { CODE_FIELD_PROPS } from './fieldProps';

/** Lets a signed-in user add a membership with an invitation code. */
export function AcceptInvitationRow(): ReactNode {
  const dialogs = useDialogs();
  const showToast = useToast();
  const email = useAppSelector(state => state.session.user?.email);
  const [addMembership] = useAddMembershipMutation();

  async function submitCode(code: string): Promise<PromptError | void> {
    const validation = codeSchema.safeParse(code);
    if (validation.error) {
      return validation.error.issues[0].message;
    }
    const { error } = await addMembership({ addMembershipRequest: { code } });
    if (error) {
      return toPromptError(error, 'CODE_INVALID');
    }
    showToast('Invitation accepted');
  }

  return (
    <ListRow
      leading={<IconTile icon={MailPlus} />}
      title="Accept an invitation"
      subtitle="Add another supplier or role"
      onPress={() =>
        dialogs.showPrompt({
          title: 'Accept an invitation',
          message: `Enter the code that was emailed to ${email}.`,
          field: CODE_FIELD_PROPS,
          submitLabel: 'Accept invitation',
          onSubmit: submitCode,
        })
      }
    />
  );
}
