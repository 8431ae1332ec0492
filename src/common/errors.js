/** An expected failure. `message` is shown to the user, so it names the cause and the way out. */
export class UserError extends Error {
  constructor (message, { code, cause } = {}) {
    super(message)
    this.name = 'UserError'
    this.code = code
    this.cause = cause
  }
}

/** Rejects an operation whose AbortSignal was aborted. It is never shown. */
export class CancelledError extends Error {
  constructor () {
    super('The operation was cancelled')
    this.name = 'CancelledError'
  }
}

// React Native's AbortSignal has no throwIfAborted.
export function throwIfCancelled (signal) {
  if (signal?.aborted) throw new CancelledError()
}

export function getUserMessage (error) {
  return error instanceof UserError ? error.message : 'That did not work. Your recordings are safe. Try again.'
}
