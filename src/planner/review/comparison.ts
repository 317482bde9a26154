import type { Draft } from '../../types/drafts';
import type { Item } from '../../types/items';
import type {
  DraftFields,
  Review,
  ReviewContext,
  ReviewDraft,
  ReviewWarning,
  ScheduleUpdate,
} from '../../types/review';
import { isOpen } from '../week';
import { findCompletedChildIds, isCancellation } from './affectedItems';
import { findDuplicateChildIds } from './duplicates';
import { toReviewDraft } from './edits';
import { addsDetails, findRevisedItems } from './revisions';
import { planAnnouncedUpdates, planRevision } from './scheduleChanges';
import { findClosureChildIds, hasUnknownSchool } from './schools';
import { getDraftHistory } from './sourceKeys';
import { hasWarning, listUnresolvedWarnings } from './warnings';

interface UpdateInput {
  /** The open items that the draft may change. */
  items: Item[];
  /** The children who already have the draft. */
  listedIds: string[];
  fields: Partial<DraftFields>;
  guesses: Draft[];
}

function planUpdates(
  draft: ReviewDraft,
  { items, listedIds, fields, guesses }: UpdateInput,
): ScheduleUpdate[] {
  const announcedUpdates = planAnnouncedUpdates(draft, items, fields);
  if (announcedUpdates.length > 0 || isCancellation(draft)) {
    return announcedUpdates;
  }
  return findRevisedItems(draft, items, guesses)
    .filter(
      item => !listedIds.includes(item.childId) || addsDetails(draft, item),
    )
    .flatMap(item => planRevision(draft, item, fields));
}

/** Applies the user's field edits to `guess` and compares it with the list. */
export function compareDraft(
  guess: Draft,
  { letterHash, guesses, edits }: Review,
  context: ReviewContext,
) {
  const history = getDraftHistory(letterHash, guess, context.savedSources);
  const fields = {
    ...(edits.childIdsForAll && { childIds: edits.childIdsForAll }),
    ...edits.byDraftId.get(guess.id)?.fields,
  };
  const draft = {
    ...toReviewDraft(guess),
    childIds: hasUnknownSchool(guess, context.children)
      ? history.savedChildIds
      : history.childIds,
    ...fields,
  };
  const warnings: ReviewWarning[] = listUnresolvedWarnings(
    guess.warnings,
    fields,
  );

  // A change that names no child concerns the children who have the item.
  const isForAnyChild =
    draft.scheduleChange !== null &&
    draft.childIds.length === 0 &&
    !hasWarning({ warnings }, 'otherAudience');
  const items = context.items.filter(
    item =>
      isOpen(item) &&
      (isForAnyChild || draft.childIds.includes(item.childId)) &&
      // A change that was saved as a new item is not applied by a second review.
      !history.savedChildIds.includes(item.childId),
  );
  const listedIds = [
    ...findDuplicateChildIds(draft, context.items, context.series),
    ...findClosureChildIds(draft, context),
    ...findCompletedChildIds(draft, context.items),
  ];
  const updates = planUpdates(draft, { items, listedIds, fields, guesses });

  const candidateIds = isForAnyChild
    ? [...listedIds, ...updates.map(({ item }) => item.childId)]
    : draft.childIds;
  const childIds = context.children
    .map(child => child.id)
    .filter(childId => candidateIds.includes(childId));
  const gainsDetails = (childId: string) =>
    updates.some(
      ({ item }) => item.childId === childId && addsDetails(draft, item),
    );
  const duplicateIds = childIds
    .filter(id => listedIds.includes(id) || history.savedChildIds.includes(id))
    .filter(id => !gainsDetails(id));

  return {
    draft: { ...draft, childIds },
    warnings,
    updates,
    duplicateIds:
      isCancellation(draft) && updates.length > 0 ? [] : duplicateIds,
    isPreviouslyOmitted: history.isPreviouslyOmitted,
  };
}
