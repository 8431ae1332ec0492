/** A view of AsyncStorage that holds only the keys under `prefix`. */
export function createScopedStorage ({ storage, prefix }) {
  const addPrefix = key => prefix + key

  return {
    getItem: key => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: key => storage.removeItem(addPrefix(key)),
    removeMany: keys => storage.removeMany(keys.map(addPrefix)),
    async getMany (keys) {
      const values = await storage.getMany(keys.map(addPrefix))
      return Object.fromEntries(keys.map(key => [key, values[addPrefix(key)]]))
    },
    async getAllKeys () {
      const keys = await storage.getAllKeys()
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length))
    }
  }
}
