import type { ReactNode } from 'react';
import { Banner } from '../../../design-system';
import type { FileUpload } from './useFileUpload';

export function UploadErrorBanner({
  upload,
}: {
  upload: FileUpload;
}): ReactNode {
  const { errorMessage, retryUpload } = upload;
  return errorMessage ? (
    <Banner
      tone="danger"
      message={errorMessage}
      action={retryUpload && { label: 'Retry', onPress: retryUpload }}
    />
  ) : null;
}
