import { createPublicKey, X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { getDataDirectory, resolveOperatorPath } from './operator-paths'
import type { StoreSettings } from './purchases/purchase-verifier'

const MIN_SECRET_LENGTH = 32
const SECRET_MESSAGE = `set it to a random string of at least ${MIN_SECRET_LENGTH} characters`
const DEFAULT_WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url))

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  WEB_DIR: z.string().default(DEFAULT_WEB_DIRECTORY),
  TOKEN_SECRET: z.string(SECRET_MESSAGE).min(MIN_SECRET_LENGTH, SECRET_MESSAGE),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'set it to an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string("set it to the sender's address").includes('@'),
  TRUST_PROXY: z.coerce.number().int().nonnegative().default(0),
  ALLOWED_ORIGINS: z.string().transform(splitList).optional(),
  APP_IDENTIFIER: z.string().default('app.tonekiln'),
  APPLE_ROOT_CERTIFICATES: convertWith(readCertificates, 'list readable certificate files'),
  APPLE_ENVIRONMENT: z.enum(['Production', 'Sandbox']).default('Production'),
  GOOGLE_PLAY_PUBLIC_KEY: convertWith(parsePublicKey, 'set it to a Base64 RSA public key'),
})

/** Its message has one line for each bad setting, and never quotes a value. */
export class ConfigError extends Error {}

export function readConfig(environment: NodeJS.ProcessEnv) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim())
  const { data: settings, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries))
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)
    throw new ConfigError(lines.join('\n'))
  }
  return {
    address: { port: settings.PORT, host: settings.HOST },
    dataDirectory: getDataDirectory(environment),
    webDirectory: resolveOperatorPath(settings.WEB_DIR),
    tokenSecret: settings.TOKEN_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    proxyCount: settings.TRUST_PROXY,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    stores: getStoreSettings(settings),
  }
}

function getStoreSettings(settings: z.infer<typeof environmentSchema>): StoreSettings {
  const stores: StoreSettings = {}
  if (settings.APPLE_ROOT_CERTIFICATES) {
    stores.apple = {
      rootCertificates: settings.APPLE_ROOT_CERTIFICATES,
      environment: settings.APPLE_ENVIRONMENT,
      bundleId: settings.APP_IDENTIFIER,
    }
  }
  if (settings.GOOGLE_PLAY_PUBLIC_KEY) {
    stores.google = {
      publicKey: settings.GOOGLE_PLAY_PUBLIC_KEY,
      packageName: settings.APP_IDENTIFIER,
    }
  }
  return stores
}

/** An optional setting whose value is invalid if `convert` throws. */
function convertWith<Value>(convert: (text: string) => Value, message: string) {
  return z
    .string()
    .transform((text, context) => {
      try {
        return convert(text)
      } catch {
        context.addIssue(message)
        return z.NEVER
      }
    })
    .optional()
}

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim())
}

function readCertificates(paths: string): X509Certificate[] {
  return splitList(paths).map(
    (path) => new X509Certificate(readFileSync(resolveOperatorPath(path)))
  )
}

function parsePublicKey(base64Key: string) {
  return createPublicKey({ key: Buffer.from(base64Key, 'base64'), format: 'der', type: 'spki' })
}
