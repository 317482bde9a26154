import { getToken, isContentWord } from '../../mentions/tokens';
import { hasDirective } from '../mood';
import { findClosest } from '../neighbors';
import { isLumpSum } from '../requests/charges';
import { isListedWithKit } from '../requests/kitPhrases';
import type { EventStatement, RequestStatement, Statement } from '../types';
import { takeDeadline, takeEventDate } from './inheritance';

export function getMinorUnits(request: RequestStatement): number {
  return request.amountToken?.mention?.amount?.minorUnits ?? 0;
}

function sumMinorUnits(charges: RequestStatement[]): number {
  return charges.reduce((sum, charge) => sum + getMinorUnits(charge), 0);
}

/** Whether `charge` is a line of a bill: "Ticket £10, coach £5, total £15". */
export function isLineItem(
  charge: RequestStatement,
  neighbors: RequestStatement[],
): boolean {
  const undated = [charge, ...neighbors].filter(
    other => other.amountToken && !other.date,
  );
  const total = undated.find(other => other.clause.tags.total);
  return (
    total !== undefined &&
    total !== charge &&
    !charge.clause.tags.instalmentNoun &&
    undated.length > 2 &&
    sumMinorUnits(undated) === 2 * getMinorUnits(total)
  );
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
    (smaller.length > 1 && sumMinorUnits(smaller) === getMinorUnits(charge)) ||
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
    (tags.need && !tags.permission) ||
    hasDirective(clause, 'payVerb', 'bringVerb', 'deliverVerb', 'donateVerb');
  if (hasDatedCharge) {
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
      (!tags.rate &&
        (event?.clause === clause ||
          (event && tokens[0]!.tags.amount) ||
          !tokens.some(isContentWord))),
  );
}

/** Whether `charge` is a rate, such as "£2 a day", that no payment repeats with. */
function isUnusedRate(
  { clause, amountToken, event }: RequestStatement,
  payments: RequestStatement[],
): boolean {
  const { tokens, tags } = clause;
  return Boolean(
    getToken(tokens, tokens.indexOf(amountToken!) + 1).tags.rate &&
      (!tags.obligation || payments.length > 0) &&
      !event?.schedule &&
      !payments.some(payment => payment.schedule),
  );
}

/** Whether `request` says when to pay, but not how much. */
function awaitsAmount({
  kind,
  action,
  amountToken,
}: RequestStatement): boolean {
  return (kind === 'money' && !amountToken) || action === 'meetDeadline';
}

/** Whether a charge is due with `form`. A ticket's price goes only with its booking. */
function isPaidWith(
  { clause }: RequestStatement,
  { kind, action, objects }: RequestStatement,
): boolean {
  const isTicketPrice = clause.tags.ticketNoun && !clause.tags.charge;
  const isBooking =
    action === 'book' || action === 'order' || /slip/i.test(objects[0] ?? '');
  return kind === 'form' && (!isTicketPrice || isBooking);
}

/** A course is paid for at its first session, unless the charge is for each one. */
function payAtEvent(
  charge: RequestStatement,
  event: EventStatement,
): RequestStatement {
  const { rate, weekly } = charge.clause.tags;
  const dated = takeEventDate(charge, event);
  const isPerSession =
    (rate ||
      weekly ||
      isListedWithKit(charge.clause.tokens, charge.amountToken)) &&
    !isLumpSum(charge.clause, charge.amountToken);
  return !event.schedule || isPerSession
    ? dated
    : {
        ...dated,
        schedule: null,
        date: event.schedule.boundClauses[0]?.dates[0] ?? event.date,
      };
}

/**
 * Dates an amount by the request to pay, else the form, else the event. Returns
 * `null` if other requests cover it. A request that it replaces is `absorbed`.
 */
export function linkCharge(
  charge: RequestStatement,
  dated: RequestStatement[],
  absorbed: Set<Statement>,
): RequestStatement | null {
  const { clause, event, section, objects } = charge;
  const payments = dated.filter(other => other.kind === 'money');
  const datedCharges = payments.filter(payment => payment.amountToken);
  if (isRestated(charge, datedCharges)) {
    return null;
  }
  const isOnlyAmount = datedCharges.length === 0 && payments.length > 0;
  const hasDatedCharge = datedCharges.some(
    other => section.subject.topic || (event && other.event === event),
  );
  if (
    isUnusedRate(charge, payments) ||
    (!isOnlyAmount && !isAskedFor(charge, hasDatedCharge))
  ) {
    return { ...charge, isClear: false };
  }
  const related = dated.filter(
    other =>
      section.subject.topic || !other.event || !event || other.event === event,
  );
  // In "It was due on 4 May. Please pay by Friday", the new date replaces the old.
  const deadlines = related.filter(awaitsAmount);
  const missed = deadlines.filter(
    other => other.clause.tags.formerly && other.clause.tags.past,
  );
  const payment =
    findClosest(
      charge,
      deadlines.filter(other => !missed.includes(other)),
    ) ?? findClosest(charge, missed);
  const form = findClosest(
    charge,
    related.filter(other => isPaidWith(charge, other)),
  );
  const kit = findClosest(
    charge,
    related.filter(other => other.kind === 'kit' && !other.schedule),
  );
  const isPaidOnTheDay =
    (clause.tags.sameDay || hasDirective(clause, 'bringVerb')) &&
    (event || kit);
  if (payment && !isPaidOnTheDay) {
    [payment, ...missed].forEach(other => absorbed.add(other));
    return {
      ...takeDeadline(charge, payment),
      objects: objects.length > 0 ? objects : payment.objects,
    };
  }
  if (form && !isPaidOnTheDay) {
    return takeDeadline(charge, form);
  }
  if (event) {
    return payAtEvent(charge, event);
  }
  return kit ? takeDeadline(charge, kit) : charge;
}
