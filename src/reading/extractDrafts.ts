import { MAX_IMPORT_DRAFTS } from '../constants/limits';
import type { Draft, ReadingContext } from '../types/drafts';
import type { LoadedLetter, ModelItem, ReadingResult } from '../types/reading';
import { createCheckpoint } from './checkpoint';
import { mergeModelItems } from './model/mergeModelItems';
import { readWithRules } from './readWithRules';
import { runTask } from './tasks';

/**
 * Pure, so that Review can call it again with another `context`. Rejects with
 * `ReadingAbortedError` once `signal` is aborted.
 */
export async function extractDrafts(
  letter: LoadedLetter,
  context: ReadingContext,
  modelItems: ModelItem[] = [],
  signal?: AbortSignal,
): Promise<ReadingResult> {
  const checkpoint = createCheckpoint(signal);
  const rulesResult = await runTask(
    readWithRules(letter.document, context),
    checkpoint,
  );
  const usesModel = modelItems.length > 0;
  const drafts = usesModel
    ? await runTask(
        mergeModelItems(rulesResult, modelItems, letter.document, context),
        checkpoint,
      )
    : rulesResult.drafts;
  const notices = [...letter.notices];
  if (drafts.length > MAX_IMPORT_DRAFTS) {
    notices.push({
      type: 'draftsOmitted',
      keptCount: MAX_IMPORT_DRAFTS,
      totalCount: drafts.length,
    });
  }
  return {
    drafts: selectLikeliestDrafts(drafts),
    notices,
    readerMode: usesModel ? 'model' : 'rules',
    sentDate: rulesResult.sentDate,
  };
}

/** Keeps the order of `drafts`. */
function selectLikeliestDrafts(drafts: Draft[]): Draft[] {
  return drafts
    .map((draft, index) => ({ draft, index }))
    .sort(
      (a, b) => b.draft.confidence - a.draft.confidence || a.index - b.index,
    )
    .slice(0, MAX_IMPORT_DRAFTS)
    .sort((a, b) => a.index - b.index)
    .map(({ draft }) => draft);
}
