import pdfWorkerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';
import { MAX_IMPORT_PAGES } from '../../src/constants/limits';
import type { FileStore } from '../../src/services/files';
import type { PdfViewerProps } from '../../src/services/views';

async function appendPages(
  container: HTMLElement,
  bytes: Uint8Array,
  signal: AbortSignal,
) {
  const pdfJs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfJs.GlobalWorkerOptions.workerSrc = pdfWorkerUrl;
  const pdf = await pdfJs.getDocument({ data: bytes }).promise;
  const pageCount = Math.min(pdf.numPages, MAX_IMPORT_PAGES);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
    if (signal.aborted) {
      break;
    }
    canvas.style.width = '100%';
    container.append(canvas);
  }
  await pdf.destroy();
}

export function createBrowserPdfViewer(files: FileStore) {
  return function PdfViewer({ path, onError }: PdfViewerProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const handleError = useEffectEvent(onError);

    useEffect(() => {
      const container = containerRef.current!;
      const controller = new AbortController();
      files
        .readBytes(path)
        .then(bytes => appendPages(container, bytes, controller.signal))
        .catch(() => handleError());
      return () => {
        controller.abort();
        container.replaceChildren();
      };
    }, [path]);

    return <div ref={containerRef} tabIndex={0} style={containerStyle} />;
  };
}

const containerStyle: CSSProperties = {
  flex: '1 1 0',
  display: 'grid',
  gridAutoRows: 'max-content',
  gap: 8,
  overflowY: 'auto',
};
