import {
  getHorizontalOverlap,
  getVerticalOverlap,
  type Box,
} from '../layout/geometry';
import { sortInReadingOrder } from '../layout/readingOrder';
import type { Fragment } from '../structure/fragments';
import type { Attributes } from './parseMarkup';

/** Lengths are in English Metric Units, of which an inch has 914,400. */
const DEFAULT_MARGIN = 914_400;
const EMPTY_PARAGRAPH_HEIGHT = 285_750;

const MIN_HIDDEN_SHARE = 0.9;

/** Comparing every pair of boxes is quadratic. No real page has more. */
const MAX_ARRANGED_BOXES = 100;

interface Anchor {
  x: number;
  y: number;
  width: number;
  height: number;
  zIndex: number;
  /** Offsets are exactly comparable only between anchors with the same origin. */
  origin: string;
  /** Set by the shape's first fill element; a later one is its outline's. */
  isOpaque: boolean | null;
}

interface TextBox extends Box {
  anchor: Anchor;
  fragments: Fragment[];
}

/** Tracks the positions of Word's floating text boxes, to read them in order. */
export class TextBoxCollector {
  private textBoxes: TextBox[] = [];
  private anchor = createAnchor(0);
  private axis: 'x' | 'y' = 'x';
  private paragraphIndex = 0;

  openElement(name: string, attributes: Attributes): void {
    switch (name) {
      case 'wp:anchor':
      case 'wp:inline':
      case 'w:pict':
        this.anchor = createAnchor(Number(attributes.relativeHeight) || 0);
        break;
      case 'wp:positionH':
      case 'wp:positionV':
        this.axis = name === 'wp:positionH' ? 'x' : 'y';
        this.setOrigin(attributes.relativeFrom ?? 'page');
        break;
      case 'wp:extent':
        this.anchor.width = Number(attributes.cx) || 0;
        this.anchor.height = Number(attributes.cy) || 0;
        break;
      case 'a:solidFill':
      case 'a:noFill':
        this.anchor.isOpaque ??= name === 'a:solidFill';
        break;
    }
  }

  setOffset(offset: number): void {
    this.anchor[this.axis] += offset;
  }

  advanceParagraph(): void {
    this.paragraphIndex += 1;
  }

  addTextBox(fragments: Fragment[]): void {
    const { x, y, width, height } = this.anchor;
    this.textBoxes.push({
      left: x,
      top: y,
      right: x + width,
      bottom: y + height,
      anchor: this.anchor,
      fragments,
    });
  }

  /** Returns the content of the visible boxes, and empties the collector. */
  takeFragments(): Fragment[] {
    const boxes = this.textBoxes;
    this.textBoxes = [];
    this.paragraphIndex = 0;
    const arrangedBoxes =
      boxes.length > MAX_ARRANGED_BOXES
        ? boxes
        : sortInReadingOrder(
            boxes.filter(box => !boxes.some(other => isCoveredBy(box, other))),
          );
    return arrangedBoxes.flatMap(box => box.fragments);
  }

  private setOrigin(relativeFrom: string): void {
    const followsText = relativeFrom === 'paragraph' || relativeFrom === 'line';
    this.anchor.origin += `${relativeFrom}${
      followsText ? this.paragraphIndex : ''
    } `;
    this.anchor[this.axis] =
      (relativeFrom === 'page' ? 0 : DEFAULT_MARGIN) +
      (followsText ? this.paragraphIndex * EMPTY_PARAGRAPH_HEIGHT : 0);
  }
}

function createAnchor(zIndex: number): Anchor {
  return {
    x: 0,
    y: 0,
    width: 0,
    height: 0,
    zIndex,
    origin: '',
    isOpaque: null,
  };
}

/** A newsletter made from the last issue can keep old boxes under the new ones. */
function isCoveredBy(box: TextBox, other: TextBox): boolean {
  return (
    other.anchor.isOpaque === true &&
    other.anchor.zIndex > box.anchor.zIndex &&
    other.anchor.origin === box.anchor.origin &&
    getHorizontalOverlap(box, other) > MIN_HIDDEN_SHARE * box.anchor.width &&
    getVerticalOverlap(box, other) > MIN_HIDDEN_SHARE * box.anchor.height
  );
}
