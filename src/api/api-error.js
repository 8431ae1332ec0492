import { UserError } from '#app/common/errors.js'

const TRANSIENT_CODES = new Set(['unreachable', 'deadline-exceeded', 'unavailable', 'internal', 'aborted'])

/** A failed function call. `code` is the function's HttpsError code, `unreachable` or `deadline-exceeded`. */
export class ApiError extends UserError {
  constructor (message, { code, details, cause }) {
    super(message, { code, cause })
    this.name = 'ApiError'
    this.details = details
    /** Whether the same call can succeed later. */
    this.isTransient = TRANSIENT_CODES.has(code)
  }
}

export function createUnreachableError (cause) {
  return new ApiError('Boothtape could not be reached. Check your connection and try again.', { code: 'unreachable', cause })
}

export function createTimeoutError () {
  return new ApiError('That took too long. Check your connection and try again.', { code: 'deadline-exceeded' })
}

export function createSignInExpiredError (cause) {
  return new ApiError('Your sign-in has expired. Sign in again from Settings.', { code: 'unauthenticated', cause })
}
