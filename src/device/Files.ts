import type { ComponentType } from 'react';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  timeoutMs: number;
}

export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type DownloadResult =
  { file: LocalFile } | { status: number; responseText: string };

export interface PdfViewProps {
  file: LocalFile;
  onError: () => void;
}

export interface Files {
  /** Rejects when no response arrives. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  shareFile(file: LocalFile): Promise<void>;
  deleteDownloads(): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
}
