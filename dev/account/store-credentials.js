import { generateKeyPairSync } from 'node:crypto'
import { createTestAuthority } from './test-authority.js'

// Generated once per process, so that the store simulator and the functions agree and no private key is committed.
export const testAuthority = await createTestAuthority()
export const playKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })

/** The key file of a service account that the simulator at `simulatorUrl` accepts. */
export function getPlayServiceAccount (simulatorUrl) {
  return {
    client_email: 'purchases@boothtape.test',
    private_key: playKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${simulatorUrl}/token`
  }
}
