import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of each page in drawing order, with single spaces between words. */
export async function readPdfPages(content: Buffer): Promise<string[]> {
  const loadingTask = getDocument({ data: new Uint8Array(content) });
  const pdf = await loadingTask.promise;
  const pages: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items.map(item => ('str' in item ? item.str : '')).join(' ');
    pages.push(text.replace(/\s+/g, ' ').trim());
  }
  await loadingTask.destroy();
  return pages;
}

export async function readPdfText(content: Buffer): Promise<string> {
  return (await readPdfPages(content)).join(' ');
}
