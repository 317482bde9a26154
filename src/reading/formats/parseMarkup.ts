import { Parser } from 'htmlparser2';
import { forEachSlice, type Checkpoint } from '../checkpoint';
import { UnreadableFileError } from '../errors';

export type Attributes = Record<string, string | undefined>;

export interface MarkupHandler {
  /** The element and its descendants raise no other event if this is true. */
  shouldSkip(name: string, attributes: Attributes): boolean;
  openElement(name: string, attributes: Attributes): void;
  closeElement(name: string, attributes: Attributes): void;
  handleText(text: string, parentName: string): void;
}

const CHARACTERS_PER_SLICE = 32 * 1024;

/** htmlparser2 takes time proportional to the depth for every tag. */
const MAX_DEPTH = 500;

/** Bounds the work on markup that holds little or no text. */
const MAX_ELEMENT_COUNTS = { html: 100_000, xml: 500_000 };

/** Streams `markup` to `handler`. Every opened element is closed. */
export async function parseMarkup(
  markup: string,
  syntax: 'html' | 'xml',
  handler: MarkupHandler,
  checkpoint: Checkpoint,
): Promise<void> {
  const stack: { name: string; attributes: Attributes; isSkipped: boolean }[] =
    [];
  let elementCount = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (stack.length >= MAX_DEPTH) {
          throw new UnreadableFileError('corrupt');
        }
        elementCount += 1;
        if (elementCount > MAX_ELEMENT_COUNTS[syntax]) {
          throw new UnreadableFileError('tooMuchText');
        }
        const isSkipped =
          stack.at(-1)?.isSkipped || handler.shouldSkip(name, attributes);
        stack.push({ name, attributes, isSkipped });
        if (!isSkipped) {
          handler.openElement(name, attributes);
        }
      },
      onclosetag() {
        const element = stack.pop();
        if (element && !element.isSkipped) {
          handler.closeElement(element.name, element.attributes);
        }
      },
      ontext(text) {
        const parent = stack.at(-1);
        if (!parent?.isSkipped) {
          handler.handleText(text, parent?.name ?? '');
        }
      },
    },
    { xmlMode: syntax === 'xml' },
  );
  await forEachSlice(
    markup.length,
    CHARACTERS_PER_SLICE,
    checkpoint,
    (start, end) => parser.write(markup.slice(start, end)),
  );
  parser.end();
}
