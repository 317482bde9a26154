import {
  CELL_SEPARATOR,
  collectTags,
  findTagIndex,
  getToken,
} from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import type { Tag } from '../../vocabulary/tags';
import { isEventWord } from '../events/eventWords';
import { findDirective, hasDirective } from '../mood';
import {
  findPhraseStart,
  getNounPhrase,
  getObjectPhrase,
  renderPhrase,
} from '../phrases';
import type { Demand } from '../types';
import { isKit } from './kitPhrases';

const PHRASE_PUNCTUATION = new Set([',', '(', ')', CELL_SEPARATOR]);
const COPULAS = new Set(['is', 'are', 'cost', 'costs', 'costing']);
const REFUND = /^(?:refund|reimburse)/;
/** The number of tokens after an amount that can say it is not a charge. */
const CUE_WINDOW = 4;
const ESTIMATE_MARKERS = new Set(['from', 'about']);
const GENERIC_PAYMENT = /^(?:payments?|money|monies|charges?|contributions?)$/;

/** Whether the amount at `index` is one that every family pays. */
function isCharge(tokens: Token[], index: number): boolean {
  const { isNegated, mention } = tokens[index]!;
  const following = tokens.slice(index + 1, index + 1 + CUE_WINDOW);
  const endIndex = following.findIndex(
    token =>
      token.tags.punctuation ||
      token.tags.conjunction ||
      token.key === 'to' ||
      token.key === 'towards' ||
      token.key === 'for' ||
      token.tags.obligation,
  );
  const after = collectTags(
    endIndex < 0 ? following : following.slice(0, endIndex),
  );
  if (
    isNegated ||
    !mention?.amount?.minorUnits ||
    after.nonCharge ||
    ESTIMATE_MARKERS.has(getToken(tokens, index - 1).key)
  ) {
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
      (COPULAS.has(key) && !getToken(tokens, cursor - 1).tags.nonCharge)
    ) {
      return true;
    }
    if (tags.past) {
      return false;
    }
  }
  return true;
}

/** Chooses a part before a total, and a sum before a unit price. */
function chooseAmount({ tokens }: Clause): Token | undefined {
  const charges = tokens.filter(
    (token, index) => token.tags.amount && isCharge(tokens, index),
  );
  const hasNeighbour = (token: Token, offsets: number[], tag: Tag) =>
    offsets.some(
      offset => getToken(tokens, tokens.indexOf(token) + offset).tags[tag],
    );
  return (
    charges.find(token => hasNeighbour(token, [-2, -1, 1], 'instalmentNoun')) ??
    charges.find(
      token =>
        hasNeighbour(token, [2], 'payVerb') || hasNeighbour(token, [2], 'date'),
    ) ??
    charges.find(
      token =>
        !hasNeighbour(token, [1], 'rate') &&
        !['at', '@'].includes(getToken(tokens, tokens.indexOf(token) - 1).key),
    ) ??
    charges[0]
  );
}

/** Returns the name of a payment, if it says more than "payment": "dinner money". */
function findPaymentName(tokens: Token[]): Token[] {
  const instalmentIndex = findTagIndex(tokens, 'instalmentNoun');
  const index =
    instalmentIndex >= 0
      ? instalmentIndex
      : tokens.findIndex(
          ({ tags, isNegated }) =>
            !isNegated && (tags.moneyNoun || tags.ticketNoun),
        );
  if (index < 0) {
    return [];
  }
  const phrase = getNounPhrase(tokens, index);
  const next = getToken(tokens, index + 1);
  if (next.tags.number) {
    return [...phrase, next];
  }
  return phrase.length === 1 && GENERIC_PAYMENT.test(phrase[0]!.key)
    ? []
    : phrase;
}

/** Returns what is paid for: "hoodies cost £16", "£4 for a display board". */
function findGoods(tokens: Token[], triggerIndex: number): Token[] {
  const previous = getToken(tokens, triggerIndex - 1);
  const subject =
    COPULAS.has(previous.key) || PHRASE_PUNCTUATION.has(previous.key)
      ? tokens.slice(
          findPhraseStart(tokens, triggerIndex - 1),
          triggerIndex - 1,
        )
      : [];
  const purposeIndex = tokens.findIndex(
    ({ key }, index) => key === 'for' && index > triggerIndex,
  );
  const object =
    purposeIndex >= 0 && !getToken(tokens, purposeIndex - 2).tags.punctuation
      ? getObjectPhrase(tokens, purposeIndex)
      : [];
  const isGoods = (phrase: Token[]) =>
    phrase.length > 0 &&
    !phrase.some(
      ({ tags }) =>
        tags.charge ||
        tags.total ||
        tags.moneyNoun ||
        tags.levelPrefix ||
        tags.numberName ||
        tags.ordinalName ||
        tags.periodNoun,
    ) &&
    !phrase.every(({ tags }) => tags.detailLabel || tags.outingNoun);
  return (
    [
      subject,
      object.some(isKit) || object.some(isEventWord) ? object : [],
    ].find(isGoods) ?? []
  );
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
  if (!tags.payVerb && tokens.some(({ key }) => REFUND.test(key))) {
    return undefined;
  }
  const isOnlyCue =
    isDeadline && !tags.noun && !tags.completeVerb && !tags.pronoun;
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
  const name = findPaymentName(clause.tokens);
  const purpose =
    name.length > 0
      ? name
      : findGoods(clause.tokens, clause.tokens.indexOf(trigger));
  return {
    kind: 'money',
    action: 'pay',
    trigger,
    amountToken,
    objects: purpose.length > 0 ? [renderPhrase(clause.line, purpose)] : [],
  };
}
