import type { ReactNode } from 'react';
import type { ScheduledDay } from '../../../api/api.generated';
import { Banner, SummaryCard, Text } from '../../../design-system';
import { hasPassed } from '../../../domain/cutoff';
import { formatCount } from '../../../domain/quantities';
import { useSupplierTime } from '../../../hooks/useSupplierTime';
import { formatCutoff } from './cutoffRules';

function DateSummaryCard({
  title,
  caption,
}: {
  title: string;
  caption: string;
}): ReactNode {
  return (
    <SummaryCard gap="none">
      <Text variant="labelMedium" color="onGradientSecondary">
        {caption}
      </Text>
      <Text variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </SummaryCard>
  );
}

export function DateSummary({
  day,
}: {
  day: ScheduledDay | undefined;
}): ReactNode {
  const hasCutoffPassed = useSupplierTime(
    now => day && hasPassed(day.cutoffAt, now),
  );
  if (!day?.open) {
    return (
      <DateSummaryCard
        title="No deliveries"
        caption={day ? 'You closed this date' : 'Not one of your usual days'}
      />
    );
  }
  return (
    <>
      <DateSummaryCard
        title={
          day.orderCount === 0
            ? 'No orders waiting'
            : `${formatCount(day.orderCount, 'order')} to deliver`
        }
        caption={`Orders ${hasCutoffPassed ? 'closed' : 'close'} ${formatCutoff(day.cutoffAt)}`}
      />
      {hasCutoffPassed && (
        <Banner message="A later cut-off lets customers order again. Orders that have closed stay closed." />
      )}
    </>
  );
}
