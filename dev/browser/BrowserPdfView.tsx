import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewProps } from '../../src/device/Files';

const containerStyle = { flex: 1, minHeight: 0, overflowY: 'auto' } as const;

async function renderPages(url: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ url }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const { items } = await page.getTextContent();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: items.map(item => ('str' in item ? item.str : '')).join(' '),
      style: 'display: block; width: 100%; margin-bottom: 12px',
    });
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

export function BrowserPdfView({ file, onError }: PdfViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(file.uri).then(
      canvases => containerRef.current?.replaceChildren(...canvases),
      () => reportError(),
    );
  }, [file.uri]);
  return <div ref={containerRef} tabIndex={0} style={containerStyle} />;
}
