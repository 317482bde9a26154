import { isContentWord } from '../../mentions/tokens';
import { hasDirective } from '../mood';
import { findClosest } from '../neighbours';
import type { RequestStatement, Statement } from '../types';
import { takeDeadline, takeEventDate } from './inheritance';

export function getMinorUnits(request: RequestStatement): number {
  return request.amountToken?.mention?.amount?.minorUnits ?? 0;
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
export function linkCharge(
  undated: RequestStatement,
  dated: RequestStatement[],
  absorbed: Set<Statement>,
): RequestStatement | null {
  const payments = dated.filter(other => other.kind === 'money');
  const datedCharges = payments.filter(payment => payment.amountToken);
  if (isRestated(undated, datedCharges)) {
    return null;
  }
  const awaitsAmount = datedCharges.length === 0 && payments.length > 0;
  if (!awaitsAmount && !isAskedFor(undated, datedCharges.length > 0)) {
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
  const deadline =
    payment ??
    findDeadline(
      other =>
        other.kind === 'form' &&
        (!clause.tags.ticketNoun ||
          clause.tags.charge === true ||
          other.action === 'book' ||
          other.action === 'order' ||
          /slip/i.test(other.objects[0] ?? '')),
    );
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
