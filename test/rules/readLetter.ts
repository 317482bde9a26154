import { MIN_CHECKED_CONFIDENCE } from '../../src/constants/limits';
import { readWithRules } from '../../src/reading/readWithRules';
import type {
  ChildProfile,
  Draft,
  ReadingContext,
} from '../../src/types/drafts';
import { parseBlocks } from './parseBlocks';
import { runTaskSync } from './runTaskSync';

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

export function readLetter(
  text: string,
  context: Partial<ReadingContext> = {},
) {
  return runTaskSync(
    readWithRules(
      { blocks: parseBlocks(text), sentDate: null, sender: null },
      {
        today: TODAY,
        locale: 'en-GB',
        children: [createChild('Sam')],
        sentDateOverride: null,
        ...context,
      },
    ),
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
  return readDrafts(text, context).filter(
    draft => draft.confidence >= MIN_CHECKED_CONFIDENCE,
  );
}
