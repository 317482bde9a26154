import { isTitleLike } from '../../mentions/lines';
import {
  collectTags,
  getToken,
  hasTag,
  isContentWord,
  isHyphen,
  isSeparator,
} from '../../mentions/tokens';
import type { Audience, Line, Token } from '../../mentions/types';
import type { Tags } from '../../vocabulary/lexicon';
import { findAudience } from '../audiences';
import { isEventWord } from '../events/eventNames';
import { takeWhile } from '../neighbours';
import {
  getNounPhrase,
  isProse,
  renderPhrase,
  splitSegments,
  trimPhrase,
} from '../phrases';

export interface Heading {
  line: Line;
  /** `null` if the heading names no subject, as "Cost" and "Year 4" do not. */
  topic: string | null;
  tags: Tags;
  audience: Audience | null;
  /** A label at the start of a paragraph, which governs only that paragraph. */
  isInline: boolean;
}

const MAX_LABEL_TOKEN_COUNT = 8;
const MAX_HEADING_TOKEN_COUNT = 30;
const LABEL_TERMINATORS = new Set([':', '-', '.', '!']);

function isLabelWord(token: Token): boolean {
  const {
    detailLabel,
    kitListLabel,
    subjectLabel,
    sentLabel,
    number,
    month,
    periodNoun,
  } = token.tags;
  return (
    !isContentWord(token) ||
    Boolean(
      detailLabel ||
        kitListLabel ||
        subjectLabel ||
        sentLabel ||
        number ||
        month ||
        periodNoun,
    )
  );
}

/** Whether `phrase` names a part of a letter, a person or a school, and no subject. */
function isGeneric(phrase: Token[]): boolean {
  const tags = collectTags(phrase);
  const namesEvent = tags.eventNoun || tags.outingNoun || tags.routineNoun;
  const namesSchool =
    phrase.length > 1 &&
    tags.schoolType &&
    !tags.noun &&
    !tags.closed &&
    !phrase[0]!.tags.schoolType;
  return Boolean(
    phrase.every(isLabelWord) ||
      tags.salutation ||
      tags.signOff ||
      tags.kitListLabel ||
      tags.bringVerb ||
      (!namesEvent &&
        (tags.newsletter ||
          tags.diaryHeading ||
          namesSchool ||
          (tags.organisation && !tags.noun))),
  );
}

/** Returns the subject of a heading's segment: "Picture Day" in "Picture Day is coming". */
function getSubjectPhrase(segment: Token[]): Token[] {
  const verbIndex = segment.findIndex(
    ({ tags }) => tags.auxiliary || tags.moved || tags.cancelled,
  );
  const subject = verbIndex > 0 ? segment.slice(0, verbIndex) : segment;
  const tags = collectTags(subject);
  const isChatter =
    isProse(subject) ||
    (!tags.noun &&
      (tags.honorific ||
        tags.subordinator ||
        subject[0]!.tags.preposition ||
        subject[0]!.tags.generalVerb ||
        subject[0]!.tags.idiom ||
        (tags.preposition && tags.determiner)));
  const eventIndex = segment.findIndex(isEventWord);
  const isAboutEvent =
    eventIndex >= 0 && (isChatter || eventIndex >= subject.length);
  const phrase = isAboutEvent
    ? getNounPhrase(segment, eventIndex)
    : trimPhrase(isChatter ? [] : subject);
  // "Camp information" and "Disco reminder" are about the camp and the disco.
  const suffix = takeWhile(
    [...phrase].reverse(),
    token =>
      token.tags.noticeNoun === true &&
      (!token.tags.formNoun || eventIndex >= 0),
  );
  return trimPhrase(phrase.slice(0, phrase.length - suffix.length));
}

/** Whether the token at `index` closes "(HPV)", which modifies the noun after it. */
function isAcronymBracket(tokens: Token[], index: number): boolean {
  return (
    tokens[index]!.key === ')' &&
    getToken(tokens, index - 1).tags.acronym === true
  );
}

