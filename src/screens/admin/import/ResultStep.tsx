import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { ImportKind, ImportReport } from '../../../api/api.generated';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  Screen,
  ScreenScroll,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { IMPORT_KINDS } from './importKinds';
import { ReportList } from './ReportList';
import { describeResult } from './reportText';

interface ResultStepProps {
  kind: ImportKind;
  fileName: string;
  report: ImportReport;
}

export function ResultStep({
  kind,
  fileName,
  report,
}: ResultStepProps): ReactNode {
  const navigation = useNavigation();
  const { title, rowNoun, resultLink } = IMPORT_KINDS[kind];
  const skippedCount = report.skipped.rowCount;
  const summary = (
    <EmptyState
      icon={CircleCheck}
      title={describeResult(report, rowNoun)}
      message={
        skippedCount > 0
          ? `${formatCount(skippedCount, 'row')} skipped. Correct your file and import it again: nothing is added twice.`
          : 'Import the file again whenever it changes: nothing is added twice.'
      }
    />
  );
  return (
    <Screen
      header={<Header title={title} subtitle={fileName} />}
      footer={
        <ActionBar>
          <Button
            label="Done"
            variant="secondary"
            onPress={() => navigation.goBack()}
            fill
          />
          <Button
            label={resultLink.label}
            onPress={() => navigation.dispatch(resultLink.action)}
            fill
          />
        </ActionBar>
      }
    >
      {skippedCount > 0 ? (
        <ReportList
          kind={kind}
          report={report}
          outcome="skipped"
          header={summary}
        />
      ) : (
        <ScreenScroll>{summary}</ScreenScroll>
      )}
    </Screen>
  );
}
