import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_IMPORT_CHARACTERS } from '../../constants/limits';
import type { Checkpoint } from '../checkpoint';
import { UnreadableFileError } from '../errors';
import type { Fragment, TextFragment } from '../structure/fragments';
import { decodeText } from './decodeText';
import { FragmentBuilder } from './FragmentBuilder';
import {
  parseMarkup,
  type Attributes,
  type MarkupHandler,
} from './parseMarkup';

const SKIPPED_ELEMENTS = new Set(
  'title script style noscript template svg nav select iframe del s strike xml'.split(
    ' ',
  ),
);
const BLOCK_ELEMENTS = new Set(
  (
    'address article aside blockquote caption center dd details div dl dt figcaption figure ' +
    'footer form h1 h2 h3 h4 h5 h6 header hr li main ol p pre section summary table td th tr ul'
  ).split(' '),
);
const EMPHASIS_ELEMENTS = new Set(['b', 'strong', 'u', 'th', 'caption', 'dt']);
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden|line-through/i;
const BOLD_STYLE = /font-weight\s*:\s*(?:bold|[6-9]00)/i;
const NORMAL_STYLE = /font-weight\s*:\s*(?:normal|400)/i;

/** Ten characters of markup for each one of text that an import allows. */
const MAX_MARKUP_LENGTH = 10 * MAX_IMPORT_CHARACTERS;

/** Decodes an HTML file in the encoding that its `meta` element declares. */
export function decodeHtml(bytes: Uint8Array): string {
  const head = isomorphicDecode(bytes.subarray(0, 1024));
  return decodeText(bytes, /<meta[^>]+charset=["']?([\w-]+)/i.exec(head)?.[1]);
}

export async function parseHtml(
  html: string,
  checkpoint: Checkpoint,
): Promise<Fragment[]> {
  const markup = removeDataUrls(html);
  if (markup.length > MAX_MARKUP_LENGTH) {
    throw new UnreadableFileError('tooMuchText');
  }
  const handler = new HtmlHandler();
  await parseMarkup(markup, 'html', handler, checkpoint);
  return handler.builder.finish();
}

/** Embedded pictures and fonts can be most of a saved page. */
function removeDataUrls(html: string): string {
  // Matching megabytes with a quantifier can overflow the backtracking stack.
  const [head, ...parts] = html.split(';base64,');
  return [
    head,
    ...parts.map(part => part.slice(part.search(/[^\w+/=]|$/))),
  ].join('');
}

interface InheritedStyle {
  paragraphStyle: TextFragment['style'];
  isEmphasized: boolean;
  isPreformatted: boolean;
}

class HtmlHandler implements MarkupHandler {
  readonly builder = new FragmentBuilder();
  private readonly styles: InheritedStyle[] = [
    { paragraphStyle: 'plain', isEmphasized: false, isPreformatted: false },
  ];

  shouldSkip(name: string, attributes: Attributes): boolean {
    return (
      SKIPPED_ELEMENTS.has(name) ||
      attributes.hidden !== undefined ||
      HIDDEN_STYLE.test(attributes.style ?? '')
    );
  }

  openElement(name: string, attributes: Attributes): void {
    this.styles.push(
      getStyle(name, attributes.style ?? '', this.styles.at(-1)!),
    );
    if (BLOCK_ELEMENTS.has(name)) {
      this.builder.endParagraph();
    }
    switch (name) {
      case 'br':
        return this.builder.endLine();
      case 'a':
        return this.builder.startLink(attributes.href ?? '');
      case 'table':
        return this.builder.startTable();
      case 'tr':
        return this.builder.startRow();
      case 'td':
      case 'th':
        return this.builder.startCell();
    }
  }

  closeElement(name: string, attributes: Attributes): void {
    this.styles.pop();
    if (BLOCK_ELEMENTS.has(name)) {
      this.builder.endParagraph();
    }
    switch (name) {
      case 'a':
        return this.builder.endLink();
      case 'table':
        return this.builder.endTable();
      case 'td':
      case 'th':
        return this.builder.endCell(Number(attributes.colspan) || 1);
    }
  }

  handleText(text: string): void {
    const { paragraphStyle, isEmphasized, isPreformatted } =
      this.styles.at(-1)!;
    const lines = isPreformatted
      ? text.split('\n')
      : [text.replace(/\t/g, ' ')];
    this.builder.style = paragraphStyle;
    lines.forEach((line, index) => {
      if (index > 0) {
        this.builder.endLine();
      }
      this.builder.appendText(line, isEmphasized);
    });
  }
}

function getStyle(
  name: string,
  css: string,
  parent: InheritedStyle,
): InheritedStyle {
  const listStyle = name === 'li' ? 'listItem' : parent.paragraphStyle;
  return {
    paragraphStyle: /^h[1-6]$/.test(name) ? 'heading' : listStyle,
    isEmphasized:
      !NORMAL_STYLE.test(css) &&
      (parent.isEmphasized ||
        EMPHASIS_ELEMENTS.has(name) ||
        BOLD_STYLE.test(css)),
    isPreformatted:
      parent.isPreformatted ||
      name === 'pre' ||
      /white-space\s*:\s*pre/i.test(css),
  };
}
