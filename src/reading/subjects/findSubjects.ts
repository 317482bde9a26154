import type { IsoDate } from '../../types/dates';
import type { LetterMentions } from '../mentions/types';
import { removeBoilerplate } from './boilerplate';
import { applyScheduleChanges } from './changes';
import { linkDeadlines } from './linkDeadlines';
import { linkEvents } from './linkEvents';
import { hasDeadline } from './mood';
import { buildOutline } from './outline';
import { findStatements } from './statements';
import type { LetterSubjects, Statement } from './types';

/** Whether a statement was already over when the letter was written. */
function isNews(statement: Statement, baseDate: IsoDate): boolean {
  const { date, schedule, kind, clause } = statement;
  return (
    date !== null &&
    !schedule &&
    (date.endDate ?? date.date) < baseDate &&
    (kind === 'event' || !hasDeadline(clause))
  );
}

/** Finds the letter's events and requests, and completes each from its subject. */
export function findSubjects({
  clauses,
  lines,
  baseDate,
}: LetterMentions): LetterSubjects {
  const outline = buildOutline(removeBoilerplate(clauses));
  const stated = applyScheduleChanges(findStatements(outline, lines));
  const boundClauses = new Set(
    stated.flatMap(({ schedule }) => schedule?.boundClauses ?? []),
  );
  const current = stated.filter(
    statement =>
      !isNews(statement, baseDate) &&
      !(
        statement.kind === 'event' &&
        !statement.schedule &&
        boundClauses.has(statement.clause)
      ),
  );
  return {
    statements: linkDeadlines(linkEvents(current)),
    audience: outline.audience,
  };
}
