/** AsyncStorage in memory. `values` is exposed so that a test can inspect or damage it. */
export function createMemoryStorage (initialValues = {}) {
  const values = new Map(Object.entries(initialValues))

  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => { values.set(key, value) },
    removeItem: async key => { values.delete(key) },
    removeMany: async keys => { for (const key of keys) values.delete(key) }
  }
}
