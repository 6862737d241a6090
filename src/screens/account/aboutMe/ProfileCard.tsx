import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useUpdateProfileMutation } from '../../../api/api.generated';
import { IdentityCard } from '../../../components/account/IdentityCard';
import { ROLE_LABELS } from '../../../components/roleLabels';
import { IconButton } from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useNamePrompt } from '../../../hooks/useNamePrompt';

export function ProfileCard(): ReactNode {
  const { user, membership } = useActiveContext();
  const promptForName = useNamePrompt();
  const [updateProfile] = useUpdateProfileMutation();

  function changeName(): void {
    promptForName({
      title: 'Change your name',
      message: 'It appears on the orders that you place or handle.',
      label: 'Your name',
      initialText: user.displayName,
      submitLabel: 'Save name',
      saveName: displayName =>
        updateProfile({ profileRequest: { displayName } }).unwrap(),
    });
  }

  return (
    <IdentityCard
      name={user.displayName}
      caption={ROLE_LABELS[membership.role]}
      email={user.email}
      trailing={
        <IconButton
          icon={Pencil}
          label="Change your name"
          variant="onGradient"
          onPress={changeName}
        />
      }
    />
  );
}
