import { range, sumBy } from 'es-toolkit'
import fc from 'fast-check'
import {
  anyMoment,
  anySchedule,
  momentAt,
  sampleItem,
  sampleSchedule,
  stampedDose,
} from '../../../test/support/schedule-samples'
import {
  type DoseDraft,
  dosesToStore,
  endScheduleWith,
  skippedDose,
  takenDose,
  timelineBetween,
  type TimelineEntry,
} from '../schedules'
import { dayAt } from '../time'
import { historyByMedicine } from './by-medicine'
import { doctorReportOf } from './doctor-report'
import { daysEndingOn, dueTimesAround } from './period'
import { adherenceByPartOfDay, dayOutcomeOf, tallyDoses } from './tally'

const items = [sampleItem()]
const AS_NEEDED = { scheduleId: undefined }

const entry = (dose: Partial<DoseDraft> = {}, day = '2027-01-07', time = '08:00'): TimelineEntry => ({
  day,
  time,
  dose: {
    id: 'dose',
    scheduleId: 'plan',
    dueAt: `${day}T${time}:00Z`,
    status: 'taken',
    amount: 1,
    name: 'Testolin',
    ...dose,
  },
})
const entriesOf = (statuses: string) =>
  statuses.split(' ').map(status => entry(status === 'asNeeded' ? AS_NEEDED : { status }))

describe('a tally', () => {
  it('sets taken doses against skipped and missed ones, and neither pending nor as-needed ones', () => {
    expect(tallyDoses(entriesOf('taken taken skipped missed pending pending asNeeded'))).toMatchObject({
      settled: 4,
      percent: 50,
      pending: 2,
      asNeeded: 1,
    })
    expect(tallyDoses(entriesOf('pending asNeeded')).percent).toBeUndefined()
  })

  it('says 100 and 0 only when they are true', () => {
    const thousand = (status: DoseDraft['status']) => range(1000).map(() => entry({ status }))
    expect(tallyDoses([...thousand('taken'), ...entriesOf('missed')]).percent).toBe(99)
    expect(tallyDoses([...thousand('missed'), ...entriesOf('taken')]).percent).toBe(1)
  })

  it.each([
    ['taken taken asNeeded', 'complete'],
    ['taken pending', 'open'],
    ['skipped pending', 'open'],
    ['taken skipped', 'partial'],
    ['taken missed pending', 'partial'],
    ['missed skipped asNeeded', 'missed'],
    ['skipped', 'skipped'],
    ['asNeeded', 'asNeeded'],
  ])('sums up a day of "%s" as %s', (statuses, outcome) => {
    expect(dayOutcomeOf(tallyDoses(entriesOf(statuses)))).toBe(outcome)
  })

  it('finds the time of day when doses are missed', () => {
    const entries = [entry({ status: 'missed' }, undefined, '21:00'), entry(), entry(AS_NEEDED, undefined, '03:00')]
    expect(adherenceByPartOfDay(entries)).toMatchObject([
      { part: 'morning', tally: { percent: 100 } },
      { part: 'evening', tally: { percent: 0 } },
    ])
  })
})

describe('by medicine', () => {
  it('keeps a course in one row across packs and spellings, and adds exactly', () => {
    const doses = range(10).map(count =>
      count < 5
        ? entry({ itemId: 'old', name: 'ЗЕЛЁНКА®', strength: '0,5 мг', unit: 'таб.', amount: 0.1 })
        : entry({ itemId: 'new', name: 'Зеленка', strength: '0.5мг', unit: 'tablet', amount: 0.1 }),
    )
    expect(historyByMedicine(doses)).toMatchObject([{ name: 'Зеленка', scheduled: { amount: 1 } }])
  })

  it.each([{ unit: 'ml' }, { strength: '10 mg' }, { personId: 'child' }])('never adds in a dose with %j', other => {
    const rows = historyByMedicine([entry({ unit: 'drop' }), entry({ unit: 'drop', ...other })])
    expect(rows.map(({ scheduled }) => scheduled.amount)).toEqual([1, 1])
  })

  it('totals as-needed doses apart, with the most taken in one day', () => {
    const doses = [...entriesOf('taken missed asNeeded asNeeded'), entry({ ...AS_NEEDED, amount: 1.5 }, '2027-01-08')]
    expect(historyByMedicine(doses)).toMatchObject([
      { tally: { percent: 50 }, scheduled: { amount: 1 }, asNeeded: { amount: 3.5, days: 2, mostInADay: 2 } },
    ])
  })

  it('adds scheduled doses to as-needed ones for the heaviest day', () => {
    const doses = [...entriesOf('taken taken missed asNeeded'), entry({ ...AS_NEEDED, amount: 2 }, '2027-01-08')]
    expect(historyByMedicine(doses)).toMatchObject([{ asNeeded: { mostInADay: 2 }, mostInADay: 3 }])
  })
})

