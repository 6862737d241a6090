import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/Button';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';
import { radius, spacing } from '../tokens/layout';
import { FloatingBar } from './FloatingBar';
import { BackActionContext } from './layoutContexts';
import { useIsShort } from './useIsShort';
import { useWindowHeightClass } from './useWindowHeightClass';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The bar of a header with custom content. It has a back button wherever there is a way back. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  const goBack = useContext(BackActionContext);
  const isShort = useIsShort();
  return (
    <FloatingBar
      style={
        isShort
          ? [styles.compactBar, !goBack && styles.leadingInset]
          : styles.bar
      }
    >
      {goBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      )}
      {children}
    </FloatingBar>
  );
}

export function Header({ title, subtitle, trailing }: HeaderProps): ReactNode {
  // Four lines of large text would take a quarter of a small phone.
  const maxFontScale = useWindowHeightClass() === 'tall' ? 1.4 : 1.15;
  return (
    <HeaderBar>
      <Column fill style={styles.text}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
  compactBar: {
    minHeight: 50,
    padding: 2,
    paddingRight: spacing.sm,
    borderRadius: radius.button,
  },
  leadingInset: { paddingLeft: 10 },
  text: { paddingHorizontal: spacing.xs },
});
