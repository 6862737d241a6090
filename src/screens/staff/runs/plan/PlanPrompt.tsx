import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import {
  type RunPlan,
  useCopyPreviousRunsMutation,
} from '../../../../api/api.generated';
import {
  Button,
  Column,
  SummaryCard,
  Text,
  useToast,
} from '../../../../design-system';
import { formatDate } from '../../../../domain/dates';
import { formatCount } from '../../../../domain/quantities';
import type { PlanChange } from '../usePlanChange';

interface PlanPromptProps {
  plan: RunPlan;
  trackChange: PlanChange['trackChange'];
  onCreateRun: () => void;
}

/** The next step for a date that has orders without a run. */
export function PlanPrompt({
  plan,
  trackChange,
  onCreateRun,
}: PlanPromptProps): ReactNode {
  const { date, previousPlanDate, runs, unassignedOrders } = plan;
  const showToast = useToast();
  const [copyRuns, { isLoading }] = useCopyPreviousRunsMutation();

  async function planLikeLastTime(): Promise<void> {
    const mutation = copyRuns({ copyRunsRequest: { date } });
    if (await trackChange(mutation)) {
      const remainingCount = (await mutation.unwrap()).unassignedOrders.length;
      showToast(
        remainingCount > 0
          ? `${formatCount(remainingCount, 'order')} left for you to place`
          : 'Every order is on a run',
      );
    }
  }

  const copyButton = {
    label: 'Plan like last time',
    icon: RotateCcw,
    isLoading,
    onPress: planLikeLastTime,
  };
  if (runs.length > 0) {
    return previousPlanDate ? (
      <Button variant="secondary" size="small" {...copyButton} />
    ) : null;
  }
  return (
    <SummaryCard>
      <Column gap="xs">
        <Text role="heading" variant="display" color="onGradient">
          {`${formatCount(unassignedOrders.length, 'order')} to plan`}
        </Text>
        <Text color="onGradientSecondary">
          {previousPlanDate
            ? `Reuse the runs, drivers and stop order of ${formatDate(previousPlanDate, date)}.`
            : 'Create a run, choose its driver and add the stops.'}
        </Text>
      </Column>
      {previousPlanDate ? (
        <Button variant="gold" {...copyButton} />
      ) : (
        <Button
          variant="gold"
          label="Create a run"
          icon={Plus}
          onPress={onCreateRun}
        />
      )}
    </SummaryCard>
  );
}
