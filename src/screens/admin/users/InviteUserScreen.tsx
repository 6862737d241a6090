import { zodResolver } from '@hookform/resolvers/zod';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCreateInvitationMutation } from '../../../api/api.generated';
import { EMAIL_FIELD_PROPS } from '../../../components/account/fieldProps';
import { RoleTile } from '../../../components/account/RoleTile';
import { FormCard } from '../../../components/forms/FormCard';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ROLE_LABELS } from '../../../components/roleLabels';
import {
  ChoiceRow,
  FormTextField,
  Header,
  RowGroup,
  SectionTitle,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import type { ScreenProps } from '../../../navigation/routeParams';
import { CustomerField } from './CustomerField';
import { invitationSchema, ROLES, toInvitationRequest } from './invitationForm';
import { ROLE_DESCRIPTIONS } from './roleDescriptions';

export function InviteUserScreen({
  route,
}: ScreenProps<'InviteUser'>): ReactNode {
  const { email = '', role = 'customer', customerId = '' } = route.params ?? {};
  const { supplier } = useActiveContext().membership;
  const closeWithToast = useCloseWithToast();
  const [createInvitation] = useCreateInvitationMutation();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email, role, customerId },
  });
  const { field: roleField } = useController({
    control: form.control,
    name: 'role',
  });
  return (
    <FormScreen
      header={<Header title="Invite a user" subtitle={supplier.name} />}
      form={form}
      submitLabel="Send invitation"
      saveValues={values =>
        createInvitation({
          invitationRequest: toInvitationRequest(values),
        }).unwrap()
      }
      onSaved={() => closeWithToast('Invitation on its way')}
      fieldError={{
        code: 'ALREADY_MEMBER',
        name: 'email',
        message:
          'They already have this role. If it is disabled, enable it in Users.',
      }}
    >
      <FormCard
        icon={MailPlus}
        title="Who to invite"
        description="They get a code by email, and choose their own password."
      >
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          form={form}
          name="email"
          autoComplete="off"
          returnKeyType="done"
        />
      </FormCard>
      <SectionTitle title="Role" />
      <RowGroup>
        {ROLES.map(option => (
          <ChoiceRow
            key={option}
            leading={<RoleTile role={option} />}
            title={ROLE_LABELS[option]}
            subtitle={ROLE_DESCRIPTIONS[option]}
            isChecked={option === roleField.value}
            onPress={() => roleField.onChange(option)}
          />
        ))}
      </RowGroup>
      {roleField.value === 'customer' && (
        <CustomerField control={form.control} />
      )}
    </FormScreen>
  );
}
