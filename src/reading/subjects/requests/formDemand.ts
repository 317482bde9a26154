import { findTagIndex, getToken, hasKey } from '../../mentions/tokens';
import type { Clause } from '../../mentions/types';
import type { Tag } from '../../vocabulary/tags';
import { findDirective, hasDirective } from '../mood';
import {
  addPairedModifier,
  getNounPhrase,
  getObjectPhrase,
  getPhraseIntroducer,
  renderPhrase,
} from '../phrases';
import type { Action, Demand } from '../types';
import { isKit } from './kitPhrases';

const ACTION_BY_VERB: [Tag, Action][] = [
  ['bookVerb', 'book'],
  ['orderVerb', 'order'],
  ['registerVerb', 'register'],
  ['applyVerb', 'apply'],
  ['replyVerb', 'reply'],
];
const ACTION_BY_NOUN: [Tag, Action][] = [
  ['bookingNoun', 'book'],
  ['orderNoun', 'order'],
];
const ONLINE =
  /^(?:online|portal|app|website|link|closes?|submit(?:ted)?|e ?consent)$/;
const CONTACT_VERB = /^(?:email|contact|phone|ring|call|text|message)$/;
const CONSENT = /^(?:e ?)?consent$|^permission$/;

/** Describes the form that `clause` names. `isReturned` tells paper from online. */
export function describeForm(
  { tokens, line }: Clause,
  isReturned: boolean,
): Demand {
  const nounIndex = findTagIndex(tokens, 'formNoun');
  const trigger = tokens[nounIndex]!;
  const phrase = getNounPhrase(tokens, nounIndex).filter(
    ({ tags }) => !tags.styleNoun && !tags.levelPrefix,
  );
  if (CONSENT.test(phrase[phrase.length - 1]!.key)) {
    const purpose = phrase
      .slice(0, -1)
      .filter(({ key }) => key !== 'parental' && key !== 'written');
    return {
      kind: 'form',
      action: 'consent',
      trigger,
      objects: purpose.length > 0 ? [renderPhrase(line, purpose)] : [],
    };
  }
  return {
    kind: 'form',
    action: isReturned ? 'return' : 'complete',
    trigger,
    objects: trigger.tags.slipPart
      ? []
      : [renderPhrase(line, addPairedModifier(tokens, phrase))],
  };
}

/** Returns the object of "sign and return Sam's planner", if it has one. */
function listReturnedObjects({ tokens, line }: Clause): string[] {
  const verbIndex = findTagIndex(tokens, 'deliverVerb');
  const ownerLength = getToken(tokens, verbIndex + 1).tags.audience ? 1 : 0;
  const object =
    verbIndex < 0 ? [] : getObjectPhrase(tokens, verbIndex + ownerLength);
  return object.length > 0 ? [renderPhrase(line, object)] : [];
}

/** Finds a request to sign, return, book, order, register, apply or reply. */
export function findFormDemand(
  clause: Clause,
  isDeadline: boolean,
): Demand | null {
  const { tokens, tags, line } = clause;
  if (
    tags.formNoun &&
    (isDeadline ||
      tags.need ||
      hasDirective(clause, 'deliverVerb', 'completeVerb', 'bringVerb'))
  ) {
    const isOnPaper = tokens.some(
      ({ key }) => key === 'back' || key === 'return' || key.includes('slip'),
    );
    return describeForm(
      clause,
      isOnPaper ||
        (!tokens.some(({ key, tags: { link } }) => link || ONLINE.test(key)) &&
          Boolean(tags.deliverVerb || !tags.completeVerb)),
    );
  }
  for (const [tag, action] of ACTION_BY_VERB) {
    const index = findDirective(clause, tag);
    if (index >= 0) {
      const object = getObjectPhrase(
        tokens,
        getToken(tokens, index + 1).key === 'for' ? index + 1 : index,
      );
      if (action === 'apply' && object.some(isKit)) {
        continue;
      }
      return {
        kind: 'form',
        action,
        trigger: tokens[index]!,
        objects: object.length > 0 ? [renderPhrase(line, object)] : [],
      };
    }
  }
  const signIndex = findDirective(clause, 'completeVerb');
  if (
    (tags.deliverVerb || isDeadline) &&
    !tags.workNoun &&
    (!tags.kitNoun ||
      (tags.deliverVerb && getToken(tokens, signIndex).key === 'sign')) &&
    /^(?:sign|signed|complete|fill)\b/.test(getToken(tokens, signIndex).key)
  ) {
    return {
      kind: 'form',
      action: 'return',
      trigger: tokens[signIndex]!,
      objects: listReturnedObjects(clause),
    };
  }
  for (const [tag, action] of ACTION_BY_NOUN) {
    if (
      tags[tag] &&
      !(tags.kitNoun && tags.deliverVerb) &&
      !getToken(tokens, findTagIndex(tokens, tag) - 1).tags.pronoun &&
      (isDeadline || (tags.obligation && hasKey(tokens, 'make', 'place')))
    ) {
      const index = findTagIndex(tokens, tag);
      const modifiers = getNounPhrase(tokens, index).filter(
        token => !token.tags[tag],
      );
      return {
        kind: 'form',
        action,
        trigger: tokens[index]!,
        objects: modifiers.length > 0 ? [renderPhrase(line, modifiers)] : [],
      };
    }
  }
  return isDeadline ? findContactDemand(clause) : null;
}

/** Finds "let Mrs Jones know" or "please email the office". */
function findContactDemand({ tokens, tags }: Clause): Demand | null {
  const trigger = tokens.find(({ key }, index) =>
    key === 'let'
      ? hasKey(tokens.slice(index), 'know')
      : CONTACT_VERB.test(key) && getToken(tokens, index - 1).key === 'please',
  );
  return trigger && !tags.kitNoun && !tags.workNoun
    ? { kind: 'form', action: 'reply', trigger, objects: [] }
    : null;
}

/** Finds homework or an entry to hand in. */
export function findWorkDemand(
  clause: Clause,
  isDeadline: boolean,
): Demand | null {
  const { tokens, tags, line } = clause;
  if (
    !tags.workNoun ||
    !(isDeadline || hasDirective(clause, 'deliverVerb', 'bringVerb'))
  ) {
    return null;
  }
  const index = findTagIndex(tokens, 'workNoun');
  const phrase = getNounPhrase(tokens, index);
  if (getPhraseIntroducer(tokens, phrase).key === 'for' && !tags.deadline) {
    return null;
  }
  return {
    kind: 'other',
    action: 'handIn',
    trigger: tokens[index]!,
    objects: [renderPhrase(line, phrase)],
  };
}
