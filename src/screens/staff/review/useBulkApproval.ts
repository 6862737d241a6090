import { useState } from 'react';
import {
  type BulkApproval,
  type QueuedOrder,
  useApproveReadyOrdersMutation,
} from '../../../api/api.generated';
import { type Selection, useDialogs, useToast } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';

export interface BulkApprovalReport extends BulkApproval {
  orderById: Record<string, QueuedOrder>;
}

export interface BulkApprovalState {
  readyCount: number;
  isApproving: boolean;
  error: unknown;
  /** Present after an approval that left some orders. */
  report: BulkApprovalReport | undefined;
  approveReadyOrders: () => Promise<void>;
  closeReport: () => void;
}

export function useBulkApproval(
  orders: QueuedOrder[],
  selection: Selection,
): BulkApprovalState {
  const dialogs = useDialogs();
  const showToast = useToast();
  const [sendApproval, { isLoading, error }] = useApproveReadyOrdersMutation();
  const [report, setReport] = useState<BulkApprovalReport>();
  const readyCount = orders.filter(
    order => order.missingWeightCount === 0,
  ).length;

  async function confirmApproval(): Promise<boolean> {
    if (selection.isUnsavedRef.current) {
      await dialogs.showMessage({
        title: 'Save the open order first',
        message: 'Otherwise it could be approved without your changes.',
      });
      return false;
    }
    return dialogs.requestConfirmation({
      title: `Approve ${formatCount(readyCount, 'order')}?`,
      message:
        'An approved order gets a delivery note for its saved quantities and weights. Orders that still need a weight stay here.',
      confirmLabel: `Approve ${formatCount(readyCount, 'order')}`,
    });
  }

  async function approveReadyOrders(): Promise<void> {
    if (!(await confirmApproval())) {
      return;
    }
    const { data } = await sendApproval({
      bulkApprovalRequest: {
        orders: orders.map(({ id, version }) => ({ id, version })),
      },
    });
    if (data?.skippedOrders.length === 0) {
      showToast(`${formatCount(data.approvedCount, 'order')} approved`);
    } else if (data) {
      setReport({
        ...data,
        orderById: Object.fromEntries(orders.map(order => [order.id, order])),
      });
    }
  }

  return {
    readyCount,
    isApproving: isLoading,
    error,
    report,
    approveReadyOrders,
    closeReport: () => setReport(undefined),
  };
}
