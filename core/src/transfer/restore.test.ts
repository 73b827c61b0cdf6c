import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { momentAt } from '../../../test/support/schedule-samples'
import { mapRecordKinds } from '../sync'
import { copiesOf, findDeletedSince, type RecordLists, upgradeFile } from '.'

const listsOf = (lists: Partial<RecordLists>) => ({ ...mapRecordKinds(() => []), ...lists })
const tombstone = (id: string) => ({ id, updatedAt: minutesLater(5), deletedAt: minutesLater(5) })
const { cabinet: item, schedules: schedule } = SAMPLE_RECORDS
const file = listsOf({ cabinet: [item], schedules: [schedule] })

it('offers a removed record as itself, and nothing that is live or was never held', () => {
  const account = listsOf({ cabinet: [{ ...item, removedAt: minutesLater(5) }] })
  expect(findDeletedSince(account, file)).toEqual([{ kind: 'cabinet', record: item, id: item.id, isCopy: false }])
  expect(findDeletedSince(file, file)).toEqual([])
})

it('brings back what was deleted for good as copies, once, with the stock that its doses left', () => {
  const account = listsOf({
    cabinet: [tombstone(item.id)],
    schedules: [tombstone(schedule.id)],
    doses: [doseTakenAt(1)],
  })
  const [pack, plan] = copiesOf(findDeletedSince(account, file), account, momentAt('2027-01-09 12:00')).map(
    ({ fields }) => fields,
  )
  expect([pack, plan]).toMatchObject([{ counted: 18 }, { itemId: pack.id, state: 'paused' }])

  account.cabinet.push(pack)
  expect(copiesOf(findDeletedSince(account, file), account, momentAt('2027-01-09 12:00'))).toEqual([
    { kind: 'schedules', fields: plan },
  ])
})

it("gives the amounts in a file of format 1 the unit of that file's item", () => {
  const upgraded = upgradeFile({ ...file, doses: [doseTakenAt(1)] })
  expect(upgraded).toMatchObject({ schedules: [{ unit: 'tablet' }], doses: [{ unit: 'tablet' }] })
  expect(upgradeFile(upgraded)).toEqual(upgraded)
})
