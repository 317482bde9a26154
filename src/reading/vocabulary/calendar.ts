/** The spellings of each month, January first. */
export const MONTH_NAMES = [
  'january, jan',
  'february, feb, febuary',
  'march, mar',
  'april, apr',
  'may',
  'june, jun',
  'july, jul',
  'august, aug',
  'september, sept, sep',
  'october, oct',
  'november, nov',
  'december, dec',
];

/** The spellings of each weekday, Monday first. */
export const WEEKDAY_NAMES = [
  'monday, mon, mondays',
  'tuesday, tue, tues, tuesdays',
  'wednesday, wed, weds, wednesdays',
  'thursday, thu, thur, thurs, thursdays',
  'friday, fri, fridays',
  'saturday, sat, saturdays',
  'sunday, sun, sundays',
];

/** One to twelve. */
export const NUMBER_NAMES =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Phrases that state or qualify a date, a time or a repeat. */
export const CALENDAR = {
  today: `today, tonight, this evening, this afternoon, end of today`,
  tomorrow: `tomorrow, tomorrows, tmrw, tmw, tomoz`,
  thisWeek: `this week, this weeks`,
  nextWeek: `next week, next weeks, week ahead, the coming week`,
  endOfWeek: `end of the week, end of this week, end of week`,
  endOfNextWeek: `end of next week`,
  endOfMonth: `end of the month, end of this month`,
  endOf: `end of`,
  weekPrefix: `w/c, w/b, wc, wb, week commencing, week beginning, week starting,
    week of, wk beginning, wk commencing, wk of`,
  noon: `noon, midday`,
  midnight: `midnight`,
  weekly: `every week, each week, weekly, once a week, each lesson, every lesson,
    each session, every session`,
  fortnightly: `every other, every second, alternate, alternating, fortnightly,
    every fortnight, every two weeks, every other week, biweekly`,
  monthly: `of each month, of every month, each month, every month, monthly`,
  /** Makes a date in its clause a deadline. */
  deadline: `due, due date, deadline, closing date, no later than,
    not later than, at the latest, cut off, last day to, last day for,
    last date, final date, payable, overdue, was due, were due, hand in day,
    hand in date, off sale, open until, any time up to, any time until, due in,
    due back`,
  start: `start, starts, starting, begin, begins, beginning, commence, commences,
    commencing, first lesson, first session, with effect from`,
  finish: `end, ends, ending, finish, finishes, finishing, last lesson,
    last session, final lesson, final session, last one, last is`,
  /** Refers to the date of an event that is stated elsewhere. */
  sameDay: `on the day, that day, on this day, that morning, that afternoon,
    on the morning, on the night, on the door, at the door, at the gate,
    on these days, on those days, both days, for the trip, for the day,
    same afternoon, same morning, same evening, that evening, that night`,
  /** Makes the date of an event the deadline of a request. */
  beforehand: `before, prior to, in advance of, ahead of, in time for`,
  urgent: `asap, as soon as possible, as soon as you can, immediately,
    urgently, straight away, right away, earliest convenience,
    when you get a chance, when you get a moment,
    when you can`,
  /** Advice that always applies. */
  standing: `every day, each day, daily, everyday, at all times, always,
    all weathers, as usual, policy`,
  moved: `moved, moving to, moves to, postponed, postpone, rescheduled,
    reschedule, rearranged, rearrange, brought forward, put back, pushed back,
    new date, change of date, date change, changed to, changed from, will now,
    is now on, revised date, switched, extended, from now on`,
  /** An event keeps its date and changes its time. */
  retimed: `now starts, now begins, now start at, new time, new start time,
    change of time, time change, is now at`,
  cancelled: `cancelled, canceled, cancel, cancelling, canceling, called off,
    not go ahead, not be going ahead, not going ahead, no longer take place,
    no longer going ahead, not be running, not running, not take place,
    not be taking place, cant go ahead, cannot go ahead, unable to go ahead,
    wont go ahead, no longer be, not be held, not happening, not be happening`,
  /** Introduces the date that an event had before it moved. */
  formerly: `originally, previously, was to, were to, was due, was going to,
    instead of, rather than, not, was, from, planned for, scheduled for,
    planned to, scheduled to, booked for`,
};
