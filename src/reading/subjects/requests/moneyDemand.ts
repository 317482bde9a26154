import {
  CELL_SEPARATOR,
  findTagIndex,
  getToken,
  hasKey,
} from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import type { Tags } from '../../vocabulary/tags';
import { isEventWord } from '../events/eventWords';
import { findDirective, hasDirective } from '../mood';
import {
  findPhraseStart,
  getNounPhrase,
  getObjectPhrase,
  renderPhrase,
} from '../phrases';
import type { Demand } from '../types';
import { chooseCharge, COPULAS } from './charges';
import { isKit } from './kitPhrases';

const PHRASE_PUNCTUATION = new Set([',', '(', ')', CELL_SEPARATOR]);

const GENERIC_PAYMENT = /^(?:payments?|money|monies|charges?|contributions?)$/;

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
        tags.rate ||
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

/** Removes the second half of "return it by Friday or a charge will apply". */
function removeConsequence(tokens: Token[]): Token[] {
  const endIndex = tokens.findIndex(
    ({ key }, index) => key === 'or' && getToken(tokens, index - 1).tags.date,
  );
  return endIndex < 0 ? tokens : tokens.slice(0, endIndex);
}

/** Returns the word of a request to pay that states no amount. */
function findTrigger(clause: Clause, isDeadline: boolean): Token | undefined {
  const { tokens, tags } = clause;
  const verb = tags.payVerb && tokens[findDirective(clause, 'payVerb')];
  if (verb && (isDeadline || tags.obligation || verb === tokens[0])) {
    return verb;
  }
  const areTicketsBought =
    !tags.deliverVerb && !tags.bringVerb && !tags.bookVerb && !tags.formNoun;
  // In "ParentPay by Friday, please", the portal's name is the only verb.
  const isMethodAlone =
    isDeadline && !tags.noun && !tags.completeVerb && !tags.pronoun;
  const isCue = ({
    moneyNoun,
    instalmentNoun,
    ticketNoun,
    paymentMethod,
  }: Tags) =>
    moneyNoun ||
    instalmentNoun ||
    (ticketNoun && areTicketsBought) ||
    (paymentMethod && isMethodAlone);
  if (!isCue(tags) || (!tags.payVerb && tags.refund)) {
    return undefined;
  }
  const isAsked =
    isDeadline ||
    hasDirective(clause, 'deliverVerb', 'bringVerb', 'buyVerb') ||
    hasKey(tokens, 'gold coin') ||
    (tags.obligation && hasKey(tokens, 'make'));
  return isAsked
    ? removeConsequence(tokens).find(
        token => !token.isNegated && isCue(token.tags),
      )
    : undefined;
}

/** Finds a charge, or a request to pay that states no amount. */
export function findMoneyDemand(
  clause: Clause,
  isDeadline: boolean,
): Demand | null {
  const amountToken = clause.tags.amount && chooseCharge(clause);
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
