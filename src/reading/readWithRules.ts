import type { IsoDate } from '../types/dates';
import type { Draft, ReadingContext } from '../types/drafts';
import type { LetterDocument } from './document';
import { createDrafts } from './drafts/createDrafts';
import { findMentions } from './mentions/findMentions';
import { findSubjects } from './subjects/findSubjects';
import type { Task } from './tasks';

export interface RulesResult {
  /** In reading order, with no limit on their number. */
  drafts: Draft[];
  /** The letter's own date, or `null` if it states none. */
  sentDate: IsoDate | null;
}

/** Reads a letter with no language model. docs/reading-rules.md has the rules. */
export function* readWithRules(
  document: LetterDocument,
  context: ReadingContext,
): Task<RulesResult> {
  const mentions = yield* findMentions(document, context);
  const subjects = yield* findSubjects(mentions);
  return {
    drafts: yield* createDrafts(mentions, subjects, context.today),
    sentDate: mentions.sentDate,
  };
}
