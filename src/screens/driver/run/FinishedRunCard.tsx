import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { RunTotals } from '../../../components/runs/RunTotals';
import { Icon, Row, SummaryCard, Text } from '../../../design-system';
import { selectUnsentDeliveryCount } from '../../../store/deliveryQueue/deliveryQueueSlice';
import type { TrackedRun } from '../../../store/deliveryQueue/trackedRuns';
import { useAppSelector } from '../../../store/storeHooks';
import { RunHeading } from './RunHeading';

export function FinishedRunCard({ run }: { run: TrackedRun }): ReactNode {
  const isAllSent = useAppSelector(selectUnsentDeliveryCount) === 0;
  return (
    <SummaryCard>
      <RunHeading run={run} />
      <RunTotals
        stops={run.stops}
        shortStopCount={
          run.stops.filter(stop => stop.shortLineCount > 0).length
        }
      />
      <Row>
        <Icon icon={isAllSent ? CloudCheck : CloudUpload} color="gold" />
        <Text variant="label" color="gold" fill>
          {isAllSent
            ? 'The office has everything.'
            : 'Keep Dawnrun open until everything is sent.'}
        </Text>
      </Row>
    </SummaryCard>
  );
}
