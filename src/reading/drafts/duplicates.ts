import { hasIntersection, listStems } from '../mentions/stems';
import { hasKey } from '../mentions/tokens';
import { canOverlap } from '../subjects/audiences';
import { isSchoolDayType } from '../subjects/events/events';
import { getMinorUnits } from '../subjects/links/linkCharges';
import { hasDeadline } from '../subjects/mood';
import { listBefore, measureProximity, SAME_LINE } from '../subjects/neighbors';
import type { EventStatement, RequestStatement } from '../subjects/types';
import type { Task } from '../tasks';
import type { Candidate } from './candidates';
import { sharesStem } from './wording';

const END_OF_DAY_TYPES = new Set(['earlyFinish', 'termEnd']);

const MAX_GROUP_SIZE = 12;

function isSameEvent(first: EventStatement, second: EventStatement): boolean {
  const isRelated = measureProximity(first, second) > 0;
  if (first.time !== second.time && second.clause.tags.sameDay) {
    return false;
  }
  if (!first.isClear || !second.isClear) {
    return isRelated || hasIntersection(first.stems, second.stems);
  }
  if (isSchoolDayType(first.type) || isSchoolDayType(second.type)) {
    return (
      first.type === second.type ||
      (END_OF_DAY_TYPES.has(first.type) && END_OF_DAY_TYPES.has(second.type))
    );
  }
  const { topic } = first.section.subject;
  const hasOtherTime = second.time && first.time !== second.time;
  const isRestated =
    topic &&
    (isRelated
      ? first.name?.form !== 'entry' && !hasOtherTime
      : hasIntersection(listStems(topic), second.stems));
  return Boolean(
    (first.type === 'outing' && second.type === 'outing') ||
      hasIntersection(first.stems, second.stems) ||
      isRestated ||
      (first.time && first.time === second.time),
  );
}

function isSameRequest(
  first: RequestStatement,
  second: RequestStatement,
): boolean {
  const proximity = measureProximity(first, second);
  if (first.amountToken && second.amountToken) {
    return (
      getMinorUnits(first) === getMinorUnits(second) ||
      (proximity > 0 && (first.isDateInherited || second.isDateInherited))
    );
  }
  const isSeparateRequest =
    first.kind === 'kit' &&
    proximity < SAME_LINE &&
    hasDeadline(first.clause) !== hasDeadline(second.clause) &&
    first.event !== null &&
    first.date !== second.date;
  const describeRequest = ({ objects, event, section }: RequestStatement) =>
    (isSeparateRequest
      ? objects
      : [...objects, event?.name?.text, section.subject.topic]
    ).join(' ');
  return (
    (proximity > 0 && !isSeparateRequest) ||
    first.objects.length + second.objects.length === 0 ||
    sharesStem(describeRequest(first), describeRequest(second))
  );
}

function isDuplicate(first: Candidate, second: Candidate): boolean {
  const [left, right] = [first.statement, second.statement];
  const hasSameChildren = String(first.childIds) === String(second.childIds);
  if (
    !canOverlap(left.audience, right.audience) ||
    (left.audience && right.audience && !hasSameChildren)
  ) {
    return false;
  }
  return left.kind === 'event'
    ? right.kind === 'event' && isSameEvent(left, right)
    : right.kind !== 'event' && isSameRequest(left, right);
}

/** Groups the candidates that have one kind, date and subject, in reading order. */
export function* groupDuplicates(candidates: Candidate[]): Task<Candidate[][]> {
  const groups: Candidate[][] = [];
  const groupsByKey = new Map<string, Candidate[][]>();
  for (const candidate of candidates) {
    const key = `${candidate.statement.kind} ${candidate.dueDate}`;
    const peers = groupsByKey.get(key) ?? [];
    const group = listBefore(peers, peers.length).find(
      members =>
        members.some(member => isDuplicate(member, candidate)) &&
        members.every(member =>
          canOverlap(member.statement.audience, candidate.statement.audience),
        ),
    );
    if (!group) {
      const created = [candidate];
      groups.push(created);
      peers.push(created);
      groupsByKey.set(key, peers);
    } else if (group.length < MAX_GROUP_SIZE) {
      group.push(candidate);
    }
    yield;
  }
  return groups;
}

/** Ranks a statement as the one that represents its group. */
function rankCandidate({ statement, recurrence }: Candidate): number {
  const { total, concession, condition, obligation } = statement.clause.tags;
  const amountRank =
    statement.kind === 'money' && statement.amountToken
      ? 4 +
        (statement.isDateInherited ? 0 : 2) +
        (obligation ? 1 : 0) -
        (total || concession || condition ? 2 : 0)
      : 0;
  return (statement.isClear ? 16 : 0) + (recurrence ? 8 : 0) + amountRank;
}

/** Merges a group into its best member, completed from the others. */
export function mergeGroup(group: Candidate[]): Candidate {
  if (group.length === 1) {
    return group[0]!;
  }
  const best = group.reduce((leader, member) =>
    rankCandidate(member) > rankCandidate(leader) ? member : leader,
  );
  const statements = [best, ...group].map(member => member.statement);
  const statement = {
    ...best.statement,
    time: statements.find(({ time }) => time)?.time ?? null,
    change: statements.find(({ change }) => change)?.change ?? null,
    date:
      statements.find(({ date }) => date?.endDate)?.date ?? best.statement.date,
  };
  if (statement.kind === 'kit') {
    const requests = statements.filter(other => other.kind !== 'event');
    const list = requests.find(other => other.action === 'pack');
    const stated = requests.filter(other => !other.isImplied);
    const leading = list
      ? [
          list,
          ...stated.filter(other =>
            hasKey(other.clause.tokens, 'below', 'following'),
          ),
        ]
      : stated.length > 0
      ? stated
      : requests;
    statement.action = leading[0]!.action;
    statement.objects = leading
      .flatMap(other => other.objects)
      .filter(
        (object, index, objects) =>
          !objects.slice(0, index).some(earlier => earlier.includes(object)),
      );
    statement.wornObjects = leading.flatMap(other => other.wornObjects ?? []);
  }
  const { childIds } =
    [best, ...group].find(
      member =>
        member.statement.audience &&
        (member === best || statement.kind === 'event'),
    ) ?? best;
  return { ...best, statement, childIds };
}
