import { OrderDetailScreen } from '../../screens/shared/orderDetail/OrderDetailScreen';
import { PdfViewerScreen } from '../../screens/shared/pdfViewer/PdfViewerScreen';
import { ProblemReportScreen } from '../../screens/shared/problemReport/ProblemReportScreen';
import { ReportProblemScreen } from '../../screens/shared/reportProblem/ReportProblemScreen';
import { ProblemReportsScreen } from '../../screens/staff/problemReports/ProblemReportsScreen';
import type { ScreenMap } from './ScreenMap';

export type OrderRoutes = {
  OrderDetail: { orderId: string; isFromReview?: boolean };
  PdfViewer: {
    title: string;
    subtitle?: string;
    path: string;
    fileName: string;
  };
  ProblemReport: { reportId: string };
  ProblemReports: undefined;
  ReportProblem: { orderId: string };
};

export const orderScreens: ScreenMap<OrderRoutes> = {
  OrderDetail: OrderDetailScreen,
  PdfViewer: PdfViewerScreen,
  ProblemReport: ProblemReportScreen,
  ProblemReports: ProblemReportsScreen,
  ReportProblem: ReportProblemScreen,
};
