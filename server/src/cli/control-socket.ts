import { once } from 'node:events'
import { chmod, mkdtemp, rm, symlink } from 'node:fs/promises'
import { createConnection, createServer, type Socket } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { attempt, noop } from 'es-toolkit'
import { z } from 'zod'
import { CommandError } from '../command-error'
import type { Terminal } from './terminal'

const SOCKET_NAME = 'control.sock'
const LONGEST_SOCKET_PATH = 100

const requestSchema = z.object({ args: z.array(z.string()), cwd: z.string() })
type Report = { kind: 'print' | 'warn' | 'progress'; text: string } | { kind: 'exit'; code: number }
type Execute = (args: string[], terminal: Terminal) => Promise<number>

/** A socket's address holds about 100 bytes, so a deeper folder is reached through a short-lived link. */
async function withSocketPath<Result>(dataDir: string, reach: (path: string) => Promise<Result>) {
  const path = join(dataDir, SOCKET_NAME)
  if (Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return reach(path)
  const shortcuts = await mkdtemp(join(tmpdir(), 'sk'))
  try {
    await symlink(dataDir, join(shortcuts, 'd'))
    return await reach(join(shortcuts, 'd', SOCKET_NAME))
  } finally {
    await rm(shortcuts, { recursive: true })
  }
}

// A broken socket also closes, and that is where both sides notice it.
const linesOf = (socket: Socket) => createInterface({ input: socket.on('error', noop) }).on('error', noop)

async function serveCommand(socket: Socket, execute: Execute, interruption: AbortController) {
  const { signal } = interruption
  const send = (report: Report) => void socket.write(`${JSON.stringify(report)}\n`)
  socket.on('close', () => interruption.abort())
  try {
    const [line] = await once(linesOf(socket), 'line', { signal })
    const { args, cwd } = requestSchema.parse(JSON.parse(line))
    const code = await execute(args, {
      print: text => send({ kind: 'print', text }),
      warn: text => send({ kind: 'warn', text }),
      progress: text => socket.writableNeedDrain || send({ kind: 'progress', text }),
      cwd,
      signal,
    })
    send({ kind: 'exit', code })
  } finally {
    socket.destroySoon()
  }
}

/** Carries out other processes' commands. The caller must hold the folder's lock. */
export async function acceptCommands(dataDir: string, execute: Execute) {
  const socketFile = join(dataDir, SOCKET_NAME)
  const running = new Map<AbortController, Promise<unknown>>()
  const server = createServer(socket => {
    const interruption = new AbortController()
    const served = serveCommand(socket, execute, interruption).catch(noop)
    running.set(
      interruption,
      served.then(() => running.delete(interruption)),
    )
  })

  await rm(socketFile, { force: true })
  await withSocketPath(dataDir, path => once(server.listen(path), 'listening'))
  await chmod(socketFile, 0o600)

  return async function stopAccepting() {
    server.close()
    for (const interruption of running.keys()) interruption.abort(new CommandError('The server is stopping.'))
    await Promise.all(running.values())
    await rm(socketFile, { force: true })
  }
}

/** Has the serving process run a command. Gives its exit code, or nothing if no server listens. */
export async function runInServer(dataDir: string, args: string[], terminal: Terminal) {
  const socket = await withSocketPath(dataDir, async path => {
    const connection = createConnection({ path, signal: terminal.signal })
    await once(connection, 'connect')
    return connection
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT' && error.code !== 'ECONNREFUSED') throw error
  })
  if (!socket) return undefined

  return new Promise<number>((resolve, reject) => {
    linesOf(socket).on('line', line => {
      // The last line of a killed server may be cut short.
      const [, report] = attempt(() => JSON.parse(line) as Report)
      if (report?.kind === 'exit') resolve(report.code)
      else if (report) terminal[report.kind](report.text)
    })
    socket.on('close', () => reject(new CommandError('The server stopped before it reported the result.')))
    socket.write(`${JSON.stringify({ args, cwd: terminal.cwd })}\n`)
  })
}
