import { z } from 'zod'
import { defineRoute, guest } from '../http'
import { requireHealth } from './health'

export const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Whether the server can read and write its database',
  access: guest,
  rateLimited: false,
  reply: z.object({ status: z.literal('ok') }),
  refusals: { 503: '`unavailable` or `disk_full`' },
  async handle({ context }) {
    await requireHealth(context)
    return { status: 'ok' as const }
  },
})
