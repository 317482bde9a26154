import { mergeAudiences } from '../mentions/family';
import { getToken } from '../mentions/tokens';
import type { Audience, Clause, Line } from '../mentions/types';
import { canOverlap, findAudience } from './audiences';
import { readHeading, type Heading } from './headings';
import { isProse } from './phrases';
import type { Outline, Section, Subject } from './types';

/** A letter with this many topics is a newsletter, whatever it is called. */
const NEWSLETTER_TOPIC_COUNT = 6;
const MIN_BODY_TOKEN_COUNT = 12;
const MAX_HEADER_LINE_COUNT = 40;

function isSalutation(line: Line): boolean {
  return getToken(line.tokens, 0).tags.salutation === true;
}

/** Returns the lines above the first paragraph of the letter's body. */
function listHeaderLines(lines: Line[]): Line[] {
  const top = lines.slice(0, MAX_HEADER_LINE_COUNT);
  const salutationIndex = top.findIndex(isSalutation);
  const bodyIndex = top.findIndex(
    ({ type, tokens }, index) =>
      index >= salutationIndex &&
      type !== 'heading' &&
      tokens.length >= MIN_BODY_TOKEN_COUNT &&
      isProse(tokens),
  );
  return bodyIndex < 0 ? top : top.slice(0, bodyIndex);
}

/** Chooses the letter's title among the headings of its header. */
function findTitle(
  headings: Heading[],
  salutation: Line | undefined,
): Heading | undefined {
  const candidates = headings.filter(heading => heading.topic);
  return (
    candidates.find(({ tags }) => tags.eventNoun || tags.outingNoun) ??
    candidates.find(
      ({ line }) => salutation && line.index > salutation.index,
    ) ??
    candidates.find(
      ({ tags }) => tags.noun || tags.audience || tags.subjectLabel,
    )
  );
}

function findSalutationAudience({ tokens }: Line): Audience | null {
  const endIndex = tokens.findIndex(({ key }) => key === ',' || key === '!');
  return findAudience(endIndex < 0 ? tokens : tokens.slice(0, endIndex));
}

/** Returns the audience of a letter that mentions only one group or child. */
function findSoleAudience(clauses: Clause[]): Audience | null {
  const audiences = clauses
    .filter(({ tags }) => tags.audience && (!tags.past || tags.nonPast))
    .flatMap(clause => findAudience(clause.tokens) ?? []);
  const named = audiences.filter(audience => audience.childIds.length > 0);
  const [first = null] = audiences;
  if (named.length > 0) {
    return named[0]!;
  }
  return audiences.every(
    audience =>
      canOverlap(first, audience) &&
      String(audience.levels) === String(first?.levels),
  )
    ? mergeAudiences(audiences)
    : null;
}

function createSection(
  subject: Subject,
  heading: Heading | null,
  audience: Audience | null,
): Section {
  return {
    subject,
    heading: heading?.line ?? null,
    headingTags: heading?.tags ?? {},
    audience,
    clauses: [],
  };
}

/** Groups `clauses` into sections, and sections into subjects. */
export function buildOutline(clauses: Clause[]): Outline {
  const lines = [...new Set(clauses.map(clause => clause.line))];
  const headingByLine = new Map(
    lines.map((line, index) => [line, readHeading(line, lines[index + 1])]),
  );
  const listHeadings = (source: Line[]) =>
    source
      .flatMap(line => headingByLine.get(line) ?? [])
      .filter(heading => !heading.isInline);
  const headerHeadings = listHeadings(listHeaderLines(lines));
  const masthead = headerHeadings.find(
    ({ tags, topic }) => tags.newsletter && !(topic && tags.outingNoun),
  );
  const topicCount = listHeadings(lines).filter(
    heading => heading.topic && !headerHeadings.includes(heading),
  ).length;
  const isNewsletter =
    masthead !== undefined || topicCount >= NEWSLETTER_TOPIC_COUNT;
  const salutations = lines.filter(isSalutation);
  const title = isNewsletter
    ? undefined
    : findTitle(headerHeadings, salutations[0]);
  const mainSubject: Subject = {
    topic: title?.topic ?? null,
    tags: title?.tags ?? {},
  };

  let outerSection = createSection(mainSubject, null, null);
  let section = outerSection;
  const sections = [section];
  clauses.forEach((clause, index) => {
    const heading = headingByLine.get(clause.line);
    if (!heading) {
      section = outerSection;
    } else if (clause.line !== clauses[index - 1]?.line) {
      const { topic, tags, audience, isInline } = heading;
      const isDetail = !topic && !audience && !tags.diaryHeading;
      const isMain =
        !isNewsletter &&
        !tags.diaryHeading &&
        (!topic || topic === mainSubject.topic);
      const isSubheading = outerSection.heading === clauses[index - 1]?.line;
      const ownSubject =
        isDetail && tags.detailLabel ? outerSection.subject : { topic, tags };
      const inheritsAudience =
        isInline ||
        isSubheading ||
        (isDetail && isNewsletter && tags.detailLabel);
      section = createSection(
        isMain ? mainSubject : ownSubject,
        heading,
        audience ?? (inheritsAudience ? outerSection.audience : null),
      );
      sections.push(section);
      outerSection = isInline ? outerSection : section;
    }
    section.clauses.push(clause);
  });

  const headerAudiences = headerHeadings.filter(
    ({ audience, tags }) => audience && !tags.schoolType && !isNewsletter,
  );
  const audience =
    salutations.map(findSalutationAudience).find(Boolean) ??
    (title ?? masthead)?.audience ??
    (isNewsletter ? null : findSoleAudience(clauses)) ??
    (headerAudiences.length === 1 && headerAudiences[0]!.line.index === 0
      ? headerAudiences[0]!.audience
      : null);
  return { sections, audience, isNewsletter };
}
