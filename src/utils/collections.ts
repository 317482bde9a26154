export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}

export function indexById<Entity extends { id: string }>(
  entities: readonly Entity[],
): Map<string, Entity> {
  return new Map(entities.map(entity => [entity.id, entity]));
}

export function splitIntoChunks<Value>(
  values: readonly Value[],
  chunkSize: number,
): Value[][] {
  const chunks: Value[][] = [];
  for (let index = 0; index < values.length; index += chunkSize) {
    chunks.push(values.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Orders by code unit, which needs no `Intl` and suits ISO dates and times. */
export function compareStrings(left: string, right: string): number {
  return left === right ? 0 : left < right ? -1 : 1;
}

/** Returns `undefined` if `values` is empty. */
export function getMedian(values: number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];
}
