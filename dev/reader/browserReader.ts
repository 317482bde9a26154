import trainedDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import type { PDFWorker } from 'pdfjs-dist';
import pdfWorkerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import ocrCoreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import ocrWorkerUrl from 'tesseract.js/dist/worker.min.js?url';
import type { Worker } from 'tesseract.js';
import type { FileStore } from '../../src/services/files';
import type { Reader } from '../../src/services/reader';
import { createDevReader } from './createDevReader';
import type { ReaderRuntime } from './runtime';

let pdfWorker: PDFWorker | undefined;
let ocrWorker: Promise<Worker> | undefined;

/** Loads pdf.js and tesseract.js on first use, from the page's own origin. */
export const browserRuntime: ReaderRuntime = {
  async openPdf(data) {
    const pdfJs = await import('pdfjs-dist/legacy/build/pdf.mjs');
    pdfJs.GlobalWorkerOptions.workerSrc = pdfWorkerUrl;
    return pdfJs.getDocument({
      data,
      // By default pdf.js starts a new worker for each call.
      worker: (pdfWorker ??= new pdfJs.PDFWorker()),
      verbosity: pdfJs.VerbosityLevel.ERRORS,
    });
  },
  getOcrWorker: () => (ocrWorker ??= startOcrWorker()),
  decodeImage: bytes => createImageBitmap(new Blob([bytes as BlobPart])),
  createCanvas: (width, height) =>
    Object.assign(document.createElement('canvas'), { width, height }),
  exportCanvas: async canvas => canvas,
};

export function createBrowserReader(files: FileStore): Reader {
  return createDevReader(files, browserRuntime);
}

async function startOcrWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const toAbsoluteUrl = (url: string) => new URL(url, document.baseURI).href;
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: toAbsoluteUrl(ocrWorkerUrl),
    corePath: toAbsoluteUrl(ocrCoreUrl),
    langPath: new URL('.', toAbsoluteUrl(trainedDataUrl)).href,
    cacheMethod: 'none',
  });
}
