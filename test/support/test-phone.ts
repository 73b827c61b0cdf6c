import { type CabinetItem, DAY_MS, type Dose, doseIdOf, toInstant } from '@sklyanka/core'
import {
  createSync,
  type RecordChange,
  type RecordDraft,
  RecordStore,
  type Transport,
} from '../../src/shared/records/engine'
import { createMemoryStorage } from '../fakes/memory-storage'
import { createFakeServer } from '../fakes/server'
import { sampleItem, sampleSchedule } from './schedule-samples'

const START = Date.UTC(2027, 0, 7, 9)

/** The sample schedule's 08:00 dose, this many days after the first day of the test. */
export function doseOnDay(day: number, fields: Partial<Dose> = {}): RecordDraft<'doses'> {
  const date = toInstant(START + day * DAY_MS).slice(0, 10)
  const dueAt = `${date}T05:00:00.000Z`
  const id = doseIdOf('plan', date, '08:00')
  return { id, scheduleId: 'plan', itemId: 'pack', dueAt, status: 'taken', actedAt: dueAt, amount: 2, ...fields }
}

/** One account on the fake server, with a clock that moves a little at each reading, and any number of its phones. */
export function createTestAccount() {
  const clock = { time: START, serverSkew: 0 }
  const trueTime = () => (clock.time += 5)
  const server = createFakeServer(() => trueTime() + clock.serverSkew)
  const direct: Transport = async request =>
    server.handle({ ...request, token: server.accounts.signIn('family@example.com').accessToken })

  function newPhone(disk = createMemoryStorage()) {
    const now = (): number => trueTime() + phone.skew
    const store = new RecordStore({ storage: disk, now })
    const commit = (...changes: RecordChange[]) => store.commit(changes)
    const phone = {
      disk,
      store,
      commit,
      skew: 0,
      transport: direct,
      sync: createSync(store, (request): ReturnType<Transport> => phone.transport(request), now),
      stock: () => store.view.stock.get('pack'),
      item: () => store.view.records.cabinet.find(({ id }) => id === 'pack')!,
      addPack: (counted = 20) =>
        commit(
          { kind: 'cabinet', save: { ...sampleItem(), counted, countedAt: undefined } },
          { kind: 'schedules', save: sampleSchedule() },
        ),
      saveItem: (save: RecordDraft<'cabinet'>) => commit({ kind: 'cabinet', save }),
      editItem: (set: Partial<CabinetItem>, edit = phone.item()) => commit({ kind: 'cabinet', edit, set }),
      mark: (day: number, fields?: Partial<Dose>) => commit({ kind: 'doses', save: doseOnDay(day, fields) }),
    }
    return phone
  }

  async function restart({ disk }: { disk: ReturnType<typeof createMemoryStorage> }) {
    const phone = newPhone(disk)
    await phone.store.open()
    return phone
  }

  return { clock, server, direct, newPhone, restart }
}
export type TestAccount = ReturnType<typeof createTestAccount>
export type TestPhone = ReturnType<TestAccount['newPhone']>
