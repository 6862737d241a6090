import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  ActionBar,
  Button,
  IconTile,
  ListRow,
  RowGroup,
  useColors,
  useIsNarrow,
} from '../../../design-system';
import type { ActionControl } from './useOrderActions';

interface OrderActionsProps {
  actions: ActionControl[];
}

export function OrderActionBar({ actions }: OrderActionsProps): ReactNode {
  const isNarrow = useIsNarrow();
  if (actions.length === 0) {
    return null;
  }
  return (
    <ActionBar>
      {actions.map(({ icon, isDestructive, ...action }, index) => {
        const emphasis = index === actions.length - 1 ? 'primary' : 'secondary';
        return (
          <Button
            key={action.label}
            {...action}
            icon={isNarrow || isDestructive ? undefined : icon}
            variant={isDestructive ? 'danger' : emphasis}
            size={isNarrow ? 'small' : undefined}
            fill
          />
        );
      })}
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
