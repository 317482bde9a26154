import { mapInSlices, type Task } from '../../tasks';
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
} from '../neighbors';
import type { RequestStatement, Statement } from '../types';
import { compareDates, takeDeadline, takeEventDate } from './inheritance';
import { isLineItem, linkCharge } from './linkCharges';

function isDated({ date, schedule }: RequestStatement): boolean {
  return date !== null || schedule !== null;
}

/** An application for a school place has nothing to do with the requests around it. */
function isApplication({ action, trigger }: RequestStatement): boolean {
  return action === 'apply' || trigger.key.startsWith('application');
}

/** Under no topic, separate entries of a list are separate subjects. */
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

/** Joins "£40 is overdue" and "please pay as soon as possible" into one request. */
function linkDebt(
  request: RequestStatement,
  other: RequestStatement,
): RequestStatement | null {
  return request.amountToken
    ? null
    : { ...request, amountToken: other.amountToken, objects: other.objects };
}

function isSameDebt(
  request: RequestStatement,
  other: RequestStatement,
): boolean {
  const [charge, paymentRequest] = request.amountToken
    ? [request, other]
    : [other, request];
  return Boolean(
    charge.amountToken &&
      paymentRequest.kind === 'money' &&
      !paymentRequest.amountToken &&
      paymentRequest.clause.tags.urgent &&
      !isDated(other) &&
      measureProximity(request, other) >= SAME_LINE,
  );
}

/** Kit that is for no event is due with the kit or donation beside it. */
function linkKit(
  request: RequestStatement,
  dated: RequestStatement[],
): RequestStatement {
  const kit = findClosest(
    request,
    dated.filter(other => other.kind === 'kit' || !hasDeadline(other.clause)),
  );
  const hasSameSubject =
    kit &&
    !request.clause.tags.standing &&
    (measureProximity(request, kit) >= SAME_LINE ||
      request.section.subject.topic);
  return hasSameSubject ? takeDeadline(request, kit) : request;
}

/** Whether a request with no deadline is due on the day of its event. */
function isDueAtEvent({ clause, kind, trigger }: RequestStatement): boolean {
  const { sameDay, beforehand, bringVerb } = clause.tags;
  return Boolean(
    sameDay ||
      bringVerb ||
      (beforehand && nameEventInProse(clause)) ||
      (kind === 'money' && !trigger.tags.payVerb),
  );
}

/** Whether `other`, in another paragraph under no topic, names goods of its own. */
function hasOtherPurpose(
  request: RequestStatement,
  other: RequestStatement,
): boolean {
  return (
    !request.section.subject.topic &&
    measureProximity(request, other) < SAME_LINE &&
    other.theme !== null &&
    other.theme !== request.theme &&
    request.event !== null &&
    other.event !== request.event
  );
}

/** Dates a form, homework, or a request to pay that states no amount. */
function linkSubmission(
  request: RequestStatement,
  neighbors: RequestStatement[],
): RequestStatement | null {
  const restatement = neighbors.find(
    other =>
      other.kind === request.kind && (isDated(other) || other.amountToken),
  );
  if (restatement) {
    // "Complete the consent form" names what "the form closes on Friday" dates.
    if (request.objects[0]?.endsWith(restatement.objects[0] ?? '.')) {
      restatement.objects = request.objects;
    }
    return null;
  }
  // A form goes with the first of several payments.
  const deadlines = neighbors
    .filter(
      other =>
        isDated(other) &&
        (other.clause === request.clause ||
          (other.kind !== 'kit' &&
            !other.schedule &&
            !hasOtherPurpose(request, other))),
    )
    .sort(compareDates);
  const deadline = findClosest(request, deadlines);
  if (deadline) {
    return takeDeadline(request, deadline);
  }
  return request.event && isDueAtEvent(request)
    ? takeEventDate(request, request.event)
    : request;
}

/** Returns `null` if another request already covers `request`. */
function linkRequest(
  request: RequestStatement,
  neighbors: RequestStatement[],
  absorbed: Set<Statement>,
): RequestStatement | null {
  const debt = neighbors.find(other => isSameDebt(request, other));
  if (debt || request.clause.tags.urgent) {
    return debt ? linkDebt(request, debt) : request;
  }
  const dated = neighbors.filter(isDated);
  if (request.amountToken) {
    return isLineItem(request, neighbors)
      ? null
      : linkCharge(request, dated, absorbed);
  }
  return request.kind === 'kit'
    ? linkKit(request, dated)
    : linkSubmission(request, neighbors);
}

/**
 * Dates each undated request from the others of its subject: a cost takes the
 * deadline of "please pay by" or of the slip. Restatements are removed.
 */
export function* linkDeadlines(statements: Statement[]): Task<Statement[]> {
  const absorbed = new Set<Statement>();
  const linked = yield* mapInSlices(statements, (statement, index) => {
    if (statement.kind === 'event' || isDated(statement)) {
      return statement;
    }
    const neighbors = [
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
    return linkRequest(statement, neighbors, absorbed) ?? [];
  });
  return linked.flat().filter(statement => !absorbed.has(statement));
}
