import { getToken, isSeparator } from '../../mentions/tokens';
import { listAround, listBefore } from '../neighbors';
import { isProse, renderPhrase, splitSegments } from '../phrases';
import type { EventName, Section, Source } from '../types';
import { nameEventInProse } from './eventNames';
import { classifyTags } from './eventTypes';
import { nameEventByPosition } from './positionalNames';

const UNNAMED_OUTING =
  /^(?:(?:field|school|class) )?(?:trip|visit|excursion|tour)(?! to)\b/i;

/** Whether a section's heading names only a year or class. */
export function isUnderAudienceHeading({
  audience,
  headingTags,
}: Section): boolean {
  return audience !== null && !headingTags.noun;
}

/** Returns the event that an earlier clause names, for "It takes place on 4 May". */
function findEarlierName({ section, index, clause }: Source): EventName | null {
  for (const earlier of listBefore(section.clauses, index)) {
    const isNear =
      earlier.line === clause.line ||
      (earlier.dates.length === 0 &&
        (!isProse(clause.tokens) ||
          clause.line.index - earlier.line.index === 1));
    const name =
      isNear && earlier.line !== section.heading
        ? nameEventInProse(earlier)
        : null;
    if (name) {
      return name;
    }
  }
  return null;
}

/** Names an outing by a field beside its date: "Destination: City Museum". */
function findDestinationField({ section, index }: Source): EventName | null {
  const field = listAround(section.clauses, index).find(
    ({ tokens, tags }) =>
      tokens[0]!.tags.placeLabel &&
      isSeparator(getToken(tokens, 1)) &&
      !tags.venueNoun,
  );
  const place = field && splitSegments(field.tokens)[1];
  return place
    ? { text: renderPhrase(field.line, place), form: 'destination' }
    : null;
}

/** Names the event of a clause that gives it no name, from the clauses around it. */
function inferName(source: Source): EventName | null {
  const { clause, section } = source;
  const { topic, tags } = section.subject;
  const destination =
    !topic || UNNAMED_OUTING.test(topic) ? findDestinationField(source) : null;
  const isNamedByTopic =
    (classifyTags(tags) || tags.periodNoun) && !isUnderAudienceHeading(section);
  if (destination || isNamedByTopic) {
    return destination;
  }
  return (
    (topic ? null : nameEventByPosition(clause)) ?? findEarlierName(source)
  );
}

/** Resolves "it" or "the club" to the name that it refers to. */
export function resolveEventName(
  source: Source,
  stated: EventName | null,
): EventName | null {
  if (stated?.form !== 'generic') {
    return stated ?? inferName(source);
  }
  const earlier = findEarlierName(source);
  return earlier?.text.toLowerCase().endsWith(stated.text.toLowerCase())
    ? earlier
    : stated;
}
