import { getToken, hasKey } from '../../mentions/tokens';
import type { Clause } from '../../mentions/types';
import { isProse } from '../phrases';
import { isKit } from './kitPhrases';

const MIN_LIST_LENGTH = 3;

export function isDated({ dates, tags }: Clause): boolean {
  return Boolean(
    dates.length > 0 || tags.repeat || tags.sameDay || tags.urgent,
  );
}

/** Whether a clause is only the names of kit: "4 May: tins", "Full uniform". */
function isKitFragment(
  { tags, tokens, line, dates }: Clause,
  kitCount: number,
): boolean {
  const isFragment =
    !isProse(tokens) &&
    !tags.amount &&
    !tags.past &&
    !tags.generalVerb &&
    !hasKey(tokens, 'by');
  const namesEvent =
    tags.eventNoun ||
    tags.outingNoun ||
    tags.periodNoun ||
    tags.nonEvent ||
    tags.time;
  const isLabel = tags.detailLabel && kitCount === 1;
  const isInstruction =
    line.type !== 'heading' &&
    (tags.clothingNoun || kitCount >= MIN_LIST_LENGTH);
  return (
    isFragment && !namesEvent && !isLabel && (dates.length > 0 || isInstruction)
  );
}

/** Whether kit is asked for with no verb: "Wellies, please", "hats are welcome". */
export function impliesRequest(clause: Clause): boolean {
  const { tags, tokens } = clause;
  const first = tokens[0]!.tags;
  const kitCount = tokens.filter(isKit).length;
  const isField =
    first.detailLabel &&
    first.noun &&
    getToken(tokens, 1).key === ':' &&
    tokens.slice(1).some(isKit);
  const isVerblessRequest =
    tags.obligation &&
    !tags.generalVerb &&
    !first.negator &&
    (isDated(clause) || !tags.auxiliary || tags.possession);
  const isList =
    hasKey(tokens, ':') &&
    kitCount > MIN_LIST_LENGTH &&
    !tags.past &&
    !tags.amount;
  const isDressCode = tags.clothingNoun && tags.permission;
  return (
    isField ||
    isVerblessRequest ||
    isList ||
    isDressCode ||
    isKitFragment(clause, kitCount)
  );
}
