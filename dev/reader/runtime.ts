import type { PDFDocumentLoadingTask } from 'pdfjs-dist';
import type { ImageLike, Worker } from 'tesseract.js';

/** The parts of the development reader that differ between Node and browsers. */
export interface ReaderRuntime {
  /** pdf.js takes ownership of `bytes` and detaches its buffer. */
  openPdf(bytes: Uint8Array): Promise<PDFDocumentLoadingTask>;
  getOcrWorker(): Promise<Worker>;
  /** Applies the image's EXIF orientation. */
  decodeImage(bytes: Uint8Array): Promise<ImageBitmap>;
  createCanvas(width: number, height: number): HTMLCanvasElement;
  /** Returns `canvas` in a form that tesseract.js accepts. */
  exportCanvas(canvas: HTMLCanvasElement): Promise<ImageLike>;
}
