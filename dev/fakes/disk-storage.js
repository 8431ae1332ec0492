import fs from 'node:fs'
import path from 'node:path'

/** AsyncStorage as one file per key. A write is atomic, as it is in the phone's SQLite database. */
export function createDiskStorage ({ directory }) {
  fs.mkdirSync(directory, { recursive: true })
  const getPath = key => path.join(directory, `${encodeURIComponent(key)}.json`)
  const readValue = key => fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), 'utf8') : null
  const removeValue = key => fs.rmSync(getPath(key), { force: true })

  return {
    getItem: async key => readValue(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
    removeItem: async key => removeValue(key),
    removeMany: async keys => keys.forEach(removeValue),
    async setItem (key, value) {
      fs.writeFileSync(`${getPath(key)}.partial`, value)
      fs.renameSync(`${getPath(key)}.partial`, getPath(key))
    },
    async getAllKeys () {
      return fs.readdirSync(directory).filter(name => name.endsWith('.json')).map(name => decodeURIComponent(path.basename(name, '.json')))
    }
  }
}
