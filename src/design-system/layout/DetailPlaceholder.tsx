import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, type EmptyStateProps } from '../components/EmptyState';
import { Column } from '../components/Flex';
import { Logo } from '../illustrations/Logo';
import { spacing } from '../tokens/layout';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

/** The detail pane while nothing is selected. Without a prompt, it shows a watermark. */
export function DetailPlaceholder({
  prompt,
}: {
  prompt?: EmptyStateProps;
}): ReactNode {
  return (
    <Column fill style={styles.pane}>
      <Screen isPanel isFullWidth>
        {prompt ? (
          <ScreenScroll>
            <EmptyState {...prompt} />
          </ScreenScroll>
        ) : (
          <Column fill align="center" justify="center">
            <Logo size={128} color="track" />
          </Column>
        )}
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({ pane: { paddingRight: spacing.lg } });
