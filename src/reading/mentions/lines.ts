import type { Block } from '../document';
import { splitLongText } from '../structure/splitLongText';
import type { Task } from '../tasks';
import { isYear } from './parsers/parseNumericDate';
import { flattenTable, isMonthName } from './tables';
import { tokenizeText } from './tokenize';
import {
  CELL_SEPARATOR,
  createToken,
  getToken,
  hasKey,
  hasTag,
} from './tokens';
import type { DateParts, Line, Token } from './types';

/** Bounds the work between two yields. A page of prose is about this long. */
const MAX_LINE_LENGTH = 3000;
const MAX_TITLE_TOKEN_COUNT = 10;
const MAX_DATE_HEADING_LENGTH = 80;
const MAX_MONTH_HEADING_TOKEN_COUNT = 4;
const CALENDAR_GRID_ROW = /^(?:(?:\d\d?|[a-z]{1,2})(?:[\s·]+|$)){4}/i;

type LineText = Pick<Line, 'type' | 'text'>;

/** Returns the text of each block, and of each entry of a table. */
function flattenBlocks(blocks: Block[]): LineText[] {
  const texts: LineText[] = [];
  const addText = (type: Line['type'], text: string) =>
    splitLongText(text, MAX_LINE_LENGTH).forEach(part =>
      texts.push({ type, text: part }),
    );
  const rows: string[][] = [];
  const endTable = () =>
    flattenTable(rows.splice(0)).forEach(entry => addText('tableRow', entry));
  for (const block of blocks) {
    if (block.type === 'tableRow') {
      rows.push(block.cells);
    } else if (rows.length === 0) {
      addText(block.type, block.text);
    } else if (isMonthName(block.text)) {
      rows.push([block.text]);
    } else {
      endTable();
      addText(block.type, block.text);
    }
  }
  if (rows.length > 0) {
    endTable();
  }
  return texts;
}

/** Tokenizes `blocks`, with tables flattened and calendar grids left out. */
export function* toLines(blocks: Block[]): Task<Line[]> {
  const lines: Line[] = [];
  for (const { type, text } of flattenBlocks(blocks)) {
    const isGridRow = CALENDAR_GRID_ROW.test(text) && !/[a-z]{3}/i.test(text);
    const tokens = isGridRow ? [] : tokenizeText(text);
    if (tokens.length > 0) {
      lines.push({ index: lines.length, type, text, tokens });
    }
    yield;
  }
  return lines;
}

function isMonthFiller(token: Token): boolean {
  const { diaryHeading, preposition, punctuation } = token.tags;
  return diaryHeading || preposition || punctuation || isYear(token);
}

/** Returns the month of a line such as "October 2027" or "Dates for October". */
export function parseMonthHeading({ tokens }: Line): DateParts | null {
  const month =
    tokens.length <= MAX_MONTH_HEADING_TOKEN_COUNT &&
    tokens.find(token => token.tags.month);
  return month && tokens.every(token => token === month || isMonthFiller(token))
    ? { month: month.value, year: tokens.find(isYear)?.value }
    : null;
}

/** Whether `line` is short and is not a sentence. */
export function isTitleLike({ tokens, type }: Line): boolean {
  return (
    type === 'heading' ||
    (tokens.length <= MAX_TITLE_TOKEN_COUNT &&
      !['.', ','].includes(getToken(tokens, tokens.length - 1).key))
  );
}

function isDay({ mention }: Token): boolean {
  return mention?.date?.isWeek === false;
}

function isDateOnly({ tokens, text }: Line): boolean {
  return (
    text.length <= MAX_DATE_HEADING_LENGTH &&
    tokens.every(token => isDay(token) || token.tags.punctuation) &&
    tokens.some(isDay)
  );
}

/** Whether a line of dates is "Wed · Thu", whose columns did not survive extraction. */
function isColumnHeader({ tokens }: Line): boolean {
  const weekdays = tokens.filter(
    ({ mention }) => mention?.date && !mention.date.first.day,
  );
  return weekdays.length > 1 && !hasKey(tokens, ',', '/', '(');
}

function shiftToken(token: Token, offset: number): Token {
  const { start, end, key, tags } = token;
  const shifted = createToken(start + offset, end + offset, key, tags);
  shifted.value = token.value;
  shifted.isCapitalized = token.isCapitalized;
  shifted.mention = token.mention;
  return shifted;
}

function prefixLine(prefix: Line, line: Line): Line {
  const separator = ` ${CELL_SEPARATOR} `;
  const shiftTokens = (tokens: Line['tokens'], offset: number) =>
    tokens.map(token => shiftToken(token, offset));
  return {
    index: line.index,
    type: line.type === 'heading' ? 'heading' : 'listItem',
    text: prefix.text + separator + line.text,
    tokens: [
      ...shiftTokens(prefix.tokens, 0),
      ...shiftTokens(tokenizeText(separator), prefix.text.length),
      ...shiftTokens(line.tokens, prefix.text.length + separator.length),
    ],
  };
}

/** Whether `dateLine` is the date of what the line above it names. */
function awaitsDate(line: Line, dateLine: Line): boolean {
  const { tokens } = line;
  const isSuperior = line.type === 'heading' || dateLine.type !== 'heading';
  return (
    isSuperior &&
    (isTitleLike(line) || getToken(tokens, tokens.length - 1).key === ':') &&
    !tokens.some(
      ({ tags }) =>
        tags.date ||
        tags.month ||
        tags.diaryHeading ||
        tags.nextWeek ||
        tags.thisWeek ||
        tags.newsletter ||
        tags.salutation,
    )
  );
}

/** Prefixes the entries under a lone date, as in an agenda, with that date. */
export function joinDateHeadings(lines: Line[]): Line[] {
  const joined: Line[] = [];
  let dateLine: Line | null = null;
  lines.forEach((line, index) => {
    const previous = joined[joined.length - 1];
    const next = lines[index + 1];
    const isEntry =
      dateLine === lines[index - 1] ||
      (line.type === 'listItem' && !hasTag(line.tokens, 'date'));
    const isDateLine = isDateOnly(line);
    const isWeekdayOfNext =
      next &&
      isDateLine &&
      line.tokens[0]!.mention?.date?.first.day === undefined &&
      isDateOnly(next);
    if (isWeekdayOfNext || (isDateLine && isColumnHeader(line))) {
      return;
    }
    if (dateLine && isEntry) {
      joined.push(prefixLine(dateLine, line));
    } else if (
      isDateLine &&
      next &&
      !hasTag(next.tokens, 'date') &&
      !(previous && awaitsDate(previous, line))
    ) {
      dateLine = line;
    } else {
      dateLine = null;
      joined.push(line);
    }
  });
  return joined;
}
