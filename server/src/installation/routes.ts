import { z } from 'zod'
import { loadForChecks } from '../checks'
import { defineRoute, guest } from '../http'

export const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Whether the server and its database are ready',
  access: guest,
  rateLimited: false,
  reply: z.object({ status: z.literal('ok') }),
  async handle({ context }) {
    // The embedded database cannot be lost, and asking it would wait for a running import.
    if (!context.embedded) await loadForChecks(context)
    return { status: 'ok' as const }
  },
})
