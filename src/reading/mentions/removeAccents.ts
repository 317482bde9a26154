/** Tests first, since Hermes implements `normalize` with a call to the platform. */
export function removeAccents(text: string): string {
  return /[À-ž]/.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : text;
}
