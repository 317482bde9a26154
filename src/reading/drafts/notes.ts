import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { findTagIndex, getToken, hasTag } from '../mentions/tokens';
import type { Clause } from '../mentions/types';
import {
  listAfter,
  listBefore,
  listFollowingDetails,
} from '../subjects/neighbours';
import { getObjectPhrase, renderPhrase } from '../subjects/phrases';
import type { Statement } from '../subjects/types';
import { fillTemplate } from './templates';
import { capitalize } from './wording';

/** A run of letters and digits, with at least one digit, after a code's label. */
const CODE =
  /^(?: number| is)?[\s:#]{1,3}((?=[a-z/-]{0,20}\d)[a-z\d/-]{3,30})/i;
const MAX_CODE_DISTANCE = 50;
/** Under no topic, a link or code is at most this many lines below its request. */
const MAX_INSTRUCTION_LINE_COUNT = 2;

export function getSentenceText({ line, sentence }: Clause): string {
  return line.text.slice(sentence.start, sentence.end);
}

function findPlace({ tokens, line, sentence }: Clause): string | undefined {
  if (
    tokens[0]!.tags.placeLabel &&
    getToken(tokens, 1).tags.punctuation &&
    tokens[2]
  ) {
    return line.text.slice(tokens[2].start, sentence.end);
  }
  const place = tokens
    .map(({ key }, index) =>
      key === 'in' || key === 'at' ? getObjectPhrase(tokens, index) : [],
    )
    .find(
      phrase =>
        getToken(phrase, phrase.length - 1).tags[
          phrase.length > 1 ? 'placeNoun' : 'venueNoun'
        ],
    );
  return place && capitalize(renderPhrase(line, place));
}

function findCode({ tokens, tags, line }: Clause): string | undefined {
  const label =
    tags.codeLabel && getToken(tokens, findTagIndex(tokens, 'codeLabel'));
  return (
    label &&
    CODE.exec(line.text.slice(label.end, label.end + MAX_CODE_DISTANCE))?.[1]
  );
}

function findPaymentMethod({ tokens, tags, line }: Clause): string | undefined {
  const method =
    tags.paymentMethod &&
    getToken(tokens, findTagIndex(tokens, 'paymentMethod'));
  return method && line.text.slice(method.start, method.end);
}

function listLinks({ tokens, line }: Clause): string[] {
  return tokens
    .filter(token => token.tags.link)
    .map(token => line.text.slice(token.start, token.end));
}

/** Returns the clauses that may say how to do a request, nearest first. */
function listInstructions({ clause, section, index }: Statement): Clause[] {
  const takeBody = (clauses: Clause[]) => {
    const endIndex = clauses.findIndex(
      ({ tags }) => tags.signOff || tags.salutation,
    );
    return endIndex < 0 ? clauses : clauses.slice(0, endIndex);
  };
  const nearby = [
    ...takeBody(listAfter(section.clauses, index)),
    ...takeBody(listBefore(section.clauses, index)),
  ];
  return [
    clause,
    ...nearby.filter(other => other.line === clause.line),
    ...nearby.filter(
      other =>
        other.line !== clause.line &&
        !(
          hasTag(other.line.tokens, 'date') &&
          hasTag(other.line.tokens, 'eventNoun')
        ) &&
        (section.subject.topic ||
          (other.line.index > clause.line.index &&
            other.line.index - clause.line.index <=
              MAX_INSTRUCTION_LINE_COUNT)),
    ),
  ];
}

function listNotes(statement: Statement): string[] {
  const labelFirst = (
    label: 'place' | 'paymentMethod' | 'code',
    values: (string | undefined)[],
  ) => {
    const value = values.find(Boolean);
    return value ? [fillTemplate(`drafts.notes.${label}`, { value })] : [];
  };
  if (statement.kind === 'event') {
    const details = listFollowingDetails(statement).filter(
      other =>
        other.sentence === statement.clause.sentence ||
        other.tokens[0]!.tags.placeLabel,
    );
    return labelFirst('place', [statement.clause, ...details].map(findPlace));
  }
  if (statement.kind === 'kit' || statement.kind === 'other') {
    return statement.listEntries.length > 0
      ? statement.listEntries.map(entry => `• ${entry}`)
      : [getSentenceText(statement.clause)];
  }
  const clauses = listInstructions(statement);
  return [
    ...(statement.kind === 'money'
      ? labelFirst('paymentMethod', clauses.map(findPaymentMethod))
      : []),
    ...clauses.flatMap(clause =>
      clause.tags.link
        ? listLinks(clause).filter(
            link =>
              clause.line === statement.clause.line || !link.includes('@'),
          )
        : [],
    ),
    ...labelFirst('code', clauses.map(findCode)),
  ];
}

/** Returns the kit list, place, way to pay, links and code of merged statements. */
export function createNotes(statements: Statement[]): string | null {
  return (
    [...new Set(statements.flatMap(listNotes))]
      .join('\n')
      .slice(0, MAX_NOTES_LENGTH) || null
  );
}
