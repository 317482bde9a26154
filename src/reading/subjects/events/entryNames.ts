import { isTitleLike } from '../../mentions/lines';
import {
  findTagIndex,
  getToken,
  isContentWord,
  isSeparator,
} from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import { isProse, renderPhrase, splitSegments, trimPhrase } from '../phrases';
import type { EventName } from '../types';
import { isEventWord, isNameWord } from './eventWords';

const MAX_ENTRY_NAME_TOKEN_COUNT = 8;

function isCalendarWord({ tags }: Token): boolean {
  return Boolean(
    tags.periodNoun ||
      tags.closureName ||
      tags.earlyFinish ||
      tags.termEnd ||
      tags.termStart,
  );
}

/** Whether a clause is a diary entry and not a sentence or a "Date:" field. */
export function isDiaryEntry({ tokens, line, dates, tags }: Clause): boolean {
  const dateIndex = dates[0]
    ? tokens.indexOf(dates[0].token)
    : findTagIndex(tokens, 'repeat');
  const previous = getToken(tokens, dateIndex - 1);
  const startsLine = tokens[0] === line.tokens[0];
  if (
    line.tokens[0]!.tags.detailLabel &&
    isSeparator(getToken(line.tokens, 1))
  ) {
    return false;
  }
  const isSetApart =
    isSeparator(previous) &&
    (isSeparator(getToken(tokens, dateIndex + 1)) ||
      (startsLine && dateIndex === 0));
  const isRunOn =
    line.type === 'paragraph' &&
    !isTitleLike(line) &&
    splitSegments(tokens).some(
      segment => segment.length > MAX_ENTRY_NAME_TOKEN_COUNT,
    );
  const isSentence =
    isProse(tokens) ||
    isRunOn ||
    (!startsLine &&
      line.type === 'paragraph' &&
      tokens[0]!.tags.functionWord) ||
    tags.permission ||
    (previous.tags.preposition &&
      (tags.generalVerb ||
        tags.start ||
        tags.people ||
        tags.determiner ||
        !startsLine));
  return isSetApart || !isSentence;
}

/** Names a diary entry: "Fri 21 May · Spring concert, 11am". */
export function nameEntry({ tokens, line }: Clause): EventName | null {
  const segments = splitSegments(tokens).filter(
    segment =>
      !isProse(segment) &&
      !segment[0]!.tags.negator &&
      !['in', 'at'].includes(segment[0]!.key) &&
      trimPhrase(segment).some(isNameWord),
  );
  const segment =
    segments.find(candidate =>
      candidate.some(
        token =>
          (isEventWord(token) && !token.tags.venueNoun) ||
          isCalendarWord(token),
      ),
    ) ?? segments[0];
  if (!segment) {
    return null;
  }
  const phrase = trimPhrase(segment);
  const head = phrase[phrase.length - 1]!.tags;
  const isPlace =
    head.placeNoun &&
    phrase.every(
      token =>
        isContentWord(token) && (token.tags.placeNoun || !isEventWord(token)),
    );
  if (phrase[0]!.tags.routineNoun && getToken(phrase, 1).tags.number) {
    return null;
  }
  const isDestination =
    segment[0]!.key === 'to' || (isPlace && !head.venueNoun);
  return isPlace && !isDestination && !head.routineNoun
    ? null
    : {
        text: renderPhrase(line, phrase),
        form: isDestination ? 'destination' : 'entry',
      };
}
