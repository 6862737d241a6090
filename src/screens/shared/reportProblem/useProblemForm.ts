import { StackActions } from '@react-navigation/native';
import {
  type CreditableInvoice,
  type ProblemReason,
  useCreateProblemReportMutation,
  useGetCreditableInvoiceQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { describeCreditPrompt } from '../../../components/credits/creditPrompt';
import { useUnsavedChangesGuard } from '../../../design-system';
import { calculateCredit } from '../../../domain/creditAmounts';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useClientId } from '../../../hooks/useClientId';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useDraftValues } from '../../../hooks/useDraftValues';
import { useNotePrompt } from '../../../hooks/useNotePrompt';

export interface LineProblem {
  reason: ProblemReason;
  /** Zero when the line has no problem. */
  reportedQty: number;
}

interface ProblemForm {
  query: QueryState<CreditableInvoice>;
  isStaff: boolean;
  problemCount: number;
  totalMinor: number;
  getProblem: (productId: string) => LineProblem;
  setProblem: (productId: string, problem: LineProblem) => void;
  submitReport: () => Promise<void>;
}

const NO_PROBLEM: LineProblem = { reason: 'missing', reportedQty: 0 };

export function useProblemForm(orderId: string): ProblemForm {
  const promptForNote = useNotePrompt();
  const closeWithToast = useCloseWithToast();
  const { role, supplier } = useActiveContext().membership;
  const query = useGetCreditableInvoiceQuery({ id: orderId });
  const [createReport] = useCreateProblemReportMutation();
  const clientId = useClientId();
  const { valueById, setValue } = useDraftValues<LineProblem>();

  const isStaff = role === 'staff';
  const getProblem = (productId: string): LineProblem =>
    valueById[productId] ?? NO_PROBLEM;
  const problemLines = (query.currentData?.lines ?? [])
    .map(line => ({ ...line, ...getProblem(line.productId) }))
    .filter(line => line.reportedQty > 0);
  const totalMinor = problemLines.reduce(
    (sum, line) => sum + calculateCredit(line, line.reportedQty),
    0,
  );
  const markSaved = useUnsavedChangesGuard(problemLines.length > 0);

  async function submitReport(): Promise<void> {
    const promptText = isStaff
      ? describeCreditPrompt(totalMinor)
      : {
          title: 'Send this report?',
          message: `${supplier.name} will check it. Any credit note appears in Documents.`,
          fieldLabel: 'What happened',
          submitLabel: 'Send report',
        };
    const lines = problemLines.map(({ productId, reason, reportedQty }) => ({
      productId,
      reason,
      reportedQty,
    }));
    const report = await promptForNote({
      ...promptText,
      sendRequest: note =>
        createReport({
          id: orderId,
          problemReportRequest: { clientId, note, lines },
        }).unwrap(),
    });
    if (report) {
      markSaved();
      closeWithToast(
        isStaff ? 'Credit note issued' : 'Report sent',
        StackActions.replace('ProblemReport', { reportId: report.id }),
      );
    }
  }

  return {
    query,
    isStaff,
    problemCount: problemLines.length,
    totalMinor,
    getProblem,
    setProblem: setValue,
    submitReport,
  };
}
