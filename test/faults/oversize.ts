import { existsSync, readFileSync } from 'node:fs'
import { request } from 'node:http'
import { basename } from 'node:path'
import { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import { range } from 'es-toolkit'
import { FROM_SOURCE, startServerProcess } from '../../dev/server-process'
import { allRoutes } from '../../server/src/domains'
import { MEBIBYTE } from '../../server/src/imports'
import { importSampleProducts } from '../support/pharmacies'
import { runCli } from '../support/server'
import { createTestDatabase } from '../support/test-database'
import { gatherCast, UNLIMITED_RATE, whileServing } from './cast'
import { Findings } from './findings'
import { type OversizeBody, oversizeBodiesFor, writeOversizeFiles } from './oversize-inputs'

/** Node ends the server if its heap outgrows this. Buffers lie outside the heap, and are watched apart. */
const HEAP_CAP_MIB = 160
export const GROWTH_CAP_MIB = 512
/** The largest limit of any route, and what the sockets' buffers take. */
const MOST_BYTES_BEFORE_REFUSAL = 128 * MEBIBYTE

/** Gives the status, or nothing if the connection broke, and stops sending there. */
const offer = (url: string, method: string, token: string, { headers, chunks }: OversizeBody) =>
  new Promise<{ status?: number; sent: number }>(resolve => {
    const upload = request(url, { method, headers: { ...headers, Authorization: `Bearer ${token}` } })
    function finish(status?: number) {
      resolve({ status, sent: upload.socket?.bytesWritten ?? 0 })
      upload.destroy()
    }
    Readable.from(paced(chunks)).pipe(
      upload.on('response', ({ statusCode }) => finish(statusCode)).on('error', () => finish()),
    )
  })

/** Without the pause a fast reader would keep this process from seeing the reply. */
async function* paced(chunks: OversizeBody['chunks']) {
  for (const chunk of chunks) yield await setImmediate(chunk)
}

/** Follows the process's resident memory, where the system tells it. */
function watchMemory(pid?: number) {
  const file = `/proc/${pid}/status`
  const read = () => (existsSync(file) ? Number(/VmRSS:\s*(\d+)/.exec(readFileSync(file, 'utf8'))?.[1] ?? 0) / 1024 : 0)
  let [lowest, growth] = [Infinity, 0]
  const timer = setInterval(() => {
    const resident = read()
    lowest = Math.min(lowest, resident)
    growth = Math.max(growth, resident - lowest)
  }, 10)
  return { growthMib: () => Math.round(growth), stop: () => clearInterval(timer) }
}

/** Offers every route and every import too much, `atOnce` of each body together, in a server with little memory. */
export async function runOversize({ atOnce, program = FROM_SOURCE }: { atOnce: number; program?: string[] }) {
  const findings = new Findings()
  const { folder, environment, remove } = await createTestDatabase('embedded')
  const settings = { DATA_DIR: environment.DATA_DIR, ...UNLIMITED_RATE }
  const cast = await whileServing(settings, server => importSampleProducts(server).then(() => gatherCast(server)))
  const files = await writeOversizeFiles(folder)
  const server = await startServerProcess(settings, [`--max-old-space-size=${HEAP_CAP_MIB}`, ...program])
  const memory = watchMemory(server.pid)

  async function refusing<Result>(kind: string, subject: string, attempt: Promise<Result>) {
    const [startedAt, slowest] = [performance.now(), `ms for the slowest of the ${kind}`]
    const result = await attempt
    findings.count(kind)
    findings.count('inputs')
    findings.counts[slowest] = Math.max(findings.countOf(slowest), Math.round(performance.now() - startedAt))
    await fetch(`${server.url}/health`).catch(cause => {
      throw new Error(`The server died of ${subject}`, { cause })
    })
    return result
  }

  try {
    for (const route of allRoutes)
      for (const body of await oversizeBodiesFor(route)) {
        const subject = `${body.name} to ${route.path}`
        const send = () =>
          refusing('bodies', subject, offer(server.url + cast.pathOf(route), route.method, cast.tokenFor(route), body))
        for (const { status, sent } of await Promise.all(range(atOnce).map(send)))
          findings.require(
            status === 413 && sent < MOST_BYTES_BEFORE_REFUSAL,
            `${subject}: ${status} after ${sent} bytes`,
          )
      }
    for (const args of files) {
      const subject = `import ${args.map(argument => basename(argument)).join(' ')}`
      const { exitCode, stderr } = await refusing('files', subject, runCli(['import', ...args], settings))
      findings.require(
        exitCode === 1 && stderr.includes('Nothing was imported'),
        `${subject}: exit ${exitCode}, ${stderr}`,
      )
    }
    findings.count('MiB of growth', memory.growthMib())
    findings.require(memory.growthMib() <= GROWTH_CAP_MIB, `The server grew by ${memory.growthMib()} MiB`)
    return findings
  } finally {
    memory.stop()
    await server.stop()
    await remove()
  }
}
