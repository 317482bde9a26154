import { CELL_SEPARATOR, collectTags, getToken } from '../mentions/tokens';
import type { Clause, Token } from '../mentions/types';
import { findDirective, hasDirective } from './mood';
import {
  findPhraseStart,
  getNounPhrase,
  getObjectPhrase,
  renderPhrase,
} from './phrases';
import type { Demand } from './types';

const PHRASE_PUNCTUATION = new Set([',', '(', ')', CELL_SEPARATOR]);
const COPULAS = new Set(['is', 'are', 'cost', 'costs', 'costing', '(']);

/** Whether the amount at `index` is one that every family pays. */
function isCharge(tokens: Token[], index: number): boolean {
  const { isNegated, mention } = tokens[index]!;
  const following = tokens.slice(index + 1, index + 4);
  const endIndex = following.findIndex(
    token =>
      token.tags.punctuation || token.tags.conjunction || token.key === 'to',
  );
  const after = collectTags(
    endIndex < 0 ? following : following.slice(0, endIndex),
  );
  if (isNegated || !mention?.amount?.minorUnits || after.nonCharge) {
    return false;
  }
  // The nearest cue before the amount decides.
  for (let cursor = index - 1; cursor >= 0; cursor--) {
    const { tags, key } = tokens[cursor]!;
    if (tags.nonCharge && getToken(tokens, cursor - 1).key !== 'be') {
      return false;
    }
    if (
      tags.obligation ||
      tags.need ||
      tags.permission ||
      tags.bringVerb ||
      tags.deliverVerb ||
      key === 'pay' ||
      (COPULAS.has(key) && key !== '(')
    ) {
      return true;
    }
    if (tags.past) {
      return false;
    }
  }
  return true;
}

/** Returns the full rate among the amounts of a clause, and a part before a total. */
function chooseAmount({ tokens }: Clause): Token | undefined {
  const charges = tokens.filter(
    (token, index) => token.tags.amount && isCharge(tokens, index),
  );
  const isInstalment = (token: Token) => {
    const index = tokens.indexOf(token);
    return [-2, -1, 1].some(
      offset => getToken(tokens, index + offset).tags.instalmentNoun,
    );
  };
  return charges.find(isInstalment) ?? charges[0];
}

/** Returns what the money is or buys: "deposit", "dinner money", "hoodies". */
function findPurpose({ tokens }: Clause, trigger: Token): Token[] {
  const triggerIndex = tokens.indexOf(trigger);
  const isMoneyNoun = (token: Token) =>
    !token.isNegated && (token.tags.moneyNoun || token.tags.ticketNoun);
  const instalmentIndex = tokens.findIndex(token => token.tags.instalmentNoun);
  const nounIndex =
    instalmentIndex >= 0 ? instalmentIndex : tokens.findIndex(isMoneyNoun);
  const named = nounIndex >= 0 ? getNounPhrase(tokens, nounIndex) : [];
  const number = getToken(tokens, nounIndex + 1);
  if (
    instalmentIndex >= 0 ||
    named.length > 1 ||
    named[0]?.key.includes(' ') ||
    (named[0] && number.tags.number)
  ) {
    return number.tags.number ? [...named, number] : named;
  }
  const previous = getToken(tokens, triggerIndex - 1);
  if (COPULAS.has(previous.key) || PHRASE_PUNCTUATION.has(previous.key)) {
    const goods = tokens.slice(
      findPhraseStart(tokens, triggerIndex - 1),
      triggerIndex - 1,
    );
    if (
      goods.length > 0 &&
      !goods.some(({ tags }) => tags.charge || tags.total)
    ) {
      return goods;
    }
  }
  const object =
    getToken(tokens, triggerIndex + 1).key === 'for'
      ? getObjectPhrase(tokens, triggerIndex + 1)
      : [];
  return object.length > 0 && !['term', 'year'].includes(object[0]!.key)
    ? object
    : named;
}

function findTrigger(clause: Clause, isDeadline: boolean): Token | undefined {
  const { tokens, tags } = clause;
  const verb = tokens[findDirective(clause, 'payVerb')];
  if (verb && (isDeadline || tags.obligation || verb === tokens[0])) {
    return verb;
  }
  if (
    !(
      tags.moneyNoun ||
      tags.instalmentNoun ||
      tags.ticketNoun ||
      tags.paymentMethod
    )
  ) {
    return undefined;
  }
  const isAsked =
    isDeadline ||
    hasDirective(clause, 'deliverVerb', 'bringVerb', 'buyVerb') ||
    tokens.some(
      ({ key }) => key === 'gold coin' || (key === 'make' && tags.obligation),
    );
  const isOnlyCue = isDeadline && !tags.noun && !tags.completeVerb;
  return tokens.find(
    token =>
      isAsked &&
      !token.isNegated &&
      (token.tags.moneyNoun ||
        token.tags.instalmentNoun ||
        (token.tags.ticketNoun &&
          !tags.deliverVerb &&
          !tags.bringVerb &&
          !tags.bookVerb &&
          !tags.formNoun) ||
        (isOnlyCue && token.tags.paymentMethod)),
  );
}

/** Finds a charge, or a request to pay that states no amount. */
export function findMoneyDemand(
  clause: Clause,
  isDeadline: boolean,
): Demand | null {
  const amountToken = clause.tags.amount && chooseAmount(clause);
  const trigger =
    amountToken ??
    (clause.tags.amount && !isDeadline
      ? undefined
      : findTrigger(clause, isDeadline));
  if (!trigger) {
    return null;
  }
  const purpose = findPurpose(clause, trigger);
  return {
    kind: 'money',
    action: 'pay',
    trigger,
    amountToken,
    objects: purpose.length > 0 ? [renderPhrase(clause.line, purpose)] : [],
  };
}
