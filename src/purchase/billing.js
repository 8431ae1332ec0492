import { UserError } from '#app/common/errors.js'

/**
 * @typedef {object} Receipt
 * @property {'appStore'|'play'} store
 * @property {string} id Identifies the transaction to `finish`.
 * @property {string} token A signed transaction or a purchase token. Only the server can judge it.
 */

/**
 * The app store's billing for the one unlock. Methods reject with the UserError of `createBillingError`.
 * @typedef {object} Billing
 * @property {() => Promise<{ price: string }>} getProduct `price` is formatted by the store.
 * @property {() => Promise<{ status: 'purchased'|'cancelled'|'pending', receipt?: Receipt }>} buy
 * @property {() => Promise<Receipt[]>} restore The store account's purchases. It may ask the user to sign in to the store.
 * @property {() => Promise<Receipt[]>} listUnfinished Purchases that the store holds as undelivered. It never prompts.
 * @property {() => Promise<Receipt|null>} findRefund The App Store's latest transaction, if it was refunded. Null on Play, which tells the server.
 * @property {(receipt: Receipt) => Promise<void>} finish Tells the store that the purchase is delivered.
 * @property {(listener: () => void) => () => void} subscribe Reports a change outside `buy`, such as an approved payment or a refund.
 */

const MESSAGES = {
  storeUnreachable: 'The store could not be reached. Check your connection and try again.',
  productUnavailable: 'The store does not offer the unlock right now. Try again later.',
  notAllowed: 'Purchases are not available on this phone. Check your store account and any restrictions.',
  failed: 'The store could not complete that. Check your payment method and try again.'
}

export function createBillingError (code, cause) {
  const knownCode = code in MESSAGES ? code : 'failed'
  return new UserError(MESSAGES[knownCode], { code: knownCode, cause })
}
