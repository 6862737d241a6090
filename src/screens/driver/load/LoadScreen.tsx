import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { DriverRunPlaceholder } from '../../../components/runs/DriverRunPlaceholder';
import { RunSwitcher } from '../../../components/runs/RunSwitcher';
import { SyncBadge } from '../../../components/runs/SyncBadge';
import { useDriverRuns } from '../../../components/runs/useDriverRuns';
import { TabHeader } from '../../../components/TabHeader';
import {
  Column,
  EmptyState,
  ListSummary,
  Screen,
  ScreenList,
  Text,
} from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';
import type {
  TrackedRun,
  TrackedStop,
} from '../../../store/deliveryQueue/trackedRuns';
import { LoadCard } from './LoadCard';

/** Last stop first. An order that was skipped and added again counts once, at its last stop. */
function listLoadedStops({ stops }: TrackedRun): TrackedStop[] {
  const lastStopByOrderNumber = new Map(
    stops.map(stop => [stop.orderNumber, stop]),
  );
  return stops
    .filter(stop => stop === lastStopByOrderNumber.get(stop.orderNumber))
    .filter(stop => stop.status !== 'delivered')
    .reverse();
}

function LoadSummary({
  run,
  stops,
}: {
  run: TrackedRun;
  stops: TrackedStop[];
}): ReactNode {
  const productCount = stops.reduce((sum, stop) => sum + stop.lines.length, 0);
  const title = run.doneCount > 0 ? 'Still on the van' : 'Last stop first';
  const runText = `${run.name} · ${formatDate(run.date)}`;
  const countText = `${formatCount(productCount, 'product')} for ${formatCount(stops.length, 'stop')}`;
  return (
    <ListSummary compactText={{ title, caption: `${runText} · ${countText}` }}>
      <Column accessible gap="xs">
        <Text variant="labelMedium" color="onGradientSecondary">
          {runText}
        </Text>
        <Text variant="display" color="onGradient">
          {title}
        </Text>
        <Text variant="bodyStrong" color="gold">
          {countText}
        </Text>
      </Column>
    </ListSummary>
  );
}

export function LoadScreen(): ReactNode {
  const { query, runs, run, selectRun } = useDriverRuns();
  const stops = run ? listLoadedStops(run) : [];
  return (
    <Screen header={<TabHeader title="Load" trailing={<SyncBadge />} />}>
      <ScreenList
        items={stops}
        variant="cards"
        getKey={stop => stop.id}
        renderItem={stop => <LoadCard stop={stop} />}
        onRefresh={query.refetch}
        header={
          run && (
            <>
              <RunSwitcher runs={runs} run={run} selectRun={selectRun} />
              {stops.length > 0 && <LoadSummary run={run} stops={stops} />}
            </>
          )
        }
        empty={
          run ? (
            <EmptyState
              icon={PackageCheck}
              title="The van is empty"
              message="Everything on this run has been delivered."
            />
          ) : (
            <DriverRunPlaceholder query={query} runs={runs} />
          )
        }
      />
    </Screen>
  );
}
