import { OrderDetailScreen } from '../../screens/shared/orderDetail/OrderDetailScreen';
import { PdfViewerScreen } from '../../screens/shared/pdfViewer/PdfViewerScreen';
import type { ScreenMap } from './ScreenMap';

export type OrderRoutes = {
  OrderDetail: { orderId: string };
  PdfViewer: {
    title: string;
    subtitle?: string;
    path: string;
    fileName: string;
  };
};

export const orderScreens: ScreenMap<OrderRoutes> = {
  OrderDetail: OrderDetailScreen,
  PdfViewer: PdfViewerScreen,
};
