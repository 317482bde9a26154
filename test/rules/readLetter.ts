import type { Block } from '../../src/reading/document';
import { readWithRules } from '../../src/reading/readWithRules';
import type {
  ChildProfile,
  Draft,
  ReadingContext,
} from '../../src/types/drafts';

/** A Thursday. */
export const TODAY = '2027-01-07';

export function createChild(
  name: string,
  fields: Partial<ChildProfile> = {},
): ChildProfile {
  return {
    id: name,
    name,
    schoolName: null,
    yearGroup: null,
    className: null,
    ...fields,
  };
}

/** One block for each line: "# heading", "- list item", "cell | cell" or a paragraph. */
export function parseBlocks(text: string): Block[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map((line): Block => {
      if (line.includes('|')) {
        return {
          type: 'tableRow',
          cells: line.split('|').map(cell => cell.trim()),
        };
      }
      if (/^[#-] /.test(line)) {
        return {
          type: line[0] === '#' ? 'heading' : 'listItem',
          text: line.slice(2),
        };
      }
      return { type: 'paragraph', text: line };
    });
}

export function readLetter(
  text: string,
  context: Partial<ReadingContext> = {},
) {
  return readWithRules(
    { blocks: parseBlocks(text), sentDate: null, sender: null },
    {
      today: TODAY,
      locale: 'en-GB',
      children: [createChild('Sam')],
      sentDateOverride: null,
      ...context,
    },
  );
}

export function readDrafts(
  text: string,
  context?: Partial<ReadingContext>,
): Draft[] {
  return readLetter(text, context).drafts;
}

export function readCheckedDrafts(
  text: string,
  context?: Partial<ReadingContext>,
): Draft[] {
  return readDrafts(text, context).filter(draft => draft.confidence >= 0.5);
}
