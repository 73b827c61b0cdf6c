import { z } from 'zod'
import { textSchema } from '../records/fields'

export const EXPIRY_WARNING_CHOICES = [7, 14, 30] as const
export const DEFAULT_EXPIRY_WARN_DAYS = 30

export const userSchema = z.object({
  id: z.string(),
  /** The e-mail address or phone number that signs in. */
  authId: z.string(),
  displayName: textSchema(100).optional(),
  /** A code such as `moscow`. Absent until it is chosen or found from location. */
  city: z
    .string()
    .regex(/^[a-z][a-z_-]{1,39}$/, 'Expected a code from GET /cities, such as moscow')
    .optional(),
  expiryWarnDays: z.literal(EXPIRY_WARNING_CHOICES),
  createdAt: z.string(),
})
export type User = z.infer<typeof userSchema>

export const profileChangeSchema = userSchema.pick({ displayName: true, city: true, expiryWarnDays: true }).partial()
export type ProfileChange = z.infer<typeof profileChangeSchema>

/** On the wire, `null` clears an optional field. */
export const profileRequestSchema = profileChangeSchema.extend({
  displayName: userSchema.shape.displayName.nullable(),
  city: userSchema.shape.city.nullable(),
})
export type ProfileRequest = z.infer<typeof profileRequestSchema>

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type TokenPair = z.infer<typeof tokenPairSchema>

export const signInReplySchema = tokenPairSchema.extend({ user: userSchema })
export type SignInReply = z.infer<typeof signInReplySchema>

export const SIGN_IN_CODE_LENGTH = 6

export const codeRequestSchema = z.object({ address: z.string().describe('An e-mail address or a phone number') })
export const codeReplySchema = z.object({ expiresIn: z.number().describe('Seconds for which the code is good') })

export const signInRequestSchema = codeRequestSchema.extend({
  code: z.string(),
  formerRefreshToken: z
    .string()
    .nullish()
    .describe("From this phone's ended login. An account that a restore has lost gets its id back by it"),
})

export const refreshRequestSchema = tokenPairSchema.pick({ refreshToken: true }).extend({
  requestId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional()
    .describe(
      'Made anew for each refresh token. With the same one, a refresh whose reply was lost can be repeated later',
    ),
})
