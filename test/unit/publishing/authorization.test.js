import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'
import { createSystemBrowser } from '#app/device/publishing/system-browser.js'
import { createAuthorizationRequest, readAuthorizationCode } from '#app/publishing/authorization.js'

const AUTHORIZATION_URL = 'https://service.invalid/auth?client_id=app'

test('the challenge is the S256 hash of the verifier', () => {
  const { url, codeVerifier } = createAuthorizationRequest(AUTHORIZATION_URL)
  assert.equal(new URL(url).searchParams.get('code_challenge'), createHash('sha256').update(codeVerifier).digest('base64url'))
})

test('each request has its own state and verifier', () => {
  const values = [1, 2].map(() => createAuthorizationRequest(AUTHORIZATION_URL)).flatMap(({ state, codeVerifier }) => [state, codeVerifier])
  assert.equal(new Set(values).size, 4)
})

test('a code keeps its escapes and padding, and ends at the fragment', () => {
  assert.equal(readAuthorizationCode({ redirectUrl: 'boothtape://oauth?state=s&code=4%2Fab==#_', state: 's' }), '4/ab==')
})

for (const [query, code] of [['?code=c&state=other', 'state-mismatch'], ['', 'state-mismatch'], ['?error=access_denied&state=s', 'access-denied'], ['?error=server_error&state=s', 'authorization-failed']]) {
  test(`the redirect "${query}" is refused as ${code}`, () => {
    assert.throws(() => readAuthorizationCode({ redirectUrl: `boothtape://oauth${query}`, state: 's' }), { code })
  })
}

test('the system browser reports links until it is unsubscribed', () => {
  const listeners = new Set()
  const Linking = {
    addEventListener (type, listener) {
      if (type === 'url') listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    }
  }
  const urls = []
  const unsubscribe = createSystemBrowser({ Linking }).subscribe(url => urls.push(url))
  listeners.forEach(listener => listener({ url: 'boothtape://oauth' }))
  unsubscribe()
  assert.deepEqual([urls, listeners.size], [['boothtape://oauth'], 0])
})
