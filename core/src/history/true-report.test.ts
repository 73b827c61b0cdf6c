import { range } from 'es-toolkit'
import { given, measured, nightMoment, PANADOL } from '../../../test/support/fever-samples'
import { editing, MOSCOW, sampleItem, sampleSchedule, stampedDose } from '../../../test/support/schedule-samples'
import { pauseSchedule, resumeSchedule, rewordSchedule, takenDose, timelineBetween } from '../schedules'
import { toInstant } from '../time'
import { doctorReportOf } from './doctor-report'
import { intakePlaceFrom } from './intake-place'
import { pillBoxOf } from './pill-box'

const items = [sampleItem(), PANADOL]
const today = nightMoment('24 23:30')
const period = { first: '2027-01-01', last: '2027-01-24' }
const reportOf = (sources, { personId = undefined, zone = MOSCOW, first = period.first } = {}) =>
  doctorReportOf(
    { schedules: [], doses: [], items, ...sources },
    { period: { ...period, first }, personId },
    { ...today, zone },
  )
const takenOnTime = (schedule, last: string) =>
  timelineBetween({ schedules: [schedule], items, doses: [] }, schedule.startDate, last, today).map(({ dose }) =>
    stampedDose(takenDose(dose, dose.dueAt), today),
  )
const periodsIn = report =>
  report.dosePeriods
    .flat()
    .map(({ first, last, amounts }) => `${first.slice(8)}–${last.slice(8)}: ${amounts.map(({ amount }) => amount)}`)

describe('1 tablet from the 11th, and 2 from the 18th', () => {
  const before = sampleSchedule({ startDate: '2027-01-11' })
  const changedAt = nightMoment('18 07:00')
  const edited = { ...before, ...editing({ dose: 2 })({ schedule: before, item: items[0], doses: [] }, changedAt) }

  it.each([
    ['by an edit', { schedules: [edited] }],
    ['as a taper', { schedules: [{ ...before, phases: [{ days: 7 }, { dose: 2 }] }] }],
    [
      'by an edit in format 1',
      {
        schedules: [{ ...before, dose: 2, effectiveFrom: toInstant(changedAt.now) }],
        doses: takenOnTime(before, '2027-01-17'),
      },
    ],
  ])('is reported with both amounts and their dates, %s', (_, sources) => {
    expect(periodsIn(reportOf(sources))).toEqual(['11–17: 1', '18–24: 2'])
    for (const first of ['2027-01-01', '2027-01-20'])
      expect(reportOf(sources, { first }).schedules).toMatchObject([{ since: '2027-01-18' }])
  })

  it('takes neither one corrected dose nor amounts by weekday for a change', () => {
    const schedule = { ...before, doseByWeekday: { 1: 1.5 } }
    const doses = takenOnTime(schedule, '2027-01-20').map((dose, index) =>
      index === 3 ? { ...dose, amount: 3 } : dose,
    )
    expect(reportOf({ schedules: [schedule], doses })).toMatchObject({
      dosePeriods: [],
      schedules: [{ since: '2027-01-11' }],
    })
  })

  it('dates a strength that was changed on the item from that day, and a new name from the start', () => {
    const item = sampleItem({ strength: '5 mg' })
    const schedules = [rewordSchedule({ schedule: before, item, doses: [] }, {}, changedAt)]
    const reportWith = change => reportOf({ schedules, items: [{ ...item, ...change }] })
    expect(reportWith({ strength: '20 mg' }).schedules).toMatchObject([{ since: '2027-01-18' }])
    expect(reportWith({ customName: 'Mine' })).toMatchObject({ dosePeriods: [], schedules: [{ since: '2027-01-11' }] })
  })

  it('does not give the days of one medicine to the next', () => {
    const move = editing({ itemId: 'other', medicineChangedAt: toInstant(changedAt.now) })
    const schedules = [move({ schedule: before, item: items[0], doses: [] }, changedAt)]
    const report = reportOf({ schedules, items: [items[0], sampleItem({ id: 'other', customName: 'Probazol' })] })
    expect(periodsIn(report)).toEqual(['11–17: 1', '18–24: 1'])
  })

  it('dates a schedule from the day on which it became this person’s', () => {
    const schedules = [editing({ personId: 'child' })({ schedule: before, doses: [] }, changedAt)]
    expect(reportOf({ schedules }, { personId: 'child' }).schedules).toMatchObject([{ since: '2027-01-18' }])
  })

  it.each([
    ['20 07:00', ['11–14: 1', '20–24: 1']],
    ['14 13:00', []],
  ])('shows a pause until %s if it left out a dose', (until, periods) => {
    const paused = pauseSchedule({ schedule: before, doses: [] }, nightMoment('14 12:00'))
    const schedules = [resumeSchedule({ schedule: paused }, nightMoment(until))]
    expect(periodsIn(reportOf({ schedules }))).toEqual(periods)
  })

  it('keeps the doses of a course that has finished', () => {
    expect(periodsIn(reportOf({ schedules: [{ ...before, endDate: '2027-01-15' }] }))).toEqual(['11–15: 1'])
  })
})

