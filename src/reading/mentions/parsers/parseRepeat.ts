import type { Weekday } from '../../../types/dates';
import { getToken, isListConnector, skipKey } from '../tokens';
import type { Line, Match, Repeat, Token } from '../types';

const DAYS_IN_WEEK = 7;

/** Distinguishes "Fridays" from "Friday's", which have the same key. */
function isPluralWeekday(token: Token, text: string): boolean {
  return token.key.endsWith('days') && /y/i.test(text.charAt(token.end - 2));
}

/** Parses the weekdays of "every Monday and Friday", "Tuesdays" or "on a Friday". */
export function parseRepeat(
  { tokens, text }: Line,
  index: number,
): Match<Repeat> | null {
  const first = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  const isRepeat =
    previous.key === 'every' ||
    previous.key === 'each' ||
    previous.tags.fortnightly ||
    (previous.key === 'a' && getToken(tokens, index - 2).key === 'on') ||
    isPluralWeekday(first, text);
  if (!isRepeat) {
    return null;
  }
  const weekdays = new Set([first.value as Weekday]);
  let endIndex = index + 1;
  while (
    weekdays.size < DAYS_IN_WEEK &&
    isListConnector(getToken(tokens, endIndex))
  ) {
    const nextIndex = ['and', 'on', 'a', 'every'].reduce(
      (cursor, key) => skipKey(tokens, cursor, key),
      endIndex + 1,
    );
    const next = getToken(tokens, nextIndex);
    if (!next.tags.weekday) {
      break;
    }
    weekdays.add(next.value as Weekday);
    endIndex = nextIndex + 1;
  }
  const frequency = previous.tags.fortnightly ? 'fortnightly' : 'weekly';
  return { value: { frequency, weekdays: [...weekdays] }, endIndex };
}
