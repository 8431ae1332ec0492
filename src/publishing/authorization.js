import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { UserError } from '#app/common/errors.js'

export const REDIRECT_URI = 'boothtape://oauth'

const createRandomText = () => bytesToHex(crypto.getRandomValues(new Uint8Array(32)))

/** The S256 challenge of RFC 7636. */
function getCodeChallenge (codeVerifier) {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(codeVerifier))))
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')
}

/** One authorization code request with PKCE. The server's `authorizationUrl` already has a query with the client id and scope. */
export function createAuthorizationRequest (authorizationUrl) {
  const state = createRandomText()
  const codeVerifier = createRandomText()
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: REDIRECT_URI,
    state,
    code_challenge: getCodeChallenge(codeVerifier),
    code_challenge_method: 'S256'
  })
  return { url: `${authorizationUrl}&${query.toString()}`, state, codeVerifier }
}

export function isRedirectUrl (url) {
  return url.split(/[?#]/)[0].replace(/\/$/, '') === REDIRECT_URI
}

export function readAuthorizationCode ({ redirectUrl, state }) {
  // React Native's URLSearchParams cuts a value at a second `=`, and a code may end in base64 padding.
  const query = /\?([^#]*)/.exec(redirectUrl)?.[1].replace(/=([^&]*)/g, (match, value) => `=${value.replace(/=/g, '%3D')}`)
  const parameters = new URLSearchParams(query ?? '')

  if (parameters.get('state') !== state) throw new UserError('That answer belongs to a different sign-in. Connect again.', { code: 'state-mismatch' })
  if (parameters.get('error') === 'access_denied') throw new UserError('Access was not allowed. Connect again and choose Allow.', { code: 'access-denied' })
  if (!parameters.get('code')) throw new UserError('The service could not sign you in. Try again later.', { code: 'authorization-failed' })
  return parameters.get('code')
}
