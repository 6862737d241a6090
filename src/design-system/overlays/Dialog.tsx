import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Row } from '../components/Flex';
import { Text } from '../components/Text';
import { useWindowHeightClass } from '../layout/useWindowHeightClass';
import { createStylesHook } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { motion } from '../tokens/motion';
import { ModalStack, useIsTopModal } from './ModalStack';

// Replaces Modal's own animation, during which iOS can drop a presentation or a dismissal.
const fadeInAnimation = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: motion.transitionDurationMs,
};

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** False when the content has a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** A centred modal card, open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  children,
  isScrollable = true,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useWindowHeightClass() === 'short';
  const isMotionReduced = useReducedMotion();
  const isTopModal = useIsTopModal();
  if (!isTopModal) {
    return null;
  }

  const card = (
    <View
      style={[
        styles.card,
        isShort && styles.wideCard,
        {
          marginTop: insets.top + spacing.md,
          marginBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} fill>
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
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.shrink]}>{children}</View>
      )}
    </View>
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
  // Fewer lines wrap, which keeps the buttons in view in a short window.
  wideCard: { maxWidth: 600 },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  scroll: { flexGrow: 0 },
  shrink: { flexShrink: 1 },
}));
