export function translateValidationError(
  error: { message?: string } | undefined,
): string | undefined {
  return error?.message;
}
