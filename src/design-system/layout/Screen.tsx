import { type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../components/Flex';
import { createStylesHook } from '../theme';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../tokens/layout';
import {
  ScreenContentContext,
  ScreenNoticeContext,
  TabBarContext,
} from './layoutContexts';
import { useWindowHeightClass } from './useWindowHeightClass';

interface ScreenProps {
  header?: ReactNode;
  /** Keeps the header in view even in a short window. */
  isHeaderAlwaysPinned?: boolean;
  /** Search, filters or a summary under the header. */
  toolbar?: ReactNode;
  /** Floats above the tab bar and the keyboard; usually an ActionBar. */
  footer?: ReactNode;
  isFullWidth?: boolean;
  /** Draws the pane as a tinted, rounded side panel that ends above the tab bar. */
  isPanel?: boolean;
  /** A ScreenList or a ScreenScroll. */
  children: ReactNode;
}

/** The frame of a screen or pane. In a short window, the toolbar and then the header scroll away. */
export function Screen({
  header,
  isHeaderAlwaysPinned,
  toolbar,
  footer,
  isFullWidth,
  isPanel,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heightClass = useWindowHeightClass();
  const tabBar = useContext(TabBarContext);
  const notice = useContext(ScreenNoticeContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const isShort = heightClass === 'short';
  const gap = isShort ? 'sm' : 'md';
  const blockStyle = { marginBottom: spacing[gap] };
  const isHeaderPinned = isHeaderAlwaysPinned || !isShort;
  const isToolbarPinned = heightClass === 'tall';
  const bottomInset =
    Math.max(insets.bottom, spacing.md) +
    (tabBar ? tabBar.height + spacing.sm : 0);
  const marginBottom = isPanel ? bottomInset : 0;
  const footerBottom = isPanel ? spacing.md : bottomInset;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const headerBlock = header ? (
    <Column style={blockStyle}>{header}</Column>
  ) : null;
  const toolbarBlock = toolbar ? (
    <Column gap={gap} style={blockStyle}>
      {toolbar}
    </Column>
  ) : null;
  const content = {
    scrollingHeader: (
      <>
        {!isHeaderPinned && headerBlock}
        {!isToolbarPinned && toolbarBlock}
        {!isPanel && notice}
      </>
    ),
    footerHeight,
    bottomPadding: footerBottom + footerHeight + spacing.md,
  };

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top + spacing[gap],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View
        style={[
          styles.column,
          !isFullWidth && styles.limitedWidth,
          isPanel && styles.panel,
          { marginBottom },
        ]}
      >
        <View style={styles.pinned}>
          {isHeaderPinned && headerBlock}
          {isToolbarPinned && toolbarBlock}
        </View>
        <ScreenContentContext value={content}>{children}</ScreenContentContext>
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: marginBottom + footerBottom - spacing.sm }}
            style={[styles.footer, { bottom: footerBottom }]}
          >
            <View
              style={[
                styles.footerUnderlay,
                isPanel && styles.panelUnderlay,
                { bottom: -footerBottom },
              ]}
            />
            <Column
              gap={isShort ? 'xs' : 'sm'}
              onLayout={event =>
                setMeasuredFooterHeight(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </Column>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  panel: {
    overflow: 'hidden',
    paddingTop: spacing.lg,
    borderRadius: radius.bar,
    backgroundColor: colors.panel,
  },
  pinned: { zIndex: 1, paddingHorizontal: spacing.lg },
  // Hides the content that would show between and below the footer's bars.
  footerUnderlay: {
    position: 'absolute',
    top: spacing.xl,
    left: -spacing.md,
    right: -spacing.md,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  panelUnderlay: { backgroundColor: colors.panel },
  footer: { position: 'absolute', left: spacing.md, right: spacing.md },
}));
