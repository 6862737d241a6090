import { type ReactNode, useState } from 'react';
import { ContextHeader } from '../../../components/ContextHeader';
import { describePosition } from '../../../components/runs/describeStops';
import { DriverRunPlaceholder } from '../../../components/runs/DriverRunPlaceholder';
import { RunSwitcher } from '../../../components/runs/RunSwitcher';
import { SyncBadge } from '../../../components/runs/SyncBadge';
import type { DriverRuns } from '../../../components/runs/useDriverRuns';
import {
  Column,
  Screen,
  ScreenList,
  type Selection,
  spacing,
  Text,
  useListStatusReport,
} from '../../../design-system';
import { useAge } from '../../../hooks/useSupplierTime';
import { useAppSelector } from '../../../store/storeHooks';
import { CurrentStopCard } from './CurrentStopCard';
import { FinishedRunCard } from './FinishedRunCard';
import { StopRow } from './StopRow';
import { SyncBanners } from './SyncBanners';

function RefreshStatus({ query }: Pick<DriverRuns, 'query'>): ReactNode {
  const age = useAge(query.fulfilledTimeStamp ?? 0);
  return (
    <Text variant="caption" align="center">
      {query.error ? `Couldn’t refresh. Updated ${age}.` : `Updated ${age}.`}
    </Text>
  );
}

interface StopListProps {
  driverRuns: DriverRuns;
  selection: Selection;
}

export function StopList({ driverRuns, selection }: StopListProps): ReactNode {
  const { query, runs, run, selectRun } = driverRuns;
  const [isScrolled, setIsScrolled] = useState(false);
  const queueStatus = useAppSelector(state => state.deliveryQueue.status);
  const hasFailed = Boolean(query.error) || queueStatus === 'unreadable';
  useListStatusReport(runs || hasFailed ? Boolean(run) : undefined);

  function switchRun(runId: string): void {
    selectRun(runId);
    selection.selectId(null);
  }

  // The header takes over the position and the pending count as they scroll away.
  const status = run && isScrolled && (
    <Column align="flex-end">
      <Text variant="label" color="brand" maxFontSizeMultiplier={1.4}>
        {describePosition(run.doneCount, run.stops.length)}
      </Text>
      <SyncBadge />
    </Column>
  );

  return (
    <Screen header={<ContextHeader trailing={status} />} isHeaderAlwaysPinned>
      <ScreenList
        items={run?.stops ?? []}
        getKey={stop => stop.id}
        renderItem={stop => (
          <StopRow
            stop={stop}
            isCurrent={Boolean(run?.isStarted) && stop === run?.currentStop}
            isSelected={stop.id === selection.selectedId}
            onPress={() => selection.selectId(stop.id)}
          />
        )}
        onRefresh={query.refetch}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > spacing.lg)
        }
        header={
          <>
            <SyncBanners />
            <RunSwitcher runs={runs} run={run} selectRun={switchRun} />
            {run?.currentStop && (
              <CurrentStopCard
                run={run}
                stop={run.currentStop}
                isOpen={run.currentStop.id === selection.selectedId}
                onOpenStop={selection.selectId}
              />
            )}
            {run && !run.currentStop && <FinishedRunCard run={run} />}
          </>
        }
        footer={run && <RefreshStatus query={query} />}
        empty={<DriverRunPlaceholder query={query} runs={runs} />}
      />
    </Screen>
  );
}
