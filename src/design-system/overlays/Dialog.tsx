import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View, type ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonSizeContext, IconButton } from '../components/Button';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { useIsShort } from '../layout/useIsShort';
import { createStylesHook } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { motion } from '../tokens/motion';
import { ModalStack, useHasOpenModal, useIsTopModal } from './ModalStack';

// Replaces Modal's own animation, during which iOS can drop a presentation or a dismissal.
const fadeInAnimation = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: motion.transitionDurationMs,
};

/** Transparent under a nested dialog, around which its edges would otherwise show. */
function DialogCard({ style, children }: ViewProps): ReactNode {
  const styles = useStyles();
  const isCovered = useHasOpenModal();
  return (
    <View style={[styles.card, isCovered && styles.coveredCard, style]}>
      {children}
    </View>
  );
}

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The buttons, and any banner about them. They stay in view while the content scrolls. */
  actions?: ReactNode;
  /** False when the content has a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** A centred modal card, open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  children,
  actions,
  isScrollable = true,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShort();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isMotionReduced = useReducedMotion();
  const isTopModal = useIsTopModal();
  if (!isTopModal) {
    return null;
  }

  // Above the keyboard of a short window, pinned actions would leave no room for the field.
  const areActionsPinned = !(isShort && isKeyboardVisible);
  const actionBlock = actions ? (
    <ButtonSizeContext value={isShort ? 'small' : 'regular'}>
      <Column
        gap="sm"
        style={
          areActionsPinned && [styles.actions, isShort && styles.compactActions]
        }
      >
        {actions}
      </Column>
    </ButtonSizeContext>
  ) : null;
  const card = (
    <DialogCard
      style={[
        isShort && styles.wideCard,
        {
          marginTop: insets.top + spacing.md,
          marginBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <Row style={[styles.header, isShort && styles.compactHeader]}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
          fill
        >
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
          {!areActionsPinned && actionBlock}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.shrink]}>{children}</View>
      )}
      {areActionsPinned && actionBlock}
    </DialogCard>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.fill, !isMotionReduced && fadeInAnimation]}>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <ModalStack>{card}</ModalStack>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  coveredCard: { opacity: 0 },
  // Fewer lines wrap, so more of the content fits a short window.
  wideCard: { maxWidth: 600 },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  compactHeader: { paddingTop: spacing.sm },
  actions: { padding: spacing.lg, paddingTop: 0 },
  compactActions: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  scroll: { flexGrow: 0 },
  shrink: { flexShrink: 1 },
}));
