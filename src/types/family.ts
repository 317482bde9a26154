import type { DateRange, IsoDateTime } from './dates';

export interface School {
  id: string;
  name: string;
}

export interface HolidayInput extends DateRange {
  schoolId: string;
  name: string;
}

export interface Holiday extends HolidayInput {
  id: string;
}

interface ChildFields {
  name: string;
  yearGroup: string | null;
  className: string | null;
  /** Formatted `#RRGGBB`. */
  colour: string;
}

export interface ChildInput extends ChildFields {
  /** Matched to a school case-insensitively; an unknown name creates one. */
  schoolName: string | null;
}

export interface Child extends ChildFields {
  id: string;
  schoolId: string | null;
  sortOrder: number;
  createdAt: IsoDateTime;
}

export interface Adult {
  id: string;
  name: string;
  isSelf: boolean;
  createdAt: IsoDateTime;
}
