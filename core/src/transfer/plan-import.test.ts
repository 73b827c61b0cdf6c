import { unionBy } from 'es-toolkit'
import fc from 'fast-check'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { isTombstone, mapRecordKinds, RECORD_KINDS, type RecordKind, type StoredRecord } from '../sync'
import { planImport, type RecordLists } from './plan-import'

const NOW = minutesLater(100)
const listsOf = (lists: Partial<RecordLists> = {}) => ({ ...mapRecordKinds(() => []), ...lists })
const deleted = (id: string) => ({ id, updatedAt: minutesLater(5), deletedAt: minutesLater(5) })
const { cabinet: item, schedules: schedule, prescriptions: paper } = SAMPLE_RECORDS

function versionsOf(kind: RecordKind) {
  const sample = SAMPLE_RECORDS[kind]
  const edited = fc.nat(9).map(minute => ({ ...sample, updatedAt: minutesLater(minute) }))
  return fc.array(fc.oneof(edited, fc.constant(deleted(sample.id))), { maxLength: 1 })
}
const anyLists = fc.record(mapRecordKinds(versionsOf)) as fc.Arbitrary<RecordLists>

it('deletes nothing, and finds nothing to do a second time', () => {
  fc.assert(
    fc.property(anyLists, anyLists, (account, file) => {
      const { records } = planImport(account, file, NOW)
      expect(RECORD_KINDS.filter(kind => account[kind].length > 0 && records[kind].some(isTombstone))).toEqual([])

      const after = mapRecordKinds(kind => unionBy<StoredRecord, string>(records[kind], account[kind], ({ id }) => id))
      expect(planImport(after as RecordLists, file, NOW).records).toEqual(listsOf())
    }),
  )
})

it.each([
  ['a', 'b'],
  ['b', 'a'],
])('finds nothing new in a dose that login %s has signed since login %s exported it', (present, former) => {
  const signedBy = (actedBy: string) =>
    listsOf({ cabinet: [item], schedules: [schedule], doses: [doseTakenAt(1, { actedBy })] })
  expect(planImport(signedBy(present), signedBy(former), NOW).records).toEqual(listsOf())
})

it('keeps later edits, takes earlier ones over, and leaves deleted records and their photos out', () => {
  const account = listsOf({
    cabinet: [{ ...item, updatedAt: minutesLater(9) }],
    schedules: [schedule],
    prescriptions: [deleted(paper.id)],
  })
  const paused = { ...schedule, state: 'paused', updatedAt: minutesLater(9) } as const
  expect(
    planImport(account, listsOf({ cabinet: [item], schedules: [paused], prescriptions: [paper] }), NOW),
  ).toMatchObject({
    records: listsOf({ schedules: [paused] }),
    tally: { cabinet: { unchanged: 1 }, schedules: { updated: 1 }, prescriptions: { staysDeleted: 1 } },
    photos: [],
  })
})

it('brings the doses of a deleted item, but not those of an item that nobody holds', () => {
  const kept = { cabinet: [deleted(item.id)], schedules: [deleted(schedule.id)], doses: [doseTakenAt(1)] }
  const file = listsOf({ ...kept, doses: [...kept.doses, doseTakenAt(2, { itemId: 'unknown' })] })
  expect(planImport(listsOf(), file, NOW)).toMatchObject({
    records: kept,
    tally: { cabinet: { added: 0 }, doses: { added: 1, lacksParent: 1 } },
  })
})

it('brings stamps from the future back to now', () => {
  const file = listsOf({ cabinet: [{ ...item, updatedAt: minutesLater(1e7), countedAt: minutesLater(1e7) }] })
  expect(planImport(listsOf(), file, NOW).records.cabinet).toMatchObject([{ updatedAt: NOW, countedAt: NOW }])
})
