import type { ItemKind } from '../../types/items';
import type { Clause, DateMention } from '../mentions/types';

/** Derives an id from a position in the letter, which no reading context changes. */
export function createStatementId(
  { line, tokens }: Clause,
  date: DateMention | null,
  kind: ItemKind,
): string {
  const { start } = date?.token ?? tokens[0]!;
  return `${line.index}.${start}.${kind}`;
}
