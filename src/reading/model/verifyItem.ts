import type { IsoDate } from '../../types/dates';
import type { Draft, DraftWarning, ReadingContext } from '../../types/drafts';
import type { ModelItem } from '../../types/reading';
import { fitTitle } from '../drafts/wording';
import { hasIntersection, listStems } from '../mentions/stems';
import type { Task } from '../tasks';
import { listLetterValues, type ClauseValues } from './listLetterValues';

const SUPPORTED_CONFIDENCE = 0.7;
const DOUBTFUL_CONFIDENCE = 0.3;

/** Ranks below every draft of the rules, so it is the first to be left out. */
const UNSUPPORTED_CONFIDENCE = 0.05;

/**
 * Converts `item` into a draft whose values are checked against `clauses`, the
 * letter's own. Only a draft with no warnings starts checked.
 */
export function* verifyItem(
  item: ModelItem,
  id: string,
  clauses: ClauseValues[],
  context: ReadingContext,
): Task<Draft> {
  const dueDate = item.date
    ? yield* resolveDate(item.date, clauses, context)
    : null;
  const minorUnits =
    item.amount === null ? null : Math.round(item.amount * 100);
  const findDate = (clause?: ClauseValues) =>
    clause?.dates.find(date => date.value === dueDate);
  const findAmount = (clause?: ClauseValues) =>
    clause?.amounts.find(amount => amount.value.minorUnits === minorUnits);
  const titleStems = listStems(item.title);
  const mentionsTitle = (clause: ClauseValues) =>
    hasIntersection(titleStems, clause.stems);

  const related = listRelatedClauses(clauses, clauses.filter(mentionsTitle));
  const datedClauses = related.filter(findDate);
  const titledClause =
    datedClauses.find(mentionsTitle) ?? clauses.find(mentionsTitle);
  const source = findDate(titledClause)
    ? titledClause
    : datedClauses[0] ?? titledClause;
  const amount =
    findAmount(source) ??
    findAmount(
      related.find(
        clause => clause.scope === source?.scope && findAmount(clause),
      ),
    );
  const child = item.child?.toLowerCase();

  const support = {
    title: titledClause !== undefined,
    date: item.date === null || datedClauses.length > 0,
    amount: minorUnits === null || amount !== undefined,
    child:
      !child || clauses.some(({ sentence }) => containsPhrase(sentence, child)),
  };
  const warnings: DraftWarning[] = (
    ['title', 'date', 'amount', 'child'] as const
  )
    .filter(field => !support[field])
    .map(field => ({ type: 'unsupportedValue', field }));
  const isSupported = warnings.length === 0;
  if (source?.childIds.length === 0 && context.children.length > 0) {
    warnings.push({ type: 'otherAudience' });
  }
  if (dueDate && dueDate < context.today) {
    warnings.push({ type: 'pastDate' });
  }
  if (!item.date) {
    warnings.push({ type: 'unclearRequest' });
  }
  const supportedConfidence =
    warnings.length === 0 ? SUPPORTED_CONFIDENCE : DOUBTFUL_CONFIDENCE;

  return {
    id,
    title: fitTitle([item.title]),
    kind: item.kind,
    subject: null,
    childIds: source?.childIds ?? [],
    dueDate: support.date ? dueDate : null,
    endDate: null,
    dueTime: null,
    amount: amount?.value ?? null,
    recurrence: null,
    notes: null,
    confidence: isSupported ? supportedConfidence : UNSUPPORTED_CONFIDENCE,
    sourceLine: source?.sentence ?? '',
    highlights: [findDate(source), findAmount(source)]
      .flatMap(value => value?.range ?? [])
      .sort((first, second) => first.start - second.start),
    warnings,
    isSchoolClosure: false,
    scheduleChange: null,
  };
}

/** Returns the clauses that share a scope with `matches`, or all if there is no match. */
function listRelatedClauses(
  clauses: ClauseValues[],
  matches: ClauseValues[],
): ClauseValues[] {
  const scopes = new Set(matches.map(clause => clause.scope));
  return clauses.filter(({ scope }) => scopes.size === 0 || scopes.has(scope));
}

function containsPhrase(text: string, phrase: string): boolean {
  const toWords = (value: string) =>
    ` ${value
      .toLowerCase()
      .split(/[\s.,:;!?()'’"/&-]+/)
      .join(' ')
      .trim()} `;
  return toWords(text).includes(toWords(phrase));
}

/** Prefers the letter's reading of the same words, which had their context. */
function* resolveDate(
  text: string,
  clauses: ClauseValues[],
  context: ReadingContext,
): Task<IsoDate | null> {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) {
    return text;
  }
  const quotedDate = clauses.flatMap(({ sentence, dates }) =>
    dates.filter(
      ({ range }) => sentence.slice(range.start, range.end) === text,
    ),
  )[0];
  if (quotedDate) {
    return quotedDate.value;
  }
  const parsed = yield* listLetterValues(
    {
      blocks: [{ type: 'paragraph', text: `It is due on ${text}.` }],
      sentDate: null,
      sender: null,
    },
    context,
  );
  return parsed.flatMap(clause => clause.dates)[0]?.value ?? null;
}
