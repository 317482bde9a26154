import type { ZodType } from 'zod';
import type { ValidationCode } from '../planner/validation';
import { isDeepEqual } from '../utils/equality';
import { ValidationError } from './errors';

/** Throws a `ValidationError` for the first issue. `inputName` names a scalar input. */
export function parseInput<Output>(
  schema: ZodType<Output>,
  input: unknown,
  inputName = 'input',
): Output {
  const result = schema.safeParse(input, { error: () => 'invalidValue' });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new ValidationError(
    issue?.path.join('.') || inputName,
    issue?.message as ValidationCode,
  );
}

/** Validates `changes` as applied to `current`. Returns only the changed fields. */
export function parseChanges<Fields extends object>(
  schema: ZodType<Fields>,
  current: Fields,
  changes: Partial<Fields>,
): Partial<Fields> {
  const definedEntries = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  const parsed = parseInput(schema, {
    ...current,
    ...Object.fromEntries(definedEntries),
  });
  const parsedChanges: Partial<Fields> = {};
  for (const key of Object.keys(parsed) as (keyof Fields)[]) {
    if (changes[key] !== undefined || !isDeepEqual(parsed[key], current[key])) {
      parsedChanges[key] = parsed[key];
    }
  }
  return parsedChanges;
}
