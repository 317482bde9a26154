import type { FileStore } from '../../src/services/files';
import type { Reader } from '../../src/services/reader';
import { extractPageText, renderPage, withPdf } from './pdf';
import { recognizeText, renderImage } from './recognition';
import type { ReaderRuntime } from './runtime';

/** Returns a `Reader` on pdf.js and tesseract.js. It has no language model. */
export function createDevReader(
  files: FileStore,
  runtime: ReaderRuntime,
): Reader {
  return {
    async countPdfPages(path) {
      const bytes = await files.readBytes(path);
      return withPdf(bytes, runtime, async pdf => pdf.numPages);
    },

    async extractPdfPage(path, pageIndex) {
      const bytes = await files.readBytes(path);
      return withPdf(bytes, runtime, async pdf =>
        extractPageText(await pdf.getPage(pageIndex + 1)),
      );
    },

    async recognizePdfPage(path, pageIndex) {
      const bytes = await files.readBytes(path);
      const canvas = await withPdf(bytes, runtime, async pdf =>
        renderPage(await pdf.getPage(pageIndex + 1), runtime),
      );
      return recognizeText(canvas, runtime);
    },

    async recognizeImage(path) {
      const bytes = await files.readBytes(path);
      return recognizeText(await renderImage(bytes, runtime), runtime);
    },

    async isModelAvailable() {
      return false;
    },

    async runModel() {
      throw new Error('The development reader has no language model');
    },
  };
}
