import type { IsoDate } from './dates';
import type { Draft, DraftWarning } from './drafts';
import type { Child, Holiday, HolidayInput } from './family';
import type { Item, ItemFields, Recurrence, SeriesSummary } from './items';

/** A draft as the user edits it: it can repeat on several weekdays. */
export interface ReviewDraft extends Omit<Draft, 'recurrence'> {
  recurrences: Recurrence[];
}

export type DraftFields = Pick<
  ReviewDraft,
  | 'title'
  | 'kind'
  | 'childIds'
  | 'dueDate'
  | 'endDate'
  | 'dueTime'
  | 'amount'
  | 'recurrences'
  | 'notes'
>;

/** The user's decisions about one draft. An absent key takes its default. */
export interface DraftEdit {
  fields?: Partial<DraftFields>;
  isChecked?: boolean;
  isUpdateDeclined?: boolean;
  isHolidayAccepted?: boolean;
}

/** Everything that the user has changed, held apart from the guessed drafts. */
export interface ReviewEdits {
  /** `guess` is kept so that the draft outlives a re-guess that omits it. */
  byDraftId: ReadonlyMap<string, DraftEdit & { guess: Draft }>;
  childIdsForAll: string[] | null;
}

/** An item or series that an earlier review of the same letter saved. */
export interface SavedSource {
  sourceKey: string;
  childId: string;
}

/** Selects the stored data that a letter's drafts are compared with. */
export interface ComparisonQuery {
  letterHash: string;
  /** Formatted `YYYY-MM`, in order. */
  months: string[];
  /** Also selects every open one-off item. */
  hasScheduleChange: boolean;
}

export interface ComparisonData {
  items: Item[];
  savedSources: SavedSource[];
}

/** A letter under review. */
export interface Review {
  letterHash: string;
  guesses: Draft[];
  edits: ReviewEdits;
}

export interface ReviewContext extends ComparisonData {
  today: IsoDate;
  children: Child[];
  holidays: Holiday[];
  series: SeriesSummary[];
}

/** The effect of a letter on one existing item. */
export interface ScheduleUpdate {
  item: Item;
  /** `null` deletes the item. */
  changes: Partial<ItemFields> | null;
  /** Present when the update also applies to the later occurrences of a series. */
  recurrences?: Recurrence[];
}

export type ReviewWarning =
  | DraftWarning
  | { type: 'duplicate'; childIds: string[] }
  /** The letter was saved before, without this draft. */
  | { type: 'previouslyOmitted' }
  | { type: 'lowConfidence' };

export type InvalidField = 'title' | 'childIds' | 'dueDate' | 'amount';

export type ReviewGroup = 'found' | 'doubtful' | 'collapsed' | 'manual';

export interface ReviewEntry {
  guess: Draft;
  /** `guess` with the user's edits applied. */
  draft: ReviewDraft;
  isChecked: boolean;
  warnings: ReviewWarning[];
  /** The fields that prevent saving while the entry is checked. */
  invalidFields: InvalidField[];
  /** The children for whom saving creates an item. */
  newChildIds: string[];
  updates: ScheduleUpdate[];
  /** Saves a new item and ignores `updates`. */
  isUpdateDeclined: boolean;
  holidays: HolidayInput[];
  isHolidayAccepted: boolean;
}
