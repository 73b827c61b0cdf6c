import { setTimeout as sleep } from 'node:timers/promises'
import { noop } from 'es-toolkit'
import type pg from 'pg'
import type { Logger } from 'pino'
import type { ChannelListener } from './types'

const RETRY_MS = 500
const HEARTBEAT_MS = 15_000

/** Keeps one connection listening, and replaces it when it is lost or goes silent. Gives the way to stop. */
export function keepListening(
  connect: () => Promise<pg.PoolClient>,
  channel: string,
  { onMessage, onStart }: ChannelListener,
  log: Logger,
) {
  let isStopped = false
  let interruption = new AbortController()

  async function listenUntilLost() {
    const client = await connect()
    const current = (interruption = new AbortController())
    client.on('notification', ({ payload = '' }) => onMessage(payload)).once('error', () => current.abort())
    try {
      await client.query(`listen ${client.escapeIdentifier(channel)}`)
      onStart()
      while (!isStopped) {
        await sleep(HEARTBEAT_MS, undefined, { signal: current.signal })
        await client.query('select')
      }
    } finally {
      client.release(true)
    }
  }

  async function run() {
    while (!isStopped) {
      await listenUntilLost().catch(err => isStopped || log.warn({ err }, 'the listening connection was lost'))
      if (!isStopped) await sleep(RETRY_MS)
    }
  }

  run().catch(noop)
  return async () => {
    isStopped = true
    interruption.abort()
  }
}
