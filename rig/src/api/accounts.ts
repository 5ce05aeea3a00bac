import { z } from 'zod'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_MINUTES = 10

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.'

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE))

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`
  )

export const loginRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema.optional(),
  /** Asks for the refresh token in an HttpOnly cookie instead of the reply's body. */
  useCookie: z.boolean().default(false),
})

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200).optional() })

export const sessionTokensSchema = refreshRequestSchema.extend({ token: z.string() })

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  isPro: z.boolean(),
  isToneLibraryLinked: z.boolean(),
})

export type SessionTokens = z.infer<typeof sessionTokensSchema>
export type Account = z.infer<typeof accountSchema>
