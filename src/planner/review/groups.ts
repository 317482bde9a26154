import type { ReviewEntry, ReviewGroup } from '../../types/review';
import { hasWarning } from './warnings';

function getGroup(entry: ReviewEntry): ReviewGroup {
  if (entry.isChecked) {
    return entry.draft.dueDate === null ? 'doubtful' : 'found';
  }
  const isIrrelevant =
    hasWarning(entry, 'otherAudience') ||
    entry.warnings.some(
      warning =>
        warning.type === 'duplicate' &&
        warning.childIds.length === entry.draft.childIds.length,
    );
  return isIrrelevant ? 'collapsed' : 'doubtful';
}

/**
 * Groups `entries` by their state in `uneditedEntries`, so that an edit does
 * not move a card. The exception is a collapsed entry that becomes checked,
 * which must stay visible. Entries that were not guessed are "manual".
 */
export function groupEntries(
  entries: readonly ReviewEntry[],
  uneditedEntries: readonly ReviewEntry[],
): Record<ReviewGroup, ReviewEntry[]> {
  const groupById = new Map(
    uneditedEntries.map(entry => [entry.draft.id, getGroup(entry)]),
  );
  const listGroup = (group: ReviewGroup) =>
    entries.filter(
      ({ draft }) => (groupById.get(draft.id) ?? 'manual') === group,
    );
  const collapsed = listGroup('collapsed');
  return {
    found: listGroup('found'),
    doubtful: [
      ...listGroup('doubtful'),
      ...collapsed.filter(entry => entry.isChecked),
    ],
    collapsed: collapsed.filter(entry => !entry.isChecked),
    manual: listGroup('manual'),
  };
}

/** Returns the children that every checked entry is for. */
export function getCommonChildIds(entries: readonly ReviewEntry[]): string[] {
  const [first, ...others] = entries.filter(entry => entry.isChecked);
  return (first?.draft.childIds ?? []).filter(childId =>
    others.every(entry => entry.draft.childIds.includes(childId)),
  );
}
