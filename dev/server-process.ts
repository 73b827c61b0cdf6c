import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import { promisify } from 'node:util'
import { freePort, SCRATCH_DATA_DIR } from './postgres'

export type Settings = Record<string, string>

/** Node's arguments for the server's command line as `npm run server` starts it. */
export const FROM_SOURCE = [
  '--import',
  import.meta.resolve('tsx'),
  resolve(import.meta.dirname, '../server/src/main.ts'),
]
const START_LIMIT_MS = 120_000

// Only what is passed in counts: a DATABASE_URL in the developer's shell must never receive sample data.
const environment = (settings: Settings) => ({ PATH: process.env.PATH, DATA_DIR: SCRATCH_DATA_DIR, ...settings })

/** Runs one command to its end, and gives its standard output. */
export async function runServerCommand(settings: Settings, args: string[], program = FROM_SOURCE) {
  const options = { env: environment(settings), maxBuffer: Infinity }
  return (await promisify(execFile)(process.execPath, [...program, ...args], options)).stdout
}

/** Starts `serve` in a process of its own, and resolves once it is healthy. */
export async function startServerProcess(settings: Settings, program = FROM_SOURCE) {
  const port = settings.PORT ?? String(await freePort())
  const url = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, [...program, 'serve'], {
    env: environment({ ...settings, PORT: port }),
    stdio: ['ignore', 'ignore', 'pipe'],
  })
  let lastWords = ''
  child.stderr.on('data', chunk => (lastWords = (lastWords + chunk).slice(-2000)))
  const exited = once(child, 'exit')

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    await exited
  }

  const deadline = Date.now() + START_LIMIT_MS
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop('SIGKILL')
      throw new Error(`The server did not start. ${lastWords}`)
    }
    await pause(50)
  }
  return { url, pid: child.pid, stop, isRunning: () => child.exitCode === null && child.signalCode === null }
}
