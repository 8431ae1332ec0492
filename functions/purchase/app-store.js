import { X509Certificate } from 'node:crypto'
import { X509Certificate as ParsedCertificate } from '@peculiar/x509'
import { compactVerify, decodeProtectedHeader } from 'jose'
import { createReceiptRefusal } from './receipt-errors.js'

// Apple's root also signs developers' certificates. Only its receipt-signing chain carries these extensions.
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1'
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1'

const parseCertificate = base64 => new X509Certificate(Buffer.from(base64, 'base64'))
const isSignedBy = (certificate, issuer) => certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
const hasExtension = (certificate, oid) => new ParsedCertificate(certificate.raw).getExtension(oid) !== null
const isValidAt = (certificate, timeMs) => Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo)

function assertCheck (isPassed, reason) {
  if (!isPassed) throw createReceiptRefusal(reason)
}

function readChain (token) {
  try {
    return decodeProtectedHeader(token).x5c.map(parseCertificate)
  } catch {
    throw createReceiptRefusal('format')
  }
}

async function readSignedPayload (token, leaf) {
  try {
    const { payload } = await compactVerify(token, leaf.publicKey, { algorithms: ['ES256'] })
    return JSON.parse(Buffer.from(payload).toString())
  } catch {
    throw createReceiptRefusal('signature')
  }
}

/** Verifies StoreKit 2 signed transactions. `rootCertificates` holds the pinned roots as base64 DER. */
export function createAppStore ({ rootCertificates, bundleId, productId, environments }) {
  const roots = rootCertificates.map(parseCertificate)

  async function readTransaction (token) {
    const chain = readChain(token)
    assertCheck(chain.length === 3, 'format')
    const [leaf, intermediate] = chain
    const root = roots.find(candidate => isSignedBy(intermediate, candidate))
    assertCheck(root && intermediate.ca && isSignedBy(leaf, intermediate), 'chain')
    assertCheck(hasExtension(leaf, LEAF_EXTENSION_OID) && hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID), 'extension')

    const transaction = await readSignedPayload(token, leaf)
    assertCheck([leaf, intermediate, root].every(certificate => isValidAt(certificate, transaction.signedDate)), 'validity')
    return transaction
  }

  async function readUnlockTransaction (token) {
    const transaction = await readTransaction(token)
    assertCheck(transaction.bundleId === bundleId, 'bundle')
    assertCheck(environments.includes(transaction.environment), 'environment')
    assertCheck(transaction.productId === productId && transaction.type === 'Non-Consumable', 'product')
    assertCheck(transaction.originalTransactionId, 'format')
    return { ...transaction, receiptId: `appStore-${transaction.environment}-${transaction.originalTransactionId}` }
  }

  return {
    /** Resolves to `{ receiptId, signedAtMs }`, or throws `permission-denied`. */
    async verifyPurchase (token) {
      const { receiptId, signedDate, revocationDate } = await readUnlockTransaction(token)
      assertCheck(revocationDate === undefined, 'revoked')
      return { receiptId, signedAtMs: signedDate }
    },

    /** Resolves to `{ receiptId, revokedAtMs }`, or throws `permission-denied`. */
    async verifyRefund (token) {
      const { receiptId, revocationDate } = await readUnlockTransaction(token)
      assertCheck(revocationDate !== undefined, 'notRevoked')
      return { receiptId, revokedAtMs: revocationDate }
    }
  }
}
