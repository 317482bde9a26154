export function createFakeKeyValueStore(
  initialValues: Record<string, string> = {},
) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      values.set(key, value);
    },
  };
}
