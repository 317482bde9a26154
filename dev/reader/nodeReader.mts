import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';
import type { Worker } from 'tesseract.js';
import type { FileStore } from '../../src/services/files';
import type { Reader } from '../../src/services/reader';
import { createDevReader } from './createDevReader';

export interface NodeReader extends Reader {
  /** Stops the recognition thread, which otherwise keeps the process alive. */
  close(): Promise<void>;
}

export function createNodeReader(files: FileStore): NodeReader {
  let ocrWorker: Promise<Worker> | undefined;
  const reader = createDevReader(files, {
    async openPdf(data) {
      const pdfJs = await import('pdfjs-dist/legacy/build/pdf.mjs');
      return pdfJs.getDocument({
        data,
        standardFontDataUrl: resolvePackagePath(
          'pdfjs-dist',
          'standard_fonts/',
        ),
        wasmUrl: resolvePackagePath('pdfjs-dist', 'wasm/'),
        verbosity: pdfJs.VerbosityLevel.ERRORS,
      });
    },
    getOcrWorker: () => (ocrWorker ??= startOcrWorker()),
    // @napi-rs/canvas implements the DOM canvas API under its own types.
    decodeImage: async bytes =>
      (await loadImage(bytes)) as unknown as ImageBitmap,
    createCanvas: (width, height) =>
      createCanvas(width, height) as unknown as HTMLCanvasElement,
    exportCanvas: canvas => (canvas as unknown as Canvas).encode('png'),
  });
  return {
    ...reader,
    async close() {
      await (await ocrWorker)?.terminate();
    },
  };
}

async function startOcrWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    langPath: resolvePackagePath('@tesseract.js-data/eng', '4.0.0_best_int'),
    cacheMethod: 'none',
  });
}

function resolvePackagePath(packageName: string, relativePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(
    `${packageName}/package.json`,
  );
  return join(dirname(manifestPath), relativePath);
}
