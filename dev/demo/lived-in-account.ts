import {
  addDays,
  asNeededDose,
  type CabinetItem,
  DAY_MS,
  dayAt,
  medicineOfProduct,
  MINUTE_MS,
  type Moment,
  type Schedule,
  type SignInReply,
  skippedDose,
  takenDose,
  timelineBetween,
  toInstant,
} from '@sklyanka/core'
import axios from 'axios'
import type { Inbox } from '../inbox'
import { SAMPLE_PACKS } from '../sample-data/packs'
import { seededRandom } from '../sample-data/random'

export const LIVED_IN_LOGIN = 'family@example.com'

/** Two people's invented medicines, taken for ten weeks a little less than faithfully. */
function livedInRecords(moment: Moment) {
  const random = seededRandom(1)
  const today = dayAt(moment.now, moment.zone)
  const startDate = addDays(today, -70)
  const updatedAt = toInstant(moment.now)

  const itemOf = (id: keyof typeof SAMPLE_PACKS): CabinetItem => {
    const { product, batch, expiry } = SAMPLE_PACKS[id]
    const stock = { unit: product.unit, counted: 60, countedAt: updatedAt, lowStockAt: 5 }
    return { id, updatedAt, batch, expiry, source: 'scan', ...medicineOfProduct(product), ...stock }
  }
  const painkiller = itemOf('secondBrand')
  const cabinet = [itemOf('approved'), itemOf('bottle'), painkiller]
  const daily = { updatedAt, startDate, pattern: 'daily', remind: true, state: 'active' } as const
  const schedules: Schedule[] = [
    { ...daily, id: 'own', itemId: 'bottle', dose: 2.5, times: ['13:00'] },
    { ...daily, id: 'hers', itemId: 'approved', dose: 1, times: ['08:00', '20:00'], personId: 'mother' },
  ]

  const scheduled = timelineBetween({ schedules, items: cabinet, doses: [] }, startDate, today, moment)
    .filter(({ time, dose }) => dose.status === 'missed' && random.chance(time === '20:00' ? 0.8 : 0.97))
    .map(({ dose }) => {
      const actedAt = toInstant(Date.parse(dose.dueAt) + random.between(0, 40) * MINUTE_MS)
      return random.chance(0.03) ? skippedDose(dose, actedAt) : takenDose(dose, actedAt)
    })
  const asNeeded = [3, 4, 19].map(daysAgo =>
    asNeededDose({ id: `as-needed-${daysAgo}`, item: painkiller, amount: 1 }, toInstant(moment.now - daysAgo * DAY_MS)),
  )
  return {
    people: [{ id: 'mother', updatedAt, name: 'Мама', tint: 'purple' }],
    cabinet,
    schedules,
    doses: [...scheduled, ...asNeeded].map(dose => ({ ...dose, updatedAt })),
  }
}

/** A second login, since history and statistics take weeks to fill by hand. */
export async function createLivedInAccount(serverUrl: string, inbox: Inbox) {
  const api = axios.create({ baseURL: serverUrl, proxy: false })
  const address = LIVED_IN_LOGIN
  await api.post('/auth/code', { address })
  const { data } = await api.post<SignInReply>('/auth/verify', { address, code: inbox.codeFor(address) })
  const records = livedInRecords({ now: Date.now(), zone: Intl.DateTimeFormat().resolvedOptions().timeZone })
  for (const [kind, items] of Object.entries(records)) {
    await api.put(`/${kind}`, { items }, { headers: { Authorization: `Bearer ${data.accessToken}` } })
  }
}
