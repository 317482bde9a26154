import type { IsoDate, IsoDateTime } from './dates';
import type { ItemFields, ItemTemplate, Recurrence } from './items';

/** The letter that an item or series was read from. */
export interface ItemSource {
  importId: string | null;
  sourceSnippet: string | null;
  /** A fingerprint of the draft, which recognises a letter that is shared twice. */
  sourceKey: string | null;
}

/** An item in its stored form. */
export interface ItemRecord extends ItemFields, ItemSource {
  id: string;
  /** A deleted occurrence keeps its row, so that it is not generated again. */
  status: 'open' | 'done' | 'deleted';
  doneAt: IsoDateTime | null;
  /** `date` is where the rule put the occurrence. A move does not change it. */
  occurrence: { seriesId: string; date: IsoDate } | null;
  /** True once an occurrence has been moved or edited on its own. */
  isModified: boolean;
}

export interface SeriesVersion {
  /** The date on which this version replaces the previous one. */
  startDate: IsoDate;
  /** No occurrence falls before it, and fortnights count from its week. */
  anchorDate: IsoDate;
  recurrence: Recurrence;
  template: ItemTemplate;
  /** The school whose holidays a term-time recurrence skips. */
  schoolId: string | null;
}

export interface Series extends ItemSource {
  id: string;
  /** The series has at most one occurrence in each such period. */
  period: 'week' | 'month';
  /** Sorted by `startDate`. */
  versions: SeriesVersion[];
  /** Every occurrence before this date has a row. */
  materializedOn: IsoDate;
}

/** `before` is `null` for an insertion, and `after` for a deletion. */
export interface Change<Entity> {
  id: string;
  before: Entity | null;
  after: Entity | null;
}

/** The writes of one command. Excludes the occurrences that follow from them. */
export interface ChangeSet {
  items: Change<ItemRecord>[];
  series: Change<Series>[];
}
