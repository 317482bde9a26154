import type { IsoDate, TimeOfDay, Weekday } from '../../types/dates';
import type { DraftWarning, TextRange } from '../../types/drafts';
import type { Money, RecurrenceRule } from '../../types/items';
import type { Tags, TokenTags } from '../vocabulary/tags';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date as written. Any part may be absent. */
export interface DateParts {
  weekday?: Weekday;
  day?: number;
  month?: number;
  year?: number;
  /** The order that the digits prove. If "unknown", they are stored day first. */
  numericOrder?: DateOrder | 'unknown';
  /** The word before a weekday: "this", "next", "last", "coming" or "the". */
  modifier?: string;
  relative?: RelativeDate;
  /** The 14 of "due within 14 days". */
  dayOffset?: number;
}

export const RELATIVE_DATES = [
  'today',
  'tomorrow',
  'endOfWeek',
  'endOfNextWeek',
  'endOfMonth',
] as const;
export type RelativeDate = (typeof RELATIVE_DATES)[number];

export interface DateExpression {
  first: DateParts;
  /** The end of a range. */
  last: DateParts | null;
  /** Written as "week commencing". */
  isWeek: boolean;
}

/** Whom a phrase addresses. With every list empty, the whole school. */
export interface Audience {
  levels: number[];
  classKeys: string[];
  childIds: string[];
}

/** A child's profile, normalized for comparison with tokens. */
export interface ChildKeys {
  id: string;
  nameKey: string;
  level: number | null;
  classKey: string | null;
  schoolName: string | null;
}

export interface Repeat {
  frequency: RecurrenceRule['frequency'];
  /** Empty if the day comes from a date: "weekly from 4 May". */
  weekdays: Weekday[];
}

/** The parsed value of a mention. Exactly one field is set. */
export interface MentionValue {
  date?: DateExpression;
  time?: TimeOfDay;
  amount?: Money;
  audience?: Audience;
  repeat?: Repeat;
}

/** A word, number, symbol, vocabulary phrase or mention, located in its line. */
export interface Token extends TextRange {
  /** Lower case, without accents or apostrophes. Empty for a mention. */
  key: string;
  tags: TokenTags;
  /** The value of a number, or the position of a month or weekday. */
  value: number;
  /** Written with an initial capital and then lower case. */
  isCapitalized: boolean;
  isNegated: boolean;
  mention: MentionValue | null;
}

/** A parser's result. `endIndex` is the index of the first unconsumed token. */
export interface Match<Value> {
  value: Value;
  endIndex: number;
}

/** A block of the letter, or one entry of a table, as a run of tokens. */
export interface Line {
  index: number;
  type: 'heading' | 'paragraph' | 'listItem' | 'tableRow';
  text: string;
  tokens: Token[];
}

export interface DateMention {
  token: Token;
  date: IsoDate;
  endDate: IsoDate | null;
  /** How much of the date is written. A "reference" repeats an earlier date. */
  precision: 'date' | 'week' | 'weekday' | 'relative' | 'reference';
  warning: DraftWarning | null;
}

export interface Sentence extends TextRange {
  tokens: Token[];
  /** The union of the tags of its tokens, negated or not. */
  tags: Tags;
}

/** A part of a sentence that has at most one date or list of dates. */
export interface Clause {
  line: Line;
  /** The whole sentence, shared by its clauses. */
  sentence: Sentence;
  tokens: Token[];
  /** The union of the tags of the tokens that are not negated. */
  tags: Tags;
  dates: DateMention[];
}

/** The output of the mention stage. */
export interface LetterMentions {
  clauses: Clause[];
  children: ChildKeys[];
  /** The sender and every line, separated by line feeds. */
  fullText: string;
  sentDate: IsoDate | null;
  /** The date that relative dates count from: `sentDate`, or else today. */
  baseDate: IsoDate;
  dateOrder: DateOrder;
}
