import {
  createTextFragment,
  type Fragment,
  type TextFragment,
} from '../structure/fragments';
import { collapseWhitespace, normalizeText } from '../structure/normalizeText';
import { flattenTable, type Cell } from '../structure/tables';
import { continuesText, endsSentence, hasWords } from '../structure/textShape';
import { getLinkSuffix } from './links';
import { checkTextLength } from './textLimit';

/** A shorter line that ends without punctuation is a list entry, not a wrap. */
const MIN_WRAPPED_LINE_LENGTH = 55;
const MAX_COLUMN_SPAN = 12;

/** Collects fragments from the events of an HTML or Word parser. */
export class FragmentBuilder {
  /** The style of the paragraph being built. Reset when it ends. */
  style: TextFragment['style'] = 'plain';

  /** The document, then each open table cell or text box. */
  private readonly containers: Fragment[][] = [[]];
  private readonly tables: Cell[][][] = [];
  private text = '';
  private lastLine = '';
  private hasUnemphasizedText = false;
  private hasSpaceBefore = true;
  private link: { address: string; label: string } | null = null;
  private characterCount = 0;

  hasPendingText(): boolean {
    return this.text.trim() !== '';
  }

  appendText(text: string, isEmphasized: boolean): void {
    this.characterCount += text.trim().length;
    checkTextLength(this.characterCount);
    this.text += collapseWhitespace(text);
    this.hasUnemphasizedText ||= !isEmphasized && hasWords(text);
    if (this.link) {
      this.link.label += text;
    }
  }

  appendFragments(fragments: Fragment[]): void {
    const container = this.containers.at(-1)!;
    fragments.forEach(fragment => container.push(fragment));
  }

  startLink(address: string): void {
    this.link = { address, label: '' };
  }

  endLink(): void {
    if (this.link && this.style !== 'heading') {
      this.text += getLinkSuffix(this.link.label, this.link.address);
    }
    this.link = null;
  }

  endLine(): void {
    const text = this.text && normalizeText(this.text);
    if (text) {
      this.appendLine(text);
    }
    this.hasSpaceBefore = !text;
    this.hasUnemphasizedText = false;
    this.text = '';
  }

  endParagraph(): void {
    this.endLine();
    this.hasSpaceBefore = true;
    this.style = 'plain';
  }

  startTable(): void {
    this.tables.push([]);
  }

  startRow(): void {
    this.tables.at(-1)?.push([]);
  }

  startCell(): void {
    this.containers.push([]);
  }

  /** Adds an empty cell for each further column that the cell spans. */
  endCell(columnSpan = 1): void {
    this.endParagraph();
    const cell = this.containers.pop()!;
    const row = this.tables.at(-1)?.at(-1);
    if (!row) {
      this.appendFragments(cell);
      return;
    }
    const paddingLength = Math.min(columnSpan, MAX_COLUMN_SPAN) - 1;
    row.push(cell, ...Array.from({ length: paddingLength }, () => []));
  }

  endTable(): void {
    this.appendFragments(flattenTable(this.tables.pop() ?? []));
  }

  finish(): Fragment[] {
    this.endParagraph();
    return this.containers.flat();
  }

  private appendLine(text: string): void {
    const container = this.containers.at(-1)!;
    const previous = container.at(-1);
    if (
      previous?.type === 'text' &&
      !this.hasSpaceBefore &&
      this.lastLine.length >= MIN_WRAPPED_LINE_LENGTH &&
      !endsSentence(this.lastLine) &&
      !this.lastLine.endsWith(':') &&
      continuesText(this.lastLine, text)
    ) {
      previous.text += ` ${text}`;
    } else {
      const isProminent = this.style === 'plain' && !this.hasUnemphasizedText;
      container.push(
        createTextFragment(
          text,
          isProminent ? 'prominent' : this.style,
          this.hasSpaceBefore,
        ),
      );
    }
    this.lastLine = text;
  }
}
