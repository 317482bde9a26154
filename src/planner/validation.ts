import { z } from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SCHOOL_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits';
import { ITEM_KINDS } from '../types/items';
import type { Settings } from '../types/settings';
import { countDaysBetween, WEEKDAYS } from '../utils/dates';

/** Every schema's issue messages are these codes, which the forms translate. */
export type ValidationCode =
  | 'required'
  | 'tooLong'
  | 'invalidDate'
  | 'invalidTime'
  | 'invalidAmount'
  | 'invalidValue'
  | 'endBeforeStart'
  | 'rangeTooLong'
  | 'duplicateName'
  | 'holidayEnded';

const MAX_AMOUNT_MINOR_UNITS = 99_999_999;
const MAX_HOLIDAY_DAYS = 366;

function withCode(code: ValidationCode, field?: string) {
  return { error: code, path: field ? [field] : undefined };
}

function createRequiredText(maxLength: number) {
  return z
    .string(withCode('required'))
    .trim()
    .min(1, withCode('required'))
    .max(maxLength, withCode('tooLong'));
}

/** Blank text becomes `null`. */
function createOptionalText(maxLength: number) {
  return z
    .string(withCode('invalidValue'))
    .trim()
    .max(maxLength, withCode('tooLong'))
    .nullable()
    .transform(text => text || null);
}

const idSchema = z.string(withCode('required')).min(1, withCode('required'));

/** Accepts the years 2000 to 2099. `abort` skips the rules that compare dates. */
export const dateSchema = z
  .string(withCode('required'))
  .min(1, { ...withCode('required'), abort: true })
  .regex(z.regexes.date, { ...withCode('invalidDate'), abort: true })
  .startsWith('20', withCode('invalidDate'));

const timeSchema = z.iso.time({
  precision: -1,
  ...withCode('invalidTime'),
});

export const personNameSchema = createRequiredText(MAX_NAME_LENGTH);
export const schoolNameSchema = createRequiredText(MAX_SCHOOL_NAME_LENGTH);

export const childInputSchema = z.object({
  name: personNameSchema,
  schoolName: createOptionalText(MAX_SCHOOL_NAME_LENGTH),
  yearGroup: createOptionalText(MAX_NAME_LENGTH),
  className: createOptionalText(MAX_NAME_LENGTH),
  colour: z
    .string(withCode('required'))
    .regex(/^#[0-9a-f]{6}$/i, withCode('invalidValue')),
});

export const holidayInputSchema = z
  .object({
    schoolId: idSchema,
    name: createRequiredText(MAX_TITLE_LENGTH),
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .refine(
    ({ startDate, endDate }) => endDate >= startDate,
    withCode('endBeforeStart', 'endDate'),
  )
  .refine(
    ({ startDate, endDate }) =>
      countDaysBetween(startDate, endDate) < MAX_HOLIDAY_DAYS,
    withCode('rangeTooLong', 'endDate'),
  );

export const moneySchema = z.object({
  minorUnits: z
    .int(withCode('invalidAmount'))
    .min(0, withCode('invalidAmount'))
    .max(MAX_AMOUNT_MINOR_UNITS, withCode('invalidAmount')),
  currency: z.string().regex(/^[A-Z]{3}$/, withCode('invalidAmount')),
});

/** The rule of each field, for forms that hold only some of them. */
export const itemFieldSchemas = {
  childId: idSchema,
  title: createRequiredText(MAX_TITLE_LENGTH),
  kind: z.enum(ITEM_KINDS, withCode('invalidValue')),
  dueDate: dateSchema,
  endDate: dateSchema.nullable(),
  dueTime: timeSchema.nullable(),
  amount: moneySchema.nullable(),
  notes: createOptionalText(MAX_NOTES_LENGTH),
  assigneeId: idSchema.nullable(),
};

/** An `endDate` that equals `dueDate` becomes `null`. */
export const itemFieldsSchema = z
  .object(itemFieldSchemas)
  .refine(
    ({ dueDate, endDate }) => !endDate || endDate >= dueDate,
    withCode('endBeforeStart', 'endDate'),
  )
  .transform(fields =>
    fields.endDate === fields.dueDate ? { ...fields, endDate: null } : fields,
  );

export const recurrenceSchema = z.object({
  rule: z.union(
    [
      z.object({
        frequency: z.enum(['weekly', 'fortnightly']),
        weekday: z.literal(WEEKDAYS),
      }),
      z.object({
        frequency: z.literal('monthly'),
        monthDay: z.int(withCode('invalidValue')).min(1).max(31),
      }),
    ],
    withCode('invalidValue'),
  ),
  endDate: dateSchema.nullable(),
  isTermTimeOnly: z.boolean(withCode('invalidValue')),
});

export const settingsSchema = z.object({
  firstLaunchAt: z.iso.datetime(),
  isOnboardingComplete: z.boolean(),
  sundayReminder: z.boolean(),
  sundayTime: timeSchema,
  dayBeforeReminder: z.boolean(),
  dayBeforeTime: timeSchema,
  hasRequestedNotifications: z.boolean(),
  messageFormat: z.enum(['byDay', 'byChild']),
  calendar: z.object({ id: idSchema, title: z.string() }).nullable(),
  yearGroupsConfirmedOn: z.iso.date(),
}) satisfies z.ZodType<Settings>;
