import type { IsoDate } from '../../types/dates';
import type { Draft, TextRange } from '../../types/drafts';
import type { LetterMentions } from '../mentions/types';
import type { LetterSubjects, Statement } from '../subjects/types';
import { mapInSlices, type Task } from '../tasks';
import { listCandidates } from './candidates';
import { createChildMatcher } from './children';
import { assessCandidate } from './confidence';
import { groupDuplicates, mergeGroup } from './duplicates';
import { createEventTitle } from './eventTitles';
import { createNotes, getSentenceText } from './notes';
import { generateRequestTitles } from './requestTitles';
import { getSubjectName } from './subjectNames';
import { fitTitle, MAX_DRAFT_TITLE_LENGTH } from './wording';

/** Returns the ranges of a statement's sentence that gave its date, amount and audience. */
function listHighlights(statement: Statement): TextRange[] {
  const { clause, date } = statement;
  const amountToken = statement.kind === 'event' ? null : statement.amountToken;
  const offset = clause.sentence.start;
  return clause.sentence.tokens
    .filter(
      token =>
        token.mention &&
        (token === date?.token ||
          token === amountToken ||
          ((token.tags.audience || token.tags.repeat) &&
            clause.tokens.includes(token))),
    )
    .map(({ start, end }) => ({ start: start - offset, end: end - offset }));
}

/** Turns statements into drafts: one for each kind, date and subject. */
export function* createDrafts(
  mentions: LetterMentions,
  subjects: LetterSubjects,
  today: IsoDate,
): Task<Draft[]> {
  const matchChildren = createChildMatcher(mentions, subjects.audience);
  const candidates = yield* mapInSlices(subjects.statements, statement =>
    listCandidates(statement, matchChildren(statement.audience), today),
  );
  const groups = yield* groupDuplicates(candidates.flat());
  return yield* mapInSlices(groups, group => {
    const candidate = mergeGroup(group);
    const { id, statement, childIds, dueDate, recurrence } = candidate;
    const { confidence, warnings } = assessCandidate(
      candidate,
      today,
      mentions.children.length > 0,
    );
    const isEvent = statement.kind === 'event';
    const subject = getSubjectName(statement);
    const sourceLine = getSentenceText(statement.clause);
    const notes = createNotes(group.map(member => member.statement));
    return {
      id,
      title: fitTitle(
        isEvent
          ? [createEventTitle(statement)]
          : generateRequestTitles(statement, subject),
      ),
      kind: statement.kind,
      subject,
      childIds,
      dueDate,
      endDate: isEvent && !recurrence ? statement.date?.endDate ?? null : null,
      dueTime: statement.time,
      amount: isEvent ? null : statement.amountToken?.mention?.amount ?? null,
      recurrence,
      // A sentence as short as a title adds nothing to it.
      notes:
        notes === sourceLine && notes.length <= MAX_DRAFT_TITLE_LENGTH
          ? null
          : notes,
      confidence,
      sourceLine,
      highlights: listHighlights(statement),
      warnings,
      isSchoolClosure:
        isEvent &&
        (statement.type === 'closure' || statement.type === 'holiday'),
      scheduleChange: statement.change,
    };
  });
}
