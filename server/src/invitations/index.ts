import { HOUR_MS } from '@sklyanka/core'
import type { Domain } from '../domain'
import { forgetExpiredInvitations } from './codes'
import { invitationRoutes } from './routes'

export const invitationsDomain: Domain = {
  routes: invitationRoutes,
  jobs: [{ name: 'forget expired invitations', everyMs: HOUR_MS, run: forgetExpiredInvitations }],
}