describe('a report', () => {
  const now = momentAt('2027-01-07 09:00')
  const period = daysEndingOn('2027-01-07', 30)

  it('counts the weeks when the app was never opened, but not the dose that can still be taken', () => {
    const schedules = [sampleSchedule({ startDate: '2026-12-21' })]
    const { tally, trend } = doctorReportOf({ schedules, items, doses: [] }, { period }, now)
    expect(tally).toMatchObject({ missed: 17, percent: 0 })
    expect(trend.parts.map(part => part.tally.missed)).toEqual([0, 0, 7, 7, 3])
  })

  it('gives the owner nothing of another person’s, even a deleted one’s', () => {
    const schedules = [sampleSchedule({ personId: 'gone', startDate: '2027-01-01' })]
    const doses = [stampedDose(entry({ ...AS_NEEDED, personId: 'gone', dueAt: '2027-01-05T10:00:00.000Z' }).dose, now)]
    const sources = { schedules, items, doses }
    expect(doctorReportOf(sources, { period }, now)).toMatchObject({ schedules: [], medicines: [], log: [] })
    expect(doctorReportOf(sources, { period, personId: 'gone' }, now).tally).toMatchObject({ missed: 6, asNeeded: 1 })
  })

  it('lists running schedules, then paused ones, and no finished one', () => {
    const schedules = [
      sampleSchedule({ id: 'paused', state: 'paused' }),
      sampleSchedule({ id: 'ended', state: 'ended' }),
      sampleSchedule({ id: 'over', startDate: '2027-01-01', endDate: '2027-01-06' }),
      sampleSchedule({ id: 'running' }),
    ]
    const report = doctorReportOf({ schedules, items, doses: [] }, { period }, now)
    expect(report.schedules.map(({ schedule }) => schedule.id)).toEqual(['running', 'paused'])
  })
})

describe('any history', () => {
  const anyAnswers = fc.array(fc.constantFrom(takenDose, skippedDose, undefined), { minLength: 1 })
  const anyHistory = fc
    .tuple(anySchedule, anyMoment, anyAnswers, fc.integer({ min: 1, max: 120 }))
    .map(([schedule, moment, answers, days]) => {
      const today = dayAt(moment.now, moment.zone)
      const doses = timelineBetween({ schedules: [schedule], items, doses: [] }, '2027-02-01', today, moment)
        .filter(({ dose }) => Date.parse(dose.dueAt) <= moment.now)
        .flatMap(({ dose }, index) => answers[index % answers.length]?.(dose, dose.dueAt) ?? [])
        .map(dose => stampedDose(dose, moment))
      const period = daysEndingOn(today, days)
      const reportWith = (change = {}) =>
        doctorReportOf({ schedules: [schedule], items, doses, ...change }, { period }, moment)
      return { schedule, moment, doses, period, reportWith }
    })

  it('adds up to the same by date, by medicine and by time of day', () => {
    fc.assert(
      fc.property(anyHistory, ({ reportWith }) => {
        const { tally, trend, medicines, log } = reportWith()
        expect(tally.settled).toBe(log.length)
        for (const rows of [trend.parts, medicines, adherenceByPartOfDay(log)]) {
          for (const status of ['taken', 'skipped', 'missed']) {
            expect(sumBy(rows, row => row.tally[status])).toBe(tally[status])
          }
        }
      }),
    )
  })

  it('reads the same after its schedule and pack are deleted', () => {
    fc.assert(
      fc.property(anyHistory, ({ schedule, moment, doses, reportWith }) => {
        const context = { schedule, item: items[0], doses }
        const kept = dosesToStore(context, endScheduleWith(context, 'pack', moment), moment).map(one =>
          stampedDose(one, moment),
        )
        const { trend, medicines } = reportWith()
        expect(reportWith({ schedules: [], items: [], doses: [...doses, ...kept] })).toMatchObject({ trend, medicines })
      }),
    )
  })

  it('needs no stored dose from outside the bounds that are loaded for it', () => {
    fc.assert(
      fc.property(anyHistory, ({ doses, period, reportWith }) => {
        const [from, to] = dueTimesAround(period)
        const loaded = doses.filter(({ dueAt }) => Date.parse(dueAt) >= from && Date.parse(dueAt) <= to)
        expect(reportWith({ doses: loaded })).toEqual(reportWith())
      }),
    )
  })
})
