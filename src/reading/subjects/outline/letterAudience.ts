import type { Audience, Clause, Line } from '../../mentions/types';
import { findAudience, findPresentAudience } from '../audiences';
import type { Header } from './header';

function findSalutationAudience({ tokens }: Line): Audience | null {
  const endIndex = tokens.findIndex(({ key }) => key === ',' || key === '!');
  return findAudience(endIndex < 0 ? tokens : tokens.slice(0, endIndex));
}

/** Returns the child whom a letter names, or the first group if it holds the rest. */
function findBodyAudience(
  clauses: Clause[],
  hasOneTopic: boolean,
): Audience | null {
  const current = clauses.filter(({ tags }) => !tags.past || tags.nonPast);
  const audiences = current.flatMap(
    clause => findAudience(clause.tokens) ?? [],
  );
  const [first] = audiences;
  const isOpening =
    current[0]?.line.type === 'paragraph' &&
    !current[0].line.tokens[0]!.tags.date;
  const holdsAll = audiences.every(({ levels }) =>
    levels.every(level => first?.levels.includes(level)),
  );
  return (
    audiences.find(audience => audience.childIds.length > 0) ??
    (first && hasOneTopic && isOpening && holdsAll ? first : null)
  );
}

/** Returns whom the whole letter addresses, or `null` for the whole school. */
export function findLetterAudience(
  clauses: Clause[],
  header: Header,
): Audience | null {
  const { salutations, title, masthead, headings, isNewsletter } = header;
  const addressed = isNewsletter
    ? []
    : clauses.filter(clause => clause.tags.audience);
  const present = addressed
    .map(clause => findPresentAudience(clause.tokens))
    .find(Boolean);
  const opening = clauses.find(
    ({ tags, dates }) => tags.audience || (dates.length > 0 && !tags.past),
  );
  const isAddressedFirst = opening?.sentence === addressed[0]?.sentence;
  const topHeading = headings.find(
    ({ line, tags }) => line.index === 0 && !tags.schoolType,
  );
  return (
    present ??
    salutations.map(findSalutationAudience).find(Boolean) ??
    (title ?? masthead)?.audience ??
    topHeading?.audience ??
    findBodyAudience(addressed, header.topicCount === 0 && isAddressedFirst)
  );
}
