import { intersects } from '../../mentions/stems';
import { findTagIndex, getToken } from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import type { Tag } from '../../vocabulary/lexicon';
import { classifyTags } from '../events/eventTypes';
import { findDirective } from '../mood';
import { isProse, renderPhrase } from '../phrases';
import type { Action, Demand } from '../types';
import { findDirectObject, isClothing, listKitPhrases } from './kitPhrases';

interface KitVerb {
  tag: Tag;
  action: Action;
  /** When the verb asks for kit even if its object is not in the vocabulary. */
  takesAnyObject: (clause: Clause, verb: Token) => boolean;
}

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

function findKitVerb(clause: Clause, { tag }: KitVerb): number {
  const isSelfEvident = tag === 'need' || tag === 'kitListLabel';
  return isSelfEvident && clause.tags[tag]
    ? findTagIndex(clause.tokens, tag)
    : findDirective(clause, tag);
}

/** Whether kit is asked for with no verb: "Wellies by Friday", "hats are welcome". */
function impliesRequest(clause: Clause, isDeadline: boolean): boolean {
  const { tags, tokens, line } = clause;
  const isField =
    tokens[0]!.tags.detailLabel &&
    tokens[0]!.tags.noun &&
    getToken(tokens, 1).key === ':';
  const isPlea =
    tags.obligation &&
    !tags.generalVerb &&
    (isDated(clause) || !tags.auxiliary || tags.possession);
  const isDressCode =
    tags.clothingNoun &&
    (tags.permission ||
      (line.type !== 'heading' &&
        !isProse(tokens) &&
        !tags.amount &&
        !classifyTags(tags) &&
        !tags.past &&
        !tags.generalVerb &&
        !tags.periodNoun));
  return Boolean(isDeadline || isField || isPlea || isDressCode);
}

/** Finds a request to bring, wear or buy something. */
export function findKitDemand(
  clause: Clause,
  isDeadline: boolean,
): Demand | null {
  const { tokens, tags, line } = clause;
  const phrases =
    tags.kitNoun || tags.clothingNoun || tags.styleNoun
      ? listKitPhrases(tokens, Boolean(tags.wearVerb || tags.arriveInVerb))
      : [];
  const renderAll = (objects: Token[][]) =>
    objects.map(phrase => renderPhrase(line, phrase));
  for (const kitVerb of KIT_VERBS) {
    const index = findKitVerb(clause, kitVerb);
    if (index < 0) {
      continue;
    }
    const verb = tokens[index]!;
    const object = kitVerb.takesAnyObject(clause, verb)
      ? findDirectObject(tokens, index)
      : [];
    const following = phrases.filter(phrase => phrase[0]!.start > verb.start);
    const known =
      following.length > 0 || object.length > 0 ? following : phrases;
    const isKnown =
      object.length === 0 || known.some(phrase => intersects(phrase, object));
    const objects = isKnown ? known : [object, ...known];
    const hasObject =
      kitVerb.tag === 'arriveInVerb'
        ? following.some(phrase => phrase.some(isClothing))
        : objects.length > 0;
    if (hasObject || verb.key.includes('dress')) {
      return {
        kind: 'kit',
        action: kitVerb.action,
        trigger: verb,
        objects: renderAll(objects),
      };
    }
  }
  if (!phrases[0] || !impliesRequest(clause, isDeadline)) {
    return null;
  }
  const isWorn =
    !isDeadline && phrases.every(phrase => phrase.some(isClothing));
  return {
    kind: 'kit',
    action: isWorn ? 'wear' : 'bring',
    trigger: phrases[0][0]!,
    objects: renderAll(phrases),
    isImplied: true,
  };
}
