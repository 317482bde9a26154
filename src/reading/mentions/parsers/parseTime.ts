import type { TimeOfDay } from '../../../types/dates';
import { getToken, isAttached, isRangeConnector, isSeparator } from '../tokens';
import type { Match, Token } from '../types';

interface ClockReading {
  hour: number;
  minute: number;
  separator: string | null;
  suffix: string | null;
}

const SUFFIXES = new Set(['am', 'pm', 'noon', 'midday', 'oclock', 'hrs']);
const TIME_PREPOSITIONS = new Set(['at', 'by', 'from', 'until', 'for', '@']);
/** With no "am" or "pm", an hour before this one is in the afternoon. */
const EARLIEST_MORNING_HOUR = 7;

function parseClock(
  tokens: Token[],
  index: number,
): Match<ClockReading> | null {
  const hour = getToken(tokens, index);
  if (!hour.tags.number || hour.key.length > 2 || hour.value > 23) {
    return null;
  }
  const separator = getToken(tokens, index + 1).key;
  const minute = getToken(tokens, index + 2);
  const hasMinute =
    (separator === ':' || separator === '.') &&
    isAttached(tokens, index + 2) &&
    minute.tags.number &&
    minute.key.length === 2 &&
    minute.value < 60;
  const suffixIndex = index + (hasMinute ? 3 : 1);
  const suffix = getToken(tokens, suffixIndex).key;
  const hasSuffix = SUFFIXES.has(suffix);
  return {
    value: {
      hour: hour.value,
      minute: hasMinute ? minute.value : 0,
      separator: hasMinute ? separator : null,
      suffix: hasSuffix ? suffix : null,
    },
    endIndex: suffixIndex + (hasSuffix ? 1 : 0),
  };
}

function getHourOfDay(clock: ClockReading, rangeEnd?: ClockReading): number {
  const { hour, suffix } = clock;
  if (hour >= 12 || suffix === 'am' || (!suffix && rangeEnd?.suffix === 'am')) {
    return hour;
  }
  const sharesPm = rangeEnd?.suffix === 'pm' && hour <= rangeEnd.hour % 12;
  const isPm = suffix === 'pm' || sharesPm || hour < EARLIEST_MORNING_HOUR;
  return isPm ? hour + 12 : hour;
}

/** Parses a time, or a range of times as its start: "9.20am", "10-2pm". */
export function parseTime(
  tokens: Token[],
  index: number,
): Match<TimeOfDay> | null {
  const { tags, key } = getToken(tokens, index);
  if (tags.noon || tags.midnight) {
    return { value: tags.noon ? '12:00' : '23:59', endIndex: index + 1 };
  }
  const start = parseClock(tokens, index);
  if (!start) {
    return null;
  }
  const previous = getToken(tokens, index - 1);
  const connector = getToken(tokens, start.endIndex);
  const candidateEnd =
    isRangeConnector(connector) ||
    (previous.key === 'between' && connector.key === 'and')
      ? parseClock(tokens, start.endIndex + 1)
      : null;
  const end =
    candidateEnd?.value.suffix || candidateEnd?.value.separator
      ? candidateEnd
      : null;
  const { separator, suffix, minute } = start.value;
  const isTime =
    suffix ||
    end?.value.suffix ||
    separator === ':' ||
    (end &&
      (TIME_PREPOSITIONS.has(previous.key) ||
        previous.tags.namedLevel ||
        previous.tags.month ||
        previous.tags.noun)) ||
    (separator &&
      (end ||
        TIME_PREPOSITIONS.has(previous.key) ||
        previous.tags.month ||
        isSeparator(previous)));
  if (!isTime) {
    return null;
  }
  const hour =
    key.startsWith('0') && suffix !== 'pm'
      ? start.value.hour
      : getHourOfDay(start.value, end?.value);
  return {
    value: [hour, minute].map(part => `${part}`.padStart(2, '0')).join(':'),
    endIndex: (end ?? start).endIndex,
  };
}
