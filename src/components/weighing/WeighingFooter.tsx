import ArrowDown from 'lucide-react-native/icons/arrow-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import {
  ActionBar,
  Banner,
  Button,
  type ButtonProps,
  useIsLargeText,
  useIsWide,
} from '../../design-system';
import { formatWeight } from '../../domain/quantities';
import type { WeightEntry } from './useWeightEntry';
import type { WeightField } from './weightFields';
import { WeightInputProxy } from './WeightInput';

/** With large text, a longer name makes the banner tall enough to cover the field. */
const MAX_NAME_LENGTH = 20;

function truncateName(name: string): string {
  return name.length > MAX_NAME_LENGTH
    ? `${name.slice(0, MAX_NAME_LENGTH).trimEnd()}…`
    : name;
}

function RejectionBanner({
  field,
  entry,
}: {
  field: WeightField;
  entry: WeightEntry;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const name = isLargeText ? truncateName(field.name) : field.name;
  if (field.status === 'missing') {
    const otherCount =
      entry.fields.filter(({ status }) => status === 'missing').length - 1;
    const others = otherCount > 0 ? ` and ${otherCount} more` : '';
    return (
      <Banner tone="danger" message={`Enter a weight for ${name}${others}.`} />
    );
  }
  if (field.weightKg === null) {
    return (
      <Banner
        tone="danger"
        message={`${name}: enter a weight above 0 with up to 3 decimal places.`}
      />
    );
  }
  return (
    <Banner
      icon={TriangleAlert}
      message={`${formatWeight(field.weightKg)} for ${name}? The estimate is ${formatWeight(field.estimateKg)}.`}
      action={{ label: 'Confirm', onPress: () => entry.confirmWeight(field) }}
    />
  );
}

interface WeighingFooterProps {
  entry: WeightEntry;
  summary: { label: string; value: string };
  /** Next replaces it from the first weight typed until the last. */
  action: ButtonProps;
}

/** Asks about a weight in a banner instead of a dialog, so the keyboard stays open. */
export function WeighingFooter({
  entry,
  summary,
  action,
}: WeighingFooterProps): ReactNode {
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  return (
    <>
      {entry.rejectedField && (
        <RejectionBanner field={entry.rejectedField} entry={entry} />
      )}
      <WeightInputProxy entry={entry} />
      <ActionBar summary={summary}>
        {entry.hasNextField ? (
          <Button
            fill={isWide || isLargeText}
            label="Next"
            accessibilityLabel="Next weight"
            icon={ArrowDown}
            onPress={entry.handlers.focusNextField}
          />
        ) : (
          <Button fill={isWide || isLargeText} {...action} />
        )}
      </ActionBar>
    </>
  );
}
