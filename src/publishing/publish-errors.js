import { UserError } from '#app/common/errors.js'

/** The service or the network failed in a way that a later attempt can overcome. */
export class TemporaryError extends UserError {
  constructor (message, { retryAfterMs = 0 } = {}) {
    super(message, { code: 'temporary' })
    this.name = 'TemporaryError'
    this.retryAfterMs = retryAfterMs
  }
}

/** The service refused the token. Only a new sign-in helps. */
export class TokenRefusedError extends UserError {
  constructor (message = 'The service no longer accepts this sign-in. Reconnect it.') {
    super(message, { code: 'token-refused' })
    this.name = 'TokenRefusedError'
  }
}
