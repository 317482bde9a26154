import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { findTagIndex, getToken, hasTag } from '../mentions/tokens';
import type { Clause } from '../mentions/types';
import {
  listAfter,
  listBefore,
  listFollowingDetails,
  takeWhile,
} from '../subjects/neighbors';
import { getObjectPhrase, renderPhrase } from '../subjects/phrases';
import type { Statement } from '../subjects/types';
import { fillTemplate } from './templates';
import { capitalizePhrase } from './wording';

/** A run of letters and digits, with at least one digit, after a code's label. */
const CODE =
  /^(?: number| is)?[\s:#]{1,3}((?=[a-z/-]{0,20}\d)[a-z\d/-]{3,30})/i;
const MAX_CODE_DISTANCE = 50;
/** Under no topic, a link or code is at most this many lines below its request. */
const MAX_INSTRUCTION_LINE_COUNT = 2;

export function getSentenceText({ line, sentence }: Clause): string {
  return line.text.slice(sentence.start, sentence.end);
}

function findPlace({
  tokens,
  tags,
  line,
  sentence,
}: Clause): string | undefined {
  if (
    tokens[0]!.tags.placeLabel &&
    getToken(tokens, 1).tags.punctuation &&
    tokens[2]
  ) {
    return line.text.slice(tokens[2].start, sentence.end);
  }
  const place =
    tags.placeNoun &&
    tokens
      .map(({ key }, index) =>
        key === 'in' || key === 'at' ? getObjectPhrase(tokens, index) : [],
      )
      .find(
        phrase =>
          getToken(phrase, phrase.length - 1).tags[
            phrase.length > 1 ? 'placeNoun' : 'venueNoun'
          ],
      );
  return place && capitalizePhrase(renderPhrase(line, place));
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
    tags.paymentMethod && !tags.nonCharge
      ? getToken(tokens, findTagIndex(tokens, 'paymentMethod'))
      : undefined;
  return method && line.text.slice(method.start, method.end);
}

function listLinks({ tokens, line }: Clause): string[] {
  return tokens
    .filter(token => token.tags.link)
    .map(token => line.text.slice(token.start, token.end));
}

/** Whether `other` may say how to do the request in another paragraph. */
function isInstructionFor(
  { clause, section, kind }: Statement,
  { line, tags }: Clause,
): boolean {
  const distance = line.index - clause.line.index;
  const isInReach =
    section.subject.topic !== null ||
    (distance > 0 && distance <= MAX_INSTRUCTION_LINE_COUNT);
  const isAboutPayment = tags.paymentMethod || tags.payVerb || tags.moneyNoun;
  const isForOtherKind =
    kind === 'money' ? tags.formNoun && !isAboutPayment : tags.bankDetail;
  return (
    isInReach &&
    !isForOtherKind &&
    !(hasTag(line.tokens, 'date') && hasTag(line.tokens, 'eventNoun'))
  );
}

/** Returns the clauses with a link, code or way to pay for a request, nearest first. */
function listInstructions(statement: Statement): Clause[] {
  const { clause, section, index } = statement;
  const isBody = ({ tags }: Clause) => !tags.signOff && !tags.salutation;
  const instructions = [clause]
    .concat(
      takeWhile(listAfter(section.clauses, index), isBody),
      takeWhile(listBefore(section.clauses, index), isBody),
    )
    .filter(
      ({ tags }) =>
        tags.link || tags.codeLabel || tags.paymentMethod || tags.bankDetail,
    );
  return instructions
    .filter(other => other.line === clause.line)
    .concat(
      instructions.filter(
        other =>
          other.line !== clause.line && isInstructionFor(statement, other),
      ),
    );
}

function listNotes(statement: Statement): string[] {
  const labelFirstValue = (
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
    const places = [statement.clause, ...details].map(findPlace);
    return labelFirstValue(
      'place',
      places.filter(place => place !== statement.name?.text),
    );
  }
  if (statement.kind === 'kit' || statement.kind === 'other') {
    return statement.listEntries.length > 0
      ? statement.listEntries.map(entry => `• ${entry}`)
      : [getSentenceText(statement.clause)];
  }
  const clauses = listInstructions(statement);
  if (clauses.length === 0) {
    return [];
  }
  return [
    ...(statement.kind === 'money'
      ? labelFirstValue('paymentMethod', clauses.map(findPaymentMethod))
      : []),
    ...clauses.flatMap(clause =>
      clause.tags.link
        ? listLinks(clause).filter(
            link =>
              clause.sentence === statement.clause.sentence ||
              !link.includes('@'),
          )
        : [],
    ),
    ...clauses.filter(({ tags }) => tags.bankDetail).map(getSentenceText),
    ...labelFirstValue(
      'code',
      clauses.filter(({ tags }) => !tags.bankDetail).map(findCode),
    ),
  ];
}

/** Returns the kit list, place, way to pay, links and code of merged statements. */
export function createNotes(statements: Statement[]): string | null {
  const notes = statements.flatMap(listNotes);
  return notes.length > 0
    ? [...new Set(notes)].join('\n').slice(0, MAX_NOTES_LENGTH)
    : null;
}
