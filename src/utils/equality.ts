function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares primitives, arrays and plain objects by value. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right || !isObject(left) || !isObject(right)) {
    return left === right;
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => isDeepEqual(left[key], right[key]))
  );
}
