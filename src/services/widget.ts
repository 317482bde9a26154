import type { IsoDate } from '../types/dates';

export interface WidgetRow {
  itemId: string;
  title: string;
  childName: string;
  /** Formatted `#RRGGBB`. */
  childColour: string;
  /** Relative to the entry's date, such as "Today" or "2 days late". */
  dateLabel: string;
  isOverdue: boolean;
}

/** The widget's content from local midnight on `date` until the next entry. */
export interface WidgetEntry {
  date: IsoDate;
  /** At most five, in display order. */
  rows: WidgetRow[];
  /** The count of open items, including those in `rows`. */
  openCount: number;
}

/**
 * Native code displays the last entry whose `date` is not after the local date
 * (the first entry if there is none), so it holds no planning rules.
 */
export interface WidgetSnapshot {
  entries: WidgetEntry[];
  heading: string;
  emptyLabel: string;
  /** Native code replaces `{count}` with `openCount` less the rows displayed. */
  moreLabelTemplate: string;
}

export interface Widget {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
