import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

const MAX_EMAIL_LENGTH = 254

export const normalizeEmail = text => text.trim().toLowerCase()

/** Catches typing errors before a request. The server decides what is valid. */
export function isPlausibleEmail (text) {
  const email = normalizeEmail(text)
  return email.length <= MAX_EMAIL_LENGTH && /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/.test(email)
}

/** Names an account's records and files on the phone. A new account with the same address finds them again. */
export function getAccountKey (email) {
  return bytesToHex(sha256(utf8ToBytes(normalizeEmail(email)))).slice(0, 32)
}
