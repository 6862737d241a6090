import type { ReactNode } from 'react';
import {
  useApplyImportMutation,
  usePreviewImportMutation,
} from '../../../api/api.generated';
import { useUnsavedChangesGuard } from '../../../design-system';
import type { RootRoutes } from '../../../navigation/routeParams';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useColumnMapping } from './useColumnMapping';
import type { FileUpload, UploadedFile } from './useFileUpload';

interface FileImportProps {
  params: RootRoutes['Import'];
  file: UploadedFile;
  upload: FileUpload;
}

/** The steps that follow the upload of one file. */
export function FileImport({
  params,
  file,
  upload,
}: FileImportProps): ReactNode {
  const { kind } = params;
  const mapping = useColumnMapping(params, file.columns);
  const [previewImport, previewState] = usePreviewImportMutation();
  const [applyImport, applyState] = useApplyImportMutation();
  useUnsavedChangesGuard(!applyState.isLoading && !applyState.isSuccess);

  function returnToColumns(): void {
    previewState.reset();
    applyState.reset();
  }

  if (applyState.data) {
    return (
      <ResultStep
        kind={kind}
        fileName={file.source.name}
        report={applyState.data}
      />
    );
  }
  // Applying the previewed request ignores any edit that was made while the preview loaded.
  const { data: report, originalArgs: request } = previewState;
  if (report && request) {
    return (
      <PreviewStep
        kind={kind}
        fileName={file.source.name}
        report={report}
        isApplying={applyState.isLoading}
        error={applyState.error}
        onApply={() => applyImport(request)}
        onBack={returnToColumns}
      />
    );
  }
  return (
    <ColumnsStep
      kind={kind}
      file={file}
      upload={upload}
      mapping={mapping}
      isChecking={previewState.isLoading}
      error={previewState.error}
      onPreview={() =>
        previewImport({ id: file.id, importMapping: mapping.importMapping })
      }
    />
  );
}
