import { canOverlap } from '../audiences';
import { nameEventInProse } from '../events/eventNames';
import { hasDeadline } from '../mood';
import {
  findClosest,
  listAfter,
  listBefore,
  measureProximity,
  SAME_LINE,
  SAME_SUBJECT,
} from '../neighbours';
import type { RequestStatement, Statement } from '../types';
import { takeDeadline, takeEventDate } from './inheritance';
import { linkCharge } from './linkCharges';

function isDated({ date, schedule }: RequestStatement): boolean {
  return date !== null || schedule !== null;
}

/** An application for a school place has nothing to do with the requests around it. */
function isApplication({ action, trigger }: RequestStatement): boolean {
  return action === 'apply' || trigger.key.startsWith('application');
}

/** Under no topic, separate entries of a list are separate matters. */
function isInReach(
  request: RequestStatement,
  other: RequestStatement,
): boolean {
  const proximity = measureProximity(request, other);
  const areEntries =
    !request.section.subject.topic &&
    [request, other].every(({ clause }) => clause.line.type === 'listItem');
  return proximity >= (areEntries ? SAME_LINE : SAME_SUBJECT);
}

function linkRequest(
  request: RequestStatement,
  neighbours: RequestStatement[],
  absorbed: Set<Statement>,
): RequestStatement | null {
  const dated = neighbours.filter(isDated);
  const isSameDebt = (other: RequestStatement) =>
    other.kind === 'money' &&
    request.kind === 'money' &&
    !isDated(other) &&
    measureProximity(request, other) >= SAME_LINE;
  if (request.clause.tags.urgent) {
    const charge = neighbours.find(
      other => isSameDebt(other) && other.amountToken,
    );
    return charge && !request.amountToken
      ? { ...request, amountToken: charge.amountToken, objects: charge.objects }
      : request;
  }
  if (request.amountToken) {
    return neighbours.some(
      other =>
        isSameDebt(other) && other.clause.tags.urgent && !other.amountToken,
    )
      ? null
      : linkCharge(request, dated, absorbed);
  }
  if (request.kind === 'kit') {
    const kit = findClosest(
      request,
      dated.filter(other => other.kind === 'kit' || !hasDeadline(other.clause)),
    );
    return kit &&
      (measureProximity(request, kit) >= SAME_LINE ||
        request.section.subject.topic)
      ? takeDeadline(request, kit)
      : request;
  }
  const isRepeated = neighbours.some(
    other =>
      other.kind === request.kind && (isDated(other) || other.amountToken),
  );
  if (isRepeated) {
    return null;
  }
  const deadlines = dated.filter(
    other =>
      other.clause === request.clause ||
      (other.kind !== 'kit' && !other.schedule),
  );
  // A form goes with the first of several payments.
  const deadline = findClosest(
    request,
    deadlines.sort((first, second) =>
      (first.date?.date ?? '') < (second.date?.date ?? '') ? -1 : 1,
    ),
  );
  if (deadline) {
    return takeDeadline(request, deadline);
  }
  const { sameDay, beforehand, bringVerb } = request.clause.tags;
  return request.event &&
    (sameDay ||
      (beforehand && nameEventInProse(request.clause)) ||
      bringVerb ||
      (request.kind === 'money' && !request.trigger.tags.payVerb))
    ? takeEventDate(request, request.event)
    : request;
}

/**
 * Dates each undated request from the others of its subject: a cost takes the
 * deadline of "please pay by" or of the slip. Restatements are removed.
 */
export function linkDeadlines(statements: Statement[]): Statement[] {
  const absorbed = new Set<Statement>();
  return statements
    .flatMap((statement, index): Statement | Statement[] => {
      if (statement.kind === 'event' || isDated(statement)) {
        return statement;
      }
      const neighbours = [
        ...listAfter(statements, index),
        ...listBefore(statements, index),
      ]
        .filter(other => other.kind !== 'event')
        .filter(
          other =>
            isInReach(statement, other) &&
            isApplication(other) === isApplication(statement) &&
            canOverlap(statement.audience, other.audience),
        );
      return linkRequest(statement, neighbours, absorbed) ?? [];
    })
    .filter(statement => !absorbed.has(statement));
}
