import type { TextPage, TextRun } from '../../../src/services/reader';
import { createScriptedPdf } from '../../fakes/scriptedReader';
import { loadBlocks } from './letters';

const CHARACTER_WIDTH = 0.47;
const LINE_PITCH = 1.25;

/** Returns one run for each of `lines`. An empty line leaves a gap. */
export function placeLines(
  x: number,
  y: number,
  lines: string[],
  size = 10,
): TextRun[] {
  return lines
    .map((text, index) => ({
      text,
      x,
      y: y + index * size * LINE_PITCH,
      width: text.length * size * CHARACTER_WIDTH,
      height: size,
    }))
    .filter(run => run.text);
}

export function splitIntoWords(runs: TextRun[]): TextRun[] {
  return runs.flatMap(run => {
    const characterWidth = run.width / run.text.length;
    return [...run.text.matchAll(/\S+/g)].map(match => ({
      ...run,
      text: match[0],
      x: run.x + match.index * characterWidth,
      width: match[0].length * characterWidth,
    }));
  });
}

/** Returns the axis-aligned boxes of `runs` on paper that is turned by `degrees`. */
export function rotateRuns(runs: TextRun[], degrees: number): TextRun[] {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  return runs.map(run => {
    const centerX = run.x + run.width / 2;
    const centerY = run.y + run.height / 2;
    const width = run.width * cos + run.height * Math.abs(sin);
    const height = run.height * cos + run.width * Math.abs(sin);
    return {
      text: run.text,
      x: centerX * cos - centerY * sin - width / 2,
      y: centerX * sin + centerY * cos - height / 2,
      width,
      height,
    };
  });
}

export function createPage(runs: TextRun[]): TextPage {
  return { width: 600, height: 840, runs };
}

export function createTextPdf(...pages: TextRun[][]) {
  return createScriptedPdf({
    pages: pages.map(runs => ({ extracted: createPage(runs) })),
  });
}

export function layOutRuns(...pages: TextRun[][]) {
  return loadBlocks(createTextPdf(...pages));
}
