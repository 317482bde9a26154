import type { Draft } from '../../types/drafts';
import type { Item, Recurrence } from '../../types/items';
import type { ReviewDraft } from '../../types/review';
import { groupBy } from '../../utils/collections';
import { MAX_DATE } from '../../utils/dateOrder';
import { isDeepEqual } from '../../utils/equality';
import {
  getPeriodStart,
  getRulePeriod,
  isRuleDate,
} from '../recurrence/periods';
import { findDuplicateChildIds, hasSameTitle, isSameTask } from './duplicates';
import { toReviewDraft } from './edits';
import {
  areKeywordsEqual,
  extractKeywords,
  isSpecificKeyword,
} from './keywords';

/*
 * A revision is a draft that restates an existing item or series with more
 * details, or with another amount, time, last date or rule.
 */

const OPTIONAL_FIELDS = ['amount', 'dueTime', 'notes'] as const;

/** A repeat that ends before a series does is temporary, and cannot replace it. */
function endsBefore({ endDate }: Recurrence, series: Recurrence): boolean {
  return endDate !== null && endDate < (series.endDate ?? MAX_DATE);
}

function isRestatedBy(item: Item, draft: ReviewDraft): boolean {
  const { dueDate, recurrences } = draft;
  if (recurrences.length === 0) {
    return item.dueDate === dueDate && hasSameTitle(draft, item);
  }
  const { recurrence } = item;
  return (
    recurrence !== null &&
    dueDate !== null &&
    item.dueDate >= getPeriodStart(getRulePeriod(recurrence.rule), dueDate) &&
    !recurrences.some(other => endsBefore(other, recurrence)) &&
    hasSameTitle(draft, item)
  );
}

/** True if `draft` repeats on the day of `item`, or says that it used to. */
function refersToRule(draft: ReviewDraft, { recurrence }: Item): boolean {
  const previousDate = draft.scheduleChange?.previousDate;
  if (recurrence && previousDate) {
    return isRuleDate(recurrence.rule, previousDate);
  }
  return draft.recurrences.some(({ rule }) =>
    isDeepEqual(rule, recurrence?.rule),
  );
}

/** Returns one child's only match, or the first occurrence of their only series. */
function selectTarget(draft: ReviewDraft, childItems: Item[]): Item[] {
  const ruleMatches = childItems.filter(item => refersToRule(draft, item));
  const matches = ruleMatches.length > 0 ? ruleMatches : childItems;
  const distinctIds = new Set(matches.map(item => item.seriesId ?? item.id));
  return distinctIds.size === 1 ? matches.slice(0, 1) : [];
}

function haveSameAudience(first: Draft, second: Draft): boolean {
  return (
    isDeepEqual(first.childIds, second.childIds) ||
    first.childIds.some(childId => second.childIds.includes(childId))
  );
}

/**
 * Returns at most one item for each child of `draft`. `openItems` must be in
 * date order. An item that a second draft of the letter also restates is left
 * out, because the letter then lists two performances or two PE days.
 */
export function findRevisedItems(
  draft: ReviewDraft,
  openItems: Item[],
  guesses: readonly Draft[],
): Item[] {
  const guess = guesses.find(({ id }) => id === draft.id);
  if (!guess) {
    return [];
  }
  const isRestatedByAnother = (item: Item) =>
    guesses.some(
      other =>
        other !== guess &&
        haveSameAudience(other, guess) &&
        isRestatedBy(item, toReviewDraft(other)),
    );
  const matches = openItems.filter(
    item => isRestatedBy(item, draft) && !isRestatedByAnother(item),
  );
  return [...groupBy(matches, item => item.childId).values()].flatMap(
    childItems => selectTarget(draft, childItems),
  );
}

/**
 * True if only the amount differs. The titles must have the same distinctive
 * words, because "swimming" and "swimming hats" are separate payments.
 */
export function isPriceChange(draft: ReviewDraft, item: Item): boolean {
  const keywords = extractKeywords(draft.title);
  return (
    keywords.some(isSpecificKeyword) &&
    areKeywordsEqual(keywords, extractKeywords(item.title)) &&
    findDuplicateChildIds({ ...draft, amount: null }, [item], []).length > 0
  );
}

/** True if `draft` agrees with a one-off `item` and fills one of its empty fields. */
export function addsDetails(draft: ReviewDraft, item: Item): boolean {
  return (
    item.seriesId === null &&
    item.dueDate === draft.dueDate &&
    OPTIONAL_FIELDS.some(
      field => item[field] === null && draft[field] !== null,
    ) &&
    isSameTask(draft, item)
  );
}
