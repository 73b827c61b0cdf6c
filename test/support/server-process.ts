import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'
import { createInterface } from 'node:readline'
import type { Environment } from '../../server/src/settings'

const fromSource = [process.execPath, '--import', 'tsx', resolve('server/src/main.ts')]

/** Runs `serve` as a process of its own, and resolves once it listens. */
export async function spawnServer(environment: Environment, [program = '', ...args] = fromSource) {
  const child = spawn(program, [...args, 'serve'], { env: { PATH: process.env.PATH, PORT: '0', ...environment } })
  const exited = once(child, 'close').then(([exitCode]) => exitCode as number | null)
  let errors = ''
  child.stderr.on('data', chunk => (errors += chunk))

  const url = await new Promise<string>((listening, failed) => {
    createInterface({ input: child.stdout }).once('line', line => listening(JSON.parse(line).url))
    exited.then(exitCode => failed(new Error(`The server exited with ${exitCode}: ${errors}`)), failed)
  })

  /** Gives the exit code. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    return exited
  }

  return { url, pid: child.pid, stop }
}
