/** What the local services know of each account: its uploads, and the faults to inject into its next chunks. */
export function createServiceAccounts () {
  const accounts = new Map()

  function getAccount (accountId) {
    if (!accounts.has(accountId)) accounts.set(accountId, { uploads: new Map(), faults: [], receivedBytes: 0 })
    return accounts.get(accountId)
  }

  /**
   * Express middleware that applies the account's next fault to a chunk: an HTTP status code,
   * `'dropRequest'` (close after the first bytes) or `'dropResponse'` (store the chunk, then close).
   */
  function injectChunkFault (request, response, next) {
    const lengthBytes = Number(request.get('content-length') ?? 0)
    if (!['PATCH', 'PUT'].includes(request.method) || lengthBytes === 0) return next()
    const account = getAccount(request.accountId)
    const fault = account.faults.shift()
    account.receivedBytes += lengthBytes

    if (typeof fault === 'number') return request.resume().on('end', () => response.set('Retry-After', '1').sendStatus(fault))
    if (fault === 'dropRequest') return request.once('data', () => request.socket.destroy())
    if (fault === 'dropResponse') response.end = () => request.socket.destroy()
    next()
  }

  return { getAccount, injectChunkFault }
}
