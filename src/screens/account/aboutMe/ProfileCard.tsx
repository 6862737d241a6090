import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useUpdateProfileMutation } from '../../../api/api.generated';
import { getErrorMessage } from '../../../api/errorMessages';
import { NAME_FIELD_PROPS } from '../../../components/account/fieldProps';
import { IdentityCard } from '../../../components/account/IdentityCard';
import { IconButton, useDialogs } from '../../../design-system';
import { displayNameSchema } from '../../../domain/credentialSchemas';
import { useActiveContext } from '../../../hooks/useActiveContext';

export function ProfileCard(): ReactNode {
  const dialogs = useDialogs();
  const { user } = useActiveContext();
  const [updateProfile] = useUpdateProfileMutation();

  async function saveName(displayName: string): Promise<string | undefined> {
    const validation = displayNameSchema.safeParse(displayName);
    if (validation.error) {
      return validation.error.issues[0].message;
    }
    const { error } = await updateProfile({ profileRequest: { displayName } });
    return error && getErrorMessage(error);
  }

  function showNamePrompt(): void {
    dialogs.showPrompt({
      title: 'Change your name',
      message: 'It appears on the orders that you place or handle.',
      field: NAME_FIELD_PROPS,
      initialText: user.displayName,
      submitLabel: 'Save name',
      onSubmit: saveName,
    });
  }

  return (
    <IdentityCard
      name={user.displayName}
      detail={user.email}
      trailing={
        <IconButton
          icon={Pencil}
          label="Change your name"
          variant="onGradient"
          onPress={showNamePrompt}
        />
      }
    />
  );
}
