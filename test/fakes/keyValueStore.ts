export function createFakeKeyValueStore(initialValues = {}) {
  const values = new Map<string, string>(Object.entries(initialValues));
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}
