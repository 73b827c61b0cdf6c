import { acceptCommands } from './cli/control-socket'
import { runHandedCommand } from './cli/program'
import { allJobs, allRoutes } from './domains'
import { createApp } from './http/app'
import { listen } from './http/listen'
import { startJobs } from './jobs'
import { openContext, type Surroundings } from './open-context'

export async function startServer(surroundings: Surroundings) {
  const { context, close } = await openContext(surroundings)
  const stoppers = [close, startJobs(allJobs, context)]

  async function stop() {
    for (const stopPart of stoppers.splice(0).reverse()) await stopPart()
  }

  try {
    const { DATA_DIR, HOST, PORT } = context.settings
    if (context.embedded) {
      stoppers.push(await acceptCommands(DATA_DIR, (args, terminal) => runHandedCommand(args, terminal, context)))
    }
    const { url, drain } = await listen(createApp(allRoutes, context), HOST, PORT)
    stoppers.push(drain)
    return { url, context, stop }
  } catch (error) {
    await stop()
    throw error
  }
}
