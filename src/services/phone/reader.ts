import type { Reader, TextPage } from '../reader';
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

/** Applies the page's rotation, trims each run and removes blank runs. */
function normalizePage(nativePage: NativeTextPage): TextPage {
  let page: TextPage = {
    width: nativePage.width,
    height: nativePage.height,
    runs: nativePage.runs
      .map(run => ({ ...run, text: run.text.trim() }))
      .filter(run => run.text !== ''),
  };
  for (let degrees = 0; degrees < nativePage.rotation; degrees += 90) {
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
