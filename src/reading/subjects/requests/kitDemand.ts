import { intersects } from '../../mentions/stems';
import { findTagIndex, getToken } from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import type { Tag } from '../../vocabulary/tags';
import { findDirective, hasDeadline, isConditional } from '../mood';
import { getPhraseIntroducer, isProse, renderPhrase } from '../phrases';
import type { Action, Demand } from '../types';
import {
  findDirectObject,
  isClothing,
  isKit,
  listKitPhrases,
} from './kitPhrases';

interface KitVerb {
  tag: Tag;
  action: Action;
  /** When the verb asks for kit even if its object is not in the vocabulary. */
  takesAnyObject: (clause: Clause, verb: Token) => boolean;
}

const MAX_ALTERNATIVES_LENGTH = 28;
const MIN_LIST_LENGTH = 4;

function isDated({ dates, tags }: Clause): boolean {
  return Boolean(
    dates.length > 0 || tags.repeat || tags.sameDay || tags.urgent,
  );
}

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

function createKitDemand(
  clause: Clause,
  action: Action,
  trigger: Token,
  phrases: Token[][],
): Demand {
  const { wearVerb, arriveInVerb } = clause.tags;
  const isWorn = (phrase: Token[], index: number) =>
    phrase.some(isClothing) || (action === 'wear' && index === 0);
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

/** Whether kit is asked for with no verb: "Wellies by Friday", "hats are welcome". */
function impliesRequest(clause: Clause, isDeadline: boolean): boolean {
  const { tags, tokens, line } = clause;
  const first = tokens[0]!;
  const isField =
    first.tags.detailLabel &&
    first.tags.noun &&
    getToken(tokens, 1).key === ':' &&
    tokens.slice(1).some(isKit);
  const isPlea =
    tags.obligation &&
    !tags.generalVerb &&
    !first.tags.negator &&
    (isDated(clause) || !tags.auxiliary || tags.possession);
  const isList =
    tokens.some(({ key }) => key === ':') &&
    tokens.filter(isKit).length >= MIN_LIST_LENGTH &&
    !tags.past &&
    !tags.amount;
  if (
    isDeadline ||
    isField ||
    isPlea ||
    isList ||
    (tags.clothingNoun && tags.permission)
  ) {
    return true;
  }
  const isFragment =
    !isProse(tokens) &&
    !tags.amount &&
    !tags.past &&
    !tags.generalVerb &&
    !tokens.some(({ key }) => key === 'by');
  const namesEvent =
    tags.eventNoun ||
    tags.outingNoun ||
    tags.periodNoun ||
    tags.nonEvent ||
    tags.time ||
    (tags.detailLabel && tokens.filter(isKit).length === 1);
  return Boolean(
    isFragment &&
      !namesEvent &&
      (clause.dates.length > 0 ||
        (line.type !== 'heading' &&
          (tags.clothingNoun || tokens.filter(isKit).length > 2))),
  );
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
  for (const { tag, action, takesAnyObject } of KIT_VERBS) {
    const index = findKitVerb(clause, tag);
    if (index < 0) {
      continue;
    }
    const verb = tokens[index]!;
    const object = takesAnyObject(clause, verb)
      ? findDirectObject(tokens, index)
      : [];
    const firstVerb = tokens.find(
      token =>
        token === verb ||
        token.tags.wearVerb ||
        token.tags.arriveInVerb ||
        token.tags.need,
    )!;
    const following = phrases.filter(
      phrase => phrase[0]!.start > firstVerb.start,
    );
    const isPassive =
      verb.key.startsWith('be ') && phrases.length > following.length;
    const known = isPassive
      ? phrases.filter(phrase => !following.includes(phrase))
      : following.length > 0 || object.length > 0
      ? following
      : phrases;
    const isKnown =
      object.length === 0 || known.some(phrase => intersects(phrase, object));
    const objects = isKnown ? known : [object, ...known];
    const hasObject =
      tag === 'arriveInVerb'
        ? following.some(phrase => phrase.some(isClothing))
        : objects.length > 0;
    if (hasObject || verb.key.includes('dress')) {
      return createKitDemand(clause, action, verb, objects);
    }
  }
  if (!phrases[0] || !impliesRequest(clause, isDeadline)) {
    return null;
  }
  const isWorn =
    !isDeadline && phrases.every(phrase => phrase.some(isClothing));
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
