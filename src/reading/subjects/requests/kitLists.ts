import { isTitleLike } from '../../mentions/lines';
import { getToken } from '../../mentions/tokens';
import type { Clause, Line } from '../../mentions/types';
import { takeWhile } from '../neighbors';
import { isProse } from '../phrases';
import type { Source } from '../types';
import { isKit } from './kitPhrases';

const MAX_LIST_CLAUSE_COUNT = 80;

function isListEntry(line: Line): boolean {
  const { type, tokens } = line;
  const hasOtherSubject = tokens.some(
    ({ tags }, index) =>
      (tags.date && getToken(tokens, index - 1).key !== 'for') ||
      tags.repeat ||
      tags.signOff ||
      tags.honorific ||
      tags.formNoun,
  );
  return (
    !hasOtherSubject &&
    (type === 'listItem' ||
      type === 'tableRow' ||
      !isProse(tokens) ||
      (isTitleLike(line) && tokens.some(isKit) && !line.text.endsWith(':'))) &&
    (type !== 'heading' || tokens.some(isKit))
  );
}

function introducesList({ tags, tokens, line }: Clause): boolean {
  const last = tokens[tokens.length - 1]!;
  return Boolean(
    (tags.kitListLabel || tags.bringVerb || tags.need || tags.wearVerb) &&
      last === line.tokens[line.tokens.length - 1] &&
      (last.key === ':' ||
        line.type === 'heading' ||
        (line.type === 'paragraph' &&
          isTitleLike(line) &&
          (last.tags.kitListLabel || last.tags.functionWord))),
  );
}

/** Returns the lines of the kit list that the clause at `index` introduces. */
export function findKitList(sources: Source[], index: number): Line[] {
  const { clause } = sources[index]!;
  if (!introducesList(clause)) {
    return [];
  }
  const following = [
    ...new Set(
      sources
        .slice(index + 1, index + 1 + MAX_LIST_CLAUSE_COUNT)
        .map(source => source.clause.line),
    ),
  ];
  // One paragraph of advice may stand between the label and the list.
  const candidates = following.slice(
    following[0] && isListEntry(following[0]) ? 0 : 1,
  );
  const isBulleted = candidates[0]?.type === 'listItem';
  const entries = takeWhile(
    candidates,
    entry => isListEntry(entry) && (entry.type === 'listItem') === isBulleted,
  );
  return entries.length > 1 &&
    (!clause.tags.need || entries.some(entry => entry.tokens.some(isKit)))
    ? entries
    : [];
}
