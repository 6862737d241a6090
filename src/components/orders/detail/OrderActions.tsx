import type { ReactNode } from 'react';
import {
  ActionBar,
  Button,
  IconTile,
  ListRow,
  RowGroup,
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
      {enabledActions.map(
        ({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            leading={
              icon && (
                <IconTile
                  icon={icon}
                  tone={isDestructive ? 'danger' : 'brand'}
                />
              )
            }
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            onPress={onPress}
          />
        ),
      )}
    </RowGroup>
  );
}
