import { imageSize } from 'image-size';
import type { PSM, Word } from 'tesseract.js';
import type { TextPage, TextRun } from '../../src/services/reader';
import { eraseRuledLines } from './ruledLines';
import type { ReaderRuntime } from './runtime';

/** An A4 page at about 200 dpi. */
const OCR_AREA_PIXELS = 1700 * 2400;

/** Reads ruled tables well, but assumes one type size and skips a poster's title. */
const SINGLE_BLOCK_MODE = '6' as PSM.SINGLE_BLOCK;
const AUTOMATIC_MODE = '3' as PSM.AUTO;
const MAX_POSTER_WORDS = 60;

/** Images are decoded at full size, at 4 bytes a pixel, before downscaling. */
const MAX_IMAGE_PIXELS = 40_000_000;

/** From 0 to 100. Below this, a line is usually a picture or a ruled line. */
const MIN_LINE_CONFIDENCE = 30;

/** Recognized in the gutter between two columns, which it would join. */
const SPECK = /^[~=`.]+$/;

/** Scales by area, so that a long screenshot stays legible. */
export function getRecognitionScale(width: number, height: number): number {
  return Math.sqrt(OCR_AREA_PIXELS / (width * height));
}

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
  const scale = getRecognitionScale(width, height);
  const image = await runtime.decodeImage(bytes);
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

export async function recognizeText(
  canvas: HTMLCanvasElement,
  runtime: ReaderRuntime,
): Promise<TextPage> {
  eraseRuledLines(canvas);
  const page = await runTesseract(canvas, SINGLE_BLOCK_MODE, runtime);
  if (page.runs.length > MAX_POSTER_WORDS) {
    return page;
  }
  const posterPage = await runTesseract(canvas, AUTOMATIC_MODE, runtime);
  return countWords(posterPage) >= countWords(page) ? posterPage : page;
}

/** Leaves out the stray characters that pictures are recognized as. */
function countWords({ runs }: TextPage): number {
  return runs.filter(({ text }) => /\w{3}|\d/.test(text)).length;
}

async function runTesseract(
  canvas: HTMLCanvasElement,
  segmentationMode: PSM,
  runtime: ReaderRuntime,
): Promise<TextPage> {
  const worker = await runtime.getOcrWorker();
  await worker.setParameters({
    tessedit_pageseg_mode: segmentationMode,
    // Without this, Tesseract prints its resolution estimate for every page.
    debug_file: '/dev/null',
  });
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
    .filter(word => !SPECK.test(word.text))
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
