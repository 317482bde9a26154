import { canOverlap } from '../audiences';
import { hasDeadline, hasDirective } from '../mood';
import { findClosest, listAfter, listBefore, measureProximity, SAME_LINE } from '../neighbours';
import type { RequestStatement, Statement } from '../types';
import { takeEventDate } from './linkEvents';

function isDated({ date, schedule }: RequestStatement): boolean {
  return date !== null || schedule !== null;
}

function getMinorUnits(request: RequestStatement): number {
  return request.amountToken?.mention?.amount?.minorUnits ?? 0;
}

function takeDeadline(
  request: RequestStatement,
  source: RequestStatement,
): RequestStatement {
  const { date, time, schedule } = source;
  return {
    ...request,
    date,
    time,
    schedule,
    audience: request.audience ?? source.audience,
    isDateInherited: true,
  };
}

/** Whether `charge` repeats a dated amount, or is the total of dated instalments. */
function isRestated(
  charge: RequestStatement,
  payments: RequestStatement[],
): boolean {
  const smaller = payments.filter(
    payment => getMinorUnits(payment) < getMinorUnits(charge),
  );
  const { total, instalmentNoun } = charge.clause.tags;
  return (
    payments.some(
      payment => getMinorUnits(payment) === getMinorUnits(charge),
    ) ||
    (!instalmentNoun &&
      smaller.some(
        ({ clause, schedule }) =>
          total || schedule || clause.tags.instalmentNoun || smaller.length > 1,
      ))
  );
}

/** Dates an amount. Returns `null` if other requests already cover it. */
function linkCharge(
  charge: RequestStatement,
  dated: RequestStatement[],
  absorbed: Set<Statement>,
): RequestStatement | null {
  const payments = dated.filter(other => other.kind === 'money');
  if (
    isRestated(
      charge,
      payments.filter(payment => payment.amountToken),
    )
  ) {
    return null;
  }
  const { tags } = charge.clause;
  const isPaidOnTheDay = tags.sameDay || hasDirective(charge.clause, 'bringVerb');
  const kit = findClosest(
    charge,
    dated.filter(other => other.kind === 'kit' && !other.schedule),
  );
  const isInReach = (other: RequestStatement) =>
    charge.section.subject.topic !== null ||
    !other.event ||
    !charge.event ||
    other.event === charge.event;
  const payment = findClosest(
    charge,
    payments.filter(other => !other.amountToken && isInReach(other)),
  );
  const deadline =
    payment ??
    findClosest(
      charge,
      dated.filter(other => other.kind === 'form' && isInReach(other)),
    );
  if (deadline && !(isPaidOnTheDay && (charge.event || kit))) {
    if (payment) {
      absorbed.add(payment);
    }
    return {
      ...takeDeadline(charge, deadline),
      objects:
        charge.objects.length > 0 || !payment
          ? charge.objects
          : payment.objects,
    };
  }
  if (charge.event && !charge.event.schedule) {
    return takeEventDate(charge, charge.event);
  }
  return kit ? takeDeadline(charge, kit) : charge;
}

function linkRequest(
  request: RequestStatement,
  neighbours: RequestStatement[],
  absorbed: Set<Statement>,
): RequestStatement | null {
  const dated = neighbours.filter(isDated);
  if (request.amountToken) {
    return linkCharge(request, dated, absorbed);
  }
  if (request.clause.tags.urgent) {
    return request;
  }
  if (request.kind === 'kit') { const kit = findClosest(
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
  const deadline = findClosest(
    request,
    dated.filter(
      other =>
        other.clause === request.clause ||
        (other.kind !== 'kit' && !other.schedule),
    ),
  );
  if (deadline) {
    return takeDeadline(request, deadline);
  }
  const { sameDay, bringVerb } = request.clause.tags;
  return request.event &&
    (sameDay ||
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
            measureProximity(statement, other) > 0 &&
            canOverlap(statement.audience, other.audience),
        );
      return linkRequest(statement, neighbours, absorbed) ?? [];
    })
    .filter(statement => !absorbed.has(statement));
}
