import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { Column } from '../components/Flex';
import { spacing } from '../tokens/layout';
import { ScreenContentContext } from './layoutContexts';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
  onRefresh?: () => unknown;
}

/** A Screen's scrolling content. It keeps the focused field clear of the keyboard and the footer. */
export function ScreenScroll({
  ref,
  children,
  onRefresh,
}: ScreenScrollProps): ReactNode {
  const { scrollingHeader, footerHeight, bottomPadding } =
    useContext(ScreenContentContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      {scrollingHeader}
      <Column gap="md" style={styles.body}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  body: { flexGrow: 1 },
});
