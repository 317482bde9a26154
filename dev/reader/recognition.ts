import { imageSize } from 'image-size';
import type { Word } from 'tesseract.js';
import { getMedian } from '../../src/reading/layout/geometry';
import type { TextPage, TextRun } from '../../src/services/reader';
import type { ReaderRuntime } from './runtime';

/** An A4 page at about 200 dpi. */
export const OCR_LONG_SIDE_PIXELS = 2400;

const IDEAL_WORD_HEIGHT_PIXELS = 24;

/** Images are decoded at full size, at 4 bytes a pixel, before downscaling. */
const MAX_IMAGE_PIXELS = 52_000_000;

/** From 0 to 100. Below this, a line is usually a picture or a ruled line. */
const MIN_LINE_CONFIDENCE = 30;

/** Draws the image in `bytes` upright on white, at the recognition size. */
export async function renderImage(
  bytes: Uint8Array,
  runtime: ReaderRuntime,
): Promise<HTMLCanvasElement> {
  const { width, height } = imageSize(bytes);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw Object.assign(
      new Error(`${width}x${height} exceeds ${MAX_IMAGE_PIXELS} pixels`),
      { code: 'tooLarge' },
    );
  }
  const scale = OCR_LONG_SIDE_PIXELS / Math.max(width, height);
  return drawScaled(await runtime.decodeImage(bytes), scale, runtime);
}

function drawScaled(
  image: ImageBitmap | HTMLCanvasElement,
  scale: number,
  runtime: ReaderRuntime,
): HTMLCanvasElement {
  const canvas = runtime.createCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** Tesseract skips very large type, so a poster is recognized again, smaller. */
export async function recognizeText(
  canvas: HTMLCanvasElement,
  runtime: ReaderRuntime,
): Promise<TextPage> {
  const page = await runTesseract(canvas, runtime);
  const wordHeight = getMedian(page.runs.map(run => run.height)) ?? 0;
  return wordHeight > 2 * IDEAL_WORD_HEIGHT_PIXELS
    ? runTesseract(
        drawScaled(canvas, IDEAL_WORD_HEIGHT_PIXELS / wordHeight, runtime),
        runtime,
      )
    : page;
}

async function runTesseract(
  canvas: HTMLCanvasElement,
  runtime: ReaderRuntime,
): Promise<TextPage> {
  const worker = await runtime.getOcrWorker();
  // Without this, Tesseract prints its resolution estimate for every page.
  await worker.setParameters({ debug_file: '/dev/null' });
  const { data } = await worker.recognize(
    await runtime.exportCanvas(canvas),
    { rotateAuto: true },
    { blocks: true },
  );
  const runs = (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .flatMap(line => line.words)
    .map(toTextRun);
  return { width: canvas.width, height: canvas.height, runs };
}

function toTextRun({ text, bbox }: Word): TextRun {
  return {
    text,
    x: bbox.x0,
    y: bbox.y0,
    width: bbox.x1 - bbox.x0,
    height: bbox.y1 - bbox.y0,
  };
}
