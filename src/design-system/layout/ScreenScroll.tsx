import { type ReactNode, type RefObject, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { Column } from '../components/Flex';
import { spacing } from '../tokens/layout';
import { ScreenContentContext } from './layoutContexts';
import {
  InvalidFieldsContext,
  useInvalidFieldScroll,
} from './useInvalidFieldScroll';
import { useRefreshControl } from './useRefreshControl';

/** From the caret to the footer: the rest of the field's box, and a line of error text. */
const CARET_CLEARANCE = 56;

interface ScreenScrollProps {
  ref?: RefObject<KeyboardAwareScrollViewRef | null>;
  children: ReactNode;
  onRefresh?: () => unknown;
  /** A form's count of submissions. Each one scrolls to the first invalid field. */
  submitCount?: number;
}

/** A Screen's scrolling content. It keeps the focused field clear of the keyboard and the footer. */
export function ScreenScroll({
  ref,
  children,
  onRefresh,
  submitCount = 0,
}: ScreenScrollProps): ReactNode {
  const { scrollingHeader, footerHeight, bottomPadding } =
    useContext(ScreenContentContext);
  const refreshControl = useRefreshControl(onRefresh);
  const ownRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = ref ?? ownRef;
  // An animation would compete with the scroll that follows the keyboard.
  const { contentRef, invalidFields } = useInvalidFieldScroll(submitCount, y =>
    scrollRef.current?.scrollTo({ y, animated: false }),
  );
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      <View ref={contentRef} collapsable={false} style={styles.body}>
        {scrollingHeader}
        <Column gap="md" style={styles.body}>
          <InvalidFieldsContext value={invalidFields}>
            {children}
          </InvalidFieldsContext>
        </Column>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  body: { flexGrow: 1 },
});
