import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactNode } from 'react';
import { ProblemReportDetail } from '../../../components/credits/ProblemReportDetail';
import { ListDetailLayout, useSelection } from '../../../design-system';
import { ProblemReportList } from './ProblemReportList';

export function ProblemReportsScreen(): ReactNode {
  const selection = useSelection();
  return (
    <ListDetailLayout
      selection={selection}
      list={<ProblemReportList selection={selection} />}
      renderDetail={reportId => <ProblemReportDetail reportId={reportId} />}
      placeholder={{
        icon: MessageSquareWarning,
        title: 'Choose a report',
        message: 'Credit it, change its quantities or decline it here.',
      }}
    />
  );
}
