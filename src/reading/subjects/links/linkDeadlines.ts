import { isContentWord } from '../../mentions/tokens';
import { canOverlap } from '../audiences';
import { nameEventInProse } from '../events/eventNames';
import { hasDeadline, hasDirective } from '../mood';
import {
  findClosest,
  listAfter,
  listBefore,
  measureProximity,
  SAME_LINE,
  SAME_SUBJECT,
} from '../neighbours';
import type { RequestStatement, Statement } from '../types';
import { takeEventDate } from './linkEvents';

function isDated({ date, schedule }: RequestStatement): boolean {
  return date !== null || schedule !== null;
}

export function getMinorUnits(request: RequestStatement): number {
  return request.amountToken?.mention?.amount?.minorUnits ?? 0;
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
    audience:
      request.audience ??
      (source.isDateInherited && !request.event ? null : source.audience),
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

/** Whether an amount with no date is asked of the family, and is not just a price. */
function isAskedFor(
  charge: RequestStatement,
  hasDatedCharge: boolean,
): boolean {
  const { clause, event } = charge;
  const { tags, tokens } = clause;
  const isRequested =
    tags.obligation ||
    tags.need ||
    hasDirective(clause, 'payVerb', 'bringVerb', 'deliverVerb', 'donateVerb');
  if (hasDatedCharge && charge.section.subject.topic) {
    return Boolean(isRequested || /deposit/i.test(charge.objects[0] ?? ''));
  }
  const isStatedCost =
    tags.charge ||
    tags.moneyNoun ||
    tags.instalmentNoun ||
    tags.ticketNoun ||
    tags.payVerb ||
    tags.total ||
    tags.deadline ||
    tags.nonPast;
  return Boolean(
    isRequested ||
      isStatedCost ||
      (!tags.rate && (event?.clause === clause || !tokens.some(isContentWord))),
  );
}

/** Dates an amount. Returns `null` if other requests already cover it. */
function linkCharge(
  undated: RequestStatement,
  dated: RequestStatement[],
  absorbed: Set<Statement>,
): RequestStatement | null {
  const payments = dated.filter(other => other.kind === 'money');
  const datedCharges = payments.filter(payment => payment.amountToken);
  if (isRestated(undated, datedCharges)) {
    return null;
  }
  if (!isAskedFor(undated, datedCharges.length > 0)) {
    return { ...undated, isClear: false };
  }
  const { clause, event, section } = undated;
  const findDeadline = (predicate: (other: RequestStatement) => boolean) =>
    findClosest(
      undated,
      dated.filter(
        other =>
          predicate(other) &&
          (section.subject.topic ||
            !other.event ||
            !event ||
            other.event === event),
      ),
    );
  const payment = findDeadline(
    other =>
      (other.kind === 'money' && !other.amountToken) ||
      other.action === 'meetDeadline',
  );
  const deadline = payment ?? findDeadline(other => other.kind === 'form');
  const kit = findDeadline(other => other.kind === 'kit' && !other.schedule);
  const isPaidOnTheDay =
    (clause.tags.sameDay || hasDirective(clause, 'bringVerb')) &&
    (event || kit);
  if (deadline && !isPaidOnTheDay) {
    const objects =
      undated.objects.length === 0 && payment
        ? payment.objects
        : undated.objects;
    if (payment) {
      absorbed.add(payment);
    }
    return { ...takeDeadline(undated, deadline), objects };
  }
  if (event) {
    const firstDate = event.schedule?.boundClauses[0]?.dates[0];
    const isPerSession =
      event.schedule && (clause.tags.rate || clause.tags.weekly);
    return {
      ...takeEventDate(undated, event),
      ...(isPerSession
        ? {}
        : { schedule: null, date: firstDate ?? event.date }),
    };
  }
  return kit ? takeDeadline(undated, kit) : undated;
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
