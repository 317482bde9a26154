import type { Reader, TextPage, TextRun } from '../../services/reader';
import { deskewPage } from '../layout/deskew';
import { doBoxesIntersect, toBox } from '../layout/geometry';

/** A scan may carry a short text layer, such as its scanner app's stamp. */
const MIN_TEXT_PAGE_LETTERS = 30;

/** A poster has few words in large type, and often more inside its pictures. */
const MAX_POSTER_LETTERS = 400;
const MIN_POSTER_TITLE_HEIGHT = 0.035;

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
    recognizedPage = await reader.recognizePdfPage(path, pageIndex);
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

/** Adds the recognized runs that lie where the text layer has none. */
function addPictureText(page: TextPage, recognizedPage: TextPage): TextPage {
  const scale = page.width / recognizedPage.width;
  const textBoxes = page.runs.map(toBox);
  const pictureRuns = recognizedPage.runs
    .map(
      (run): TextRun => ({
        text: run.text,
        x: run.x * scale,
        y: run.y * scale,
        width: run.width * scale,
        height: run.height * scale,
      }),
    )
    .filter(run => !textBoxes.some(box => doBoxesIntersect(box, toBox(run))));
  return { ...page, runs: [...page.runs, ...pictureRuns] };
}
