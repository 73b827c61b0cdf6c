import fc from 'fast-check'
import { doseTakenAt, minutesLater } from '../../../test/support/record-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { clampStamps } from './accept'
import type { RecordKind, StoredRecord } from './kinds'
import { isSameRecord, mergeVersions } from './merge'

// Few stamps, so that ties are common.
const anyStamp = fc.integer({ min: 0, max: 2 }).map(minutesLater)
const anyNote = fc.constantFrom('a', 'b', undefined)
const orTombstone = (live: fc.Arbitrary<StoredRecord>) =>
  fc.oneof(
    { weight: 6, arbitrary: live },
    { weight: 1, arbitrary: fc.record({ id: fc.constant('x'), updatedAt: anyStamp, deletedAt: anyStamp }) },
  )

const versionsByKind: [RecordKind, fc.Arbitrary<StoredRecord>][] = [
  [
    'cabinet',
    fc.record({ updatedAt: anyStamp, countedAt: anyStamp, counted: fc.nat(2), note: anyNote }).map(sampleItem),
  ],
  ['schedules', fc.record({ updatedAt: anyStamp, note: anyNote, remind: fc.boolean() }).map(sampleSchedule)],
  [
    'doses',
    fc
      .record({
        updatedAt: anyStamp,
        actedAt: fc.option(anyStamp, { nil: undefined, freq: 2 }),
        status: fc.constantFrom('pending', 'taken', 'skipped', 'missed'),
      })
      .map(fields => doseTakenAt(0, fields)),
  ],
]

it.each(versionsByKind)('merges %s to one record in any order and with any repeats', (kind, live) => {
  const merge = (one: StoredRecord, other: StoredRecord) => mergeVersions(kind, one, other)
  const version = orTombstone(live)
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      expect(merge(a, b)).toEqual(merge(b, a))
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)))
      expect(merge(merge(a, b), b)).toEqual(merge(a, b))
    }),
    { numRuns: 1000 },
  )
})

it('tells records apart by their content, not by the order of their keys', () => {
  const schedule = sampleSchedule({ doseByTime: { '08:00': 1, '20:00': 2 } })
  expect(isSameRecord(schedule, { note: undefined, ...schedule, doseByTime: { '20:00': 2, '08:00': 1 } })).toBe(true)
  expect(isSameRecord(schedule, { ...schedule, doseByTime: { '08:00': 2, '20:00': 1 } })).toBe(false)
})

describe('a future stamp', () => {
  const now = minutesLater(10)
  const stamped = (updatedAt: string) => sampleItem({ updatedAt })

  it('is left alone within the spread of honest clocks', () => {
    expect(clampStamps(stamped(minutesLater(10.025)), now).updatedAt).toBe(minutesLater(10.025))
  })

  it('becomes the present, or just beats a stored version that is not yet past', () => {
    expect(clampStamps(stamped(minutesLater(99)), now).updatedAt).toBe(now)
    expect(clampStamps(stamped(minutesLater(99)), now, stamped(now)).updatedAt).toBe('2026-01-01T00:10:00.001Z')
  })
})
