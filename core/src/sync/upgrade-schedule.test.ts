import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { pick } from 'es-toolkit'
import { Diary } from '../../../test/support/diary'
import { momentAt, sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { indexDoses, pauseSchedule, startSchedule, summariseCourse, timelineBetween } from '../schedules'
import { DAY_MS, toInstant } from '../time'
import { asServedByKind, isSameRecord, mergeVersions, readRecord, upgradeRecord } from '.'

const upgraded = (record, held = record, doses = []) =>
  upgradeRecord(
    'schedules',
    record,
    (kind, id) => ({ schedules: held, cabinet: sampleItem(), doses: doses.find(dose => dose.id === id) })[kind],
  )

describe('a schedule stored in format 1', () => {
  // Each line is a random schedule lived through the rules of 424dcd7, with a digest of the doses that they gave it.
  const stored = readFileSync(new URL('../../../test/fixtures/schedules-format-1.jsonl', import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))

  it('gives the same doses, with the same ids', () => {
    for (const { schedule, doses, moment, count, sha1 } of stored) {
      const sources = { schedules: [upgraded(schedule, schedule, doses)], doses, items: [] }
      const list = timelineBetween(sources, '2027-03-01', '2027-05-31', moment).map(
        ({ dose }) => `${dose.id} ${dose.dueAt} ${dose.amount} ${dose.status}`,
      )
      expect([list.length, createHash('sha1').update(list.join()).digest('hex')]).toEqual([count, sha1])
    }
  })

  it('keeps the doses that it had left when it was paused', () => {
    const paused = stored.filter(({ left }) => left)
    expect(paused.length).toBeGreaterThan(20)
    for (const { schedule, doses, moment, left } of paused) {
      const later = { ...moment, now: moment.now + 5 * DAY_MS }
      expect(
        summariseCourse(upgraded(schedule, schedule, doses), indexDoses(doses, moment.zone), later).rest?.doses,
      ).toBe(left)
    }
  })

  it.each(['14:00', '20:00'])('gains no dose where the %s one was taken just before a pause at 13:00', time => {
    const times = ['08:00', '14:00', '20:00']
    const { schedule, doses, moment } = new Diary({ times }).at('08 13:00').answer(`08 ${time}`)
    const paused = {
      ...schedule,
      state: 'paused',
      endDate: '2027-01-09',
      endTime: '20:00',
      effectiveFrom: toInstant(moment.now),
    }
    const record = upgraded(paused, paused, doses)
    expect(summariseCourse(record, new Map(), momentAt('2027-03-01 07:00')).rest.doses).toBe(4)
    expect(isSameRecord(upgraded(record, record, doses), record)).toBe(true)
  })

  it('becomes a valid record with no dated terms, which a second upgrade leaves alone', () => {
    for (const record of stored.map(({ schedule, doses }) => upgraded(schedule, schedule, doses))) {
      expect([record.steps, record.endTime]).toEqual([undefined, undefined])
      expect(readRecord('schedules', record, '')).toEqual({ record })
      expect(isSameRecord(upgraded(record), record)).toBe(true)
    }
  })
})

describe('a client of /schedules', () => {
  const phases = [{ days: 2 }, { dose: 1, days: 2 }]
  const taper = new Diary(
    startSchedule('plan', sampleSchedule({ dose: 2, unit: 'tablet', phases }), momentAt('2027-01-07 07:00')),
  ).schedule
  const served = asServedByKind('schedules', taper)

  function dosesAfterPut(held, sent, at: string) {
    const record = upgraded({ ...sent, updatedAt: toInstant(momentAt(`2027-01-${at}`).now) }, held)
    const doses = new Diary(mergeVersions('schedules', held, record)).everyDose()
    return doses.map(({ dueAt, amount }) => `${dueAt.slice(8, 10)}: ${amount}`).join(', ')
  }

  it('that sends a taper back with a new dose changes neither its past nor its phases', () => {
    expect(dosesAfterPut(taper, { ...served, dose: 3 }, '07 12:00')).toBe('07: 2, 08: 3, 09: 1, 10: 1')
    expect(upgraded({ ...served, updatedAt: '2027-01-08T00:00:00.000Z' }, taper)).toEqual({
      ...taper,
      updatedAt: '2027-01-08T00:00:00.000Z',
    })
  })

  it('that gives another end date is obeyed', () => {
    expect(dosesAfterPut(taper, { ...served, endDate: '2027-01-11' }, '07 12:00')).toBe(
      '07: 2, 08: 2, 09: 1, 10: 1, 11: 1',
    )
  })

  it("that knows only the spec's fields replaces the rest", () => {
    const known = pick(served, ['id', 'itemId', 'dose', 'times', 'pattern', 'startDate', 'endDate', 'remind', 'state'])
    expect(dosesAfterPut(taper, known, '09 12:00')).toBe('07: 2, 08: 2, 09: 1, 10: 2')
  })

  it('that resumes a paused course loses none of its doses', () => {
    const { schedule } = new Diary(taper).at('07 12:00').apply(pauseSchedule)
    const sent = { ...asServedByKind('schedules', schedule), state: 'active' }
    expect(dosesAfterPut(schedule, sent, '12 12:00')).toBe('07: 2, 13: 2, 14: 1, 15: 1')
  })
})