it('shows what happened in Moscow on Moscow’s clock, in Vladivostok too', () => {
  const schedule = sampleSchedule({ times: ['20:00'], endDate: '2027-01-07', personId: 'child' })
  const doses = [...takenOnTime(schedule, '2027-01-07'), given(PANADOL, '07 22:00', { utcOffset: 180 })]
  const report = reportOf(
    { schedules: [schedule], doses, readings: [measured(38, '07 21:00')] },
    { personId: 'child', zone: 'Asia/Vladivostok' },
  )
  expect(report.log.map(intakePlaceFrom)).toEqual(['20:00', '22:00'].map(time => ({ day: '2027-01-07', time })))
  expect(report.diary.map(({ time }) => time)).toEqual(['20:00', '21:00', '22:00'])
})

it('counts a 23:00 dose taken at 00:30 in the day on which it was taken', () => {
  const schedule = sampleSchedule({ times: ['08:00', '15:00', '23:00'], endDate: '2027-01-08' })
  const doses = takenOnTime(schedule, '2027-01-08')
  doses[2].takenAt = toInstant(nightMoment('08 00:30').now)
  expect(reportOf({ schedules: [schedule], doses }).medicines).toMatchObject([{ mostInADay: 4 }])
})

describe('an item that is renamed between doses', () => {
  const rowsWith = change => {
    const doses = range(8).map(hour =>
      given(hour < 4 ? PANADOL : { ...PANADOL, ...change }, `07 1${hour}:00`, { amount: 1 }),
    )
    return reportOf({ doses }, { personId: 'child' }).medicines
  }

  it('stays one row, under its latest name', () => {
    expect(rowsWith({ customName: 'Сироп', strength: '120 мг/5 мл' })).toMatchObject([
      { name: 'Сироп', formerNames: ['Панадол'], mostInADay: 8 },
    ])
  })

  it('becomes two if it is another substance now', () => {
    expect(rowsWith({ customName: 'Нурофен', inn: 'Ибупрофен' })).toMatchObject([{ mostInADay: 4 }, { mostInADay: 4 }])
  })
})

it('fills a pill box with what one person has still to take, and keeps a syrup out of it', () => {
  const schedules = [
    sampleSchedule({ times: ['08:00', '20:00'], phases: [{ days: 3 }, { dose: 0.5, days: 3 }] }),
    sampleSchedule({ id: 'syrup', itemId: 'panadol', dose: 5, times: ['07:00'], pattern: 'weekdays', weekdays: [1] }),
    sampleSchedule({ id: 'theirs', personId: 'child' }),
  ]
  const doses = takenOnTime(schedules[0], '2027-01-07').slice(0, 1)
  expect(
    pillBoxOf({ schedules, items, doses }, undefined, '2027-01-07', nightMoment('07 09:00')).medicines,
  ).toMatchObject([
    {
      fitsTheBox: true,
      total: 8,
      times: [{ amounts: [0, 1, 1, 0.5, 0.5, 0.5, 0] }, { amounts: [1, 1, 1, 0.5, 0.5, 0.5, 0] }],
    },
    { fitsTheBox: false, total: 5, times: [{ amounts: [0, 0, 0, 0, 5, 0, 0] }] },
  ])
})
