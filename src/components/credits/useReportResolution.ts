import {
  type ProblemReport,
  type ProblemReportLine,
  useAcceptProblemReportMutation,
  useDeclineProblemReportMutation,
} from '../../api/api.generated';
import { useToast, useUnsavedChangesGuard } from '../../design-system';
import { calculateCredit } from '../../domain/creditAmounts';
import { useActiveContext } from '../../hooks/useActiveContext';
import { useDraftValues } from '../../hooks/useDraftValues';
import { useNotePrompt } from '../../hooks/useNotePrompt';
import { describeCreditPrompt } from './creditPrompt';

export interface ReportResolution {
  /** True for staff while the report is open. */
  canResolve: boolean;
  canAccept: boolean;
  /** The credit for the current quantities, including VAT. */
  totalMinor: number;
  getQuantity: (line: ProblemReportLine) => number;
  setQuantity: (productId: string, quantity: number) => void;
  acceptReport: () => Promise<void>;
  declineReport: () => Promise<void>;
}

export function useReportResolution(
  id: string,
  report: ProblemReport | undefined,
): ReportResolution {
  const promptForNote = useNotePrompt();
  const showToast = useToast();
  const { role } = useActiveContext().membership;
  const [sendAcceptance] = useAcceptProblemReportMutation();
  const [sendDecline] = useDeclineProblemReportMutation();
  const { valueById, setValue } = useDraftValues<number>();

  const lines = report?.lines ?? [];
  const canResolve = role === 'staff' && report?.status === 'open';
  const getQuantity = (line: ProblemReportLine): number =>
    valueById[line.productId] ?? line.reportedQty;
  const totalMinor = lines.reduce(
    (sum, line) => sum + calculateCredit(line, getQuantity(line)),
    0,
  );
  useUnsavedChangesGuard(
    canResolve && lines.some(line => getQuantity(line) !== line.reportedQty),
  );

  async function acceptReport(): Promise<void> {
    const acceptedLines = lines.map(line => ({
      productId: line.productId,
      acceptedQty: getQuantity(line),
    }));
    const acceptedReport = await promptForNote({
      ...describeCreditPrompt(totalMinor),
      sendRequest: response =>
        sendAcceptance({
          id,
          acceptReportRequest: { response, lines: acceptedLines },
        }).unwrap(),
    });
    if (acceptedReport) {
      showToast('Credit note issued');
    }
  }

  async function declineReport(): Promise<void> {
    const declinedReport = await promptForNote({
      title: 'Decline this report?',
      message: 'No credit is given. The customer will see your reason.',
      fieldLabel: 'Reason',
      requiredMessage: 'Enter a reason for the customer.',
      submitLabel: 'Decline report',
      isDestructive: true,
      sendRequest: response =>
        sendDecline({ id, declineReportRequest: { response } }).unwrap(),
    });
    if (declinedReport) {
      showToast('Report declined');
    }
  }

  return {
    canResolve,
    canAccept: lines.some(line => getQuantity(line) > 0),
    totalMinor,
    getQuantity,
    setQuantity: setValue,
    acceptReport,
    declineReport,
  };
}
