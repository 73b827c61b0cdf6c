import { addDays, type Day, FACE_SHAPES, PLACE_KINDS, READING_TYPES, TINTS } from '@sklyanka/core'
import type { Random } from '../../dev/sample-data/random'
import { type Fields, photoIdsOf, type Records } from './subjects'

const UNITS = ['ml', 'drop', 'dose']

/** Makes up what people type. Each function changes one thing in a form, to a value that is new where it can be. */
export function createTypist(random: Random) {
  let serial = 0
  const next = () => ++serial
  const text = () => `text ${next()}`
  const orNone = <Value>(value: Value) => (random.chance(0.15) ? undefined : value)
  const someOf = <Item>(items: readonly Item[]) => (items.length > 0 ? random.pick([...items]) : undefined)
  const day = (from: Day) => addDays(from, next())
  const amount = () => (1000 + next()) / 1000
  const face = () => ({ shape: FACE_SHAPES[serial % FACE_SHAPES.length], colour: 'white', accent: 'blue' })
  let counts = 0
  const count = () => (random.between(3, 9) * 100_000 + ++counts) / 1000
  const clock = (hour: number) => `${hour + random.between(0, 3)}:${random.pick(['00', '30'])}`.padStart(5, '0')
  const counting = (unit: string) => ({ unit, counted: count(), packQty: random.between(10, 250), lowStockAt: next() })
  const medicine = () => ({ itemId: text(), name: text(), strength: text(), inn: text() })

  // Some households mostly add photos and others mostly remove them, so that phones pass both limits between them.
  const mostlyAdds = random.chance(0.5)

  function photos(shown: Fields, most: number, least: number) {
    const ids = photoIdsOf(shown)
    const going =
      ids.length > least && (ids.length >= most || (shown.updatedAt && !mostlyAdds)) ? random.pick(ids) : undefined
    const left = ids.filter(id => id !== going)
    const added = going && !mostlyAdds ? [] : [`photo-${next()}`, `photo-${next()}`]
    return [...left, ...added.slice(0, Math.max(0, (mostlyAdds ? most : least + 1) - left.length))]
  }

  const changesBy = (records: Records, today: Day): Record<string, ((shown: Fields) => Fields)[]> => ({
    people: [() => ({ name: text() }), () => ({ tint: someOf(TINTS) })],
    places: [() => ({ name: text() }), () => ({ kind: someOf(PLACE_KINDS) }), () => ({ tint: someOf(TINTS) })],
    cabinet: [
      ...['customName', 'strength', 'batch'].map(field => () => ({ [field]: text() })),
      () => ({ note: orNone(text()) }),
      () => ({ form: random.pick(['liquid', 'drops', 'spray']), face: face() }),
      () => ({ gtin: String(4_600_000_000_000 + next()).padStart(14, '0') }),
      () => ({ productId: text(), productName: text(), manufacturer: text(), formName: text(), inn: text() }),
      () => ({ expiry: orNone(day('2028-01-01')) }),
      () => ({ placeId: orNone(someOf(records.places)?.id) }),
      () => ({ daysAfterOpening: orNone(next()), purposes: ['throat', `own ${serial}`] }),
      () => ({ openedOn: undefined }),
      () => ({ counted: count() }),
      () => ({ counted: count() }),
      () => ({ packQty: random.between(10, 250) }),
      () => ({ lowStockAt: next() }),
      shown => counting(random.pick(UNITS.filter(unit => unit !== shown.unit))),
      shown => {
        const [photoId, ...extraPhotos] = photos(shown, 1, 0)
        return { photoId, extraPhotos }
      },
    ],
    schedules: [
      () => ({ times: [clock(6), clock(19)] }),
      () => ({ dose: amount() }),
      () => ({ evening: orNone(amount()) }),
      () => ({ doseByWeekday: orNone({ [random.between(1, 7)]: amount() }) }),
      () => ({ phases: orNone([{ days: next() }, { dose: amount(), days: orNone(9000 + next()) }]) }),
      () => ({ meal: orNone(random.pick(['before', 'with', 'after'])) }),
      () => ({
        ...{ everyN: undefined, weekdays: undefined, cycle: undefined, monthly: undefined },
        ...random.pick<Fields>([
          { pattern: 'daily' },
          { pattern: 'daily' },
          { pattern: 'every_n', everyN: random.between(1, 3) },
          { pattern: 'weekdays', weekdays: [1, 2, 3, 4, random.between(5, 7)] },
          { pattern: 'monthly', monthly: { day: random.between(7, 9), every: 1 } },
          { pattern: 'cycle', cycle: { daysOn: random.between(5, 21), daysOff: 2 } },
        ]),
      }),
      () => ({ startDate: random.chance(0.1) ? today : addDays('2026-12-01', -next()) }),
      () =>
        random.pick<Fields>([
          { endDate: orNone(day('2027-09-01')), length: undefined },
          { endDate: undefined, length: { kind: random.pick(['days', 'doses']), count: 3 * next() } },
        ]),
      () => ({ personId: orNone(someOf(records.people)?.id) }),
      () => ({ note: orNone(text()) }),
      shown => ({ remind: !shown.remind }),
      () => ({ followUpMinutes: orNone(random.between(5, 110)) }),
    ],
    limits: [
      () => ({ personId: orNone(someOf(records.people)?.id) }),
      () => ({ medicine: medicine() }),
      () => ({ usual: orNone({ amount: amount(), unit: random.pick(UNITS) }) }),
      () => ({ intervalMinutes: orNone(next()) }),
      () => ({ mostDoses: orNone(random.between(1, 99)) }),
      shown => ({ remind: !shown.remind }),
    ],
    readings: [
      () => ({ personId: orNone(someOf(records.people)?.id) }),
      // Recent and old ones lie in different pages, and travel in different parts of a sync.
      () => ({
        measuredAt: `${addDays(today, -random.pick([0, 1, 18, 400]))}T${clock(6)}:00.000Z`,
        utcOffset: random.between(-720, 840),
      }),
      () => ({
        ...{ value: undefined, diastolic: undefined, pulse: undefined, text: undefined },
        ...random.pick<Fields>([
          { type: 'temperature', value: amount(), text: orNone(text()) },
          { type: 'pressure', value: amount(), diastolic: amount(), pulse: orNone(amount()) },
          { type: 'note', text: text() },
        ]),
      }),
    ],
    readingReminders: [
      () => ({ personId: orNone(someOf(records.people)?.id) }),
      () => ({ type: someOf(READING_TYPES) }),
      () => ({ times: [clock(6), clock(19)] }),
      () => ({ weekdays: [random.between(1, 7)] }),
    ],
    prescriptions: [
      () => ({ medicines: orNone([medicine()]) }),
      () => ({ title: text() }),
      () => ({ doctorSpecialty: orNone(text()) }),
      () => ({ note: orNone(text()) }),
      () => ({ personId: orNone(someOf(records.people)?.id) }),
      // Each is valid beside the date that its form shows, and may not be beside another phone's.
      shown => ({ issuedOn: addDays(shown.validUntil ?? '2027-06-01', -random.between(0, 300)) }),
      shown => ({ validUntil: orNone(addDays(shown.issuedOn, random.between(0, 300))) }),
      ...[1, 2].map(() => (shown: Fields) => ({ photoPaths: photos(shown, 5, 1), extraPhotos: undefined })),
    ],
    purchases: [
      () => ({ name: text(), details: text(), productId: orNone(text()), itemId: someOf(records.cabinet)?.id }),
      shown => ({ anyMaker: !shown.anyMaker }),
      () => ({ packs: random.between(1, 99) }),
      shown => ({ bought: shown.bought === false }),
    ],
  })

  const apply = (shown: Fields, changes: ((shown: Fields) => Fields)[]) =>
    changes.reduce((fields, change) => ({ ...fields, ...change(fields) }), shown)

  return {
    someOf,
    amount,
    newId: (kind: string) => `${kind}-${next()}`,
    /** A new record, with every field filled in. */
    fillIn: (kind: string, records: Records, today: Day) =>
      apply({ id: `${kind}-${next()}` }, changesBy(records, today)[kind]!),
    /** The record with a few things changed, or with none. */
    change(kind: string, shown: Fields, records: Records, today: Day) {
      const changes = changesBy(records, today)[kind]!
      return apply(
        shown,
        changes.filter(() => random.chance(Math.min(0.5, 2.5 / changes.length))),
      )
    },
  }
}
export type Typist = ReturnType<typeof createTypist>
