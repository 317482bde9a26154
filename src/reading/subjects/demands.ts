import type { Clause } from '../mentions/types';
import { describeForm, findFormDemand, findWorkDemand } from './formDemand';
import { findKitDemand } from './kitDemand';
import { findMoneyDemand } from './moneyDemand';
import { hasDirective } from './mood';
import { listBefore } from './neighbours';
import type { Demand, Source } from './types';

/** Whether "donations" with no amount are goods, as at a harvest festival. */
function isDonationOfGoods({ clause }: Source, money: Demand): boolean {
  const { tokens } = clause;
  return (
    !money.amountToken &&
    money.trigger.key.startsWith('donation') &&
    !clause.tags.paymentMethod &&
    !clause.tags.payVerb &&
    !tokens.some(({ key }) => key === 'online')
  );
}

function findOwnDemands(source: Source, isDeadline: boolean): Demand[] {
  const { clause } = source;
  const form = findFormDemand(clause, isDeadline);
  let money = findMoneyDemand(clause, isDeadline);
  let kit = findKitDemand(clause, isDeadline);
  if (money && isDonationOfGoods(source, money)) {
    kit ??= { ...money, kind: 'kit', action: 'bring' };
    money = null;
  }
  const work = form || money ? null : findWorkDemand(clause, isDeadline);
  // With a form or a payment, a kit noun is usually what is ordered or paid for.
  const isKitAsked =
    kit &&
    (kit.trigger.tags.bringVerb ||
      kit.action === 'wear' ||
      kit.trigger.tags.need) &&
    !kit.isImplied;
  const isWorkFirst =
    work && (!kit || kit.isImplied || kit.objects.includes(work.objects[0]!));
  return [
    form,
    money,
    isWorkFirst ? work : (form || money) && !isKitAsked ? null : kit,
  ].filter(demand => demand !== null);
}

/** Returns what "it" is in "return it by Friday", from an earlier clause. */
function findAntecedentDemand({
  clause,
  section,
  index,
}: Source): Demand | null {
  const isReturned = clause.tags.deliverVerb === true;
  const findIn = (earlier: Clause) =>
    earlier.tags.formNoun
      ? describeForm(earlier, isReturned)
      : findFormDemand(earlier, true) ??
        findMoneyDemand(earlier, true) ??
        findWorkDemand(earlier, true) ??
        findKitDemand(earlier, true);
  for (const earlier of listBefore(section.clauses, index)) {
    const demand = findIn(earlier);
    if (demand) {
      return demand.kind === 'money'
        ? { ...demand, amountToken: undefined }
        : demand;
    }
  }
  return null;
}

/** Returns everything that a clause asks for: at most one demand of each kind. */
export function findDemands(source: Source, isDeadline: boolean): Demand[] {
  const { clause } = source;
  const demands = findOwnDemands(source, isDeadline);
  const refersBack =
    clause.dates.length > 0 &&
    clause.tokens.some(
      ({ key }) => key === 'it' || key === 'them' || key === 'these',
    ) &&
    hasDirective(clause, 'deliverVerb', 'bringVerb');
  if (demands.length > 0 || !(isDeadline || refersBack)) {
    return demands;
  }
  const trigger = clause.tokens[0]!;
  const antecedent = findAntecedentDemand(source);
  return [
    antecedent
      ? { ...antecedent, trigger }
      : { kind: 'other', action: 'meetDeadline', trigger, objects: [] },
  ];
}
