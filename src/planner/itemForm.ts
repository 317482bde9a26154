import { z } from 'zod';
import type { ItemUpdate } from '../store/commandTypes';
import type { IsoDate } from '../types/dates';
import type { Item, ItemFields, Recurrence } from '../types/items';
import { isDeepEqual } from '../utils/equality';
import { createBlankFields } from './changes/creation';
import { formatAmountInput, parseAmount } from './money';
import {
  itemFieldSchemas,
  moneySchema,
  recurrenceSchema,
  type ValidationCode,
} from './validation';

const FIELD_NAMES = Object.keys(itemFieldSchemas) as (keyof ItemFields)[];

/** What the editor starts from, and what it submits. */
export interface ItemInput extends ItemFields {
  recurrences: Recurrence[];
}

/** What the editor holds while the user types. */
export interface ItemFormValues extends Omit<ItemInput, 'amount'> {
  amount: string;
}

export function toItemInput(item: Item): ItemInput {
  return { ...item, recurrences: item.recurrence ? [item.recurrence] : [] };
}

export function createBlankInput(childId: string, dueDate: IsoDate): ItemInput {
  return { ...createBlankFields(childId, dueDate), recurrences: [] };
}

export function toFormValues(input: ItemInput): ItemFormValues {
  return {
    ...input,
    amount: formatAmountInput(input.amount),
    notes: input.notes ?? '',
  };
}

/** Parses typed text to `Money`, and blank text to `null`. */
function createAmountTextSchema(defaultCurrency: string) {
  const parseText = (text: string) => parseAmount(text, defaultCurrency);
  return z
    .string()
    .trim()
    .refine(
      text => text === '' || moneySchema.safeParse(parseText(text)).success,
      'invalidAmount' satisfies ValidationCode,
    )
    .transform(parseText);
}

export function createItemFormSchema(
  initial: ItemInput,
  defaultCurrency: string,
) {
  const error: ValidationCode = 'endBeforeStart';
  return z
    .object({
      ...itemFieldSchemas,
      amount: createAmountTextSchema(
        initial.amount?.currency ?? defaultCurrency,
      ),
      recurrences: recurrenceSchema.array(),
    })
    .refine(({ dueDate, endDate }) => dueDate <= (endDate ?? dueDate), {
      error,
      path: ['endDate'],
    })
    .refine(
      ({ dueDate, recurrences }) =>
        // An occurrence may be moved past the end of its unchanged series.
        isDeepEqual(recurrences, initial.recurrences) ||
        recurrences.every(({ endDate }) => dueDate <= (endDate ?? dueDate)),
      { error, path: ['recurrences', 0, 'endDate'] },
    );
}

/** Returns only what differs from `initial`, or `null` if nothing does. */
export function diffItemInputs(
  initial: ItemInput,
  edited: ItemInput,
): Omit<ItemUpdate, 'scope'> | null {
  const changedNames = FIELD_NAMES.filter(
    name => !isDeepEqual(initial[name], edited[name]),
  );
  const changes = Object.fromEntries(
    changedNames.map(name => [name, edited[name]]),
  );
  if (!isDeepEqual(initial.recurrences, edited.recurrences)) {
    return { changes, recurrences: edited.recurrences };
  }
  return changedNames.length > 0 ? { changes } : null;
}
