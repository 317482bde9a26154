import type { Reader, TextPage, TextRun } from '../reader';
import type { NativeTextPage, Spec } from './specs/NativeLetterReader';

function rotateQuarterTurn({ width, height, runs }: TextPage): TextPage {
  return {
    width: height,
    height: width,
    runs: runs.map(run => ({
      text: run.text,
      x: height - run.y - run.height,
      y: run.x,
      width: run.height,
      height: run.width,
    })),
  };
}

/**
 * A native run always ends a word. The layout cannot infer that from the boxes,
 * because Vision can leave no gap between neighbouring words.
 */
function appendSpace(run: TextRun): TextRun {
  return { ...run, text: `${run.text.trim()} ` };
}

/** Rotates the page to the nearest quarter turn and removes blank runs. */
function normalizePage(nativePage: NativeTextPage): TextPage {
  let page: TextPage = {
    width: nativePage.width,
    height: nativePage.height,
    runs: nativePage.runs.filter(run => run.text.trim()).map(appendSpace),
  };
  const turnCount = ((Math.round(nativePage.rotation / 90) % 4) + 4) % 4;
  for (let turn = 0; turn < turnCount; turn++) {
    page = rotateQuarterTurn(page);
  }
  return page;
}

export function createPhoneReader(nativeReader: Spec): Reader {
  return {
    countPdfPages: path => nativeReader.countPdfPages(path),
    extractPdfPage: (path, pageIndex) =>
      nativeReader.extractPdfPage(path, pageIndex).then(normalizePage),
    recognizePdfPage: (path, pageIndex) =>
      nativeReader.recognizePdfPage(path, pageIndex).then(normalizePage),
    recognizeImage: path =>
      nativeReader.recognizeImage(path).then(normalizePage),
    isModelAvailable: () => nativeReader.isModelAvailable(),
    runModel: (instructions, text) => nativeReader.runModel(instructions, text),
  };
}
