import { createHash, randomUUID } from 'node:crypto'
import { REDIRECT_URI } from '#app/publishing/authorization.js'
import { ports } from '../emulator-user.js'

/** An account at the local outside services, with their test controls. */
export function createLocalAccount (name = `dj-${randomUUID()}`) {
  const controlUrl = `http://127.0.0.1:${ports.serviceApi}/control/${name}`

  /** Follows the sign-in pages as a browser does, and resolves to the redirect. */
  async function signIn (startUrl, decision = 'allow') {
    const cookies = new Map()
    let url = startUrl
    while (!url.startsWith(REDIRECT_URI)) {
      const form = url.includes('/interaction/') && { method: 'POST', body: new URLSearchParams({ account: name, decision }) }
      const response = await fetch(url, { ...form, redirect: 'manual', headers: { Cookie: [...cookies.values()].join('; ') } })
      if (!response.headers.has('location')) throw new Error(`sign-in stopped with status ${response.status}: ${await response.text()}`)
      for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0])
      url = new URL(response.headers.get('location'), url).href
    }
    return url
  }

  return {
    name,
    signIn,
    /** `{ uploads, receivedBytes, refreshTokenCount }` */
    getState: async () => (await fetch(controlUrl)).json(),
    /** `changes`: `faults`, `forgetUploads`, `expireAccessTokens` or `revokeAccess`. */
    control: changes => fetch(controlUrl, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(changes) })
  }
}

export async function computeSha256 (chunks) {
  const hash = createHash('sha256')
  for await (const chunk of chunks) hash.update(chunk)
  return hash.digest('hex')
}

export const downloadSha256 = async url => computeSha256((await fetch(url)).body)
