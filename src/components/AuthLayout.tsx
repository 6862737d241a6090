import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useContext } from 'react';
import { StatusBar, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BackActionContext,
  Column,
  createStylesHook,
  Gradient,
  gradients,
  IconButton,
  Logo,
  radius,
  RisingSun,
  Row,
  spacing,
  Text,
  useIsShort,
  useIsWide,
} from '../design-system';

const SUN_MIN_WINDOW_HEIGHT = 800;
const TAGLINE_MIN_WINDOW_HEIGHT = 660;
const KEYBOARD_CLEARANCE = 120;

interface AuthLayoutProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** Shrinks in a short window, to leave room for the form. */
function Masthead(): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  if (height < TAGLINE_MIN_WINDOW_HEIGHT) {
    return (
      <Row style={styles.lastLine}>
        <Logo size={44} />
        <Text variant="display" color="onGradient" allowFontScaling={false}>
          Dawnrun
        </Text>
      </Row>
    );
  }
  return (
    <>
      <Logo size={72} />
      <Text variant="hero" color="onGradient" allowFontScaling={false}>
        Dawnrun
      </Text>
      <Text color="onGradientSecondary" align="center" style={styles.lastLine}>
        Order tonight. Delivered by morning.
      </Text>
      {height >= SUN_MIN_WINDOW_HEIGHT && <RisingSun />}
    </>
  );
}

/** The night sky and the name, above a panel with a signed-out screen's form, or in landscape beside it. */
export function AuthLayout({
  title,
  description,
  children,
}: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isSideBySide = useIsShort() && isWide;
  const isFocused = useIsFocused();
  const goBack = useContext(BackActionContext);
  const sky = <Gradient stopColors={gradients.nightSky} direction="vertical" />;
  return (
    <Column fill style={styles.background}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {isWide && sky}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.centred,
          isSideBySide && styles.sideBySide,
        ]}
      >
        <Column
          align="center"
          justify={isSideBySide ? 'center' : 'flex-end'}
          style={[
            !isWide && styles.narrowMasthead,
            { paddingTop: insets.top + spacing.lg },
          ]}
        >
          {!isWide && sky}
          <Masthead />
        </Column>
        <Column
          gap={isSideBySide ? 'sm' : 'lg'}
          padding={isSideBySide ? 'lg' : 'xl'}
          style={[
            styles.panel,
            isWide
              ? styles.widePanel
              : { paddingBottom: insets.bottom + spacing.xxl },
            isSideBySide && [
              styles.sidePanel,
              { marginTop: insets.top + spacing.md },
            ],
          ]}
        >
          <Row gap="md">
            {goBack && (
              <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
            )}
            <Text role="heading" variant={goBack ? 'title' : 'display'} fill>
              {title}
            </Text>
          </Row>
          {description ? (
            <Text color="textSecondary">{description}</Text>
          ) : null}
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
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  // The sky continues behind the panel's rounded corners.
  narrowMasthead: {
    flexGrow: 1,
    paddingBottom: radius.sheet,
    marginBottom: -radius.sheet,
  },
  lastLine: { marginBottom: spacing.lg },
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
    borderWidth: 1,
    borderColor: colors.border,
  },
  sidePanel: { width: 420, marginBottom: spacing.md, borderRadius: radius.bar },
}));
