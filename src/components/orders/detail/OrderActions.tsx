import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  ActionBar,
  Button,
  IconTile,
  ListRow,
  RowGroup,
  useColors,
} from '../../../design-system';
import type { ActionControl } from './useOrderActions';

interface OrderActionsProps {
  actions: ActionControl[];
}

export function OrderActionBar({ actions }: OrderActionsProps): ReactNode {
  if (actions.length === 0) {
    return null;
  }
  return (
    <ActionBar>
      {actions.map((action, index) =>
        action.isDestructive ? (
          <Button
            key={action.label}
            {...action}
            icon={undefined}
            variant="danger"
            fill
          />
        ) : (
          <Button
            key={action.label}
            {...action}
            variant={index === actions.length - 1 ? 'primary' : 'secondary'}
            fill
          />
        ),
      )}
    </ActionBar>
  );
}

export function OrderActionMenu({ actions }: OrderActionsProps): ReactNode {
  const enabledActions = actions.filter(action => !action.disabled);
  if (enabledActions.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {enabledActions.map(action => (
        <MenuRow key={action.label} {...action} />
      ))}
    </RowGroup>
  );
}

function MenuRow({
  label,
  description,
  icon,
  isDestructive,
  isLoading,
  onPress,
}: ActionControl): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      leading={
        icon && (
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} />
        )
      }
      title={label}
      titleColor={isDestructive ? 'danger' : 'text'}
      subtitle={description}
      trailing={
        isLoading ? <ActivityIndicator color={colors.brand} /> : undefined
      }
      disabled={isLoading}
      onPress={() => {
        onPress();
      }}
    />
  );
}
