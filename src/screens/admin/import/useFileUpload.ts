import { useState } from 'react';
import {
  type ImportFile,
  type ImportKind,
  useUploadImportFileMutation,
} from '../../../api/api.generated';
import { getErrorMessage } from '../../../api/errorMessages';
import { isConnectionError, toRequestError } from '../../../api/requestError';
import { useDevice } from '../../../device/DeviceServices';
import type { PickedFile } from '../../../device/Pickers';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export interface UploadedFile extends ImportFile {
  source: PickedFile;
}

export interface FileUpload {
  /** The last file that the server could read. */
  file: UploadedFile | undefined;
  /** The name of the file that is being read. */
  pendingName: string | undefined;
  errorMessage: string | undefined;
  /** Set after a connection error. */
  retryUpload: (() => Promise<void>) | undefined;
  chooseFile: () => Promise<void>;
  uploadFile: (source: PickedFile, sheetName?: string) => Promise<void>;
}

type UploadFailure = { message: string; retry?: () => Promise<void> };

function describeUploadError(error: unknown): string {
  const message = getErrorMessage(error);
  return toRequestError(error).code === 'FILE_UNREADABLE'
    ? `${message} Save it as an Excel workbook (.xlsx) or CSV and try again.`
    : message;
}

export function useFileUpload(kind: ImportKind): FileUpload {
  const { pickers } = useDevice();
  const [sendUpload] = useUploadImportFileMutation();
  const [file, setFile] = useState<UploadedFile>();
  const [pendingName, setPendingName] = useState<string>();
  const [failure, setFailure] = useState<UploadFailure>();

  async function uploadFile(
    source: PickedFile,
    sheetName?: string,
  ): Promise<void> {
    setFailure(undefined);
    setPendingName(source.name);
    try {
      const importUpload = {
        kind,
        sheetName,
        contentBase64: await source.readBase64(),
      };
      setFile({ ...(await sendUpload({ importUpload }).unwrap()), source });
    } catch (error) {
      setFailure({
        message: describeUploadError(error),
        retry: isConnectionError(error)
          ? () => uploadFile(source, sheetName)
          : undefined,
      });
    }
    setPendingName(undefined);
  }

  async function chooseFile(): Promise<void> {
    try {
      const source = await pickers.pickSpreadsheet();
      if (source && source.sizeBytes > MAX_FILE_BYTES) {
        setFailure({
          message: 'That file is over 10 MB. Split it and import each part.',
        });
      } else if (source) {
        await uploadFile(source);
      }
    } catch {
      setFailure({
        message:
          'That file didn’t open. Save a copy on this device and try again.',
      });
    }
  }

  return {
    file,
    pendingName,
    errorMessage: failure?.message,
    retryUpload: failure?.retry,
    chooseFile,
    uploadFile,
  };
}
