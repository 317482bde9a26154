import { find } from 'linkifyjs';

/** Other schemes could open a local file or another app from a letter's text. */
const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:)/i;

export interface TextSegment {
  text: string;
  url: string | null;
}

/** Splits `text` into plain segments and web or email links. */
export function splitByLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of find(text, { defaultProtocol: 'https' })) {
    if (ALLOWED_URL_PATTERN.test(link.href)) {
      segments.push(
        { text: text.slice(offset, link.start), url: null },
        { text: text.slice(link.start, link.end), url: link.href },
      );
      offset = link.end;
    }
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter(segment => segment.text !== '');
}
