import {
  getBounds,
  getCenterX,
  getWidth,
  groupIntoBands,
  groupIntoColumns,
  sortByTop,
  type Box,
} from './geometry';

/**
 * Sorts boxes from top to bottom, reading each multi-column section a column at
 * a time. A box for which `startsSection` is true never ends the first column
 * on its own, since it introduces what follows the columns.
 */
export function sortInReadingOrder<Item extends Box>(
  boxes: Item[],
  startsSection: (box: Item) => boolean = () => false,
): Item[] {
  if (boxes.length <= 1) {
    return boxes;
  }
  return splitSections(boxes, startsSection).flatMap(section => {
    const columns = groupIntoColumns(section);
    const parts = columns.length > 1 ? columns : splitAtWidest(section);
    return parts.flatMap(part => sortInReadingOrder(part, startsSection));
  });
}

/** A section is one band, or consecutive bands through which a gutter runs. */
function splitSections<Item extends Box>(
  boxes: Item[],
  startsSection: (box: Item) => boolean,
): Item[][] {
  const bands = groupIntoBands(boxes);
  const hasGutter = (start: number, end: number) =>
    groupIntoColumns(bands.slice(start, end).flat()).length > 1;
  const sections: Item[][] = [];
  for (let start = 0, end = 1; start < bands.length; start = end, end += 1) {
    if (hasGutter(start, end)) {
      while (
        end < bands.length &&
        hasGutter(start, end + 1) &&
        !isMasthead(bands[start]!, bands[end]!)
      ) {
        end += 1;
      }
      while (!hasGutter(end - 1, end) && bands[end - 1]!.every(startsSection)) {
        end -= 1;
      }
    }
    sections.push(bands.slice(start, end).flat());
  }
  return sections;
}

/** True if `band` has only a corner, such as a date, above the next band's last column. */
function isMasthead(band: Box[], nextBand: Box[]): boolean {
  const nextColumns = groupIntoColumns(nextBand);
  return (
    nextColumns.length === 2 &&
    getBounds(groupIntoColumns(band)[1]!).left >
      getCenterX(getBounds(nextColumns[1]!))
  );
}

/** Separates boxes that overlap both ways, as when text flows round a side box. */
function splitAtWidest<Item extends Box>(boxes: Item[]): Item[][] {
  const sorted = sortByTop(boxes);
  const widths = sorted.map(getWidth);
  const index = Math.max(0, widths.indexOf(Math.max(...widths)));
  return [sorted.slice(0, index), [sorted[index]!], sorted.slice(index + 1)];
}
