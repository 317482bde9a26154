import { AUDIENCES, NAMED_LEVELS, ORDINAL_NAMES } from './audiences';
import { CALENDAR, MONTH_NAMES, NUMBER_NAMES, WEEKDAY_NAMES } from './calendar';
import { EVENT_CUES } from './events';
import { GRAMMAR } from './grammar';
import { EVENT_NOUNS, REQUEST_NOUNS } from './nouns';
import { AMOUNT_CUES, REQUEST_VERBS } from './requests';
import { STRUCTURE } from './structure';

const NOUN_TABLES = { ...REQUEST_NOUNS, ...EVENT_NOUNS };
const FUNCTION_WORD_TABLES = { ...GRAMMAR, ...CALENDAR, ...REQUEST_VERBS };
const CUE_TABLES = {
  ...AUDIENCES,
  ...AMOUNT_CUES,
  ...EVENT_CUES,
  ...STRUCTURE,
};
/** A phrase's value is its one-based position in its list. */
const ORDERED_TABLES = {
  month: MONTH_NAMES,
  weekday: WEEKDAY_NAMES,
  numberName: NUMBER_NAMES,
  ordinalName: ORDINAL_NAMES,
};

/** The name of a vocabulary table, or a class that the mention stage assigns. */
export type Tag =
  | keyof typeof NOUN_TABLES
  | keyof typeof FUNCTION_WORD_TABLES
  | keyof typeof CUE_TABLES
  | keyof typeof ORDERED_TABLES
  | ('noun' | 'functionWord' | 'namedLevel' | 'startsDate' | 'startsAudience')
  | ('number' | 'punctuation' | 'link')
  | ('mention' | 'date' | 'time' | 'amount' | 'audience' | 'repeat');

export type Tags = Partial<Record<Tag, true>>;

/** A node of a trie whose edges are token keys. */
export interface LexiconNode {
  /** The keys on the path to this node, joined by spaces. */
  key: string;
  /** `null` if the path is only a prefix of longer phrases. */
  tags: Tags | null;
  value: number;
  children: Map<string, LexiconNode> | null;
}

const DATE_START_TAGS: Tag[] = [
  'month',
  'weekday',
  'weekPrefix',
  'today',
  'tomorrow',
  'endOfWeek',
  'endOfNextWeek',
  'endOfMonth',
  'endOf',
  'noon',
  'midnight',
];
const AUDIENCE_START_TAGS: Tag[] = [
  'levelPrefix',
  'namedLevel',
  'ordinalName',
  'roomPrefix',
  'honorific',
  'wholeSchool',
  'commonClassName',
];

export const LEXICON = new Map<string, LexiconNode>();

function addPhrase(phrase: string, tags: Tags, value?: number): void {
  let node: LexiconNode | undefined;
  for (const key of phrase.match(/[a-z]+|\d+|\S/g) ?? []) {
    const siblings = node ? (node.children ??= new Map()) : LEXICON;
    const path: string = node ? `${node.key} ${key}` : key;
    if (!siblings.has(key)) {
      siblings.set(key, { key: path, tags: null, value: 0, children: null });
    }
    node = siblings.get(key);
  }
  if (node) {
    node.tags = { ...node.tags, ...tags };
    node.value = value ?? node.value;
  }
}

function addPhrases(phrases: string, tags: Tags, value?: number): void {
  if (DATE_START_TAGS.some(tag => tags[tag])) {
    tags.startsDate = true;
  }
  if (AUDIENCE_START_TAGS.some(tag => tags[tag])) {
    tags.startsAudience = true;
  }
  for (const phrase of phrases.split(',')) {
    addPhrase(phrase, tags, value);
    if (tags.noun && !phrase.endsWith('s')) {
      addPhrase(`${phrase}s`, tags);
    }
  }
}

function addTables(tables: Record<string, string>, sharedTags: Tags): void {
  for (const [tag, phrases] of Object.entries(tables)) {
    addPhrases(phrases, { ...sharedTags, [tag]: true });
  }
}

addTables(NOUN_TABLES, { noun: true });
addTables(FUNCTION_WORD_TABLES, { functionWord: true });
addTables(CUE_TABLES, {});
addPhrases(AUDIENCES.commonClassName.replace(/s\b/g, ''), {
  commonClassName: true,
});
addPhrases(AUDIENCES.everyone, { functionWord: true, people: true });
for (const [tag, names] of Object.entries(ORDERED_TABLES)) {
  names.forEach((phrases, index) =>
    addPhrases(phrases, { [tag]: true }, index + 1),
  );
}
NAMED_LEVELS.forEach(([phrases], index) =>
  addPhrases(phrases, { namedLevel: true }, index),
);
