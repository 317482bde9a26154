import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import type { TextPage, TextRun } from '../../src/services/reader';
import { getRecognitionScale } from './recognition';
import type { ReaderRuntime } from './runtime';

/** The share of the font size that lies below the baseline. */
const DESCENT = 0.2;

/** Opens the PDF in `bytes` for the duration of `action`. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  runtime: ReaderRuntime,
  action: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const task = await runtime.openPdf(new Uint8Array(bytes));
  try {
    return await action(await task.promise);
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw Object.assign(new Error(error.message), { code: 'locked' });
    }
    throw error;
  } finally {
    await task.destroy();
  }
}

export async function extractPageText(page: PDFPageProxy): Promise<TextPage> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const runs = items.flatMap(item =>
    'str' in item && item.str.trim() ? [toTextRun(item, viewport)] : [],
  );
  return { width: viewport.width, height: viewport.height, runs };
}

function toTextRun(item: TextItem, viewport: PageViewport): TextRun {
  const [scaleX, skewY, , , originX, originY] = item.transform;
  const angle = Math.atan2(skewY, scaleX);
  const toViewportPoint = (along: number, above: number) =>
    viewport.convertToViewportPoint(
      originX + along * Math.cos(angle) - above * Math.sin(angle),
      originY + along * Math.sin(angle) + above * Math.cos(angle),
    );
  const corners = [0, item.width].flatMap(along => [
    toViewportPoint(along, -DESCENT * item.height),
    toViewportPoint(along, (1 - DESCENT) * item.height),
  ]);
  const xValues = corners.map(corner => corner[0]);
  const yValues = corners.map(corner => corner[1]);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    text: item.str,
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

export async function renderPage(
  page: PDFPageProxy,
  runtime: ReaderRuntime,
): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: getRecognitionScale(width, height),
  });
  const canvas = runtime.createCanvas(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
