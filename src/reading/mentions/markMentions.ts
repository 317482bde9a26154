import type { Tags } from '../vocabulary/lexicon';
import { isCurrencyPrefix, parseAmount } from './parsers/parseAmount';
import { parseAudience, type AudienceNames } from './parsers/parseAudience';
import { parseDate } from './parsers/parseDate';
import { parseRepeat } from './parsers/parseRepeat';
import { parseTime } from './parsers/parseTime';
import { getToken, isAttached, isOrdinalSuffix } from './tokens';
import type { Line, Match, MentionValue, Token } from './types';

export interface ParserOptions {
  names: AudienceNames;
  dollarCurrency: string;
  /** A heading has named the month, so a line may start with a bare day. */
  isUnderMonthHeading: boolean;
}

interface MentionMatch extends Match<MentionValue> {
  tags: Tags;
}

const TAGS_BY_MENTION_TYPE: Record<keyof MentionValue, Tags> = {
  date: { mention: true, date: true },
  time: { mention: true, time: true },
  amount: { mention: true, amount: true },
  audience: { mention: true, audience: true },
  repeat: { mention: true, repeat: true },
};

function toMention<Type extends keyof MentionValue>(
  type: Type,
  match: Match<MentionValue[Type]> | null,
): MentionMatch | null {
  return (
    match && {
      value: { [type]: match.value },
      endIndex: match.endIndex,
      tags: TAGS_BY_MENTION_TYPE[type],
    }
  );
}

/** Tries only the parsers whose mention can start with the token at `index`. */
function parseMention(
  line: Line,
  index: number,
  options: ParserOptions,
): MentionMatch | null {
  const { tokens } = line;
  const token = tokens[index]!;
  const { tags } = token;
  if (tags.number) {
    if (
      getToken(tokens, index - 1).tags.counter &&
      !isOrdinalSuffix(tokens, index + 1) &&
      !getToken(tokens, index + 1).tags.month &&
      !isAttached(tokens, index + 1)
    ) {
      return null;
    }
    const allowsBareDay = options.isUnderMonthHeading && index === 0;
    return (
      toMention('audience', parseAudience(line, index, options.names)) ??
      toMention('date', parseDate(tokens, index, allowsBareDay)) ??
      toMention('amount', parseAmount(tokens, index, options.dollarCurrency)) ??
      toMention('time', parseTime(tokens, index))
    );
  }
  const match = tags.startsDate
    ? (tags.weekday && toMention('repeat', parseRepeat(line, index))) ??
      toMention('date', parseDate(tokens, index, false)) ??
      toMention('time', parseTime(tokens, index))
    : null;
  if (match) {
    return match;
  }
  if (tags.startsAudience || options.names.audienceByKey.has(token.key)) {
    return toMention('audience', parseAudience(line, index, options.names));
  }
  return isCurrencyPrefix(token)
    ? toMention('amount', parseAmount(tokens, index, options.dollarCurrency))
    : null;
}

/** Returns the tokens of `line` with each mention collapsed into one token. */
export function markMentions(line: Line, options: ParserOptions): Token[] {
  const { tokens } = line;
  const marked: Token[] = [];
  let index = 0;
  while (index < tokens.length) {
    const token = tokens[index]!;
    const match = parseMention(line, index, options);
    marked.push(
      match
        ? {
            start: token.start,
            end: tokens[match.endIndex - 1]!.end,
            key: '',
            tags: match.tags,
            value: 0,
            isCapitalized: false,
            isNegated: false,
            mention: match.value,
          }
        : token,
    );
    index = match ? match.endIndex : index + 1;
  }
  return marked;
}
