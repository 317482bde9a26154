import type { IsoDate } from '../../types/dates';
import type { LetterMentions } from '../mentions/types';
import type { Task } from '../tasks';
import { applyScheduleChanges } from './events/changes';
import { isSchoolDayType } from './events/events';
import { classifyTags } from './events/eventTypes';
import { addHolidays } from './events/holidays';
import { mergeReturnDates } from './events/returns';
import { linkDeadlines } from './links/linkDeadlines';
import { linkEvents } from './links/linkEvents';
import { removeRedundancies } from './links/redundancies';
import { hasDeadline } from './mood';
import { removeBoilerplate } from './outline/boilerplate';
import { buildOutline } from './outline/outline';
import { findStatements } from './statements';
import type { LetterSubjects, Outline, Statement } from './types';

/** Removes what was already over when the letter was written. A debt stays, undated. */
function removeNews(statements: Statement[], baseDate: IsoDate): Statement[] {
  const isOver = ({ date, schedule, kind, clause }: Statement) =>
    date &&
    !schedule &&
    (date.endDate ?? date.date) < baseDate &&
    (kind === 'event' || !hasDeadline(clause));
  const isDebt = ({ kind, clause }: Statement) =>
    kind === 'money' && clause.tags.nonPast && !clause.tags.past;
  return statements
    .filter(statement => !isOver(statement) || isDebt(statement))
    .map(statement =>
      isOver(statement) ? { ...statement, date: null } : statement,
    );
}

/** Removes the events whose date only starts or ends a repeat. */
function removeScheduleBounds(statements: Statement[]): Statement[] {
  const boundClauses = new Set(
    statements.flatMap(({ schedule }) => schedule?.boundClauses ?? []),
  );
  return statements.filter(
    ({ kind, schedule, clause }) =>
      kind !== 'event' || schedule || !boundClauses.has(clause),
  );
}

/** In a letter about one event, a section with no event of its own is about that one. */
function assignMainSubject(
  { sections, mainSubject, isNewsletter }: Outline,
  statements: Statement[],
): void {
  const subjectsWithEvents = new Set(
    statements
      .filter(
        statement =>
          statement.kind === 'event' &&
          statement.isClear &&
          !(
            isSchoolDayType(statement.type) &&
            statement.section.subject === mainSubject
          ),
      )
      .map(({ section }) => section.subject),
  );
  if (
    isNewsletter ||
    !subjectsWithEvents.has(mainSubject) ||
    !(classifyTags(mainSubject.tags) || subjectsWithEvents.size === 1)
  ) {
    return;
  }
  for (const section of sections) {
    if (
      !subjectsWithEvents.has(section.subject) &&
      !classifyTags(section.headingTags)
    ) {
      section.subject = mainSubject;
    }
  }
}

/** Finds the letter's events and requests, and completes each from its subject. */
export function* findSubjects({
  clauses,
  baseDate,
}: LetterMentions): Task<LetterSubjects> {
  const outline = yield* buildOutline(removeBoilerplate(clauses));
  const stated = applyScheduleChanges(
    yield* findStatements(outline, baseDate),
    baseDate,
  );
  yield;
  const current = mergeReturnDates(
    removeScheduleBounds(removeNews(stated, baseDate)),
  );
  assignMainSubject(outline, current);
  const linked = yield* linkDeadlines(yield* linkEvents(current));
  return {
    statements: addHolidays(removeRedundancies(linked)),
    audience: outline.audience,
  };
}
