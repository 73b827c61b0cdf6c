import fc from 'fast-check'
import { minutesLater, SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { RECORD_KINDS, RECORD_SCHEMAS } from './kinds'
import { readRecord } from './read-record'

const now = minutesLater(5)

it.each(RECORD_KINDS)('answers any value in any field of %s with a stable record or a fault', kind => {
  const anyField = fc.constantFrom(...Object.keys(RECORD_SCHEMAS[kind].shape), 'deletedAt', 'remaining')
  fc.assert(
    fc.property(anyField, fc.jsonValue({ maxDepth: 2 }), (field, value) => {
      const reading = readRecord(kind, { ...SAMPLE_RECORDS[kind], [field]: value }, now)
      if ('record' in reading) expect(readRecord(kind, reading.record, minutesLater(6))).toEqual(reading)
      else expect(reading.fault).toMatch(/^\w+.*: \w/)
    }),
  )
})

it('rewrites an instant in UTC, so that stamps compare as text', () => {
  const reading = readRecord('acknowledgements', { id: 'a', updatedAt: '2026-01-01T03:05:00+03:00' }, now)
  expect(reading).toEqual({ record: { id: 'a', updatedAt: now } })
})

it.each([
  ['cabinet', { counted: -1 }, 'counted'],
  ['cabinet', { counted: null, remaining: -1 }, 'remaining'],
  ['schedules', { pattern: 'cycle' }, 'cycle'],
  ['schedules', { doseByTime: Object.fromEntries([...'012345678'].map(hour => [`0${hour}:00`, 1])) }, 'at most 8'],
  ['doses', { scheduleId: null, itemId: null }, 'needs a scheduleId'],
  ['prescriptions', { validUntil: '2025-12-31' }, 'validUntil'],
  ['prescriptions', { photoPaths: ['a', 'a'] }, 'photoPaths'],
] as const)('refuses %s with %j', (kind, fields, cause) => {
  expect(readRecord(kind, { ...SAMPLE_RECORDS[kind], ...fields }, now)).toEqual({
    fault: expect.stringContaining(cause),
  })
})
