import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import { useGetRunPlanQuery } from '../../../api/api.generated';
import { ListDetailLayout, useSelection } from '../../../design-system';
import { useLivePolling } from '../../../hooks/useLivePolling';
import { useToday } from '../../../hooks/useSupplierTime';
import type { ScreenProps } from '../../../navigation/routeParams';
import { RunDetail } from './detail/RunDetail';
import { RunPlanList } from './plan/RunPlanList';

const SELECTION_PLACEHOLDER = {
  icon: Route,
  title: 'Choose a run',
  message: 'Its stops and the driver’s progress appear here.',
};
const NO_RUNS_PLACEHOLDER = {
  icon: Route,
  title: 'No runs yet',
  message: 'Plan a run, and its stops appear here.',
};

export function RunsScreen({ route }: ScreenProps<'Runs'>): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(route.params?.date ?? today);
  const query = useGetRunPlanQuery({ date }, useLivePolling());
  const selection = useSelection();

  function changeDate(newDate: string): void {
    selection.selectId(null);
    setDate(newDate);
  }

  return (
    <ListDetailLayout
      selection={selection}
      list={
        <RunPlanList
          query={query}
          date={date}
          onChangeDate={changeDate}
          selection={selection}
        />
      }
      renderDetail={runId => (
        <RunDetail
          query={query}
          runId={runId}
          onDeleted={() => selection.selectId(null)}
        />
      )}
      placeholder={
        query.currentData?.runs.length === 0
          ? NO_RUNS_PLACEHOLDER
          : SELECTION_PLACEHOLDER
      }
    />
  );
}
