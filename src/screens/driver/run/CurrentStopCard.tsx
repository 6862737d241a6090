import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Column,
  Row,
  SummaryCard,
  Text,
} from '../../../design-system';
import { formatAddress } from '../../../domain/contactDetails';
import type {
  TrackedRun,
  TrackedStop,
} from '../../../store/deliveryQueue/trackedRuns';
import { RunHeading } from './RunHeading';
import { useMapsApp } from './useMapsApp';
import { useStartRun } from './useStartRun';

interface CurrentStopCardProps {
  run: TrackedRun;
  stop: TrackedStop;
  /** The stop is already shown beside the list. */
  isOpen: boolean;
  onOpenStop: (stopId: string) => void;
}

export function CurrentStopCard({
  run,
  stop,
  isOpen,
  onOpenStop,
}: CurrentStopCardProps): ReactNode {
  const { site } = stop;
  const { openDirections } = useMapsApp(site);
  const { startRun, errorMessage } = useStartRun(run);
  return (
    <SummaryCard>
      <RunHeading run={run} />
      <Column accessible>
        <Text variant="title" color="onGradient">
          {stop.title}
        </Text>
        <Text color="onGradientSecondary">
          {formatAddress(site.addressLines, site.postcode)}
        </Text>
      </Column>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {run.isStarted ? (
        <Row>
          <Button
            label="Navigate"
            variant="gold"
            icon={Navigation}
            onPress={openDirections}
            fill
          />
          {!isOpen && (
            <Button
              label="Open stop"
              variant="onGradient"
              onPress={() => onOpenStop(stop.id)}
              fill
            />
          )}
        </Row>
      ) : (
        <Button
          label="Start run"
          variant="gold"
          icon={Play}
          onPress={startRun}
        />
      )}
    </SummaryCard>
  );
}
