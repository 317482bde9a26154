/** In pixels at the recognition size. No stroke of a letter is as long and thin. */
const MIN_LINE_LENGTH = 90;
const PAPER_DISTANCE = 4;
const CROSSING_DISTANCE = 6;

/** Ink is at most this bright, relative to the paper on both sides of it. */
const MAX_INK_BRIGHTNESS = 0.8;

/**
 * Paints over table borders and underlines. Tesseract drops the rows of a ruled
 * table on a tilted page, which the phones' engines read.
 */
export function eraseRuledLines(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('2d')!;
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  const pixels = new Uint32Array(image.data.buffer);
  const brightness = new Uint8Array(pixels.length).map(
    (_, index) => image.data[4 * index + 1]!,
  );
  for (const [step, sideStep] of [
    [1, canvas.width],
    [canvas.width, 1],
  ] as const) {
    for (const index of listLinePixels(brightness, step, sideStep)) {
      // One of the two may lie on a line that crosses this one.
      const ahead = index + PAPER_DISTANCE * (sideStep + step);
      const behind = index + PAPER_DISTANCE * (sideStep - step);
      const paper =
        pixels[brightness[ahead]! > brightness[behind]! ? ahead : behind]!;
      pixels[index - sideStep] = paper;
      pixels[index] = paper;
      pixels[index + sideStep] = paper;
    }
  }
  context.putImageData(image, 0, 0);
}

/** `step` is the index offset of one pixel along a line, and `sideStep` across it. */
function listLinePixels(
  brightness: Uint8Array,
  step: number,
  sideStep: number,
): number[] {
  const paperOffset = PAPER_DISTANCE * sideStep;
  const crossingOffset = CROSSING_DISTANCE * step;
  const thinInk = brightness.map((value, index) =>
    Number(
      value <
        MAX_INK_BRIGHTNESS *
          Math.min(
            brightness[index - paperOffset]!,
            brightness[index + paperOffset]!,
          ),
    ),
  );
  const isNearInk = (index: number) =>
    thinInk[index - sideStep] || thinInk[index] || thinInk[index + sideStep];
  const isCrossing = (index: number) =>
    brightness[index]! <
      MAX_INK_BRIGHTNESS * brightness[index + paperOffset + crossingOffset]! &&
    isNearInk(index - crossingOffset) &&
    isNearInk(index + crossingOffset);
  const unvisited = thinInk.map((isInk, index) =>
    isInk || isCrossing(index) ? 1 : 0,
  );

  const lines: number[][] = [];
  let startIndex = unvisited.indexOf(1);
  while (startIndex >= 0) {
    const stroke = traceStroke(unvisited, startIndex, step, sideStep);
    if (new Set(stroke.values()).size >= MIN_LINE_LENGTH) {
      lines.push([...stroke.keys()]);
    }
    startIndex = unvisited.indexOf(1, startIndex + 1);
  }
  return lines.flat();
}

/** Flood-fills `unvisited`, and maps each pixel's index to its position along the stroke. */
function traceStroke(
  unvisited: Uint8Array,
  startIndex: number,
  step: number,
  sideStep: number,
): Map<number, number> {
  const positions = new Map([[startIndex, 0]]);
  for (const [index, position] of positions) {
    for (const along of [-1, 0, 1]) {
      for (const across of [-1, 0, 1]) {
        const neighbor = index + along * step + across * sideStep;
        if (unvisited[neighbor]) {
          unvisited[neighbor] = 0;
          positions.set(neighbor, position + along);
        }
      }
    }
  }
  return positions;
}
