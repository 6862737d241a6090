import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useCallback, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import type { Run, RunPlan, RunStop } from '../../../../api/api.generated';
import type { QueryState } from '../../../../api/QueryState';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScreenScroll,
  Skeleton,
  spacing,
} from '../../../../design-system';
import { formatDate } from '../../../../domain/dates';
import { QueryBoundary } from '../../../../components/QueryView';
import { RunFormDialog } from '../RunFormDialog';
import { RunStopCard } from './RunStopCard';
import { RunStopSheet } from './RunStopSheet';
import { RunSummary } from './RunSummary';
import { useRunEditor } from './useRunEditor';

interface RunDetailProps {
  query: QueryState<RunPlan>;
  runId: string;
  onDeleted: () => void;
}

function RunContent({
  query,
  plan,
  run,
  onDeleted,
}: RunDetailProps & { plan: RunPlan; run: Run }): ReactNode {
  const editor = useRunEditor(run, onDeleted);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [isEditing, setIsEditing] = useState(false);
  const [openStopId, setOpenStopId] = useState<string>();
  const openStop = run.stops.find(stop => stop.id === openStopId);
  const renderStop = useCallback<SortableGridRenderItem<RunStop>>(
    ({ item, index }) => (
      <RunStopCard
        stop={item}
        number={index + 1}
        onPress={() => setOpenStopId(item.id)}
      />
    ),
    [],
  );

  return (
    <Screen
      header={
        <Header
          title={run.name}
          subtitle={`${run.driverName ?? 'No driver yet'} · ${formatDate(run.date)}`}
          trailing={
            <IconButton
              icon={Pencil}
              label="Change name or driver"
              onPress={() => setIsEditing(true)}
            />
          }
        />
      }
      footer={
        Boolean(editor.error) &&
        !openStop && (
          <ErrorBanner error={editor.error} onReload={editor.reloadPlan} />
        )
      }
    >
      <QueryBoundary query={query}>
        <ScreenScroll ref={scrollRef} onRefresh={query.refetch}>
          <RunSummary run={run} />
          {run.stops.length > 0 ? (
            <Sortable.Grid
              data={run.stops}
              renderItem={renderStop}
              onDragEnd={({ fromIndex, toIndex }) =>
                editor.reorderStop(fromIndex, toIndex)
              }
              scrollableRef={scrollRef}
              rowGap={spacing.sm}
              activeItemScale={1.02}
              dragActivationDelay={0}
              enableActiveItemSnap={false}
              itemEntering={null}
              itemExiting={null}
              overDrag="vertical"
              customHandle
            />
          ) : (
            <EmptyState
              icon={MapPin}
              title="No stops yet"
              message="Add the orders for this run, then drag them into sequence."
            />
          )}
          {run.stops.every(stop => stop.status === 'pending') && (
            <Button
              label="Delete run"
              variant="dangerLink"
              size="small"
              onPress={editor.deleteRun}
            />
          )}
        </ScreenScroll>
      </QueryBoundary>
      {openStop && (
        <RunStopSheet
          stop={openStop}
          run={run}
          otherRuns={plan.runs.filter(other => other !== run)}
          editor={editor}
          onClose={() => setOpenStopId(undefined)}
        />
      )}
      {isEditing && (
        <RunFormDialog
          title="Edit run"
          submitLabel="Save"
          initialValues={{ name: run.name, driverId: run.driverId }}
          revision={run.revision}
          drivers={plan.drivers}
          onSubmit={editor.updateRun}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

export function RunDetail(props: RunDetailProps): ReactNode {
  const { currentData: plan, isFetching, refetch } = props.query;
  const run = plan?.runs.find(({ id }) => id === props.runId);
  if (plan && run) {
    return <RunContent plan={plan} run={run} {...props} />;
  }
  return (
    <Screen header={<Header title="Run" />}>
      <ScreenScroll>
        {isFetching ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon={Route}
            title="This run isn’t available"
            message="Someone may have deleted it."
            action={{ label: 'Reload', onPress: refetch }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
