import { ACCESS_TOKEN_LIFE_MS } from '@sklyanka/core'
import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { SCRATCH_DATA_DIR } from '../../dev/postgres'
import { openSession } from '../../server/src/accounts/sessions'
import { runCommandLine } from '../../server/src/cli/command-line'
import { allJobs } from '../../server/src/domains'
import { createLog } from '../../server/src/log'
import { startServer } from '../../server/src/server'
import { readSettings, type Environment } from '../../server/src/settings'
import { createHttpClient } from './http-client'
import { createTestDatabase } from './test-database'

/** Follows real time until it is set, and then stands still between moves. */
function createClock() {
  let standsAt: number | undefined
  let offsetMs = 0
  return {
    now: () => new Date((standsAt ?? Date.now()) + offsetMs),
    advance(ms: number) {
      offsetMs += ms
    },
    set(instant: string | Date) {
      standsAt = new Date(instant).getTime()
      offsetMs = 0
    },
  }
}

/** Runs the real command line in this process. */
export async function runCli(args: string[], environment: Environment, signal = new AbortController().signal) {
  const output = { stdout: '', stderr: '', progress: [] as string[] }
  const exitCode = await runCommandLine(args, environment, {
    print: text => (output.stdout += `${text}\n`),
    warn: text => (output.stderr += `${text}\n`),
    progress: text => output.progress.push(text),
    cwd: process.cwd(),
    signal,
  })
  return { exitCode, ...output }
}

/** Starts the real server in this process, on a loopback port and on the database that the settings name. */
export async function startServerOn(environment: Environment, standsAt?: string) {
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: SCRATCH_DATA_DIR,
    RATE_LIMIT_PER_MINUTE: '1000000',
    DATABASE_TIMEOUT_SECONDS: '120',
    ...environment,
  })
  const clock = createClock()
  if (standsAt) clock.set(standsAt)
  const logLines: string[] = []
  const log = createLog(settings, { write: line => logLines.push(line) })
  const { url, metricsUrl, context, stop } = await startServer({ settings, log, now: clock.now })

  /** A client of a new user, or of another phone of a known one. It logs in again when the clock outruns its token. */
  async function signIn(address = `${randomUUID()}@example.com`, formerRefreshToken?: string) {
    const logIn = async () => ({
      at: clock.now().getTime(),
      reply: await openSession(context, address, formerRefreshToken),
    })
    let login = await logIn()
    const client = createHttpClient(url, async () => {
      if (clock.now().getTime() - login.at > ACCESS_TOKEN_LIFE_MS / 2) login = await logIn()
      return login.reply.accessToken
    })
    return { ...client, ...login.reply }
  }

  return {
    url,
    metricsUrl,
    context,
    db: context.db,
    environment,
    clock,
    logLines,
    guest: createHttpClient(url),
    withToken: (token: string) => createHttpClient(url, () => token),
    signIn,
    cli: (...args: string[]) => runCli(args, environment),
    async runJobs() {
      for (const job of allJobs) await job.run(context)
    },
    stop,
  }
}

/** The real server on a fresh database, which `stop` removes. */
export async function startTestServer(settings: Environment = {}, databaseKind?: string) {
  const database = await createTestDatabase(databaseKind)
  const server = await startServerOn({ ...database.environment, ...settings })
  return {
    ...server,
    /** Gives the path of a file that lasts as long as the server. */
    async writeFile(name: string, content: string | Uint8Array) {
      await writeFile(join(database.folder, name), content)
      return join(database.folder, name)
    },
    async stop() {
      await server.stop()
      await database.remove()
    },
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
export type SignedInClient = Awaited<ReturnType<TestServer['signIn']>>
