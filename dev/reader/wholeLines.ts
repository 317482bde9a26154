import {
  areOnSameLine,
  getBounds,
  toBox,
  toRun,
} from '../../src/reading/layout/geometry';
import type { Reader, TextPage, TextRun } from '../../src/services/reader';

/** As a share of the text's height. */
const MIN_SPACE = 0.12;

/** Recognition ends a line at a gap this many times the text's height. */
const MAX_RECOGNIZED_GAP = 2;

/**
 * Wraps `reader` so that it returns whole lines, as PDFKit and Vision can. A
 * PDF's line has no limit on its gaps, so a table row becomes one run.
 */
export function createWholeLineReader(reader: Reader): Reader {
  return {
    ...reader,
    extractPdfPage: async (path, pageIndex) =>
      mergeRuns(await reader.extractPdfPage(path, pageIndex), Infinity),
    recognizePdfPage: async (path, pageIndex) =>
      mergeRuns(
        await reader.recognizePdfPage(path, pageIndex),
        MAX_RECOGNIZED_GAP,
      ),
    recognizeImage: async path =>
      mergeRuns(await reader.recognizeImage(path), MAX_RECOGNIZED_GAP),
  };
}

/** Relies on pdf.js and tesseract.js returning runs in content order. */
function mergeRuns(page: TextPage, maxGap: number): TextPage {
  const lines: TextRun[][] = [];
  for (const run of page.runs) {
    const line = lines.at(-1);
    if (
      line &&
      run.x > line.at(-1)!.x &&
      run.x - toBox(line.at(-1)!).right <=
        maxGap * Math.max(run.height, line[0]!.height) &&
      line.slice(-3).some(other => areOnSameLine(toBox(other), toBox(run)))
    ) {
      line.push(run);
    } else {
      lines.push([run]);
    }
  }
  return { ...page, runs: lines.map(joinRuns) };
}

function joinRuns(runs: TextRun[]): TextRun {
  const text = runs
    .map((run, index) => {
      const previous = runs[index - 1];
      const gap = previous ? run.x - previous.x - previous.width : 0;
      return gap > MIN_SPACE * run.height ? ` ${run.text}` : run.text;
    })
    .join('');
  return toRun({ ...getBounds(runs.map(toBox)), text });
}
