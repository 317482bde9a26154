import type { IsoDate, TimeOfDay } from '../../types/dates';
import type { ScheduleChange } from '../../types/drafts';
import type { ItemKind } from '../../types/items';
import type {
  Audience,
  Clause,
  DateMention,
  Line,
  Repeat,
  Token,
} from '../mentions/types';
import type { Tags } from '../vocabulary/tags';

/** One thing that the letter is about. It may span several sections. */
export interface Subject {
  topic: string | null;
  /** The tags of the heading that gave the topic. */
  tags: Tags;
}

/** The clauses under one heading or label. */
export interface Section {
  subject: Subject;
  heading: Line | null;
  headingTags: Tags;
  audience: Audience | null;
  clauses: Clause[];
}

export interface Outline {
  sections: Section[];
  /** Every clause, in reading order. */
  sources: Source[];
  /** The subject that the letter's title names. */
  mainSubject: Subject;
  /** Whom the whole letter addresses. */
  audience: Audience | null;
  isNewsletter: boolean;
}

/** A clause with its position in the outline. */
export interface Source {
  clause: Clause;
  section: Section;
  /** The index of `clause` in `section.clauses`. */
  index: number;
}

export interface Schedule extends Repeat {
  startDate: IsoDate | null;
  endDate: IsoDate | null;
  /** The clauses that state the start and the end. */
  boundClauses: Clause[];
}

interface StatementFields extends Source {
  id: string;
  date: DateMention | null;
  time: TimeOfDay | null;
  schedule: Schedule | null;
  change: ScheduleChange | null;
  /** `null` if the statement is for the audience of the whole letter. */
  audience: Audience | null;
  /** False if the wording may not be an event or a request at all. */
  isClear: boolean;
}

export type EventType =
  | 'outing'
  | 'occasion'
  | 'routine'
  | 'closure'
  | 'holiday' // Implied by a last day of term and a first day back.
  | 'earlyFinish'
  | 'termEnd'
  | 'termStart';

export interface EventName {
  text: string;
  form:
    | 'entry' // The text of a diary line.
    | 'topic' // The text of a heading.
    | 'phrase' // A noun with modifiers: "spring concert".
    | 'generic' // A lone noun: "meeting".
    | 'destination' // The object of a verb of travel.
    | 'place'; // Where an unnamed event is held.
}

export interface EventStatement extends StatementFields {
  kind: 'event';
  type: EventType;
  name: EventName | null;
  /** The topic of its heading, if that says more than `name`. */
  topic: string | null;
  /** The stems of `name` and `topic`, by which other sentences refer to it. */
  stems: string[];
}

export type Action =
  | 'return'
  | 'complete'
  | 'consent'
  | 'book'
  | 'order'
  | 'register'
  | 'apply'
  | 'reply'
  | 'pay'
  | 'bring'
  | 'wear'
  | 'buy'
  | 'pack'
  | 'handIn'
  /** A deadline that does not say what is due. */
  | 'meetDeadline';

/** What a clause asks for. */
export interface Demand {
  kind: Exclude<ItemKind, 'event'>;
  action: Action;
  /** The objects of the action, in the letter's words. */
  objects: string[];
  /** The token that makes the clause a request. */
  trigger: Token;
  amountToken?: Token;
  /** The objects that are to be worn and not carried. */
  wornObjects?: string[];
  /** No verb asks for the objects: "Wellies by Friday, please". */
  isImplied?: boolean;
}

export interface RequestStatement extends StatementFields, Demand {
  /** The event that the request is for. */
  event: EventStatement | null;
  /** What its paragraph is about, for a request with no event or topic. */
  theme: string | null;
  isDateInherited: boolean;
  /** The entries of a list of kit under the request. */
  listEntries: string[];
}

export type Statement = EventStatement | RequestStatement;

/** The output of the subject stage. */
export interface LetterSubjects {
  statements: Statement[];
  audience: Audience | null;
}
