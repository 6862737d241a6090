import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../design-system';
import { formatDate } from '../../domain/dates';
import { useToday } from '../../hooks/useSupplierTime';
import type { DriverRuns } from './useDriverRuns';

/** Shown only to a driver with several runs. */
export function RunSwitcher({
  runs = [],
  run,
  selectRun,
}: Omit<DriverRuns, 'query'>): ReactNode {
  const today = useToday();
  if (runs.length < 2) {
    return null;
  }
  return (
    <ChipRow>
      {runs.map(({ id, name, date, currentStop }) => (
        <Chip
          key={id}
          label={date === today ? name : `${name}, ${formatDate(date)}`}
          icon={currentStop ? undefined : Check}
          iconColor="success"
          isSelected={id === run?.id}
          onPress={() => selectRun(id)}
        />
      ))}
    </ChipRow>
  );
}
