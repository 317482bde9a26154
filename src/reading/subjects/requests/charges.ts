import { getToken, hasKey, hasTag } from '../../mentions/tokens';
import type { Clause, Sentence, Token } from '../../mentions/types';
import type { Tag } from '../../vocabulary/tags';
import { takeWhile } from '../neighbors';

export const COPULAS = new Set(['is', 'are', 'cost', 'costs', 'costing']);
const ESTIMATE_MARKERS = new Set(['from', 'about']);
const PURPOSE_MARKERS = new Set(['to', 'towards', 'for']);
const UNIT_PRICE_MARKERS = new Set(['at', '@']);
/** The number of tokens after an amount that can say it is not a charge. */
const CUE_WINDOW = 4;

/** Whether the words after the amount at `index` deny a charge: "£4 in credit". */
function hasNonChargeCueAfter(tokens: Token[], index: number): boolean {
  const phrase = takeWhile(
    tokens.slice(index + 1, index + 1 + CUE_WINDOW),
    ({ tags, key }) =>
      !tags.punctuation &&
      !tags.conjunction &&
      !tags.obligation &&
      !PURPOSE_MARKERS.has(key),
  );
  const isToBeCollected = hasKey(phrase, 'be') && hasKey(phrase, 'collected');
  return hasTag(phrase, 'nonCharge') && !isToBeCollected;
}

/** Whether the nearest cue before the amount at `index` denies a charge: "we raised £86". */
function hasNonChargeCueBefore(tokens: Token[], index: number): boolean {
  for (let cursor = index - 1; cursor >= 0; cursor--) {
    const { tags, key } = tokens[cursor]!;
    const previous = getToken(tokens, cursor - 1);
    if (tags.nonCharge && previous.key !== 'be') {
      return true;
    }
    if (tags.priceChange) {
      return !hasTag(tokens, 'deadline');
    }
    const isRequest =
      tags.obligation ||
      tags.need ||
      tags.permission ||
      tags.bringVerb ||
      tags.deliverVerb ||
      key === 'pay';
    if (isRequest || (COPULAS.has(key) && !previous.tags.nonCharge)) {
      return false;
    }
    if (tags.past) {
      return true;
    }
  }
  return false;
}

export function isCharge(tokens: Token[], index: number): boolean {
  const { isNegated, mention } = tokens[index]!;
  return (
    Boolean(mention?.amount?.minorUnits) &&
    !isNegated &&
    !ESTIMATE_MARKERS.has(getToken(tokens, index - 1).key) &&
    !hasNonChargeCueAfter(tokens, index) &&
    !hasNonChargeCueBefore(tokens, index)
  );
}

/** Whether `amount` is the full price or the subsidy of "£16, subsidised by £5, so £11". */
function isSubsidized({ tokens, tags }: Sentence, amount: Token): boolean {
  if (!tags.subsidy || tags.concession || tags.condition) {
    return false;
  }
  const index = tokens.indexOf(amount);
  return (
    getToken(tokens, index - 1).key === 'by' ||
    tokens.some(
      (token, other) =>
        other > index &&
        token.tags.amount &&
        getToken(tokens, other - 1).key !== 'by' &&
        isCharge(tokens, other),
    )
  );
}

function isUnitPrice(tokens: Token[], index: number): boolean {
  return (
    getToken(tokens, index + 1).tags.rate ??
    UNIT_PRICE_MARKERS.has(getToken(tokens, index - 1).key)
  );
}

/** Whether `amountToken` is the £20 of "£2 a week, or £20 for the term". */
export function isLumpSum(
  { tokens, tags }: Clause,
  amountToken: Token | undefined,
): boolean {
  const unitPrices = tokens.filter(
    (token, index) => token.tags.amount && isUnitPrice(tokens, index),
  );
  return (
    amountToken !== undefined &&
    !unitPrices.includes(amountToken) &&
    (tags.total ?? unitPrices.length > 0)
  );
}

/** Returns the amount to pay: a part before a total, and a sum before a unit price. */
export function chooseCharge({ tokens, sentence }: Clause): Token | undefined {
  const indexes = [...tokens.keys()].filter(
    index => isCharge(tokens, index) && !isSubsidized(sentence, tokens[index]!),
  );
  const findBeside = (tag: Tag, offsets: number[]) =>
    indexes.find(index =>
      offsets.some(offset => getToken(tokens, index + offset).tags[tag]),
    );

  const chosenIndex =
    findBeside('instalmentNoun', [-2, -1, 1]) ?? // "deposit of £40"
    findBeside('payVerb', [2]) ?? // "£40 to pay"
    findBeside('date', [2]) ?? // "£40 by Friday"
    indexes.find(index => !isUnitPrice(tokens, index)) ??
    indexes[0];
  return chosenIndex === undefined ? undefined : tokens[chosenIndex];
}
