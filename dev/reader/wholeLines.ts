import {
  areOnSameLine,
  getBounds,
  toBox,
  toRun,
} from '../../src/reading/layout/geometry';
import type { Reader, TextPage, TextRun } from '../../src/services/reader';

/** As a share of the text's height. */
const MIN_SPACE = 0.12;

/**
 * Wraps `reader` so that it returns whole lines, as PDFKit and Vision can. This
 * is their worst case: the cells of a table row become one run.
 */
export function withWholeLines(reader: Reader): Reader {
  return {
    ...reader,
    extractPdfPage: (path, pageIndex) =>
      reader.extractPdfPage(path, pageIndex).then(mergeRuns),
    recognizePdfPage: (path, pageIndex) =>
      reader.recognizePdfPage(path, pageIndex).then(mergeRuns),
    recognizeImage: path => reader.recognizeImage(path).then(mergeRuns),
  };
}

/** Relies on pdf.js and tesseract.js returning runs in content order. */
function mergeRuns(page: TextPage): TextPage {
  const lines: TextRun[][] = [];
  for (const run of page.runs) {
    const line = lines.at(-1);
    if (
      line &&
      run.x > line.at(-1)!.x &&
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
