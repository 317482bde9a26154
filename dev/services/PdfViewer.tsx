import { type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';
import { MAX_IMPORT_PAGES } from '../../src/constants/limits';
import type { FileStore } from '../../src/services/files';
import type { PdfViewerProps } from '../../src/services/views';
import { browserRuntime } from '../reader/browserReader';
import { renderPage, withPdf } from '../reader/pdf';

function appendPages(
  container: HTMLElement,
  bytes: Uint8Array,
  signal: AbortSignal,
) {
  return withPdf(bytes, browserRuntime, async pdf => {
    const pageCount = Math.min(pdf.numPages, MAX_IMPORT_PAGES);
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      const canvas = await renderPage(
        await pdf.getPage(pageNumber),
        browserRuntime,
      );
      if (signal.aborted) {
        return;
      }
      canvas.style.width = '100%';
      container.append(canvas);
    }
  });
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
