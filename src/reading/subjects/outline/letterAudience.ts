import type { Audience, Clause, Line } from '../../mentions/types';
import { findAudience, findPresentAudience } from '../audiences';
import { isProse } from '../phrases';
import type { Header } from './header';

function findSalutationAudience({ tokens }: Line): Audience | null {
  const endIndex = tokens.findIndex(({ key }) => key === ',' || key === '!');
  return findAudience(endIndex < 0 ? tokens : tokens.slice(0, endIndex));
}

/** Returns the child whom a letter names, or the widest group if it holds the rest. */
function findBodyAudience(clauses: Clause[]): Audience | null {
  const audiences = clauses
    .filter(({ tags }) => !tags.past || tags.nonPast)
    .flatMap(clause => findAudience(clause.tokens) ?? []);
  const [first] = audiences;
  const holdsAll = audiences.every(({ levels }) => levels.every(level => first?.levels.includes(level)));
  const isDiary = clauses[0]?.dates.length && !isProse(clauses[0].line.tokens);
  return audiences.find(audience => audience.childIds.length > 0) ?? (first && holdsAll && !isDiary ? first : null);
}

/** Returns whom the whole letter addresses, or `null` for the whole school. */
export function findLetterAudience(clauses: Clause[], header: Header): Audience | null {
  const { salutations, title, masthead, headings, isNewsletter } = header;
  const addressed = isNewsletter ? [] : clauses.filter(clause => clause.tags.audience);
  const present = addressed.map(clause => findPresentAudience(clause.tokens)).find(Boolean);
  const topHeading = headings.find(({ line, tags }) => line.index === 0 && !tags.schoolType);
  return (
    present ??
    salutations.map(findSalutationAudience).find(Boolean) ??
    (title ?? masthead)?.audience ??
    topHeading?.audience ??
    findBodyAudience(addressed)
  );
}
