import { isTitleLike } from '../../mentions/lines';
import { getToken, hasKey } from '../../mentions/tokens';
import type { Line } from '../../mentions/types';
import { classifyTags } from '../events/eventTypes';
import { isProse } from '../phrases';
import type { Heading } from './headings';

/** What stands above the body of a letter. */
export interface Header {
  headings: Heading[];
  salutations: Line[];
  /** The heading that names the subject of a letter that has only one. */
  title: Heading | undefined;
  /** The heading that names a newsletter. */
  masthead: Heading | undefined;
  /** The number of headings in the body that name a subject or a diary. */
  topicCount: number;
  isNewsletter: boolean;
}

/** A letter with this many topics and no clear title is a newsletter. */
const NEWSLETTER_TOPIC_COUNT = 3;
/** With this many, only a trip's title makes it a letter about one thing. */
const MAX_SUBTOPIC_COUNT = 5;

const MIN_BODY_TOKEN_COUNT = 12;
const MAX_HEADER_LINE_COUNT = 30;
const MAX_MASTHEAD_INDEX = 4;

function isSalutation({ tokens }: Line): boolean {
  return getToken(tokens, 0).tags.salutation === true;
}

function isIssueLine(line: Line): boolean {
  return (
    isTitleLike(line) &&
    !isProse(line.tokens) &&
    hasKey(line.tokens, 'newsletter', 'bulletin')
  );
}

function isBody({ type, tokens }: Line): boolean {
  return (
    type !== 'heading' &&
    tokens.length >= MIN_BODY_TOKEN_COUNT &&
    isProse(tokens)
  );
}

function findTitle(
  headings: Heading[],
  salutation: Line | undefined,
): Heading | undefined {
  const candidates = headings.filter(heading => heading.topic);
  const belowSalutation = candidates.filter(
    ({ line }) => salutation && line.index > salutation.index,
  );
  const namesEvent = ({ tags }: Heading) => tags.eventNoun || tags.outingNoun;
  return (
    belowSalutation.find(namesEvent) ??
    candidates.find(namesEvent) ??
    belowSalutation[0] ??
    candidates.find(
      ({ tags, line }) =>
        tags.noun ||
        tags.placeNoun ||
        tags.audience ||
        tags.subjectLabel ||
        line.index + 1 === salutation?.index,
    )
  );
}

/** Reads the header. Under a covering email, it ends at the attachment's body. */
export function readHeader(lines: Line[], allHeadings: Heading[]): Header {
  const top = lines.slice(0, MAX_HEADER_LINE_COUNT);
  const salutations = top.filter(isSalutation);
  const salutation = salutations[salutations.length - 1];
  const bodyLine = top.find(
    line => line.index >= (salutation?.index ?? 0) && isBody(line),
  );
  const bodyIndex = bodyLine?.index ?? MAX_HEADER_LINE_COUNT;
  const blockHeadings = allHeadings.filter(heading => !heading.isInline);
  const headings = blockHeadings.filter(({ line }) => line.index < bodyIndex);
  const masthead = headings.find(
    ({ tags, topic }) => tags.newsletter && !(topic && classifyTags(tags)),
  );
  const title = findTitle(headings, salutation);
  const topicCount = blockHeadings.filter(
    ({ topic, tags, audience, line }) =>
      (topic ||
        tags.diaryHeading ||
        !(
          audience ||
          tags.detailLabel ||
          tags.kitListLabel ||
          tags.honorific ||
          tags.schoolType
        )) &&
      !tags.formNoun &&
      line.index > bodyIndex,
  ).length;
  const hasClearTitle =
    title &&
    (title.tags.outingNoun ||
      (topicCount < MAX_SUBTOPIC_COUNT &&
        (title.audience || !title.line.text.includes(','))));
  const isNewsletter =
    masthead !== undefined ||
    top.slice(0, MAX_MASTHEAD_INDEX).some(isIssueLine) ||
    (topicCount >= NEWSLETTER_TOPIC_COUNT && !hasClearTitle);
  return {
    headings,
    salutations,
    masthead,
    topicCount,
    isNewsletter,
    title: isNewsletter ? undefined : title,
  };
}
