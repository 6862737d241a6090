import { useState } from 'react';
import { type DayView, useGetDayViewQuery } from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import {
  type Selection,
  useDiscardConfirmation,
  useSelection,
  useStableCallback,
} from '../../../design-system';
import { useLivePolling } from '../../../hooks/useLivePolling';
import { useToday } from '../../../hooks/useSupplierTime';

export type Grouping = 'product' | 'customer';

export interface DayState {
  date: string;
  groupBy: Grouping;
  /** Null while the search field is closed. */
  searchText: string | null;
  query: QueryState<DayView>;
  /** A product or an order, according to `groupBy`. */
  selection: Selection;
  selectDate: (date: string) => void;
  selectGrouping: (groupBy: Grouping) => void;
  setSearchText: (text: string | null) => void;
}

export function useDay(): DayState {
  const today = useToday();
  const selection = useSelection();
  const confirmDiscard = useDiscardConfirmation();
  const [choice, setChoice] = useState({ date: today, chosenOn: today });
  const [groupBy, setGroupBy] = useState<Grouping>('product');
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useGetDayViewQuery({ date: choice.date }, useLivePolling());

  // A tablet left on overnight moves to the new day, but not under an open detail pane.
  if (choice.chosenOn !== today && selection.selectedId === null) {
    setChoice({ date: today, chosenOn: today });
  }

  async function changeList(applyChange: () => void): Promise<void> {
    if (!selection.isUnsavedRef.current || (await confirmDiscard())) {
      selection.isUnsavedRef.current = false;
      selection.selectId(null);
      applyChange();
    }
  }

  const selectDate = useStableCallback((date: string) =>
    changeList(() => setChoice({ date, chosenOn: today })),
  );

  return {
    date: choice.date,
    groupBy,
    searchText,
    query,
    selection,
    selectDate,
    selectGrouping: value => changeList(() => setGroupBy(value)),
    setSearchText,
  };
}