/** Returns the words of a heading that name its subject. */
function findTopic(line: Line, tokens: Token[]): string | null {
  const phrases = splitSegments(
    tokens.filter((_, index) => !isAcronymBracket(tokens, index)),
  )
    .map(getSubjectPhrase)
    .filter(phrase => !isGeneric(phrase));
  const phrase =
    phrases.find(candidate =>
      candidate.some(token => isEventWord(token) || token.tags.periodNoun),
    ) ?? phrases[0];
  if (!phrase) {
    return null;
  }
  // In "Excursion: Science Museum", the other segment says which excursion.
  const qualifier =
    phrase.every(({ tags }) => tags.outingNoun || tags.plainModifier) &&
    phrases.find(other => other !== phrase);
  return qualifier
    ? `${renderPhrase(line, qualifier)} ${renderPhrase(
        line,
        phrase.slice(-1),
      ).toLowerCase()}`
    : renderPhrase(line, phrase);
}

function cannotBeInLabel({ tags }: Token): boolean {
  return Boolean(
    (tags.mention && !tags.audience) ||
      tags.abbreviation ||
      tags.past ||
      tags.instalmentNoun ||
      tags.permission ||
      tags.negator ||
      tags.codeLabel ||
      tags.adverb ||
      tags.deadline ||
      tags.deliverVerb ||
      tags.wearVerb,
  );
}

/** Returns the label of "Hoodies - these cost £8" or "Photos. Order online". */
function findInlineLabel({ tokens }: Line): Token[] | null {
  const endIndex = tokens
    .slice(0, MAX_LABEL_TOKEN_COUNT)
    .findIndex(
      ({ key }, index) =>
        LABEL_TERMINATORS.has(key) && !isHyphen(tokens, index),
    );
  if (endIndex <= 0 || endIndex === tokens.length - 1) {
    return null;
  }
  const label = tokens.slice(0, endIndex);
  const last = tokens[endIndex - 1]!;
  const endsInName = isSeparator(tokens[endIndex]!)
    ? !last.tags.preposition
    : last.tags.noun || last.key === ')';
  return endsInName && !isProse(label) && !label.some(cannotBeInLabel)
    ? label
    : null;
}

function isValue({ tags }: Token): boolean {
  return Boolean(tags.date || tags.time || tags.amount || tags.link);
}

/** Whether a short paragraph stands between prose and the lines that it introduces. */
function isPlainHeading(lines: Line[], index: number): boolean {
  const { tokens } = lines[index]!;
  const previous = lines[index - 1];
  const next = lines[index + 1];
  if (
    !next ||
    next.type === 'heading' ||
    isProse(tokens) ||
    hasTag(tokens, 'codeLabel')
  ) {
    return false;
  }
  const followsProse =
    !previous ||
    previous.type === 'listItem' ||
    previous.type === 'tableRow' ||
    !isTitleLike(previous);
  if (tokens.some(isValue)) {
    return Boolean(
      tokens[0]!.tags.date &&
        !tokens.every(isLabelWord) &&
        followsProse &&
        !isTitleLike(next),
    );
  }
  const introducesNext =
    !isTitleLike(next) ||
    next.type !== 'paragraph' ||
    next.tokens[0]!.tags.date === true;
  return (
    introducesNext &&
    (followsProse ||
      tokens.some(token => isEventWord(token) || token.tags.newsletter))
  );
}

function isHeadingLine(lines: Line[], index: number): boolean {
  const line = lines[index]!;
  const { tokens, type } = line;
  if (tokens.length > MAX_HEADING_TOKEN_COUNT || !isTitleLike(line)) {
    return false;
  }
  if (
    tokens.every(
      ({ tags }) =>
        tags.audience || tags.classWord || tags.conjunction || tags.punctuation,
    )
  ) {
    return true;
  }
  if (type !== 'heading') {
    return type === 'paragraph' && isPlainHeading(lines, index);
  }
  // A poster sets its date, time and price as large as its title.
  return (
    !tokens.some(isValue) ||
    tokens.some(
      token =>
        token.tags.weekly || !(isLabelWord(token) || token.tags.venueNoun),
    )
  );
}

/** Reads the line at `index` as a heading, or its first words as a label. */
export function readHeading(lines: Line[], index: number): Heading | null {
  const line = lines[index]!;
  const isSubjectField =
    getToken(line.tokens, 0).tags.subjectLabel &&
    getToken(line.tokens, 1).key === ':';
  const isInline = !isSubjectField && !isHeadingLine(lines, index);
  const tokens = isInline
    ? findInlineLabel(line)
    : line.tokens.slice(0, MAX_HEADING_TOKEN_COUNT);
  const topic = tokens && findTopic(line, tokens);
  return tokens && (topic || !isInline)
    ? {
        line,
        topic,
        tags: collectTags(tokens),
        audience: findAudience(tokens),
        isInline,
      }
    : null;
}
