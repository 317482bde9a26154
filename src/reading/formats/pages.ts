import type { Reader, TextPage } from '../../services/reader';
import { deskewPage } from '../layout/deskew';
import { doBoxesIntersect, toBox, toRun } from '../layout/geometry';
import { buildSegments } from '../layout/segments';

/** A scan may carry a short text layer, such as its scanner app's stamp. */
const MIN_TEXT_PAGE_LETTERS = 30;

/** A poster has few words in large type, and often more inside its pictures. */
const MAX_POSTER_LETTERS = 400;
const MIN_POSTER_TITLE_HEIGHT = 0.035;

/** Borders and drawings are recognized as stray letters, which this excludes. */
const WORD_OR_NUMBER =
  /[a-z]{4}|\d\d|\d ?(?:st|nd|rd|th|[ap]m|[a-z]{3})|[£$€]\d/i;

export async function readImagePage(
  reader: Reader,
  path: string,
): Promise<TextPage> {
  return deskewPage(await reader.recognizeImage(path));
}

/** Reads a page's text layer, and recognizes the page where that is not enough. */
export async function readPdfPage(
  reader: Reader,
  path: string,
  pageIndex: number,
  onRecognitionStart: () => void,
): Promise<TextPage> {
  const page = await reader.extractPdfPage(path, pageIndex);
  const letterCount = countLetters(page);
  const hasTextLayer = letterCount >= MIN_TEXT_PAGE_LETTERS;
  const isPoster =
    pageIndex === 0 &&
    letterCount <= MAX_POSTER_LETTERS &&
    page.runs.some(run => run.height >= MIN_POSTER_TITLE_HEIGHT * page.height);
  if (hasTextLayer && !isPoster) {
    return page;
  }

  onRecognitionStart();
  let recognizedPage: TextPage;
  try {
    recognizedPage = scalePage(
      await reader.recognizePdfPage(path, pageIndex),
      page.width,
    );
  } catch (error) {
    if (letterCount === 0) {
      throw error;
    }
    return page;
  }
  if (hasTextLayer) {
    return addPictureText(page, recognizedPage);
  }
  return countLetters(recognizedPage) > letterCount
    ? deskewPage(recognizedPage)
    : page;
}

function countLetters(page: TextPage): number {
  return page.runs.reduce(
    (count, run) => count + run.text.replace(/[^a-z]/gi, '').length,
    0,
  );
}

/** Converts pixels to the PDF's units, so that type sizes compare across pages. */
function scalePage(page: TextPage, width: number): TextPage {
  const scale = width / page.width;
  return {
    width,
    height: page.height * scale,
    runs: page.runs.map(run => ({
      text: run.text,
      x: run.x * scale,
      y: run.y * scale,
      width: run.width * scale,
      height: run.height * scale,
    })),
  };
}

/** Adds the recognized lines that lie where the text layer has none. */
function addPictureText(page: TextPage, recognizedPage: TextPage): TextPage {
  const textBoxes = page.runs.map(toBox);
  const pictureRuns = buildSegments(recognizedPage.runs)
    .filter(segment => WORD_OR_NUMBER.test(segment.text))
    .filter(segment => !textBoxes.some(box => doBoxesIntersect(box, segment)))
    .map(toRun);
  return { ...page, runs: [...page.runs, ...pictureRuns] };
}
