import { getToken, hasKey, isContentWord } from '../../mentions/tokens';
import type { Clause } from '../../mentions/types';
import { hasDirective } from '../mood';
import { listBefore } from '../neighbors';
import type { Demand, Source } from '../types';
import { describeForm, findFormDemand, findWorkDemand } from './formDemand';
import { findKitDemand } from './kitDemand';
import { isListedWithKit } from './kitPhrases';
import { findMoneyDemand } from './moneyDemand';

const ANAPHORS = new Set([
  'it',
  'them',
  'these',
  'this',
  'they',
  'yours',
  'do so',
]);

/** Whether "donations" with no amount are goods, as at a harvest festival. */
function isDonationOfGoods({ tags, tokens }: Clause, money: Demand): boolean {
  return (
    !money.amountToken &&
    money.trigger.key.startsWith('donation') &&
    !tags.paymentMethod &&
    !tags.payVerb &&
    !hasKey(tokens, 'online')
  );
}

/** Chooses between reading an object as work to hand in and as kit to bring. */
function chooseWorkOrKit(
  { tags }: Clause,
  work: Demand | null,
  kit: Demand | null,
): Demand | null {
  if (
    kit &&
    /^(?:hand|turn|submit)/.test(kit.trigger.key) &&
    !work &&
    !tags.clothingNoun
  ) {
    return { ...kit, kind: 'other', action: 'handIn' };
  }
  return work &&
    (!kit || kit.isImplied || kit.objects.includes(work.objects[0]!))
    ? work
    : kit;
}

function findOwnDemands(clause: Clause, isDeadline: boolean): Demand[] {
  if (!clause.tags.requestCue && !isDeadline) {
    return [];
  }
  const form = findFormDemand(clause, isDeadline);
  const money = findMoneyDemand(clause, isDeadline);
  const kit = findKitDemand(clause, isDeadline);
  if (money && isDonationOfGoods(clause, money)) {
    return [kit ?? { ...money, kind: 'kit', action: 'bring' }];
  }
  // Beside a form or a payment, a kit noun is usually what is ordered or paid for.
  const isKitAsked =
    kit &&
    (!kit.isImplied || isListedWithKit(clause.tokens, money?.amountToken)) &&
    kit.action !== 'buy' &&
    (!kit.trigger.tags.deliverVerb || kit.action === 'wear') &&
    !(form && isDeadline && kit.trigger.tags.need);
  const demands =
    form || money
      ? [form, money, isKitAsked ? kit : null]
      : [chooseWorkOrKit(clause, findWorkDemand(clause, isDeadline), kit)];
  return demands.filter(demand => demand !== null);
}

/** Returns what "it" is in "return it by Friday", from an earlier clause. */
function findAntecedentDemand({
  clause,
  section,
  index,
}: Source): Demand | null {
  for (const earlier of listBefore(section.clauses, index)) {
    const [demand] = earlier.tags.formNoun
      ? [
          describeForm(
            earlier,
            !clause.tags.completeVerb || clause.tags.deliverVerb === true,
          ),
        ]
      : findOwnDemands(earlier, true);
    if (demand) {
      return { ...demand, amountToken: undefined };
    }
  }
  return null;
}

/** Returns everything that a clause asks for: at most one demand of each kind. */
export function findDemands(source: Source, isDeadline: boolean): Demand[] {
  const { clause } = source;
  const { tokens, dates } = clause;
  const demands = findOwnDemands(clause, isDeadline);
  const isUnnamedForm =
    demands.length === 1 &&
    demands[0]!.action === 'return' &&
    !demands[0]!.trigger.tags.formNoun;
  if (isUnnamedForm) {
    const named = findAntecedentDemand(source);
    return named?.kind === 'form'
      ? [{ ...named, trigger: demands[0]!.trigger }]
      : demands;
  }
  if (demands.length > 0 || dates.length === 0) {
    return demands;
  }
  const hasAnaphor = tokens.some(
    ({ key }, index) =>
      ANAPHORS.has(key) && !getToken(tokens, index + 1).tags.date,
  );
  const refersBack =
    hasAnaphor &&
    (clause.tags.need || hasDirective(clause, 'deliverVerb', 'bringVerb'));
  const isNews =
    clause.tags.past &&
    !clause.tags.nonPast &&
    !clause.tags.obligation &&
    !clause.tags.deadline;
  if (isNews || !(isDeadline || refersBack)) {
    return [];
  }
  const trigger = tokens[0]!;
  const antecedent =
    hasAnaphor || (!isContentWord(trigger) && clause.line.type !== 'tableRow')
      ? findAntecedentDemand(source)
      : null;
  if (antecedent) {
    return [{ ...antecedent, trigger }];
  }
  const isReturned = tokens.some(({ key }) => key.startsWith('return'));
  return [
    isReturned
      ? { kind: 'form', action: 'return', trigger, objects: [] }
      : { kind: 'other', action: 'meetDeadline', trigger, objects: [] },
  ];
}
