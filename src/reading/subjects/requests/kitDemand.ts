import { hasIntersection } from '../../mentions/stems';
import { findTagIndex } from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import type { Tag } from '../../vocabulary/tags';
import { findDirective, hasDeadline, isConditional } from '../mood';
import { getPhraseIntroducer, renderPhrase } from '../phrases';
import type { Action, Demand } from '../types';
import { impliesRequest, isDated } from './impliedKit';
import { findDirectObject, isClothing, listKitPhrases } from './kitPhrases';

interface KitVerb {
  tag: Tag;
  action: Action;
  /** When the verb asks for kit even if its object is not in the vocabulary. */
  takesAnyObject: (clause: Clause, verb: Token) => boolean;
}

const MAX_ALTERNATIVES_LENGTH = 28;
/** Is carried to school unless a verb says to wear it. */
const CARRIED_CLOTHING = /kits?$|^swim/;

function hasChildSubject({ tokens }: Clause, verb: Token): boolean {
  const subject = tokens.slice(0, tokens.indexOf(verb));
  return (
    !verb.key.endsWith('ed') &&
    subject.some(
      ({ tags, key }) =>
        tags.people || tags.audience || ['they', 'he', 'she'].includes(key),
    )
  );
}

const KIT_VERBS: KitVerb[] = [
  { tag: 'bringVerb', action: 'bring', takesAnyObject: () => true },
  { tag: 'need', action: 'bring', takesAnyObject: hasChildSubject },
  { tag: 'wearVerb', action: 'wear', takesAnyObject: () => true },
  { tag: 'arriveInVerb', action: 'wear', takesAnyObject: () => false },
  {
    tag: 'deliverVerb',
    action: 'bring',
    takesAnyObject: (clause, verb) =>
      verb.key === 'send in' || (verb.key.startsWith('sen') && isDated(clause)),
  },
  { tag: 'buyVerb', action: 'buy', takesAnyObject: isDated },
  { tag: 'donateVerb', action: 'bring', takesAnyObject: isDated },
  { tag: 'kitListLabel', action: 'bring', takesAnyObject: () => false },
];

function findKitVerb(clause: Clause, tag: Tag): number {
  if (!clause.tags[tag]) {
    return -1;
  }
  const index =
    tag === 'need' || tag === 'kitListLabel'
      ? findTagIndex(clause.tokens, tag)
      : findDirective(clause, tag);
  return isConditional(clause.tokens, index) ? -1 : index;
}

/** Renders kit, with alternatives as one object: "hat or cap". */
function renderObjects({ tokens, line }: Clause, phrases: Token[][]): string[] {
  const objects: string[] = [];
  for (const phrase of phrases) {
    const text = renderPhrase(line, phrase);
    const previous = objects[objects.length - 1];
    if (!previous || getPhraseIntroducer(tokens, phrase).key !== 'or') {
      objects.push(text);
    } else if (previous.length + text.length <= MAX_ALTERNATIVES_LENGTH) {
      objects[objects.length - 1] = `${previous} or ${text}`;
    }
  }
  return objects;
}

/** Returns the nearest verb of wearing or bringing before `phrase`. */
function findGoverningVerb(
  { tokens }: Clause,
  phrase: Token[],
): Token | undefined {
  return tokens
    .filter(
      ({ tags, start }) =>
        start < phrase[0]!.start &&
        (tags.wearVerb || tags.arriveInVerb || tags.bringVerb),
    )
    .at(-1);
}

function createKitDemand(
  clause: Clause,
  action: Action,
  trigger: Token,
  phrases: Token[][],
): Demand {
  const { wearVerb, arriveInVerb } = clause.tags;
  const isWorn = (phrase: Token[], index: number) => {
    const verb = findGoverningVerb(clause, phrase);
    const isFirstObject =
      index === 0 && (action === 'wear' || verb?.tags.wearVerb);
    return !verb?.tags.bringVerb && (isFirstObject || phrase.some(isClothing));
  };
  const worn =
    (action === 'wear' || wearVerb || arriveInVerb) && !hasDeadline(clause)
      ? phrases.filter(isWorn)
      : [];
  const wornObjects = renderObjects(clause, worn);
  const objects = [
    ...wornObjects,
    ...renderObjects(
      clause,
      phrases.filter(phrase => !worn.includes(phrase)),
    ),
  ];
  return { kind: 'kit', action, trigger, objects, wornObjects };
}

/** Returns the objects of the verb at `index`, among and beyond the known `phrases`. */
function listVerbObjects(
  clause: Clause,
  index: number,
  kitVerb: KitVerb,
  phrases: Token[][],
): Token[][] {
  const { tokens } = clause;
  const verb = tokens[index]!;
  // In "wear a hat and bring a drink", the objects start after the first verb.
  const { start } = tokens.find(
    token =>
      token === verb ||
      token.tags.wearVerb ||
      token.tags.arriveInVerb ||
      token.tags.need,
  )!;
  const before = phrases.filter(phrase => phrase[0]!.start <= start);
  const after = phrases.slice(before.length);
  if (kitVerb.tag === 'arriveInVerb') {
    return after.some(phrase => phrase.some(isClothing)) ? after : [];
  }
  const object = kitVerb.takesAnyObject(clause, verb)
    ? findDirectObject(tokens, index)
    : [];
  const isPassive =
    before.length > 0 &&
    (verb.key.startsWith('be ') || after.length + object.length === 0);
  if (isPassive) {
    return before;
  }
  const wearIndex = findTagIndex(tokens.slice(0, index), 'wearVerb');
  const costume = wearIndex < 0 ? [] : findDirectObject(tokens, wearIndex);
  return [costume, object]
    .filter(
      other =>
        other.length > 0 &&
        !after.some(phrase => hasIntersection(phrase, other)),
    )
    .concat(after);
}

/** Finds a request to bring, wear or buy something. */
export function findKitDemand(
  clause: Clause,
  isDeadline: boolean,
): Demand | null {
  const { tokens, tags } = clause;
  const phrases =
    tags.kitNoun || tags.clothingNoun || tags.styleNoun
      ? listKitPhrases(tokens, Boolean(tags.wearVerb || tags.arriveInVerb))
      : [];
  for (const kitVerb of KIT_VERBS) {
    const index = findKitVerb(clause, kitVerb.tag);
    if (index >= 0) {
      const verb = tokens[index]!;
      const objects = listVerbObjects(clause, index, kitVerb, phrases);
      if (objects.length > 0 || verb.key.includes('dress')) {
        return createKitDemand(clause, kitVerb.action, verb, objects);
      }
    }
  }
  if (!phrases[0] || !(isDeadline || impliesRequest(clause))) {
    return null;
  }
  const isWorn =
    !isDeadline &&
    phrases.every(
      phrase =>
        phrase.some(isClothing) && !CARRIED_CLOTHING.test(phrase.at(-1)!.key),
    );
  return {
    ...createKitDemand(
      clause,
      isWorn ? 'wear' : 'bring',
      phrases[0][0]!,
      phrases,
    ),
    isImplied: true,
  };
}
