import type { Draft, ReadingContext } from '../../types/drafts';
import type { ModelItem } from '../../types/reading';
import type { LetterDocument } from '../document';
import { sharesStem } from '../drafts/wording';
import type { RulesResult } from '../readWithRules';
import type { Task } from '../tasks';
import { listLetterValues, type ClauseValues } from './listLetterValues';
import { verifyItem } from './verifyItem';

/**
 * Returns the rules' drafts, then what only the model found. The model can
 * confirm a draft or date it, but never removes one or overrides its values.
 */
export function* mergeModelItems(
  rulesResult: RulesResult,
  items: ModelItem[],
  document: LetterDocument,
  context: ReadingContext,
): Task<Draft[]> {
  const clauses = removeObsoleteDates(
    yield* listLetterValues(document, context),
    rulesResult.drafts,
  );
  const itemContext = {
    ...context,
    sentDateOverride: context.sentDateOverride ?? rulesResult.sentDate,
  };
  const drafts = [...rulesResult.drafts];
  for (const [itemIndex, item] of items.entries()) {
    const modelDraft = yield* verifyItem(
      item,
      `model-${itemIndex}`,
      clauses,
      itemContext,
    );
    const matchIndex = findMatchIndex(drafts, modelDraft);
    if (matchIndex < 0) {
      drafts.push(modelDraft);
    } else if (modelDraft.warnings.length === 0) {
      drafts[matchIndex] = confirmDraft(drafts[matchIndex]!, modelDraft);
    }
    yield;
  }
  return drafts;
}

/** Removes the dates that the letter cancels or moves, unless it also keeps something on them. */
function removeObsoleteDates(
  clauses: ClauseValues[],
  drafts: Draft[],
): ClauseValues[] {
  const obsoleteDates = new Set(
    drafts.map(draft => draft.scheduleChange?.previousDate),
  );
  drafts
    .filter(draft => draft.scheduleChange?.type !== 'cancelled')
    .forEach(draft => obsoleteDates.delete(draft.dueDate));
  return clauses.map(clause => ({
    ...clause,
    dates: clause.dates.filter(date => !obsoleteDates.has(date.value)),
  }));
}

/** Returns the index of the draft for the same task as `modelDraft`, or -1. */
function findMatchIndex(drafts: Draft[], modelDraft: Draft): number {
  const hasSameKind = (draft: Draft) => draft.kind === modelDraft.kind;
  const hasSameDate = (draft: Draft) =>
    draft.dueDate !== null && draft.dueDate === modelDraft.dueDate;
  const hasSameTopic = (draft: Draft) =>
    sharesStem(draft.title, modelDraft.title);
  const hasSameSource = (draft: Draft) =>
    draft.sourceLine === modelDraft.sourceLine;
  // A date that no draft has yet is a further occasion, such as an instalment.
  const isNewDate = modelDraft.dueDate !== null && !drafts.some(hasSameDate);

  const criteria: ((draft: Draft) => boolean)[] = [
    draft =>
      hasSameKind(draft) &&
      hasSameDate(draft) &&
      (hasSameTopic(draft) || hasSameSource(draft)),
    draft =>
      isUnclear(draft) &&
      hasSameDate(draft) &&
      sharesStem(modelDraft.title, `${draft.title} ${draft.sourceLine}`),
    draft => hasSameKind(draft) && hasSameDate(draft) && draft.kind === 'kit',
    draft =>
      hasSameKind(draft) &&
      hasSameTopic(draft) &&
      (draft.dueDate === null || !isNewDate),
  ];
  return (
    criteria
      .map(isMatch => drafts.findIndex(isMatch))
      .find(index => index >= 0) ?? -1
  );
}

function isUnclear({ warnings }: Draft): boolean {
  return (
    warnings.length > 0 &&
    warnings.every(({ type }) => type === 'unclearRequest')
  );
}

function confirmDraft(draft: Draft, modelDraft: Draft): Draft {
  const { title, kind, dueDate, confidence } = modelDraft;
  if (draft.scheduleChange?.type === 'cancelled') {
    return draft;
  }
  if (isUnclear(draft) && (draft.dueDate ?? dueDate) === dueDate) {
    const amount = draft.amount ?? modelDraft.amount;
    return { ...draft, title, kind, dueDate, amount, confidence, warnings: [] };
  }
  if (draft.dueDate === null && draft.warnings.length === 0) {
    return { ...draft, dueDate, confidence };
  }
  return draft;
}
