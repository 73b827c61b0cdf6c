import { resolve } from 'node:path'
import { isPhoneCountry } from '@sklyanka/core'
import { attempt, pickBy } from 'es-toolkit'
import { z } from 'zod'
import { CommandError } from './command-error'

const urlOf = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Expected an address such as ${example}` }).optional()

const wholeNumber = (min: number, max: number) => {
  const error = `Expected a whole number from ${min} to ${max}`
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error })
}

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
])

// Express's own `true` would believe any address that a caller writes into X-Forwarded-For, so here it is one hop.
function readProxies(text: string) {
  if (text === 'true' || text === 'false') return Number(text === 'true')
  return /^\d+$/.test(text) ? Number(text) : text.split(',').map(proxy => proxy.trim())
}

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  DATA_DIR: z.string().default(() => resolve('data')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected an address such as postgres://user:password@host/database')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).default(10),
  DATABASE_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(10),
  MIN_FREE_DISK_MB: wholeNumber(0, Number.MAX_SAFE_INTEGER).default(100),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().includes('@', 'Expected an e-mail address').optional(),
  SMS_GATEWAY_URL: urlOf(/^https?$/, 'https://host/send'),
  SMS_GATEWAY_SUCCESS: z
    .string()
    .transform(pattern => attempt(() => new RegExp(pattern))[1])
    .pipe(z.instanceof(RegExp, { error: 'Expected a regular expression' }))
    .optional(),
  SMS_COUNTRIES: z
    .string()
    .transform(codes =>
      codes
        .toUpperCase()
        .split(',')
        .map(code => code.trim()),
    )
    .refine(codes => codes.every(isPhoneCountry), 'Expected country codes separated by commas, such as RU,BY,KZ')
    .default(['RU']),
  SMS_PER_DAY: wholeNumber(1, 100_000_000).default(1000),
  // Longer than the 10 s for which fetch tries to connect, so that an unreachable gateway is known to have sent nothing.
  DELIVERY_TIMEOUT_SECONDS: wholeNumber(1, 600).default(11),
  OPERATOR_NAME: z.string().trim().optional(),
  OPERATOR_CONTACT: z.string().trim().optional(),
  OPERATOR_POLICY_FILE: z.string().optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(0, 65_535).optional(),
  TRUST_PROXY: z
    .string()
    .transform(readProxies)
    .refine(
      proxies => typeof proxies === 'number' || proxies.every(proxy => proxySchema.safeParse(proxy).success),
      'Expected the number of proxies, or their addresses separated by commas',
    )
    .default(0),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(1200),
  SIGN_IN_CODES_PER_CALLER: wholeNumber(30, 100_000_000).default(60),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
})

export type Settings = z.infer<typeof settingsSchema>
export type Environment = Record<string, string | undefined>

export function readSettings(environment: Environment, cwd = process.cwd()): Settings {
  const result = settingsSchema.safeParse(pickBy(environment, value => Boolean(value?.trim())))
  if (result.success) {
    const { DATA_DIR, OPERATOR_POLICY_FILE: policy } = result.data
    return { ...result.data, DATA_DIR: resolve(cwd, DATA_DIR), OPERATOR_POLICY_FILE: policy && resolve(cwd, policy) }
  }
  const problems = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`)
  throw new CommandError(['The settings are wrong:', ...problems].join('\n'))
}
