import type { IsoDate, TimeOfDay } from './dates';
import type { ItemKind, Money, Recurrence } from './items';

export interface ChildProfile {
  id: string;
  name: string;
  schoolName: string | null;
  yearGroup: string | null;
  className: string | null;
}

/** The inputs, other than the letter, that determine its drafts. */
export interface ReadingContext {
  today: IsoDate;
  locale: string;
  children: ChildProfile[];
  /** The sent date that the user chose. Overrides the detected one. */
  sentDateOverride: IsoDate | null;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type DraftWarning =
  /** The stated weekday and date disagree. */
  | { type: 'weekdayMismatch'; alternativeDate: IsoDate }
  /** The wording has two readings, as "next Friday" does. */
  | { type: 'ambiguousDate'; alternativeDate: IsoDate }
  | { type: 'pastDate' }
  /** Addressed to a year, class or school that no child is in. */
  | { type: 'otherAudience' }
  /** A date or advice with no clear request or event. */
  | { type: 'unclearRequest' }
  /** The model returned a value that the letter's text does not contain. */
  | { type: 'unsupportedValue'; field: 'title' | 'date' | 'amount' | 'child' };

/** A letter's announcement that an event, deadline or repeat has moved or is cancelled. */
export interface ScheduleChange {
  type: 'moved' | 'cancelled';
  previousDate: IsoDate | null;
}

export interface Draft {
  /**
   * Unique in its letter, and unchanged when the same document is read with
   * another `ReadingContext`, so that the user's edits can be reapplied.
   */
  id: string;
  title: string;
  kind: ItemKind;
  /** What the draft concerns, such as "farm trip". Related drafts share it. */
  subject: string | null;
  childIds: string[];
  dueDate: IsoDate | null;
  endDate: IsoDate | null;
  dueTime: TimeOfDay | null;
  amount: Money | null;
  recurrence: Recurrence | null;
  notes: string | null;
  /** From 0 to 1. A draft starts checked at `MIN_CHECKED_CONFIDENCE`. */
  confidence: number;
  sourceLine: string;
  /** The ranges of `sourceLine` that gave the date, amount and audience. */
  highlights: TextRange[];
  warnings: DraftWarning[];
  /** The school is closed from `dueDate` to `endDate`. */
  isSchoolClosure: boolean;
  /** A "cancelled" draft starts unchecked: it is not a new item. */
  scheduleChange: ScheduleChange | null;
}
