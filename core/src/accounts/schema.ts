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
  /** Both are absent until the user has agreed to the processing of their health data. */
  consentVersion: z.number().optional(),
  consentedAt: z.string().optional(),
})
export type User = z.infer<typeof userSchema>

/** Raise it whenever the consent text changes in meaning: everyone is then asked again. */
export const CONSENT_VERSION = 1
export const hasConsented = ({ consentVersion = 0 }: Pick<User, 'consentVersion'>) => consentVersion >= CONSENT_VERSION
export const consentRequestSchema = z.object({ version: z.int().min(1).max(1000) })

/** Each part is absent until the operator supplies it. */
export const operatorSchema = z
  .object({ name: z.string(), contact: z.string(), policy: z.string().describe('Plain text') })
  .partial()
export type Operator = z.infer<typeof operatorSchema>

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
export const codeReplySchema = z.object({
  expiresIn: z.number().describe('Seconds for which the code is good'),
  unconfirmed: z.boolean().optional().describe('The mail or SMS service did not answer. If the code arrives, it works'),
})

const requestIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .optional()

export const signInRequestSchema = codeRequestSchema.extend({
  code: z.string(),
  requestId: requestIdSchema.describe('Random. With the same one, a right code whose reply was lost can be sent again'),
  formerRefreshToken: z
    .string()
    .nullish()
    .describe("From this phone's ended login. An account that a restore has lost gets its id back by it"),
})

export const refreshRequestSchema = tokenPairSchema.pick({ refreshToken: true }).extend({
  requestId: requestIdSchema.describe(
    'Made anew for each refresh token. With the same one, a refresh whose reply was lost can be repeated later',
  ),
})
