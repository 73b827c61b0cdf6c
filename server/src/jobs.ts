import type { Context } from './context'
import { metricsOf } from './metrics/metrics'

/** Periodic work. Every serving process runs it, so it must be safe to run twice at once. */
export interface Job {
  name: string
  everyMs: number
  /** Also runs once after the last request, as a write buffer must. */
  runsOnStop?: boolean
  run(context: Context): Promise<unknown>
}

export function startJobs(jobs: Job[], context: Context) {
  const running = new Map<Job, Promise<unknown>>()

  function runUnlessRunning(job: Job) {
    const run =
      running.get(job) ??
      job
        .run(context)
        .catch(err => {
          context.log.error({ err, job: job.name }, 'job failed')
          metricsOf(context).failedJobs.inc({ name: job.name })
        })
        .finally(() => running.delete(job))
    running.set(job, run)
    return run
  }

  // Prometheus sees a first failure as an increase only if it has seen the zero.
  for (const { name } of jobs) metricsOf(context).failedJobs.inc({ name }, 0)
  const timers = jobs.map(job => setInterval(runUnlessRunning, job.everyMs, job))

  return async function stopJobs() {
    timers.forEach(clearInterval)
    await Promise.all(running.values())
    await Promise.all(jobs.filter(job => job.runsOnStop).map(runUnlessRunning))
  }
}
