import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routeParams';
import { FileImport } from './FileImport';
import { FileStep } from './FileStep';
import { useFileUpload } from './useFileUpload';

export function ImportScreen({
  route: { params },
}: ScreenProps<'Import'>): ReactNode {
  const upload = useFileUpload(params.kind);
  return upload.file ? (
    <FileImport
      key={upload.file.id}
      params={params}
      file={upload.file}
      upload={upload}
    />
  ) : (
    <FileStep kind={params.kind} upload={upload} />
  );
}
