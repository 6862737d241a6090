import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileMinus from 'lucide-react-native/icons/file-minus';
import { type ReactNode, useState } from 'react';
import { usePagedProblemReports } from '../../../api/pagedProblemReports';
import {
  describeReportedProducts,
  ProblemReportRow,
} from '../../../components/credits/ProblemReportRow';
import { QueryList } from '../../../components/QueryList';
import {
  Avatar,
  EmptyState,
  Header,
  Screen,
  SegmentedControl,
  type Selection,
} from '../../../design-system';
import { formatInstant } from '../../../domain/dates';
import { formatDestination } from '../../../domain/orderNames';
import { useToday } from '../../../hooks/useSupplierTime';

const FILTERS = [
  { value: 'open', label: 'To answer' },
  { value: 'resolved', label: 'Answered' },
] as const;

const EMPTY_STATE_BY_FILTER = {
  open: {
    icon: CircleCheck,
    title: 'Nothing to answer',
    message:
      'When a customer reports missing or damaged goods, it appears here.',
  },
  resolved: {
    icon: FileMinus,
    title: 'No credits yet',
    message:
      'To give one yourself, open a delivered order and choose Raise a credit.',
  },
};

export function ProblemReportList({
  selection,
}: {
  selection: Selection;
}): ReactNode {
  const today = useToday();
  const [filter, setFilter] = useState<'open' | 'resolved'>('open');
  const query = usePagedProblemReports({ filter });
  return (
    <Screen
      header={
        <Header
          title="Problems and credits"
          subtitle={filter === 'open' ? 'Oldest first' : 'Latest first'}
        />
      }
      toolbar={
        <SegmentedControl
          label="Reports to show"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        query={query}
        items={query.currentData}
        getKey={report => report.id}
        renderItem={report => (
          <ProblemReportRow
            report={report}
            leading={<Avatar name={report.customerName} />}
            title={formatDestination(report)}
            subtitle={describeReportedProducts(report)}
            isSelected={report.id === selection.selectedId}
            onPress={() => selection.selectId(report.id)}
            detail={`Order ${report.orderNumber} · ${formatInstant(report.reportedAt, today)}`}
          />
        )}
        empty={<EmptyState {...EMPTY_STATE_BY_FILTER[filter]} />}
      />
    </Screen>
  );
}
