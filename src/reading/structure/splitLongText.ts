/** Splits `text` into parts of at most `maxLength`, at sentence ends where it has them. */
export function splitLongText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > maxLength) {
    const part = text.slice(start, start + maxLength);
    const length =
      part.lastIndexOf('. ') + 1 || part.lastIndexOf(' ') + 1 || part.length;
    parts.push(part.slice(0, length).trim());
    start += length;
  }
  parts.push(text.slice(start).trim());
  return parts;
}
