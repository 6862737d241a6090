import type { ReactNode } from 'react';
import type { ImportReport } from '../../../api/api.generated';
import {
  createStylesHook,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import { formatQuantity } from '../../../domain/quantities';
import { type Outcome, OUTCOME_STYLES, OUTCOMES } from './outcomes';

interface OutcomeTabsProps {
  report: ImportReport;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

/** The row counts on the summary card, each of which selects its rows. */
export function OutcomeTabs({
  report,
  value,
  onChange,
}: OutcomeTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Rows to show" gap="xs" wrap>
      {OUTCOMES.map(outcome => {
        const { label } = OUTCOME_STYLES[outcome];
        const count = formatQuantity(report[outcome].rowCount);
        const isSelected = outcome === value;
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            label={`${label}: ${count}`}
            onPress={() => onChange(outcome)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="title" color={isSelected ? 'night' : 'onGradient'}>
              {count}
            </Text>
            <Text variant="small" color={isSelected ? 'night' : 'onGradient'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.onGradientTint,
  },
  selected: { backgroundColor: colors.gold },
}));
