import type { ReactNode } from 'react';
import { ProblemReportDetail } from '../../../components/credits/ProblemReportDetail';
import type { ScreenProps } from '../../../navigation/routeParams';

export function ProblemReportScreen({
  route,
}: ScreenProps<'ProblemReport'>): ReactNode {
  return <ProblemReportDetail reportId={route.params.reportId} />;
}
