import { AUDIENCES, ORDINAL_NAMES } from './audiences';
import { CALENDAR, MONTH_NAMES, NUMBER_NAMES, WEEKDAY_NAMES } from './calendar';
import { EVENT_CUES } from './events';
import { GRAMMAR } from './grammar';
import { EVENT_NOUNS, REQUEST_NOUNS } from './nouns';
import { AMOUNT_CUES, REQUEST_VERBS } from './requests';
import { STRUCTURE } from './structure';

export const NOUN_TABLES = { ...REQUEST_NOUNS, ...EVENT_NOUNS };
export const FUNCTION_WORD_TABLES = {
  ...GRAMMAR,
  ...CALENDAR,
  ...REQUEST_VERBS,
};
export const CUE_TABLES = {
  ...AUDIENCES,
  ...AMOUNT_CUES,
  ...EVENT_CUES,
  ...STRUCTURE,
};
/** A phrase's value is its one-based position in its list. */
export const ORDERED_TABLES = {
  month: MONTH_NAMES,
  weekday: WEEKDAY_NAMES,
  numberName: NUMBER_NAMES,
  ordinalName: ORDINAL_NAMES,
};

const TABLES = {
  ...NOUN_TABLES,
  ...FUNCTION_WORD_TABLES,
  ...CUE_TABLES,
  ...ORDERED_TABLES,
};

/** The tags that have no table of their own. */
const CLASS_TAGS = [
  'noun',
  'functionWord',
  'namedLevel',
  'number',
  'punctuation',
  'link',
  'mention',
  'date',
  'time',
  'amount',
  'audience',
  'repeat',
] as const;

type BasicTag = keyof typeof TABLES | (typeof CLASS_TAGS)[number];

/** Each stands for any of its members, so that one test can skip many rules. */
const GROUP_TAGS = {
  startsDate: [
    'month',
    'weekday',
    'weekPrefix',
    'today',
    'tomorrow',
    'endOf',
    'endOfWeek',
    'endOfNextWeek',
    'endOfMonth',
    'noon',
    'midnight',
  ],
  startsAudience: [
    'levelPrefix',
    'namedLevel',
    'ordinalName',
    'roomPrefix',
    'honorific',
    'wholeSchool',
    'commonClassName',
  ],
  negation: ['negator', 'waiver', 'provision', 'supplyWord'],
  requestCue: [
    ...(Object.keys({ ...REQUEST_NOUNS, ...REQUEST_VERBS }) as BasicTag[]),
    'need',
    'amount',
    'kitListLabel',
  ],
} satisfies Record<string, BasicTag[]>;

export type Tag = BasicTag | keyof typeof GROUP_TAGS;

/** A set of tags, tested as `tags.formNoun`. */
export type Tags = Record<Tag, true | undefined>;

/** The tags of a token, which are also listed so that they can be iterated. */
export interface TokenTags extends Tags {
  list: Tag[];
}

// Every token's set has every key, so V8 gives them one shape and caches lookups.
const EMPTY_ENTRIES = [
  ...Object.keys({ ...TABLES, ...GROUP_TAGS }),
  ...CLASS_TAGS,
  'list',
].map(key => [key, undefined]);

const tokenTagsByKey = new Map<string, TokenTags>();

/** Returns the shared set of `members` and the groups that they belong to. */
export function getTokenTags(...members: Tag[]): TokenTags {
  const key = members.join();
  let tags = tokenTagsByKey.get(key);
  if (!tags) {
    const groups = Object.entries(GROUP_TAGS).filter(([, group]) =>
      group.some(tag => members.includes(tag)),
    );
    tags = Object.fromEntries(EMPTY_ENTRIES) as TokenTags;
    tags.list = [
      ...new Set([...members, ...groups.map(([group]) => group as Tag)]),
    ];
    for (const tag of tags.list) {
      tags[tag] = true;
    }
    tokenTagsByKey.set(key, tags);
  }
  return tags;
}

export const NO_TAGS = getTokenTags();
