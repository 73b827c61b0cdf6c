import { loadForChecks } from './checks'
import { acceptCommands } from './cli/control-socket'
import { runHandedCommand } from './cli/program'
import { allJobs, allPages, allRoutes, domains } from './domains'
import { createApp } from './http/app'
import { listen } from './http/listen'
import { startJobs } from './jobs'
import { serveMetrics } from './metrics/serve-metrics'
import { openContextToServe, type Surroundings } from './open-context'

export async function startServer(surroundings: Surroundings) {
  const { context, close } = await openContextToServe(surroundings)
  const stoppers = [close, startJobs(allJobs, context)]

  async function stop() {
    for (const stopPart of stoppers.splice(0).reverse()) await stopPart()
  }

  try {
    const { DATA_DIR, HOST, PORT, METRICS_PORT } = context.settings
    if (context.embedded) {
      stoppers.push(await acceptCommands(DATA_DIR, (args, terminal) => runHandedCommand(args, terminal, context)))
    }
    await loadForChecks(context)
    for (const domain of domains) await domain.beforeServing?.(context)
    const metrics = METRICS_PORT === undefined ? undefined : await serveMetrics(context, METRICS_PORT)
    if (metrics) stoppers.push(metrics.drain)
    const { url, drain } = await listen(createApp([...allRoutes, ...allPages], context), HOST, PORT)
    stoppers.push(drain, ...domains.map(domain => async () => domain.beforeStopping?.(context)))
    return { url, metricsUrl: metrics?.url, context, stop }
  } catch (error) {
    await stop()
    throw error
  }
}
