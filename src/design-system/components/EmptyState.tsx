import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SunriseIllustration } from '../illustrations/SunriseIllustration';
import { useWindowHeightClass } from '../layout/useWindowHeightClass';
import { spacing } from '../tokens/layout';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import type { IconComponent } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** What the user can do next. */
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Makes the last space of `text` non-breaking, so that its last line has at least two words. */
function joinLastTwoWords(text: string): string {
  return text.replace(/ (\S+)$/, '\u00a0$1');
}

function HorizontalEmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Row justify="center" gap="lg" padding="xs" style={styles.container}>
      <SunriseIllustration icon={icon} scale={0.5} />
      <Column gap="xs" style={[styles.inlineText, styles.limitedWidth]}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption">{joinLastTwoWords(message)}</Text>
        {action && (
          <Row wrap style={styles.inlineActions}>
            <Column style={styles.inlineAction}>
              <Button size="small" {...action} />
            </Column>
            {secondaryAction && (
              <Button size="small" variant="link" {...secondaryAction} />
            )}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Shrinks with the window's height, so that the message and the action stay in view. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const heightClass = useWindowHeightClass();
  if (heightClass === 'short') {
    return <HorizontalEmptyState {...props} />;
  }
  const { icon, title, message, action, secondaryAction } = props;
  const isTall = heightClass === 'tall';
  return (
    <Column
      align="center"
      justify="center"
      gap={isTall ? 'lg' : 'md'}
      padding={isTall ? 'xl' : 'sm'}
      style={styles.container}
    >
      <SunriseIllustration icon={icon} scale={isTall ? 1 : 0.7} />
      <Column gap="sm" style={[styles.text, styles.limitedWidth]}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {joinLastTwoWords(message)}
        </Text>
      </Column>
      {action && (
        <Column gap="xs" style={styles.action}>
          <Button {...action} />
          {secondaryAction && <Button variant="link" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  text: { width: '100%' },
  limitedWidth: { maxWidth: 340 },
  inlineText: { flexShrink: 1 },
  inlineActions: { marginTop: spacing.xs },
  inlineAction: { minWidth: 104, flexShrink: 1 },
  action: { minWidth: 160, maxWidth: '100%' },
});
