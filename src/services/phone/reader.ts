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

/** Rotates to the nearest quarter turn, trims runs and removes blank ones. */
function normalizePage(nativePage: NativeTextPage): TextPage {
  let page: TextPage = {
    width: nativePage.width,
    height: nativePage.height,
    runs: nativePage.runs
      .map(run => ({ ...run, text: run.text.trim() }))
      .filter(run => run.text !== ''),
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
