import type { ReactNode } from 'react';
import type { WeekdayRule } from '../../../api/api.generated';
import { Button, Column, SummaryCard, Text } from '../../../design-system';
import { formatWeekdays } from '../../../domain/weekdays';
import { formatCutoffRule, hasUniformCutoff } from './cutoffRules';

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
  return (
    <SummaryCard>
      <Column>
        <Text variant="labelMedium" color="onGradientSecondary">
          Your usual week
        </Text>
        <Text variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
          {hasPattern
            ? formatWeekdays(rules.map(rule => rule.weekday))
            : 'No days yet'}
        </Text>
        <Text variant="labelMedium" color="onGradientSecondary">
          {describeCutoffs(rules)}
        </Text>
      </Column>
      <Button
        label={hasPattern ? 'Change days and cut-offs' : 'Choose delivery days'}
        variant={hasPattern ? 'onGradient' : 'gold'}
        size="small"
        onPress={onChange}
      />
    </SummaryCard>
  );
}
