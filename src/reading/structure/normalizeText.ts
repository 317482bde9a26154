/** Control characters, soft hyphens, zero-width and direction marks. */
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]|\u034f|\ufe0f/g;

/** Superscript letters, ligatures, full-width and mathematical bold letters. */
const COMPATIBILITY_FORMS =
  /[\u02b0-\u02b8\u02e1-\u02e3\u1d43-\u1d5b\u207f\ufb00-\ufb06\uff01-\uff5e\uffe1]|\ud835[\udc00-\udfff]|[a-z][\u0300-\u036f]/gi;

/** Symbol and Wingdings bullets are extracted as private-use characters. */
const PRIVATE_USE = /[\ue000-\uf8ff]/g;

/** Lower case only, so that "3 St Mary's Road" is left alone. */
const DETACHED_ORDINAL = /(\d) (st|nd|rd|th)\b/g;

/** Reduces each run of white space to a tab if it has one, else to a space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, space =>
    space.includes('\t') ? '\t' : ' ',
  );
}

/** Returns `text` on one line with single spaces. Inner tabs are kept. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text.replace(INVISIBLE, ''))
    .replace(COMPATIBILITY_FORMS, character => character.normalize('NFKC'))
    .replace(PRIVATE_USE, '•')
    .replace(/[\u2010\u2011\u2212]/g, '-')
    .replace(/[.…]{6,}|…{2,}/g, '.....')
    .replace(/_{6,}/g, '_____')
    .replace(DETACHED_ORDINAL, '$1$2')
    .trim();
}
