import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { PrivacyPolicyRow } from '../../../components/account/PrivacyPolicyRow';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../../design-system';

export function PrivacySection(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title="Privacy" />
      <RowGroup>
        <PrivacyPolicyRow />
        <ListRow
          leading={<IconTile icon={UserRoundX} tone="red" />}
          title="Delete my account"
          subtitle="How to request deletion"
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
    </>
  );
}
