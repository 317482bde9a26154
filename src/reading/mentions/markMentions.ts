import { getTokenTags, type TokenTags } from '../vocabulary/tags';
import { parseAmount } from './parsers/parseAmount';
import { parseAudience, type AudienceNames } from './parsers/parseAudience';
import { parseDate } from './parsers/parseDate';
import { parseRepeat } from './parsers/parseRepeat';
import { parseTime } from './parsers/parseTime';
import { createToken, getToken, isAttached } from './tokens';
import type { Line, Match, MentionValue, Token } from './types';

export interface ParserOptions {
  names: AudienceNames;
  dollarCurrency: string;
  /** A heading has named the month, so a line may start with a bare day. */
  isUnderMonthHeading: boolean;
}

interface MentionMatch extends Match<MentionValue> {
  tags: TokenTags;
}

const TAGS_BY_MENTION_TYPE: Record<keyof MentionValue, TokenTags> = {
  date: getTokenTags('mention', 'date'),
  time: getTokenTags('mention', 'time'),
  amount: getTokenTags('mention', 'amount'),
  audience: getTokenTags('mention', 'audience'),
  repeat: getTokenTags('mention', 'repeat'),
};

function toMention<Type extends keyof MentionValue>(
  type: Type,
  match: Match<MentionValue[Type]> | null,
): MentionMatch | null {
  if (!match) {
    return null;
  }
  // Every field is present, so that engines give all values one shape.
  const value: MentionValue = {
    date: undefined,
    time: undefined,
    amount: undefined,
    audience: undefined,
    repeat: undefined,
  };
  value[type] = match.value;
  return { value, endIndex: match.endIndex, tags: TAGS_BY_MENTION_TYPE[type] };
}

/** Whether the number at `index` only counts something: "Issue 17". */
function isCounterValue(tokens: Token[], index: number): boolean {
  return (
    getToken(tokens, index - 1).tags.counter === true &&
    !isAttached(tokens, index + 1) &&
    !getToken(tokens, index + 1).tags.month
  );
}

function parseFromNumber(
  line: Line,
  index: number,
  options: ParserOptions,
): MentionMatch | null {
  const { tokens } = line;
  const allowsBareDay = options.isUnderMonthHeading && index === 0;
  return isCounterValue(tokens, index)
    ? null
    : toMention('audience', parseAudience(line, index, options.names)) ??
        toMention('date', parseDate(tokens, index, allowsBareDay)) ??
        toMention(
          'amount',
          parseAmount(tokens, index, options.dollarCurrency),
        ) ??
        toMention('time', parseTime(tokens, index));
}

function parseFromCalendarWord(line: Line, index: number): MentionMatch | null {
  const { tokens } = line;
  return (
    (tokens[index]!.tags.weekday &&
      toMention('repeat', parseRepeat(line, index))) ??
    toMention('date', parseDate(tokens, index, false)) ??
    toMention('time', parseTime(tokens, index))
  );
}

/** Returns the tokens of `line` with each mention collapsed into one token. */
export function markMentions(line: Line, options: ParserOptions): Token[] {
  const { tokens } = line;
  const { names, dollarCurrency } = options;
  const marked: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const { tags } = token;
    let match: MentionMatch | null = null;
    // Only the parsers whose mention can start with this token are tried.
    if (tags.number) {
      match = parseFromNumber(line, index, options);
    } else if (tags.currencyPrefix) {
      match = toMention('amount', parseAmount(tokens, index, dollarCurrency));
    } else if (tags.startsDate) {
      match = parseFromCalendarWord(line, index);
    }
    if (
      !match &&
      (tags.startsAudience ||
        ((token.isCapitalized || !tags.functionWord) &&
          names.audienceByKey.has(token.key)))
    ) {
      match = toMention('audience', parseAudience(line, index, names));
    }
    if (match) {
      index = match.endIndex - 1;
      const collapsed = createToken(
        token.start,
        tokens[index]!.end,
        '',
        match.tags,
      );
      collapsed.mention = match.value;
      marked.push(collapsed);
    } else {
      marked.push(token);
    }
  }
  return marked;
}
