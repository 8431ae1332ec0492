/** The version of every record in AsyncStorage. Raising it needs a migration in `parseRecord`. */
const SCHEMA_VERSION = 1

export function serializeRecord (record) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record })
}

/** Returns null when `text` is absent, damaged or written by a later release. */
export function parseRecord (text) {
  try {
    const { schemaVersion, ...record } = JSON.parse(text)
    return schemaVersion === SCHEMA_VERSION ? record : null
  } catch {
    return null
  }
}

/** Reads a single-key record. An unreadable value is copied to `unreadable/<key>`, so that no write replaces it. */
export async function loadRecord ({ storage, key }) {
  const text = await storage.getItem(key)
  const record = parseRecord(text)
  if (text !== null && record === null) await storage.setItem(`unreadable/${key}`, text)
  return record
}
