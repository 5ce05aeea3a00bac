import { X509Certificate as ParsedCertificate } from '@peculiar/x509'
import { PRO_PRODUCT_ID } from '@tonekiln/rig/api/purchases'
import { compactVerify, decodeProtectedHeader } from 'jose'
import { X509Certificate } from 'node:crypto'
import { z } from 'zod'
import type { PurchaseStatus } from '../db/purchases'

export interface AppleSettings {
  rootCertificates: X509Certificate[]
  environment: 'Production' | 'Sandbox'
  bundleId: string
}

// Apple's root also signs developers' certificates. These extensions mark the App Store's own.
export const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1'
export const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'

const proTransactionSchema = z.object({
  bundleId: z.string(),
  environment: z.string(),
  productId: z.literal(PRO_PRODUCT_ID),
  /** A restore may get a new `transactionId`; this one stays the same. */
  originalTransactionId: z.string().min(1),
  signedDate: z.number(),
  /** Set after a refund, and after the end of Family Sharing. */
  revocationDate: z.number().optional(),
})

export async function verifyApplePurchase(
  signedTransaction: string,
  { rootCertificates, environment, bundleId }: AppleSettings
): Promise<PurchaseStatus | undefined> {
  const signed = await readSignedTransaction(signedTransaction).catch(() => undefined)
  if (!signed) return undefined
  const { transaction, leaf, intermediate } = signed
  const isValid =
    rootCertificates.some((root) => isIssuedBy(intermediate, root)) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, APPLE_INTERMEDIATE_OID) &&
    hasExtension(leaf, APPLE_LEAF_OID) &&
    [leaf, intermediate].every((certificate) => isValidAt(certificate, transaction.signedDate)) &&
    transaction.bundleId === bundleId &&
    transaction.environment === environment
  if (!isValid) return undefined
  return {
    store: 'apple',
    transactionId: transaction.originalTransactionId,
    isRevoked: transaction.revocationDate !== undefined,
    signedAt: transaction.signedDate,
  }
}

/** Rejects unless the JWS holds a Pro transaction signed by the first certificate in its header. */
async function readSignedTransaction(signedTransaction: string) {
  const [leaf, intermediate] = z
    .array(z.string())
    .length(3)
    .parse(decodeProtectedHeader(signedTransaction).x5c)
    .map((base64) => new X509Certificate(Buffer.from(base64, 'base64')))
  const { payload } = await compactVerify(signedTransaction, leaf.publicKey, {
    algorithms: ['ES256'],
  })
  const transaction = proTransactionSchema.parse(JSON.parse(Buffer.from(payload).toString()))
  return { transaction, leaf, intermediate }
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: number): boolean {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo)
}
