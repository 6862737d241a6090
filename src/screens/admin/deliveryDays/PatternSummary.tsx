import type { ReactNode } from 'react';
import type { WeekdayRule } from '../../../api/api.generated';
import { Column, ListSummary, Text } from '../../../design-system';
import { formatWeekdays } from '../../../domain/weekdays';
import { formatCutoffRule, hasUniformCutoff } from './cutoffRules';

const CHANGE_ACTION = {
  label: 'Change days and cut-offs',
  compactLabel: 'Change',
};
const CHOOSE_ACTION = {
  label: 'Choose delivery days',
  compactLabel: 'Choose days',
  variant: 'gold',
} as const;

function describeCutoffs(rules: WeekdayRule[]): string {
  if (rules.length === 0) {
    return 'Customers can order once you choose the days you deliver.';
  }
  return hasUniformCutoff(rules)
    ? `Orders close at ${formatCutoffRule(rules[0])}`
    : 'The cut-off varies by day';
}

export function PatternSummary({
  rules,
  onChange,
}: {
  rules: WeekdayRule[];
  onChange: () => void;
}): ReactNode {
  const hasPattern = rules.length > 0;
  const title = hasPattern
    ? formatWeekdays(rules.map(rule => rule.weekday))
    : 'No days yet';
  const caption = describeCutoffs(rules);
  return (
    <ListSummary
      compactText={{ title, caption }}
      actions={[
        { ...(hasPattern ? CHANGE_ACTION : CHOOSE_ACTION), onPress: onChange },
      ]}
    >
      <Column>
        <Text variant="labelMedium" color="onGradientSecondary">
          Your usual week
        </Text>
        <Text variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="labelMedium" color="onGradientSecondary">
          {caption}
        </Text>
      </Column>
    </ListSummary>
  );
}
