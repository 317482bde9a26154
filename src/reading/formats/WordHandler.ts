import type { Fragment } from '../structure/fragments';
import { FragmentBuilder } from './FragmentBuilder';
import type { Attributes, MarkupHandler } from './parseMarkup';
import { TextBoxCollector } from './TextBoxCollector';

/** The duplicate of each text box, tracked deletions and tab stop definitions. */
const SKIPPED_ELEMENTS = new Set([
  'mc:Fallback',
  'w:del',
  'w:moveFrom',
  'w:pPrChange',
  'w:rPrChange',
  'w:tabs',
]);
const FALSE_VALUES = new Set(['0', 'false', 'none', 'off']);
const CHARACTER_ELEMENTS = new Map([
  ['w:tab', '\t'],
  ['w:noBreakHyphen', '-'],
  ['w:sym', '•'],
]);

/** Converts the elements of a WordprocessingML part into fragments. */
export class WordHandler implements MarkupHandler {
  /** The body's builder, then one for each open text box. */
  private readonly builders = [new FragmentBuilder()];
  private readonly textBoxes = new TextBoxCollector();
  private readonly columnSpans: number[] = [];
  private readonly links: Map<string, string>;
  private run = { isEmphasized: false, isHidden: false };

  constructor(links: Map<string, string>) {
    this.links = links;
  }

  private get builder(): FragmentBuilder {
    return this.builders.at(-1)!;
  }

  shouldSkip(name: string): boolean {
    return SKIPPED_ELEMENTS.has(name);
  }

  openElement(name: string, attributes: Attributes): void {
    const value = attributes['w:val'] ?? '';
    switch (name) {
      case 'w:r':
        this.run = { isEmphasized: false, isHidden: false };
        break;
      case 'w:b':
      case 'w:u':
        this.run.isEmphasized ||= !FALSE_VALUES.has(value);
        break;
      case 'w:vanish':
      case 'w:strike':
        this.run.isHidden ||= !FALSE_VALUES.has(value);
        break;
      case 'w:pStyle':
        if (/^(?:heading|title|subtitle)/i.test(value)) {
          this.builder.style = 'heading';
        } else if (/^list(?:bullet|number)/i.test(value)) {
          this.builder.style = 'listItem';
        }
        break;
      case 'w:numId':
        if (value !== '0' && this.builder.style === 'plain') {
          this.builder.style = 'listItem';
        }
        break;
      case 'w:br':
      case 'w:cr':
        this.builder.endLine();
        if (attributes['w:type'] === 'page') {
          this.flushTextBoxes();
        }
        break;
      case 'w:lastRenderedPageBreak':
      case 'w:pageBreakBefore':
      case 'w:sectPr':
        this.flushTextBoxes();
        break;
      case 'w:hyperlink':
        this.builder.startLink(this.links.get(attributes['r:id'] ?? '') ?? '');
        break;
      case 'w:tbl':
        this.flushTextBoxes();
        this.builder.startTable();
        break;
      case 'w:tr':
        this.builder.startRow();
        break;
      case 'w:tc':
        this.columnSpans.push(1);
        this.builder.startCell();
        break;
      case 'w:gridSpan':
        this.columnSpans.splice(-1, 1, Number(value) || 1);
        break;
      case 'w:txbxContent':
        this.builders.push(new FragmentBuilder());
        break;
      default:
        this.builder.appendText(CHARACTER_ELEMENTS.get(name) ?? '', false);
        if (this.builders.length === 1) {
          this.textBoxes.openElement(name, attributes);
        }
    }
  }

  closeElement(name: string): void {
    switch (name) {
      case 'w:p':
        return this.endParagraph();
      case 'w:hyperlink':
        return this.builder.endLink();
      case 'w:tc':
        return this.builder.endCell(this.columnSpans.pop());
      case 'w:tbl':
        return this.builder.endTable();
      case 'w:txbxContent':
        return this.textBoxes.addTextBox(this.builders.pop()!.finish());
    }
  }

  handleText(text: string, parentName: string): void {
    if (parentName === 'w:t' && !this.run.isHidden) {
      this.builder.appendText(text, this.run.isEmphasized);
    } else if (parentName === 'wp:posOffset') {
      this.textBoxes.setOffset(Number(text) || 0);
    }
  }

  finish(): Fragment[] {
    this.flushTextBoxes();
    return this.builder.finish();
  }

  /** Text boxes anchored to consecutive empty paragraphs are ordered together. */
  private endParagraph(): void {
    const hasText = this.builder.hasPendingText();
    if (hasText) {
      this.flushTextBoxes();
    } else if (this.builders.length === 1) {
      this.textBoxes.advanceParagraph();
    }
    this.builder.endParagraph();
  }

  private flushTextBoxes(): void {
    if (this.builders.length === 1) {
      this.builder.appendFragments(this.textBoxes.takeFragments());
    }
  }
}
