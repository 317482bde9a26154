import { z } from 'zod';
import { MAX_IMPORT_DRAFTS, MAX_TITLE_LENGTH } from '../../constants/limits';
import { ITEM_KINDS } from '../../types/items';
import type { ModelItem } from '../../types/reading';
import { normalizeText } from '../structure/normalizeText';

const optionalText = z
  .string()
  .max(MAX_TITLE_LENGTH)
  .nullish()
  .transform(text => normalizeText(text ?? '') || null);

/** Returns major units, or `null` for zero and for text with no digits, such as "Free". */
function parseAmount(text: string | null): number | null {
  const [, digits = '', minorUnit] =
    /(\d[\d,]*(?:\.\d+)?)( ?[pc]$)?/.exec(text ?? '') ?? [];
  const isMinor = minorUnit !== undefined && !digits.includes('.');
  return Number(digits.replace(/,/g, '')) / (isMinor ? 100 : 1) || null;
}

const responseSchema = z
  .array(
    z.object({
      title: z
        .string()
        .transform(normalizeText)
        .pipe(z.string().min(1).max(MAX_TITLE_LENGTH)),
      kind: z.string().toLowerCase().pipe(z.enum(ITEM_KINDS)),
      date: optionalText,
      child: optionalText,
      amount: z
        .union([z.number().nonnegative().transform(String), optionalText])
        .transform(parseAmount),
    }),
  )
  .max(MAX_IMPORT_DRAFTS);

/** Returns no items unless `response` holds a complete, valid JSON array. */
export function parseResponse(response: string): ModelItem[] {
  // A model with no bound schema may wrap the array in a code fence.
  const json = response.slice(
    response.indexOf('['),
    response.lastIndexOf(']') + 1,
  );
  try {
    return responseSchema.parse(JSON.parse(json));
  } catch {
    return [];
  }
}
