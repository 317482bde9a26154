import type { ParseKeys } from 'i18next';
import { i18n } from '../../i18n';

const partsByKey = new Map<string, string[]>();

/**
 * Fills the i18next template at `key`. `i18n.t` costs as much as reading a
 * sentence, so each template is fetched and split only once.
 */
export function fillTemplate(
  key: Extract<ParseKeys, `drafts.${string}`>,
  values: Record<string, string> = {},
): string {
  let parts = partsByKey.get(key);
  if (!parts) {
    parts = (i18n.getResource('en', 'translation', key) as string).split(
      /\{\{|\}\}/,
    );
    partsByKey.set(key, parts);
  }
  return parts.reduce(
    (text, part, index) => text + (index % 2 === 0 ? part : values[part]),
  );
}
