import fc from 'fast-check'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { clampStamps, isSameRecord, mergeVersions, readRecord, type RecordKind, type StoredRecord, withEdit } from '.'

const edited = (kind: RecordKind, edit, minute: number, set: object) =>
  withEdit(kind, edit, { edit, set }, minutesLater(minute))
const paper = { ...SAMPLE_RECORDS.prescriptions, photoPaths: ['p', 'q'] }
const twiceDaily = sampleSchedule({ times: ['08:00', '20:00'], doseByTime: { '20:00': 2 } })
const movedTo = (time: string) => ({
  times: ['08:00', time],
  formerTimes: { [time]: ['20:00'] },
  doseByTime: { [time]: 2 },
})

const EDITS: [RecordKind, object, object[]][] = [
  [
    'cabinet',
    sampleItem({ packQty: 20 }),
    [
      { note: 'a' },
      { note: undefined },
      { counted: 5, countedAt: minutesLater(1) },
      { unit: 'drop', packQty: 400, lowStockAt: 80, counted: 9, countedAt: minutesLater(1) },
      { packQty: 30 },
      { lowStockAt: 1 },
      { productId: 'x', strength: '5 mg' },
      { photoId: 'p' },
      { photoId: 'q' },
      { removedAt: minutesLater(1) },
    ],
  ],
  [
    'schedules',
    twiceDaily,
    [
      movedTo('21:00'),
      movedTo('22:00'),
      { dose: 3 },
      { doseByTime: undefined },
      { state: 'paused' },
      { startDate: '2027-03-01', endDate: undefined },
      { startDate: '2027-01-01', endDate: '2027-02-01' },
      { itemId: 'other', medicineChangedAt: minutesLater(1) },
    ],
  ],
  [
    'prescriptions',
    paper,
    [
      { issuedOn: '2026-06-01', validUntil: undefined },
      { issuedOn: '2026-01-01', validUntil: '2026-02-01' },
      ...['p', 'q', 'pqrst', 'pqxyz'].map(ids => ({ photoPaths: [...ids], extraPhotos: undefined })),
    ],
  ],
]

const inAnyPhotoOrder = ({ photoId, photoPaths = [], extraPhotos = [], ...fields }) => ({
  ...fields,
  photos: [photoId, ...photoPaths, ...extraPhotos].sort(),
})

function expectLawful(kind: RecordKind, live: fc.Arbitrary<StoredRecord>) {
  const tombstone = fc.nat(2).map(minute => ({ id: 'x', updatedAt: minutesLater(minute), deletedAt: minutesLater(1) }))
  const version = fc.oneof({ weight: 12, arbitrary: live }, { weight: 1, arbitrary: tombstone })
  const merge = (one: StoredRecord, other: StoredRecord) => mergeVersions(kind, one, other)
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      const all = merge(merge(a, b), c)
      expect(merge(a, b)).toEqual(merge(b, a))
      // Photos added in the same millisecond on two phones have no order between them.
      expect(inAnyPhotoOrder(all)).toEqual(inAnyPhotoOrder(merge(a, merge(b, c))))
      expect(inAnyPhotoOrder(merge(all, b))).toEqual(inAnyPhotoOrder(all))
      expect(readRecord(kind, all, '')).toEqual({ record: all })
    }),
    { numRuns: 400 },
  )
}

it.each(EDITS)('merges %s to one valid record in any order and with any repeats', (kind, sample, edits) => {
  // Few stamps, so that ties are common. A step with no edit is a write that knows nothing of groups.
  const step = fc.tuple(fc.integer({ min: 1, max: 2 }), fc.option(fc.constantFrom(...edits), { nil: undefined }))
  const history = fc.array(step, { maxLength: 4 }).map(steps => {
    let minute = 0
    return steps.reduce((record, [later, set]) => {
      minute += later
      return set ? edited(kind, record, minute, set) : { ...record, stamps: undefined, updatedAt: minutesLater(minute) }
    }, sample)
  })
  expectLawful(kind, history)
})

it('merges doses whole, in any order and with any repeats', () => {
  const anyStamp = fc.nat(2).map(minutesLater)
  const fields = fc.record({
    updatedAt: anyStamp,
    actedAt: fc.option(anyStamp, { nil: undefined, freq: 2 }),
    status: fc.constantFrom('pending', 'taken', 'skipped', 'missed'),
  })
  expectLawful(
    'doses',
    fields.map(each => doseTakenAt(0, each)),
  )
})

