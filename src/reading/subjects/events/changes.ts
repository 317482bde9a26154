import { intersects } from '../../mentions/stems';
import type { Clause } from '../../mentions/types';
import { getDateIntroducer } from '../mood';
import { listAfter, listBefore, measureProximity } from '../neighbours';
import { getObjectPhrase } from '../phrases';
import type { EventStatement, Statement } from '../types';
import { isEventWord } from './eventNames';
import { classifyTags } from './eventTypes';

function listSentenceClauses({
  section,
  clause,
  index,
}: EventStatement): Clause[] {
  return [
    clause,
    ...listBefore(section.clauses, index),
    ...listAfter(section.clauses, index),
  ].filter(other => other.sentence === clause.sentence);
}

/** Whether a clause says that an event is not on: "No swimming on 4 May". */
function isDenied({ tokens, tags }: Clause): boolean {
  return (
    !classifyTags(tags) &&
    !tags.earlyFinish &&
    !tags.termEnd &&
    !tags.periodNoun &&
    tokens.some(
      ({ key }, index) =>
        key === 'no' && getObjectPhrase(tokens, index).some(isEventWord),
    )
  );
}

/** Whether the date of `event` is one on which it will no longer happen. */
function isFormerDate(event: EventStatement): boolean {
  const { clause, date } = event;
  if (!date || event.type === 'closure' || clause.tags.condition) {
    return false;
  }
  const cue = clause.tokens.find(
    ({ tags, isNegated }) => (tags.moved || tags.cancelled) && !isNegated,
  );
  const introducer = getDateIntroducer(clause, date);
  if (!cue) {
    if (isDenied(clause)) {
      return true;
    }
    const isMarked = clause.tokens.some(
      ({ tags, key, start }) =>
        tags.formerly &&
        start < date.token.start &&
        (key === introducer.key || key.length > 4),
    );
    return (
      isMarked &&
      (introducer.tags.negator === true ||
        listSentenceClauses(event).some(
          ({ tags }) => tags.moved || tags.cancelled,
        ))
    );
  }
  const isNewDate =
    cue.tags.moved &&
    cue.start < date.token.start &&
    !introducer.tags.formerly &&
    (introducer === cue ||
      ['to', 'until', 'for', 'is', 'be', 'take place', 'held'].includes(
        introducer.key,
      ) ||
      cue.key.includes('now')) &&
    !clause.tokens.some(
      ({ key, start }) =>
        key === 'originally' && start > cue.start && start < date.token.start,
    );
  return !isNewDate;
}

/**
 * Marks the events that the letter moves or cancels. The former date of a moved
 * event is removed and recorded on the new one.
 */
export function applyScheduleChanges(statements: Statement[]): Statement[] {
  const events = statements.filter(statement => statement.kind === 'event');
  const formerEvents = new Set(events.filter(isFormerDate));
  const removed = new Set<Statement>();
  events.forEach((event, index) => {
    if (!formerEvents.has(event)) {
      if (event.clause.tags.moved && !event.clause.tags.condition) {
        event.change ??= { type: 'moved', previousDate: null };
      }
      return;
    }
    const previousDate = event.date!.date;
    const neighbours = [
      ...listAfter(events, index),
      ...listBefore(events, index),
    ].filter(
      other => !formerEvents.has(other) && measureProximity(event, other) > 0,
    );
    const successor = neighbours.find(
      other =>
        other.date?.date !== previousDate &&
        (other.clause.tags.moved ||
          (other.clause.sentence === event.clause.sentence &&
            !event.clause.tags.cancelled)),
    );
    neighbours
      .filter(
        other =>
          other.date?.date === previousDate &&
          (intersects(other.stems, event.stems) ||
            other.clause.line === other.section.heading),
      )
      .forEach(other => removed.add(other));
    if (successor) {
      successor.change = { type: 'moved', previousDate };
      successor.audience ??= event.audience;
      if (
        event.name &&
        !successor.clause.tags.eventNoun &&
        !successor.clause.tags.outingNoun
      ) {
        const { name, type, stems } = event;
        Object.assign(successor, { name, type, stems });
      }
      successor.isClear = successor.name !== null;
      removed.add(event);
    } else {
      event.change = { type: 'cancelled', previousDate };
    }
  });
  return statements.filter(statement => !removed.has(statement));
}
