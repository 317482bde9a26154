import { getBlockText, type LetterDocument } from '../../reading/document';
import type { Draft } from '../../types/drafts';
import type { SavedSource } from '../../types/review';
import { isManualDraft } from './edits';

/*
 * A source key records which guess an item was saved from, and no edit changes
 * it. Its format is `letterHash|draftId|kind|date|childIds`, where `childIds`
 * are the children that any of the letter's drafts was guessed for.
 */

const SEPARATOR = '|';
const HASH_BASE = 131;
/** Small enough that `hash * HASH_BASE` stays a safe integer. */
const HASH_MODULUS = 2 ** 45 - 55;

/** Hashes a letter's text, ignoring letter case and white space. */
export function hashLetter({ blocks }: LetterDocument): string {
  const text = blocks
    .map(getBlockText)
    .join('')
    .replace(/\s+/g, '')
    .toLowerCase();
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

export function getLetterKeyPrefix(letterHash: string): string {
  return letterHash + SEPARATOR;
}

/**
 * The date distinguishes an identical "PE kit tomorrow" sent a week later. It is
 * omitted for a repeat, whose first date depends on when the letter is read.
 */
function getDraftKeyPrefix(letterHash: string, guess: Draft): string {
  const date = guess.recurrence ? null : guess.dueDate;
  return [letterHash, guess.id, guess.kind, date, ''].join(SEPARATOR);
}

export function createSourceKey(
  letterHash: string,
  guess: Draft,
  letterGuesses: readonly Draft[],
): string {
  const childIds = new Set(letterGuesses.flatMap(draft => draft.childIds));
  return getDraftKeyPrefix(letterHash, guess) + [...childIds].join(',');
}

function parseGuessedChildIds({ sourceKey }: SavedSource): string[] {
  return sourceKey.slice(sourceKey.lastIndexOf(SEPARATOR) + 1).split(',');
}

interface DraftHistory {
  /** The children who have an item that was saved from this guess. */
  savedChildIds: string[];
  /** The guessed children, with the user's earlier correction applied. */
  childIds: string[];
  isPreviouslyOmitted: boolean;
}

/** Returns what earlier reviews of the same letter did with `guess`. */
export function getDraftHistory(
  letterHash: string,
  guess: Draft,
  letterSources: readonly SavedSource[],
): DraftHistory {
  const prefix = getDraftKeyPrefix(letterHash, guess);
  const draftSources = letterSources.filter(({ sourceKey }) =>
    sourceKey.startsWith(prefix),
  );
  const savedChildIds = draftSources.map(source => source.childId);
  const earlierChildIds = letterSources.flatMap(parseGuessedChildIds);
  const newChildIds = guess.childIds.filter(
    id => !earlierChildIds.includes(id),
  );

  if (draftSources.length > 0) {
    const childIds = [...savedChildIds, ...newChildIds];
    return { savedChildIds, childIds, isPreviouslyOmitted: false };
  }
  const anyDatePrefix = getLetterKeyPrefix(letterHash) + guess.id + SEPARATOR;
  return {
    savedChildIds,
    childIds: guess.childIds,
    isPreviouslyOmitted:
      !isManualDraft(guess) &&
      letterSources.length > 0 &&
      !letterSources.some(source =>
        source.sourceKey.startsWith(anyDatePrefix),
      ) &&
      newChildIds.length === 0,
  };
}
