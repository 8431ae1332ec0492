import { HttpsError } from 'firebase-functions/https'

/** `reason` names the failed check, for logs and tests. */
export function createReceiptRefusal (reason) {
  const message = reason === 'revoked'
    ? 'That purchase was refunded or cancelled, so it no longer unlocks Boothtape.'
    : 'The store did not confirm that purchase. If you were charged, tap Restore purchase.'
  return new HttpsError('permission-denied', message, { reason })
}
