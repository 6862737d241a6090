import type { ReactNode } from 'react';
import { ButtonSizeContext } from '../components/Button';
import { Column, type FlexProps, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme';
import { radius, shadows, spacing } from '../tokens/layout';
import { useIsLargeText } from './useIsLargeText';
import { useIsShort } from './useIsShort';
import { useIsWide } from './useIsWide';

/** The rounded, raised surface of headers, action bars and the tab bar. */
export function FloatingBar({ style, ...props }: FlexProps): ReactNode {
  return <Row style={[useStyles().bar, style]} {...props} />;
}

interface ActionBarProps {
  /** A total or a count beside the buttons. */
  summary?: { label: string; value: string; detail?: string };
  children: ReactNode;
}

/** A Screen's footer, which holds its main buttons. */
export function ActionBar({ summary, children }: ActionBarProps): ReactNode {
  const styles = useStyles();
  const isShort = useIsShort();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  // Beside the buttons, a large amount would break between its digits.
  const isStacked = Boolean(summary) && isLargeText && !isWide;
  return (
    <FloatingBar
      style={[
        isShort ? styles.compactActionBar : styles.actionBar,
        isStacked && styles.stackedActionBar,
      ]}
    >
      {summary && (
        <Column
          accessible
          style={[
            styles.summary,
            isShort && styles.compactSummary,
            Boolean(summary.detail) && styles.limitedSummary,
            isStacked && styles.stackedSummary,
          ]}
        >
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {summary.label}
          </Text>
          <Text
            variant={isLargeText ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.4}
          >
            {summary.value}
          </Text>
          {summary.detail ? (
            <Text
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {summary.detail}
            </Text>
          ) : null}
        </Column>
      )}
      <ButtonSizeContext value={isShort || isLargeText ? 'small' : 'regular'}>
        {children}
      </ButtonSizeContext>
    </FloatingBar>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  actionBar: { padding: 10 },
  compactActionBar: {
    padding: spacing.xs,
    borderRadius: radius.control + spacing.xs,
  },
  stackedActionBar: { flexWrap: 'wrap' },
  summary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  compactSummary: { paddingLeft: spacing.md },
  limitedSummary: { maxWidth: '48%' },
  stackedSummary: {
    width: '100%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
}));
