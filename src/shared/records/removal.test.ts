import { DAY_MS, indexDoses, startSchedule, summariseCourse, timelineOn } from '@sklyanka/core'
import { SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { MOSCOW, sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { createMemoryStorage } from '../../../test/fakes/memory-storage'
import { Household, removeRecord, restoreRecord, saveFields } from '.'

let time: number
let household: Household
const states = () => household.getRecords('schedules').map(({ state }) => state)
const removedIds = () => household.view.getState().removed.map(({ record }) => record.id)

beforeEach(async () => {
  time = Date.parse('2027-01-07T03:00:00Z')
  household = new Household({ storage: createMemoryStorage(), now: () => ++time, zone: () => MOSCOW })
  const course = startSchedule(
    'plan',
    sampleSchedule({ personId: 'child', length: { kind: 'days', count: 7 } }),
    household.moment(),
  )
  await household.commitChanges([
    { kind: 'people', save: SAMPLE_RECORDS.people },
    { kind: 'cabinet', save: sampleItem() },
    { kind: 'schedules', save: course },
    { kind: 'schedules', save: sampleSchedule({ id: 'waiting', state: 'paused' }) },
    { kind: 'prescriptions', save: { ...SAMPLE_RECORDS.prescriptions, personId: 'child' } },
  ])
})

it.each([true, false])("restores an item's schedules as they were; deleted with it: %s", async withSchedules => {
  await removeRecord(household, 'cabinet', 'pack', withSchedules)
  expect(states()).toEqual(withSchedules ? [] : ['ended', 'ended'])
  time += 3 * DAY_MS
  await restoreRecord(household, 'cabinet', 'pack')

  const { rest } = summariseCourse(household.getRecord('schedules', 'plan'), indexDoses([], MOSCOW), household.moment())
  const whileDeleted = timelineOn(household.getDoseSources(), '2027-01-08', household.moment())
  expect([states(), removedIds(), rest?.doses, whileDeleted]).toEqual([['active', 'paused'], [], 7, []])
})

it('restores with a person only what went with them', async () => {
  await removeRecord(household, 'schedules', 'plan')
  await removeRecord(household, 'people', 'child', true)
  await restoreRecord(household, 'people', 'child')
  expect(removedIds()).toEqual(['plan'])
})

it('restarts no schedule of a person who is still deleted', async () => {
  await removeRecord(household, 'cabinet', 'pack')
  await removeRecord(household, 'people', 'child')
  await restoreRecord(household, 'cabinet', 'pack')
  expect(states()).toEqual(['ended', 'paused'])
})

it('brings a record back when a form that was open on it is saved', async () => {
  const shown = household.getRecord('people', 'child')
  await removeRecord(household, 'people', 'child')
  await saveFields(household, 'people', shown, { ...shown, name: 'Daughter' })
  expect([household.getRecord('people', 'child')?.name, states()]).toEqual(['Daughter', ['active', 'paused']])
})
