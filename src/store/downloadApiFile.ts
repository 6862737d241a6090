import type { ErrorResponse } from '../api/api.generated';
import { createResponseError, type RequestError } from '../api/requestError';
import {
  createAuthHeaders,
  reportRejectedCredentials,
  REQUEST_TIMEOUT_MS,
} from '../api/sendRequest';
import type { LocalFile } from '../device/Files';
import type { AppThunk } from './storeTypes';

export interface ApiFile {
  /** The route, with its query string. */
  path: string;
  fileName: string;
  mimeType: 'application/pdf' | 'image/webp' | 'text/csv';
}

function parseErrorResponse(text: string): ErrorResponse | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Downloads a file from the API to the device, under the chosen membership. */
export function downloadApiFile({
  path,
  fileName,
  mimeType,
}: ApiFile): AppThunk<
  Promise<{ file: LocalFile; error?: undefined } | { error: RequestError }>
> {
  return async (dispatch, getState, { device, httpClient }) => {
    const credentials = getState().session;
    const result = await device.files
      .downloadFile({
        url: httpClient.getUri({ url: path }),
        headers: createAuthHeaders(credentials),
        // The name may hold user text, and becomes part of a path and a URI.
        fileName: fileName.replace(/[^\w.-]+/g, '-'),
        mimeType,
        timeoutMs: REQUEST_TIMEOUT_MS,
      })
      .catch(() => undefined);
    if (!result) {
      return { error: { code: 'NETWORK_UNREACHABLE' } };
    }
    if ('file' in result) {
      return result;
    }
    const error = createResponseError(
      result.status,
      parseErrorResponse(result.responseText),
    );
    reportRejectedCredentials({ dispatch, getState }, credentials, error);
    return { error };
  };
}
