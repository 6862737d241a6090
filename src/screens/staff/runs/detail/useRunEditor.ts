import { AccessibilityInfo } from 'react-native';
import {
  generatedApi,
  type Run,
  type RunStop,
  type UpdateRunRequest,
  useDeleteRunMutation,
  useMoveStopMutation,
  useRemoveStopMutation,
  useReorderStopsMutation,
  useUpdateRunMutation,
} from '../../../../api/api.generated';
import { useDialogs, useToast } from '../../../../design-system';
import { moveItem } from '../../../../domain/arrays';
import { useAppDispatch } from '../../../../store/storeHooks';
import { type PlanChange, usePlanChange } from '../usePlanChange';

export interface RunEditor extends Omit<PlanChange, 'trackChange'> {
  /** Rejects with the request's error. */
  updateRun: (values: UpdateRunRequest, revision?: string) => Promise<void>;
  deleteRun: () => Promise<void>;
  reorderStop: (fromIndex: number, toIndex: number) => Promise<void>;
  moveStop: (stop: RunStop, targetRun: Run) => Promise<unknown>;
  removeStop: (stop: RunStop) => Promise<void>;
}

export function useRunEditor(run: Run, onDeleted: () => void): RunEditor {
  const { id, date } = run;
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const showToast = useToast();
  const { trackChange, ...change } = usePlanChange();
  const [sendUpdate] = useUpdateRunMutation();
  const [sendDeletion] = useDeleteRunMutation();
  const [sendSequence] = useReorderStopsMutation();
  const [sendMove] = useMoveStopMutation();
  const [sendRemoval] = useRemoveStopMutation();

  async function updateRun(
    values: UpdateRunRequest,
    revision?: string,
  ): Promise<void> {
    await sendUpdate({ id, revision, updateRunRequest: values }).unwrap();
    showToast('Run saved');
  }

  async function deleteRun(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${run.name}?`,
      message: 'Its orders are kept, ready to put on another run.',
      confirmLabel: 'Delete this run',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await trackChange(sendDeletion({ id }), 'Run deleted'))
    ) {
      onDeleted();
    }
  }

  /** Shows the new sequence at once, and reverts it if the save fails. */
  async function reorderStop(
    fromIndex: number,
    toIndex: number,
  ): Promise<void> {
    if (fromIndex === toIndex) {
      return;
    }
    const stops = moveItem(run.stops, fromIndex, toIndex);
    const patch = dispatch(
      generatedApi.util.updateQueryData('getRunPlan', { date }, plan => {
        plan.runs = plan.runs.map(other =>
          other.id === id ? { ...run, stops } : other,
        );
      }),
    );
    const stopIds = stops.map(stop => stop.id);
    if (
      await trackChange(sendSequence({ id, reorderStopsRequest: { stopIds } }))
    ) {
      AccessibilityInfo.announceForAccessibility(
        `Now stop ${toIndex + 1} of ${stops.length}`,
      );
    } else {
      patch.undo();
    }
  }

  function moveStop(stop: RunStop, targetRun: Run): Promise<unknown> {
    return trackChange(
      sendMove({ id: stop.id, moveStopRequest: { runId: targetRun.id } }),
      `Moved to ${targetRun.name}`,
    );
  }

  async function removeStop(stop: RunStop): Promise<void> {
    const isConfirmed =
      run.status === 'planned' ||
      (await dialogs.requestConfirmation({
        title: 'This run is on the road',
        message:
          'The driver sees the change only once they have signal, so tell them too.',
        confirmLabel: 'Take the stop off',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await trackChange(sendRemoval({ id: stop.id }), 'Taken off the run');
    }
  }

  return { ...change, updateRun, deleteRun, reorderStop, moveStop, removeStop };
}
