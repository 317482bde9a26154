import type { Audience, Clause, Line, Token } from '../../mentions/types';
import { mapInSlices, type Task } from '../../tasks';
import { NO_TAGS } from '../../vocabulary/tags';
import { isProse } from '../phrases';
import type { Outline, Section, Subject } from '../types';
import { readHeader, type Header } from './header';
import { readHeading, type Heading } from './headings';
import { findLetterAudience } from './letterAudience';

function createSection(
  subject: Subject,
  heading: Heading | null,
  audience: Audience | null,
): Section {
  return {
    subject,
    heading: heading?.line ?? null,
    headingTags: heading?.tags ?? NO_TAGS,
    audience,
    clauses: [],
  };
}

/** Returns the section that `heading` starts, after or inside `outer`. */
function openSection(
  heading: Heading,
  outer: Section,
  { mainSubject, isNewsletter }: Outline,
): Section {
  const { topic, tags, audience, isInline } = heading;
  const isSubheading =
    outer.heading !== null &&
    outer.clauses.every(clause => clause.line === outer.heading);
  const isDetail =
    !topic &&
    !audience &&
    !tags.diaryHeading &&
    (tags.detailLabel || tags.kitListLabel);
  const isMain =
    !isNewsletter &&
    !tags.diaryHeading &&
    (!topic || topic === mainSubject.topic);
  const inheritsAudience =
    isInline || isSubheading || (isDetail && isNewsletter && tags.kitListLabel);
  const ownSubject =
    isDetail && tags.kitListLabel ? outer.subject : { topic, tags };
  return createSection(
    isMain ? mainSubject : ownSubject,
    heading,
    audience ?? (inheritsAudience ? outer.audience : null),
  );
}

/** Whether prose resumes after the short entries under an audience's heading. */
function endsAudienceBlock(
  line: Line,
  { audience, clauses, subject }: Section,
  { mainSubject }: Outline,
): boolean {
  return (
    audience !== null &&
    subject === mainSubject &&
    line.type === 'paragraph' &&
    isProse(line.tokens) &&
    clauses.every(clause => !isProse(clause.tokens)) &&
    clauses.some(clause => clause.dates.length > 0)
  );
}

/** A title's audience is the letter's, and a newsletter's first heading is no topic. */
function scopeHeading(
  heading: Heading,
  { title, masthead, isNewsletter }: Header,
): Heading {
  if (heading === title) {
    return { ...heading, audience: null };
  }
  return heading === masthead || (isNewsletter && heading.line.index === 0)
    ? { ...heading, topic: null, audience: null }
    : heading;
}

function isDetailToken({ tags }: Token): boolean {
  return Boolean(tags.audience || tags.time || tags.amount || tags.punctuation);
}

/** Groups `clauses` into sections, and sections into subjects. */
export function* buildOutline(clauses: Clause[]): Task<Outline> {
  const lines = [...new Set(clauses.map(clause => clause.line))];
  const lineHeadings = yield* mapInSlices(lines, (_, index) =>
    readHeading(lines, index),
  );
  const headings = lineHeadings.filter(heading => heading !== null);
  const header = readHeader(lines, headings);
  const headingByLine = new Map(
    headings.map(heading => [heading.line, scopeHeading(heading, header)]),
  );
  const mainSubject = {
    topic: header.title?.topic ?? null,
    tags: header.title?.tags ?? NO_TAGS,
  };
  let outer = createSection(mainSubject, null, null);
  let section = outer;
  const outline: Outline = {
    sections: [section],
    sources: [],
    mainSubject,
    audience: findLetterAudience(clauses, header),
    isNewsletter: header.isNewsletter,
  };
  clauses.forEach((clause, index) => {
    if (clause.line !== clauses[index - 1]?.line) {
      const heading = headingByLine.get(clause.line);
      // A line of bare times or prices belongs to the label above it.
      section = clause.line.tokens.every(isDetailToken) ? section : outer;
      if (heading || endsAudienceBlock(clause.line, outer, outline)) {
        section = heading
          ? openSection(heading, outer, outline)
          : createSection(mainSubject, null, null);
        outline.sections.push(section);
        outer = heading?.isInline ? outer : section;
      }
    }
    outline.sources.push({ clause, section, index: section.clauses.length });
    section.clauses.push(clause);
  });
  return outline;
}
