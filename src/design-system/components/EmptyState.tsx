import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SunriseIllustration } from '../illustrations/SunriseIllustration';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import type { IconComponent } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** What the user can do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      gap="lg"
      padding="xl"
      style={styles.container}
    >
      <SunriseIllustration icon={icon} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  text: { width: '100%', maxWidth: 340 },
  action: { minWidth: 160 },
});
