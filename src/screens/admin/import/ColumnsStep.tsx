import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import type { ImportKind } from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryView } from '../../../components/QueryView';
import {
  ActionBar,
  Banner,
  Button,
  Header,
  IconButton,
  Screen,
  ScreenScroll,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { ColumnsForm } from './ColumnsForm';
import { IMPORT_FIELDS } from './importFields';
import { IMPORT_KINDS } from './importKinds';
import { StepCard } from './StepCard';
import { UploadErrorBanner } from './UploadErrorBanner';
import type { ColumnMapping } from './useColumnMapping';
import type { FileUpload, UploadedFile } from './useFileUpload';

interface ColumnsStepProps {
  kind: ImportKind;
  file: UploadedFile;
  upload: FileUpload;
  mapping: ColumnMapping;
  isChecking: boolean;
  error: unknown;
  onPreview: () => unknown;
}

export function ColumnsStep({
  kind,
  file,
  upload,
  mapping,
  isChecking,
  error,
  onPreview,
}: ColumnsStepProps): ReactNode {
  const { title, keyField } = IMPORT_KINDS[kind];
  const hasKeyColumn = mapping.sources[keyField]?.column !== undefined;
  const isReading = upload.pendingName !== undefined;
  const canPreview =
    hasKeyColumn &&
    !isReading &&
    mapping.priceListsQuery.currentData !== undefined;
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={upload.pendingName ?? file.source.name}
          trailing={
            <IconButton
              label="Choose another file"
              icon={FileUp}
              variant="secondary"
              disabled={isReading}
              onPress={upload.chooseFile}
            />
          }
        />
      }
      footer={
        <>
          {!hasKeyColumn && (
            <Banner
              message={`Choose a column for ${IMPORT_FIELDS[keyField].label}.`}
            />
          )}
          <UploadErrorBanner upload={upload} />
          <ErrorBanner error={error} onRetry={onPreview} />
          <ActionBar
            summary={{
              label: isChecking ? 'Checking' : 'In this file',
              value: formatCount(file.rowCount, 'row'),
            }}
          >
            <Button
              label="Preview"
              isLoading={isChecking}
              disabled={!canPreview}
              onPress={onPreview}
              fill
            />
          </ActionBar>
        </>
      }
    >
      <QueryView query={mapping.priceListsQuery}>
        {() => (
          <ScreenScroll>
            <StepCard
              stepNumber={2}
              title="Match the columns"
              message={
                file.headerRowNumber === null
                  ? 'No headings were recognised. Tap each detail to choose its column.'
                  : `Matched from the headings in row ${file.headerRowNumber}. Tap a detail to change its column.`
              }
              isBusy={isChecking || isReading}
            />
            <ColumnsForm
              kind={kind}
              file={file}
              mapping={mapping}
              onSheetChange={sheetName =>
                upload.uploadFile(file.source, sheetName)
              }
            />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
