import { setTimeout as pause } from 'node:timers/promises'
import { noop, range } from 'es-toolkit'
import { seededRandom } from '../../dev/sample-data/random'
import { type Settings, startServerProcess } from '../../dev/server-process'
import { importSampleProducts } from '../support/pharmacies'
import { UNLIMITED_RATE, whileServing } from './cast'
import { openCounter, type OrderBook } from './counter'
import { enrolCustomer } from './customer'
import { Findings } from './findings'
import { createNetwork, type Network } from './network'

const CUSTOMERS = 8
const WRITES_BETWEEN_FAULTS = 60
const LONGEST_REST_MS = 20

export interface RunSize {
  faults: number
  /** Node's arguments that start the server's command line. */
  program?: string[]
}

export interface Stage extends Pick<Network, 'findings' | 'random'> {
  /** Kills the server that has run longest, and starts another. */
  replaceServer(): Promise<void>
}

interface LoadPlan extends RunSize {
  settings: Settings
  servers: number
  strike(faultIndex: number, stage: Stage): Promise<void>
}

const gatherActors = (settings: Settings, network: Network) =>
  whileServing(settings, async server => {
    const book: OrderBook = new Map()
    await importSampleProducts(server)
    const counters = [await openCounter(server, network, book), await openCounter(server, network, book)]
    const onSale = counters.map(({ line }) => line)
    return [
      ...counters,
      ...(await Promise.all(range(CUSTOMERS).map(() => enrolCustomer(server, network, book, onSale)))),
    ]
  })

/** Strikes servers while phones and pharmacies use them, and then has each check what it was promised. */
export async function runUnderLoad({ settings, servers, faults, program, strike }: LoadPlan) {
  const network = createNetwork(new Findings(), seededRandom(faults))
  const { findings, random, urls } = network
  const actors = await gatherActors(settings, network)
  const running: Awaited<ReturnType<typeof startServerProcess>>[] = []
  let isLoading = true
  let writesAllowed = 0

  async function addServer() {
    const server = await startServerProcess({ ...settings, ...UNLIMITED_RATE }, program)
    running.push(server)
    urls.add(server.url)
  }

  async function replaceServer() {
    const victim = running.shift()!
    urls.delete(victim.url)
    await victim.stop('SIGKILL')
    await addServer()
  }

  // The allowance keeps the run's size from depending on how long a restart takes.
  async function keepActing({ act }: (typeof actors)[number]) {
    for (; isLoading; await pause(random.between(0, LONGEST_REST_MS)))
      if (findings.countOf('acknowledged writes') < writesAllowed) await act()
  }
  const load = Promise.all(actors.map(keepActing))
  load.catch(noop)

  async function letWritesThrough() {
    const goal = findings.countOf('acknowledged writes') + WRITES_BETWEEN_FAULTS
    writesAllowed = goal + WRITES_BETWEEN_FAULTS
    while (findings.countOf('acknowledged writes') < goal) await Promise.race([load, pause(LONGEST_REST_MS)])
    findings.require(
      running.every(server => server.isRunning()),
      'A server ended by itself',
    )
  }

  try {
    await Promise.all(range(servers).map(addServer))
    for (const faultIndex of range(faults)) {
      await letWritesThrough()
      await strike(faultIndex, { findings, random, replaceServer })
    }
    await letWritesThrough()
    isLoading = false
    await load
    await Promise.all(actors.map(actor => actor.audit()))
    return findings
  } finally {
    isLoading = false
    network.close()
    await Promise.all(running.map(server => server.stop()))
  }
}
