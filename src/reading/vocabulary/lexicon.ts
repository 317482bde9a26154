import { AUDIENCES, NAMED_LEVELS } from './audiences';
import {
  CUE_TABLES,
  FUNCTION_WORD_TABLES,
  getTokenTags,
  NOUN_TABLES,
  ORDERED_TABLES,
  type Tag,
  type TokenTags,
} from './tags';

/** A node of a trie whose edges are token keys. */
export interface LexiconNode {
  /** The keys on the path to this node, joined by spaces. */
  key: string;
  /** `null` if the path is only a prefix of longer phrases. */
  tags: TokenTags | null;
  value: number;
  children: Map<string, LexiconNode> | null;
}

export const LEXICON = new Map<string, LexiconNode>();

function addPhrase(phrase: string, tags: Tag[], value?: number): void {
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
    node.tags = getTokenTags(...(node.tags?.list ?? []), ...tags);
    node.value = value ?? node.value;
  }
}

function addPhrases(phrases: string, tags: Tag[], value?: number): void {
  for (const phrase of phrases.split(',')) {
    addPhrase(phrase, tags, value);
    if (tags.includes('noun') && !phrase.endsWith('s')) {
      addPhrase(`${phrase}s`, tags);
    }
  }
}

function addTables(tables: Record<string, string>, sharedTags: Tag[]): void {
  for (const [tag, phrases] of Object.entries(tables)) {
    addPhrases(phrases, [...sharedTags, tag as Tag]);
  }
}

addTables(NOUN_TABLES, ['noun']);
addTables(FUNCTION_WORD_TABLES, ['functionWord']);
addTables(CUE_TABLES, []);
// "Otter class" is as common as "Otters".
addPhrases(AUDIENCES.commonClassName.replace(/s\b/g, ''), ['commonClassName']);
addPhrases(AUDIENCES.everyone, ['functionWord', 'people']);
for (const [tag, names] of Object.entries(ORDERED_TABLES)) {
  names.forEach((phrases, index) =>
    addPhrases(phrases, [tag as Tag], index + 1),
  );
}
NAMED_LEVELS.forEach(([phrases], index) =>
  addPhrases(phrases, ['namedLevel'], index),
);
