import {
  addDays,
  asNeededDose,
  type CabinetItem,
  DAY_MS,
  dayAt,
  itemDraftFromProduct,
  linkTo,
  MINUTE_MS,
  type Moment,
  type RecordKind,
  type RecordOf,
  type Schedule,
  skippedDose,
  takenDose,
  timelineBetween,
  toInstant,
} from '@sklyanka/core'
import { diaryRecords } from './diary-records'
import { SAMPLE_PACKS, type SamplePack, SPARE_BATCH } from './packs'
import { seededRandom } from './random'

/** Two people's medicines, in two cabinets, with ten weeks of doses of which a few were not taken. */
export function householdRecords(moment: Moment, packs = SAMPLE_PACKS) {
  const { approved, bottle, caution, expiring, recalled, secondBrand, suspended, unknownBatch } = packs
  const random = seededRandom(1)
  const today = dayAt(moment.now, moment.zone)
  const day = (fromToday: number) => addDays(today, fromToday)
  const updatedAt = toInstant(moment.now)

  const item = (id: string, { product, expiry }: SamplePack, change: Partial<CabinetItem>): CabinetItem => ({
    ...itemDraftFromProduct(product, { source: 'scan', countedAt: updatedAt, batch: SPARE_BATCH, expiry }),
    ...{ id, updatedAt },
    ...change,
  })
  const painkiller = item('painkiller', approved, {
    counted: 14,
    batch: approved.batch,
    note: 'От головной боли',
    purposes: ['fever', 'pain'],
    face: { shape: 'oval', colour: 'pink', accent: 'purple' },
  })
  const cabinet = [
    painkiller,
    item('syrup', bottle, { counted: 70, openedOn: day(-3), daysAfterOpening: 180, purposes: ['cough'] }),
    item('stomach', suspended, { counted: 23 }),
    item('sugar', caution, { counted: 44, face: { shape: 'oblong', colour: 'white', accent: 'teal' } }),
    item('heart', recalled, { counted: 5, lowStockAt: 7, face: { shape: 'heart', colour: 'yellow', accent: 'blue' } }),
    item('ointment', expiring, { counted: 18, batch: expiring.batch }),
    item('allergy', unknownBatch, { counted: 8, placeId: 'dacha' }),
    item('spare-painkiller', secondBrand, { counted: 36, placeId: 'dacha' }),
  ]

  const schedule = (id: string, times: string[], change?: Partial<Schedule>): Schedule => ({
    ...{ id, itemId: id, updatedAt, times, dose: 1, startDate: day(-70) },
    ...{ pattern: 'daily', remind: true, state: 'active' },
    ...change,
  })
  const schedules = [
    schedule('stomach', ['07:30'], { note: 'до еды' }),
    schedule('syrup', ['13:00', '21:00'], { dose: 5, startDate: day(-3), endDate: day(3) }),
    schedule('sugar', ['08:00', '20:00'], { personId: 'mother', note: 'после еды' }),
    schedule('heart', ['20:00'], { personId: 'mother' }),
    schedule('allergy', ['22:00'], { pattern: 'weekdays', weekdays: [6, 7], state: 'paused' }),
  ]

  const scheduled = timelineBetween({ schedules, items: cabinet, doses: [] }, day(-70), today, moment)
    .filter(({ dose }) => dose.status === 'missed')
    .flatMap(({ day: dueOn, time, dose }) => {
      const actedAt = toInstant(Date.parse(dose.dueAt) + random.between(0, 40) * MINUTE_MS)
      if (dueOn >= day(-1) || random.chance(time < '12:00' ? 0.96 : 0.88))
        return takenDose(dose, actedAt, { takenAt: actedAt })
      return random.chance(0.3) ? skippedDose(dose, actedAt) : []
    })
  const asNeeded = [3, 4, 19].map(daysAgo =>
    asNeededDose({ id: `as-needed-${daysAgo}`, item: painkiller, amount: 1 }, toInstant(moment.now - daysAgo * DAY_MS)),
  )

  const prescription = (id: string, title: string, doctorSpecialty: string, age: number, term: number) => ({
    ...{ id, updatedAt, title, doctorSpecialty },
    ...{ issuedOn: day(-age), validUntil: day(term - age), photoPaths: [`${id}-front`] },
  })
  const purchase = (id: string, name: string) => ({ id, updatedAt, name, packs: 1, bought: false })
  const medicinesOf = (itemId: string) => cabinet.filter(({ id }) => id === itemId).map(linkTo)
  const { doses: forFever, ...diary } = diaryRecords(painkiller, moment)

  return {
    people: [{ id: 'mother', updatedAt, name: 'Мама', tint: 'purple' }],
    places: [{ id: 'dacha', updatedAt, name: 'Дача', kind: 'dacha', tint: 'teal' }],
    cabinet,
    schedules,
    doses: [...scheduled, ...asNeeded, ...forFever].map(dose => ({ ...dose, updatedAt })),
    ...diary,
    prescriptions: [
      {
        ...prescription('heart', `${recalled.product.tradeName}, от давления`, 'Кардиолог', 55, 60),
        personId: 'mother',
        medicines: medicinesOf('heart'),
        photoPaths: ['heart-front', 'heart-back'],
        note: 'По одной таблетке вечером. На приём взять дневник давления.',
      },
      {
        ...prescription('sugar', caution.product.tradeName, 'Эндокринолог', 72, 365),
        personId: 'mother',
        medicines: medicinesOf('sugar'),
      },
      prescription('cough', 'От кашля', 'Терапевт', 3, 60),
      prescription('stomach', suspended.product.tradeName, 'Гастроэнтеролог', 71, 60),
    ],
    purchases: [
      {
        ...purchase('painkiller', approved.product.tradeName),
        productId: approved.product.id,
        details: '200 мг · таблетки · 20 шт.',
        packs: 2,
      },
      purchase('plasters', 'Пластырь'),
      { ...purchase('bandage', 'Бинт стерильный'), bought: true },
    ],
  } satisfies { [Kind in RecordKind]?: RecordOf<Kind>[] }
}
