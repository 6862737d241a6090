import { StreamableFile } from '@nestjs/common';

export const PDF_CONTENT_TYPE = 'application/pdf';

export interface PdfFile {
  /** ASCII without quotes or slashes, as createPdfFileName returns. */
  fileName: string;
  content: Buffer;
}

/** Returns "HF-2027-0001.pdf" for "HF/2027/0001". */
export function createPdfFileName(name: string): string {
  return `${name.replace(/[^\w-]+/g, '-')}.pdf`;
}

export function createPdfResponse({
  fileName,
  content,
}: PdfFile): StreamableFile {
  return new StreamableFile(content, {
    type: PDF_CONTENT_TYPE,
    disposition: `inline; filename="${fileName}"`,
  });
}
