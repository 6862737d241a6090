import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import type { ImportKind, ImportReport } from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  ActionBar,
  BackActionContext,
  Button,
  EmptyState,
  Header,
  Screen,
  usePaneBack,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { IMPORT_KINDS } from './importKinds';
import { getInitialOutcome, type Outcome } from './outcomes';
import { OutcomeTabs } from './OutcomeTabs';
import { ReportList } from './ReportList';
import { StepCard } from './StepCard';

const EMPTY_STATES: Record<Outcome, { title: string; message: string }> = {
  added: {
    title: 'Nothing new',
    message: 'No row in this file will be added.',
  },
  changed: {
    title: 'Nothing changed',
    message: 'What you already have stays as it is.',
  },
  skipped: {
    title: 'Nothing skipped',
    message: 'Every row in this file can be used.',
  },
  unchanged: {
    title: 'Nothing the same',
    message: 'No row repeats what you already have.',
  },
};

interface PreviewStepProps {
  kind: ImportKind;
  fileName: string;
  report: ImportReport;
  isApplying: boolean;
  error: unknown;
  onApply: () => unknown;
  onBack: () => void;
}

export function PreviewStep({
  kind,
  fileName,
  report,
  isApplying,
  error,
  onApply,
  onBack,
}: PreviewStepProps): ReactNode {
  const { title, rowNoun } = IMPORT_KINDS[kind];
  const [outcome, setOutcome] = useState(() => getInitialOutcome(report));
  const backAction = isApplying ? undefined : onBack;
  usePaneBack(backAction);

  const changeCount = report.added.rowCount + report.changed.rowCount;
  const countText = formatCount(changeCount, rowNoun);
  return (
    <BackActionContext value={backAction}>
      <Screen
        header={<Header title={title} subtitle={fileName} />}
        footer={
          <>
            <ErrorBanner error={error} onRetry={onApply} />
            <ActionBar>
              {changeCount > 0 ? (
                <Button
                  label={
                    isApplying
                      ? `Importing ${countText}…`
                      : `Import ${countText}`
                  }
                  isLoading={isApplying}
                  onPress={onApply}
                  fill
                />
              ) : (
                <Button
                  label="Back to the columns"
                  variant="secondary"
                  onPress={onBack}
                  fill
                />
              )}
            </ActionBar>
          </>
        }
      >
        <ReportList
          kind={kind}
          report={report}
          outcome={outcome}
          header={
            <StepCard
              stepNumber={3}
              title={
                changeCount > 0 ? 'Check the changes' : 'Nothing to import'
              }
              isBusy={isApplying}
            >
              <OutcomeTabs
                report={report}
                value={outcome}
                onChange={setOutcome}
              />
            </StepCard>
          }
          empty={<EmptyState icon={ListChecks} {...EMPTY_STATES[outcome]} />}
        />
      </Screen>
    </BackActionContext>
  );
}