describe('two edits of one record', () => {
  const both = (kind: RecordKind, record: object, earlier: object, later: object) =>
    mergeVersions(kind, edited(kind, record, 1, earlier), edited(kind, record, 2, later))

  it('stamp only what they changed', () => {
    const [start, first, second] = [0, 1, 2].map(minute => Date.parse(minutesLater(minute)))
    expect(both('cabinet', sampleItem(), { note: 'a' }, { batch: 'b', note: undefined })).toEqual(
      sampleItem({
        note: 'a',
        batch: 'b',
        updatedAt: minutesLater(2),
        stamps: { '*': start, note: first, batch: second },
      }),
    )
  })

  it('never read a number typed in one unit in another', () => {
    const inDrops = { unit: 'drop', packQty: 200, lowStockAt: 40, counted: 200, countedAt: minutesLater(1) }
    const merged = both('cabinet', sampleItem({ unit: 'мл', packQty: 10 }), inDrops, { lowStockAt: 1 })
    expect(merged).toMatchObject({ ...inDrops, otherUnits: [{ unit: 'ml', packQty: 10, lowStockAt: 1 }] })
  })

  it("never give one product another's strength", () => {
    const item = sampleItem({ strength: '5 mg' })
    const merged = both('cabinet', item, { productId: 'strong', strength: '20 mg' }, { productId: 'weak' })
    expect(merged).toMatchObject({ productId: 'weak', strength: '5 mg' })
  })

  it('apply a new dose to a spare pack, but not to another medicine', () => {
    expect(both('schedules', twiceDaily, { itemId: 'spare' }, { dose: 3 })).toMatchObject({ itemId: 'spare', dose: 3 })
    const toStronger = { itemId: 'stronger', medicineChangedAt: minutesLater(1) }
    expect(both('schedules', twiceDaily, toStronger, { dose: 3 })).toMatchObject({ itemId: 'stronger', dose: 1 })
  })

  it('keep a lowered evening amount when the evening is moved', () => {
    const lowered = { doseByTime: { '20:00': 0.5 } }
    expect(both('schedules', twiceDaily, lowered, movedTo('21:00')).doseByTime).toEqual({ '21:00': 0.5 })
    expect(both('schedules', twiceDaily, movedTo('21:00'), lowered).doseByTime).toEqual({ '21:00': 0.5 })
  })

  it('keep every photo that they add, in order, and bring extra ones in as room is made', () => {
    const merged = both('prescriptions', paper, { photoPaths: [...'pqzyx'] }, { photoPaths: [...'pqba'] })
    expect(merged).toMatchObject({ photoPaths: [...'pqzyx'], extraPhotos: [...'ba'] })
    const fewer = edited('prescriptions', merged, 3, { photoPaths: [...'pyxba'], extraPhotos: undefined })
    expect([fewer.photoPaths, fewer.extraPhotos]).toEqual([[...'pyxba'], undefined])
  })

  it('leave a prescription the photo that was removed last', () => {
    expect(both('prescriptions', paper, { photoPaths: ['q'] }, { photoPaths: ['p'] }).photoPaths).toEqual(['q'])
  })
})

it('tells records apart by their content, not by the order of their keys', () => {
  const schedule = sampleSchedule({ doseByTime: { '08:00': 1, '20:00': 2 } })
  expect(isSameRecord(schedule, { note: undefined, ...schedule, doseByTime: { '20:00': 2, '08:00': 1 } })).toBe(true)
  expect(isSameRecord(schedule, { ...schedule, doseByTime: { '08:00': 2, '20:00': 1 } })).toBe(false)
})

describe('a future stamp', () => {
  const now = minutesLater(10)

  it('is left alone within the spread of honest clocks', () => {
    const item = sampleItem({ updatedAt: minutesLater(10.025) })
    expect(clampStamps(item, now)).toBe(item)
  })

  it('becomes the present, in its group alone', () => {
    const noteAt = (minute: number) => edited('cabinet', sampleItem(), minute, { note: 'a' })
    expect(clampStamps(noteAt(99), now)).toEqual(noteAt(10))
  })

  it('leaves a dose the time that was given for it, and counts it now', () => {
    expect(clampStamps(doseTakenAt(99), now)).toEqual(doseTakenAt(99, { updatedAt: now, countsAt: now }))
  })
})
