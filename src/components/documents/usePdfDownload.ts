import { useEffect, useReducer, useState } from 'react';
import type { QueryState } from '../../api/QueryState';
import type { RequestError } from '../../api/requestError';
import type { LocalFile } from '../../device/Files';
import { downloadApiFile } from '../../store/downloadApiFile';
import { useAppDispatch } from '../../store/storeHooks';

interface PdfDownload extends QueryState<LocalFile> {
  /** Replaces the file with an error, which offers Retry. */
  markUnreadable: () => void;
}

export function usePdfDownload(path: string, fileName: string): PdfDownload {
  const dispatch = useAppDispatch();
  const [attemptCount, refetch] = useReducer((count: number) => count + 1, 1);
  const [result, setResult] = useState<{
    file?: LocalFile;
    error?: RequestError;
  }>();

  useEffect(() => {
    let isCurrent = true;
    setResult(undefined);
    dispatch(
      downloadApiFile({ path, fileName, mimeType: 'application/pdf' }),
    ).then(download => {
      if (isCurrent) {
        setResult(download);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, dispatch, fileName, path]);

  return {
    currentData: result?.file,
    error: result?.error,
    isFetching: result === undefined,
    isUninitialized: false,
    refetch,
    markUnreadable: () => setResult({ error: { code: 'FILE_UNREADABLE' } }),
  };
}
