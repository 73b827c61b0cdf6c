import { Household } from '../../src/shared/records'
import { createSync, type Transport } from '../../src/shared/records/engine'
import { createMemoryStorage } from '../fakes/memory-storage'

export type Mishap = 'killed before writing' | 'killed after writing' | 'disk full'

export class InjectedFault extends Error {}

/** The real household on a disk that outlives it. A killed process reaches neither disk nor network again. */
export function createSimulatedPhone(trueTime: () => number, transport: Transport, onMishap: (what: Mishap) => void) {
  const disk = createMemoryStorage()
  const clock = { skew: 0 }
  const now = () => trueTime() + clock.skew
  let planned: { mishap: Mishap; writesLeft: number } | undefined

  function launch() {
    const life = { ended: false }
    async function setMany(entries: Record<string, string>) {
      if (life.ended) throw new InjectedFault('killed')
      const mishap = planned && planned.writesLeft-- === 0 ? planned.mishap : undefined
      if (!mishap || mishap === 'killed after writing') await disk.setMany(entries)
      if (!mishap) return
      onMishap(mishap)
      life.ended = mishap !== 'disk full'
      throw new InjectedFault(mishap)
    }
    const household = new Household({ id: 'home', storage: { ...disk, setMany }, now, zone: () => 'Europe/Moscow' })
    const send: Transport = request => (life.ended ? Promise.reject(new InjectedFault('killed')) : transport(request))
    // The household's own sync would swallow a failure that nobody expects.
    return { life, household, sync: createSync(household.store, send, now) }
  }
  let running = launch()

  return {
    disk,
    clock,
    now,
    /** The running app, started again if it was killed. */
    app() {
      if (running.life.ended) running = launch()
      return running
    },
    kill() {
      running.life.ended = true
    },
    plan(mishap: Mishap | undefined, writesLeft = 0) {
      planned = mishap && { mishap, writesLeft }
    },
  }
}
export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>
