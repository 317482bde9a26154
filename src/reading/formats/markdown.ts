import { DomUtils, parseDocument } from 'htmlparser2';
import { getLinkSuffix } from './links';

export interface FrontMatter {
  title: string | null;
  date: string | null;
  body: string;
}

const FRONT_MATTER = /^\s*---\s*\n(\w+:[^]{0,2000}?)\n---[^\S\n]*\n/;
const IMAGE = /!\[[^[\]\n]{0,200}\]\([^()\n]{0,500}\)/g;
const LINK = /\[([^[\]\n]{0,200})\]\(([^()\s]{0,500})(?: "[^"\n]{0,200}")?\)/g;
const LINE_BREAK_TAG = /<br ?\/?>\n?|<\/(?:p|div|li|h[1-6])>/gi;
const TAG =
  /<\/?(?:a|b|i|u|p|em|strong|span|div|sup|sub|font|img|center|ul|ol|li|h[1-6])(?:\s[^<>]{0,500})?\/?>/gi;
const ENTITY = /&#?\w{2,8};/g;
const EMPHASIS = /(^|[\s(])([*_])(?=[\w£$€])([^*_]{1,200})\2(?![\w*])/g;

/** Splits a web post into its YAML title and date, and its body. */
export function splitFrontMatter(text: string): FrontMatter {
  const [frontMatter = '', fields = ''] = FRONT_MATTER.exec(text) ?? [];
  const getField = (name: string) =>
    new RegExp(`^${name}:(.*)$`, 'im')
      .exec(fields)?.[1]
      ?.trim()
      .replace(/^(["'])(.*)\1$/, '$2') ?? null;
  return {
    title: getField('title'),
    date: getField('date'),
    body: text.slice(frontMatter.length),
  };
}

/** Removes the images, link syntax, tags and entities left in copied text. */
export function removeMarkup(text: string): string {
  return text
    .replace(IMAGE, '')
    .replace(LINK, (_, label, address) => label + getLinkSuffix(label, address))
    .replace(LINE_BREAK_TAG, '\n')
    .replace(TAG, '')
    .replace(ENTITY, entity => DomUtils.textContent(parseDocument(entity)));
}

export function removeEmphasis(text: string): string {
  return text
    .replace(/\*{2,}/g, '')
    .replace(EMPHASIS, '$1$3')
    .trim();
}

/** Matches "**Harvest**" and the chat apps' "*Harvest*". */
export function isWhollyBold(text: string): boolean {
  return /^\*{1,3}[^*\s][^*]*\*{1,3}:?$/.test(text);
}

/** Returns the cells of "| a | b |", or `null` for any other line. */
export function splitPipeRow(line: string): string[] | null {
  return line.length > 2 && line.startsWith('|') && line.endsWith('|')
    ? line.slice(1, -1).split('|').map(removeEmphasis)
    : null;
}
