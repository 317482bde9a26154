/** Returns "AL" for "Alex" and "GJ" for "Granny Jo". */
export function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word));
  const characters =
    words.length > 1 ? words.map(word => word[0]) : words.flat();
  return characters.slice(0, 2).join('').toUpperCase();
}
