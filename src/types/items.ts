import type { IsoDate, IsoDateTime, TimeOfDay, Weekday } from './dates';

export const ITEM_KINDS = ['form', 'money', 'kit', 'event', 'other'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export interface Money {
  /** An integer count of pence or cents. */
  minorUnits: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type RecurrenceRule =
  | { frequency: 'weekly' | 'fortnightly'; weekday: Weekday }
  | { frequency: 'monthly'; monthDay: number };

export interface Recurrence {
  rule: RecurrenceRule;
  /** The last date on which an occurrence may fall. */
  endDate: IsoDate | null;
  /** Skips occurrences inside a holiday of the child's school. */
  isTermTimeOnly: boolean;
}

/** The fields that every occurrence of a series shares. */
export interface ItemTemplate {
  childId: string;
  title: string;
  kind: ItemKind;
  dueTime: TimeOfDay | null;
  amount: Money | null;
  notes: string | null;
  assigneeId: string | null;
}

/** The user-editable fields of an item. */
export interface ItemFields extends ItemTemplate {
  dueDate: IsoDate;
  /** The last date of a multi-day event. */
  endDate: IsoDate | null;
}

export interface Item extends ItemFields {
  /**
   * A UUID for a one-off item. An occurrence's id is derived from its series
   * and its week or month, so it is the same whether or not it is stored.
   */
  id: string;
  status: 'open' | 'done';
  doneAt: IsoDateTime | null;
  seriesId: string | null;
  /** The recurrence of the series version that covers this occurrence. */
  recurrence: Recurrence | null;
  /** True for a future occurrence that is computed and has no row yet. */
  isProjected: boolean;
  importId: string | null;
  sourceSnippet: string | null;
}

/** A running series, as its current version defines it. */
export interface SeriesSummary {
  id: string;
  template: ItemTemplate;
  recurrence: Recurrence;
  /** The first open occurrence due today or later. */
  nextItemId: string;
  nextDate: IsoDate;
}
