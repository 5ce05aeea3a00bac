import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { PRO_PRODUCT_ID } from '@tonekiln/rig/api/purchases'
import { CompactSign } from 'jose'
import { generateKeyPairSync, sign, subtle, X509Certificate } from 'node:crypto'
import { APPLE_INTERMEDIATE_OID, APPLE_LEAF_OID } from '../../src/purchases/apple'

const APP_IDENTIFIER = 'app.tonekiln'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const ASN1_NULL = new Uint8Array([5, 0])

/** A certificate chain shaped like the App Store's, with keys of its own. */
export async function createAppleStore({
  leafOid = APPLE_LEAF_OID,
  intermediateOid = APPLE_INTERMEDIATE_OID,
} = {}) {
  const root = await issueCertificate('Root', [new BasicConstraintsExtension(true)])
  const intermediate = await issueCertificate(
    'Intermediate',
    [new BasicConstraintsExtension(true), new Extension(intermediateOid, false, ASN1_NULL)],
    root
  )
  const leaf = await issueCertificate(
    'Leaf',
    [new Extension(leafOid, false, ASN1_NULL)],
    intermediate
  )
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'))

  function signPayload(payload) {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey)
  }

  async function createProof(fields = {}) {
    const transaction = {
      bundleId: APP_IDENTIFIER,
      environment: 'Production',
      productId: PRO_PRODUCT_ID,
      transactionId: '2000000002',
      originalTransactionId: '2000000001',
      signedDate: Date.now(),
      ...fields,
    }
    return { store: 'apple' as const, signedTransaction: await signPayload(transaction) }
  }

  async function createNotification(notificationType, proof?) {
    const data = { bundleId: APP_IDENTIFIER, signedTransactionInfo: proof?.signedTransaction }
    return { signedPayload: await signPayload({ notificationType, version: '2.0', data }) }
  }

  const rootCertificates = [new X509Certificate(root.certificate.toString('pem'))]
  return {
    settings: { rootCertificates, environment: 'Production' as const, bundleId: APP_IDENTIFIER },
    createProof,
    createNotification,
  }
}

export function createGoogleStore() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })

  function createProof(fields = {}) {
    const purchaseData = JSON.stringify({
      packageName: APP_IDENTIFIER,
      productId: PRO_PRODUCT_ID,
      purchaseState: 0,
      purchaseToken: 'token-1',
      ...fields,
    })
    const signature = sign('RSA-SHA1', Buffer.from(purchaseData), privateKey).toString('base64')
    return { store: 'google' as const, purchaseData, signature }
  }

  const base64Key = publicKey.export({ format: 'der', type: 'spki' }).toString('base64')
  return { settings: { publicKey, packageName: APP_IDENTIFIER }, base64Key, createProof }
}

async function issueCertificate(name, extensions, issuer?) {
  const keys = await subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - 60_000),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  })
  return { keys, certificate }
}
