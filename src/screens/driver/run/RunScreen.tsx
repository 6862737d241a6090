import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useEffect } from 'react';
import { useDriverRuns } from '../../../components/runs/useDriverRuns';
import {
  ListDetailLayout,
  useIsWide,
  useSelection,
} from '../../../design-system';
import { StopDetail } from './StopDetail';
import { StopList } from './StopList';

export function RunScreen(): ReactNode {
  const driverRuns = useDriverRuns();
  const { runs = [], run, selectRun } = driverRuns;
  const selection = useSelection();
  const { selectedId, selectId } = selection;
  const isWide = useIsWide();
  const currentStopId = run?.currentStop?.id;

  useEffect(() => {
    if (isWide && selectedId === null && currentStopId) {
      selectId(currentStopId);
    }
  }, [currentStopId, isWide, selectedId, selectId]);

  function handleStopRecorded(runId: string): void {
    // Choosing the run keeps its summary in view after its last stop.
    selectRun(runId);
    // In a wide window the next stop would open, with Complete under the second tap of a double tap.
    if (!isWide) {
      selectId(null);
    }
  }

  return (
    <ListDetailLayout
      selection={selection}
      list={<StopList driverRuns={driverRuns} selection={selection} />}
      renderDetail={stopId => (
        <StopDetail
          runs={runs}
          stopId={stopId}
          onRecorded={handleStopRecorded}
          onClose={() => selectId(null)}
        />
      )}
      placeholder={{
        icon: MapPin,
        title: 'Choose a stop',
        message: 'Its address and what you delivered appear here.',
      }}
    />
  );
}
