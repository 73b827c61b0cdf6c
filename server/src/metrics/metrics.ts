import { Counter, Histogram, Registry } from 'prom-client'
import { perContext } from '../context'
import { DELIVERY_OUTCOMES } from '../delivery/outcomes'

/** Labels hold route patterns and kinds, never anything of a user's. */
export const metricsOf = perContext(() => {
  const registry = new Registry()
  const registers = [registry]
  const requests = new Histogram({
    name: 'sklyanka_request_duration_seconds',
    help: 'Requests, by route pattern and status',
    labelNames: ['route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5],
    registers,
  })
  const failedJobs = new Counter({
    name: 'sklyanka_failed_jobs_total',
    help: 'Failures of periodic work',
    labelNames: ['name'],
    registers,
  })
  const deliveries = new Counter({
    name: 'sklyanka_deliveries_total',
    help: 'E-mails and SMS, by outcome',
    labelNames: ['channel', 'outcome'],
    registers,
  })
  // Prometheus sees a first failure as an increase only if it has seen the zero.
  for (const channel of ['email', 'phone'])
    for (const outcome of DELIVERY_OUTCOMES) deliveries.inc({ channel, outcome }, 0)

  return { registry, requests, failedJobs, deliveries }
})
