import { KeyObject, webcrypto } from 'node:crypto'
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { CompactSign } from 'jose'
import { DAY_MS } from '#app/store/account-slice.js'
import { APP_ID, PRODUCT_ID } from './project.js'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const DER_NULL = Uint8Array.of(5, 0)

async function createCertificate ({ name, issuer, isAuthority, extensionOid }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])
  const subject = `CN=Boothtape Test ${name}`
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isAuthority), ...(extensionOid ? [new Extension(extensionOid, false, DER_NULL)] : [])]
  }, webcrypto)
  return { subject, keys, base64: certificate.toString('base64') }
}

/** A certificate chain shaped like Apple's, with new keys. `intermediateOptions` and `leafOptions` make it defective. */
export async function createTestAuthority ({ intermediateOptions, leafOptions } = {}) {
  const root = await createCertificate({ name: 'Root', isAuthority: true })
  const intermediate = await createCertificate({ name: 'Intermediate', issuer: root, isAuthority: true, extensionOid: '1.2.840.113635.100.6.2.1', ...intermediateOptions })
  const leaf = await createCertificate({ name: 'Leaf', issuer: intermediate, isAuthority: false, extensionOid: '1.2.840.113635.100.6.11.1', ...leafOptions })
  const chain = [leaf.base64, intermediate.base64, root.base64]

  return {
    rootCertificate: root.base64,
    chain,

    /** A StoreKit 2 signed transaction for the unlock. `fields` override those of a valid one. */
    signTransaction (fields, { x5c = chain } = {}) {
      const transaction = { bundleId: APP_ID, productId: PRODUCT_ID, type: 'Non-Consumable', environment: 'Sandbox', signedDate: Date.now(), ...fields }
      return new CompactSign(Buffer.from(JSON.stringify(transaction)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(KeyObject.from(leaf.keys.privateKey))
    }
  }
}
