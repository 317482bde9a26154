import { isTitleLike } from '../../mentions/lines';
import {
  collectTags,
  getToken,
  hasTag,
  isHyphen,
  isSeparator,
} from '../../mentions/tokens';
import type { Audience, Line, Token } from '../../mentions/types';
import type { Tags } from '../../vocabulary/tags';
import { findAudience } from '../audiences';
import { isEventWord } from '../events/eventWords';
import { isProse } from '../phrases';
import { findTopic, isLabelWord } from './topics';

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
const MAX_PLAIN_TITLE_INDEX = 10;
const LABEL_TERMINATORS = new Set([':', '-', '.', '!']);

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
    Boolean(next.tokens[0]!.tags.date || next.tokens[0]!.tags.amount);
  return (
    introducesNext &&
    (followsProse ||
      (index < MAX_PLAIN_TITLE_INDEX &&
        !hasTag(tokens, 'venueNoun') &&
        tokens.some(token => isEventWord(token) || token.tags.newsletter)))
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
