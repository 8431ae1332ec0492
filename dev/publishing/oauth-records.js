import fs from 'node:fs'

/** oidc-provider's storage in one JSON file, so that a connection survives a restart of the local servers. */
export function createOAuthRecords ({ filePath }) {
  const records = new Map(fs.existsSync(filePath) ? JSON.parse(fs.readFileSync(filePath, 'utf8')) : [])

  function saveRecords () {
    fs.writeFileSync(`${filePath}.partial`, JSON.stringify([...records]))
    fs.renameSync(`${filePath}.partial`, filePath)
  }

  function removeMatching (isMatch) {
    for (const [key, record] of records) {
      if (isMatch(record)) records.delete(key)
    }
    saveRecords()
  }

  class Adapter {
    constructor (kind) { this.kind = kind }
    async find (id) { return records.get(`${this.kind}:${id}`) }
    async findByUid (uid) { return [...records.values()].find(record => record.kind === this.kind && record.uid === uid) }
    async consume (id) { await this.upsert(id, { ...await this.find(id), consumed: Math.floor(Date.now() / 1000) }) }
    async destroy (id) { removeMatching(record => record.kind === this.kind && record.jti === id) }
    async revokeByGrantId (grantId) { removeMatching(record => record.kind === this.kind && record.grantId === grantId) }
    async upsert (id, record) {
      records.set(`${this.kind}:${id}`, record)
      saveRecords()
    }
  }

  return {
    Adapter,
    countRefreshTokens: accountId => [...records.values()].filter(record => record.kind === 'RefreshToken' && record.accountId === accountId && !record.consumed).length,
    expireAccessTokens: accountId => removeMatching(record => record.kind === 'AccessToken' && record.accountId === accountId),
    revokeAccess: accountId => removeMatching(record => record.accountId === accountId)
  }
}
