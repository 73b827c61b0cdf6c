import { MINUTE_MS } from '@sklyanka/core'
import type { Domain } from '../domain'
import { forgetExpiredCounters } from './quota'

export { defineQuota } from './quota'

export const quotasDomain: Domain = {
  jobs: [{ name: 'forget expired counters', everyMs: 10 * MINUTE_MS, run: forgetExpiredCounters }],
}
