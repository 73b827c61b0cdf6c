import { type ChildProcess, fork } from 'node:child_process'
import { setPriority } from 'node:os'
import { dirname } from 'node:path'
import { MINUTE_MS } from '@sklyanka/core'
import { attempt, Mutex } from 'es-toolkit'
import { ApiError, tooManyRequests } from '../http'
import type { ReaderAnswer, ReaderTask } from './reader-process'

export const MAX_QUEUED_PHOTOS = 8
/** A phone sends one at a time, but several phones may share an address. */
export const MAX_PHOTOS_PER_SENDER = 3
const NICENESS = 5
const DEADLINE_MS = MINUTE_MS

function startProcess(program: string) {
  // A checkout runs from its source.
  const execArgv = program.endsWith('.ts') ? ['--import', 'tsx'] : []
  const child = fork(program, { execArgv, cwd: dirname(program), serialization: 'advanced' })
  // This is refused where the server itself runs at a lower priority still.
  attempt(() => child.pid && setPriority(child.pid, NICENESS))
  return child
}

function ask(child: ChildProcess, task: ReaderTask) {
  const deadline = setTimeout(() => child.kill('SIGKILL'), DEADLINE_MS)
  return new Promise<ReaderAnswer>((resolve, reject) => {
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event)
    child.on('message', resolve).on('error', reject)
    child.on('exit', (code, signal) =>
      reject(Object.assign(new Error('The print reader ended'), { code: signal ?? code })),
    )
    child.send(task)
  }).finally(() => clearTimeout(deadline))
}

/** Hands photos one at a time to a process that starts with the first, and again after it has ended or hung. */
export function createReader(program: string) {
  const mutex = new Mutex()
  let child: ChildProcess | undefined
  const senders: string[] = []

  function requireRoom(sender: string) {
    if (senders.filter(other => other === sender).length >= MAX_PHOTOS_PER_SENDER) throw tooManyRequests(0)
    if (senders.length < MAX_QUEUED_PHOTOS) return
    throw new ApiError(503, 'unavailable', 'Too many photos are waiting to be read.', { retryAfter: 2 })
  }

  function endProcess() {
    child?.kill()
    child = undefined
  }

  return {
    requireRoom,
    /** Gives nothing for a photo that is no longer wanted when the reader is free for it. */
    async read(task: ReaderTask, sender: string, isWanted: () => boolean) {
      requireRoom(sender)
      senders.push(sender)
      await mutex.acquire()
      try {
        if (!isWanted()) return undefined
        if (!child?.connected) child = startProcess(program)
        return await ask(child, task)
      } catch (error) {
        endProcess()
        throw error
      } finally {
        senders.splice(senders.indexOf(sender), 1)
        mutex.release()
      }
    },
    /** Ends the process once the photos now waiting are read. */
    async unload() {
      await mutex.acquire()
      endProcess()
      mutex.release()
    },
  }
}
