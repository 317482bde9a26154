import type { TextPage, TextRun } from '../../services/reader';
import { getMedian } from '../../utils/collections';
import { fitLineHeights } from './lineMetrics';

const MAX_SKEW_DEGREES = 12;
const STEP_DEGREES = 0.25;
const MAX_SAMPLE_RUNS = 300;

/** How much better than the upright page an angle must align the text. */
const MIN_IMPROVEMENT = 1.1;

/** Rotates the runs of a tilted photo or scan so that its lines are level. */
export function deskewPage(page: TextPage): TextPage {
  const angle = findSkewAngle(page.runs.slice(0, MAX_SAMPLE_RUNS), page);
  return {
    ...page,
    runs: fitLineHeights(page.runs.map(run => rotateRun(run, angle, page))),
  };
}

/** Returns the angle, in radians, at which most runs share a line or a margin. */
function findSkewAngle(runs: TextRun[], page: TextPage): number {
  const characterWidth = getMedian(
    runs.map(run => run.width / run.text.length),
  );
  if (!characterWidth) {
    return 0;
  }
  const scoreAngle = (angle: number) => {
    const rotated = runs.map(run => rotateRun(run, angle, page));
    return (
      scoreClustering(
        rotated.map(run => run.y + run.height / 2),
        characterWidth,
      ) +
      scoreClustering(
        rotated.map(run => run.x),
        characterWidth,
      ) +
      scoreClustering(
        rotated.map(run => run.x + run.width / 2),
        characterWidth,
      )
    );
  };
  // A box is at least as high as its width rises, which bounds the angle.
  const maxSlope = Math.min(
    ...runs
      .filter(run => /\w{3}/.test(run.text))
      .map(run => run.height / run.width),
  );

  let best = { angle: 0, score: MIN_IMPROVEMENT * scoreAngle(0) };
  for (
    let degrees = -MAX_SKEW_DEGREES;
    degrees <= MAX_SKEW_DEGREES;
    degrees += STEP_DEGREES
  ) {
    const angle = (degrees * Math.PI) / 180;
    const score = Math.abs(Math.tan(angle)) < maxSlope ? scoreAngle(angle) : 0;
    if (score > best.score) {
      best = { angle, score };
    }
  }
  return best.angle;
}

/** Sums the closeness of each pair of values that differ by less than `range`. */
function scoreClustering(values: number[], range: number): number {
  const sorted = Float64Array.from(values).sort();
  let score = 1;
  sorted.forEach((value, index) => {
    for (let next = index + 1; sorted[next]! - value < range; next += 1) {
      score += 1 - (sorted[next]! - value) / range;
    }
  });
  return score;
}

/** Rotates about the page's center, and shrinks the box to the level text's size. */
function rotateRun(run: TextRun, angle: number, page: TextPage): TextRun {
  const sin = Math.sin(angle);
  const cos = Math.cos(angle);
  const offsetX = run.x + run.width / 2 - page.width / 2;
  const offsetY = run.y + run.height / 2 - page.height / 2;
  const getLevelLength = (length: number, otherLength: number) =>
    Math.max(
      (length * cos - otherLength * Math.abs(sin)) / Math.cos(2 * angle),
      length / 10,
    );
  const width = getLevelLength(run.width, run.height);
  const height = getLevelLength(run.height, run.width);
  return {
    text: run.text,
    x: page.width / 2 + offsetX * cos + offsetY * sin - width / 2,
    y: page.height / 2 - offsetX * sin + offsetY * cos - height / 2,
    width,
    height,
  };
}
