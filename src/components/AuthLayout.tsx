import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  createStylesHook,
  Gradient,
  gradients,
  Logo,
  radius,
  RisingSun,
  spacing,
  Text,
  useIsWide,
} from '../design-system';

const SUN_MIN_WINDOW_HEIGHT = 720;
const KEYBOARD_CLEARANCE = 100;

/** The night sky and the name, over a panel that holds a signed-out screen's form. */
export function AuthLayout({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  return (
    <Column fill style={styles.background}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient stopColors={gradients.nightSky} direction="vertical" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.centred,
          { paddingTop: insets.top + spacing.lg },
        ]}
      >
        <Column
          align="center"
          justify="flex-end"
          style={!isWide && styles.grow}
        >
          <Logo size={72} />
          <Text variant="hero" color="onGradient">
            Dawnrun
          </Text>
          <Text
            color="onGradientSecondary"
            align="center"
            style={styles.tagline}
          >
            Order tonight. Delivered by morning.
          </Text>
          {height >= SUN_MIN_WINDOW_HEIGHT && <RisingSun />}
        </Column>
        <Column
          gap="lg"
          padding="xl"
          style={[
            styles.panel,
            isWide
              ? styles.widePanel
              : { paddingBottom: insets.bottom + spacing.xxl },
          ]}
        >
          <Text role="heading" variant="display">
            {title}
          </Text>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  background: { backgroundColor: colors.night },
  content: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  grow: { flexGrow: 1 },
  tagline: { marginBottom: spacing.lg },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  widePanel: {
    width: 460,
    alignSelf: 'center',
    marginBottom: spacing.xl,
    borderRadius: radius.sheet,
  },
}));
