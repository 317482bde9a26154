import type { ValidationCode } from '../planner/validation';
import { i18n } from '.';
import { common } from './en/common';

function isValidationCode(message: string): message is ValidationCode {
  return message in common.validation;
}

/** Translates a form error whose `message` is a `ValidationCode`. */
export function translateValidationError(
  error: { message?: string } | undefined,
): string | undefined {
  if (!error) {
    return undefined;
  }
  const { message = '' } = error;
  return i18n.t(
    `common.validation.${isValidationCode(message) ? message : 'invalidValue'}`,
  );
}
