import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SupplierUser } from '../../../api/api.generated';
import { describeAccess } from '../../../components/account/describeAccess';
import { RoleTile } from '../../../components/account/RoleTile';
import { Badge, ListRow, Row, Text, useIsNarrow } from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { USER_STATUSES } from './userStatuses';

interface UserRowProps {
  user: SupplierUser;
  isSelected: boolean;
  onPress: () => void;
}

export function UserRow({ user, ...rowProps }: UserRowProps): ReactNode {
  const { membership } = useActiveContext();
  const isNarrow = useIsNarrow();
  const { label, tone } = USER_STATUSES[user.status];
  const title = user.displayName ?? user.email;
  return (
    <ListRow
      leading={!isNarrow && <RoleTile role={user.role} />}
      title={title}
      accessibilityDetails={[
        describeAccess(user),
        user.id === membership.id && 'You',
        label,
      ]}
      {...rowProps}
    >
      <Row>
        <Text variant="caption" numberOfLines={1} style={styles.access}>
          {describeAccess(user)}
        </Text>
        {user.status !== 'active' && <Badge label={label} tone={tone} />}
        {user.id === membership.id && <Badge label="You" tone="success" />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ access: { flexShrink: 1 } });
