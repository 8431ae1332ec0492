import pLimit from 'p-limit'
import { TokenRefusedError } from './publish-errors.js'

/** The only code that stores OAuth tokens. They are in the secure store under the Connection's `tokenRef`. */
export function createServiceTokens ({ secureStore, requestRefresh }) {
  // A refresh token rotates, and a service may revoke the whole grant when it sees one twice.
  const runSerially = pLimit(1)

  const readTokens = async ({ tokenRef }) => JSON.parse(await secureStore.get(tokenRef) ?? 'null')
  const writeTokens = ({ tokenRef }, { accessToken, refreshToken }) => secureStore.set(tokenRef, JSON.stringify({ accessToken, refreshToken }))

  async function replaceAccessToken (connection, refusedAccessToken) {
    const tokens = await readTokens(connection)
    if (tokens && tokens.accessToken !== refusedAccessToken) return tokens.accessToken
    if (!tokens?.refreshToken) throw new TokenRefusedError()

    const { accessToken, refreshToken } = await requestRefresh({ connection, refreshToken: tokens.refreshToken })
    await writeTokens(connection, { accessToken, refreshToken: refreshToken ?? tokens.refreshToken })
    return accessToken
  }

  /** Calls `operation(accessToken)`, and once more with a refreshed token when the service refuses the first. */
  async function runWithAccessToken (connection, operation) {
    const tokens = await readTokens(connection)
    if (!tokens) throw new TokenRefusedError()
    try {
      return await operation(tokens.accessToken)
    } catch (error) {
      if (!(error instanceof TokenRefusedError)) throw error
      return operation(await runSerially(() => replaceAccessToken(connection, tokens.accessToken)))
    }
  }

  /** Deletes the tokens and resolves to them, or to null when there were none. */
  function takeTokens (connection) {
    return runSerially(async () => {
      const tokens = await readTokens(connection)
      await secureStore.remove(connection.tokenRef)
      return tokens
    })
  }

  return { runWithAccessToken, takeTokens, saveTokens: (connection, tokens) => runSerially(() => writeTokens(connection, tokens)) }
}
