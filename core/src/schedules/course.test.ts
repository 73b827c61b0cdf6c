import { range, sumBy } from 'es-toolkit'
import fc from 'fast-check'
import { Diary } from '../../../test/support/diary'
import { anyMoment, anySchedule, momentAt, sampleSchedule } from '../../../test/support/schedule-samples'
import { MAX_EARLIER_PARTS, type Schedule } from '../records'
import { mergeVersions, withEdit } from '../sync'
import { addDays, HOUR_MS, toInstant } from '../time'
import { takenDose, undoneDose } from './answers'
import { moveScheduleTo, pauseSchedule, resumeSchedule, rewordSchedule, startSchedule } from './changes'
import { lastDayOf } from './course'
import { MISSED_AFTER_MS } from './slots'
import { timelineBetween } from './timeline'

const THRICE = ['08:00', '14:00', '20:00']
const WEEK = { kind: 'days', count: 7 } as const
const taperOf = (dose: number, ...later: number[]) => ({
  dose,
  phases: [{ days: 3 }, ...later.map(next => ({ dose: next, days: 3 }))],
})

const begun = (at: string, fields: Partial<Schedule>) =>
  new Diary(startSchedule('plan', sampleSchedule(fields), momentAt(`2027-01-${at}`))).at(at)
const amountsOf = (diary: Diary) => diary.everyDose().map(({ amount }) => amount)

describe('a course of 7 days', () => {
  it.each(['07:00', '12:00', '21:00'])('made at %s and then tripled has 21 doses and the same last day', time => {
    const diary = begun(`07 ${time}`, { length: WEEK })
    const lastDay = lastDayOf(diary.schedule)
    expect(diary.edit({ times: THRICE }).everyDose()).toHaveLength(21)
    expect(lastDayOf(diary.schedule)).toBe(lastDay)
  })

  it('keeps its last day when an evening dose becomes three on its third day', () => {
    const diary = begun('07 07:00', { length: WEEK, times: ['20:00'] })
    expect(lastDayOf(diary.at('09 12:00').edit({ times: THRICE }).schedule)).toBe('2027-01-13')
  })

  it('entered on the 11th as from the 8th ends on the 14th, and asks for nothing before it was entered', () => {
    const diary = begun('11 15:00', { length: WEEK, times: THRICE, startDate: '2027-01-08' })
    expect([lastDayOf(diary.schedule), diary.everyDose().length]).toEqual(['2027-01-14', 10])
  })

  it('that is repeated as from a past day counts from that day', () => {
    const diary = begun('07 07:00', { length: WEEK }).at('25 12:00').edit({ startDate: '2027-01-23' })
    expect([lastDayOf(diary.schedule), diary.everyDose().length]).toEqual(['2027-01-29', 7 + 4])
  })

  it('that is made 10 days after it has ended gives three days more', () => {
    const diary = begun('07 07:00', { length: WEEK })
      .at('20 12:00')
      .edit({ length: { ...WEEK, count: 10 } })
    expect([lastDayOf(diary.schedule), diary.everyDose().length]).toEqual(['2027-01-23', 10])
  })

  it('counts a dose that was taken early, just before a pause', () => {
    const diary = begun('07 07:00', { length: WEEK }).at('08 07:50').answer('08 08:00').apply(pauseSchedule)
    expect(diary.at('12 12:00').apply(resumeSchedule).everyDose()).toHaveLength(7)
  })
})

it('a weekly course gains no dose by a pause between two', () => {
  const diary = begun('07 07:00', { pattern: 'every_n', everyN: 7, length: { ...WEEK, count: 28 } })
  expect(diary.at('08 12:00').apply(pauseSchedule).at('12 12:00').apply(resumeSchedule).everyDose()).toHaveLength(4)
})

it('a taper paused from its third day to its sixth keeps every phase', () => {
  const diary = begun('07 07:00', taperOf(4, 3, 2, 0.5))
    .at('09 12:00')
    .apply(pauseSchedule)
  expect(amountsOf(diary.at('12 12:00').apply(resumeSchedule))).toEqual([4, 4, 4, 3, 3, 3, 2, 2, 2, 0.5, 0.5, 0.5])
})

it('a dose of 2 recorded as 5 is 2 again once undone, though the schedule was saved in between', () => {
  const diary = new Diary({ dose: 2 })
    .at('07 08:05')
    .answer('07 08:00', (dose, at) => takenDose(dose, at, { amount: 5 }))
  diary.at('07 08:10').edit({ dose: 3 }).answer('07 08:00', undoneDose)
  expect(diary.dose('07 08:00')).toMatchObject({ status: 'pending', amount: 2 })
})

it('a missed dose keeps its medicine, its name and its person, with no record of it stored', () => {
  const diary = new Diary({ dose: 2 }).at('07 12:00').apply((context, moment) => rewordSchedule(context, {}, moment))
  Object.assign(diary, { item: { ...diary.item, customName: 'Renamed' }, isPackEmpty: true })
  diary.at('09 08:30').edit({ itemId: 'strong', dose: 0.5, personId: 'child', medicineChangedAt: diary.item.updatedAt })
  expect(diary.doses).toEqual([])
  expect(diary.everyDose().slice(0, 4)).toMatchObject([
    { name: 'Testolin', itemId: 'pack', amount: 2, personId: undefined },
    { name: 'Renamed', itemId: 'pack', amount: 2 },
    { status: 'pending', itemId: 'strong', amount: 0.5 },
    { itemId: 'strong', personId: 'child' },
  ])
})

it("two phones' edits both hold, each from its own day", () => {
  const start = begun('07 07:00', taperOf(4, 3)).schedule
  const written = ({ schedule: set, moment }: Diary) =>
    withEdit('schedules', start, { edit: start, set }, toInstant(moment.now))
  const paused = new Diary(start).at('07 12:00').apply(pauseSchedule).at('09 12:00').apply(resumeSchedule)
  const lowered = new Diary(start).at('10 12:00').edit({ dose: 3.5 })
  const merged = new Diary(mergeVersions('schedules', written(paused), written(lowered)))
  expect(
    merged
      .everyDose()
      .map(({ dueAt, amount }) => `${dueAt.slice(8, 10)}: ${amount}`)
      .join(', '),
  ).toBe('07: 4, 10: 4, 11: 3.5, 12: 3, 13: 3, 14: 3')
})

it('an edit takes effect at once after one that a wrong clock dated ahead', () => {
  const diary = new Diary().at('30 12:00').edit({ dose: 2 }).at('08 12:00').edit({ dose: 3 })
  expect(amountsOf(diary).slice(0, 4)).toEqual([1, 1, 3, 3])
})

it('keeps every past dose when it is edited more often than it has room for', () => {
  const diary = new Diary()
  const days = range(MAX_EARLIER_PARTS + 10)
  for (const count of days) {
    diary.moment = momentAt(`${addDays('2027-01-07', count)} 07:00`)
    diary.edit({ dose: 2 + (count % 50) })
  }
  const entries = timelineBetween(diary.sources, '2027-01-01', diary.today, diary.moment)
  expect(entries.map(({ dose }) => dose.amount)).toEqual(days.map(count => 2 + (count % 50)))
})

it('no run of edits and pauses, at any hours, changes a dose that had become missed', () => {
  const anyStep = fc.tuple(fc.nat(60), fc.oneof(anySchedule, fc.constantFrom(pauseSchedule, resumeSchedule)))
  fc.assert(
    fc.property(anySchedule, anyMoment, fc.array(anyStep, { maxLength: 5 }), (first, moment, steps) => {
      const diary = Object.assign(new Diary(first), { moment })
      for (const [hours, change] of steps) {
        diary.moment = { ...moment, now: diary.moment.now + hours * HOUR_MS }
        const past = () => diary.everyDose().filter(dose => Date.parse(dose.dueAt) < diary.moment.now - MISSED_AFTER_MS)
        const expected = past()
        if (typeof change === 'function') diary.apply(change)
        else diary.edit(change)
        expect(past()).toEqual(expected)
      }
    }),
    { numRuns: 60 },
  )
})

describe('against a plain day-by-day model', () => {
  const DAYS = 45
  const amount = fc.constantFrom(0.5, 1, 2, 3)
  const count = fc.integer({ min: 1, max: 25 })
  const anyTiming = fc.oneof(
    fc.record({ times: fc.subarray(['06:00', '09:00', '13:00', '17:00', '21:00'], { minLength: 1 }) }),
    fc.record({ pattern: fc.constantFrom('daily', 'every_n', 'weekdays'), everyN: fc.constantFrom(2, 3) }),
  )
  const anyOther = fc.oneof(
    fc.record({ dose: amount }),
    fc.record({ doseByWeekday: fc.constantFrom(undefined, { 1: 0.25 }) }),
    fc.record({ phases: fc.constantFrom(undefined, taperOf(1, 3, 2).phases, [{ days: 5 }, { dose: 7 }]) }),
    fc.record({ length: fc.option(fc.record({ kind: fc.constantFrom('days', 'doses'), count }), { nil: undefined }) }),
    fc.record({ itemId: fc.constantFrom('pack', 'spare') }),
    ...range(2).map(() => fc.record({ state: fc.constantFrom('paused', 'active') })),
  )
  // What moving a time does to the day of the move is tested apart, so here times change at night.
  const anyAction = fc.oneof(
    fc.record({ day: fc.nat(20), hour: fc.constant(2), change: anyTiming }),
    ...range(3).map(() => fc.record({ day: fc.nat(20), hour: fc.nat(23), change: anyOther })),
  )

  /** Lives each hour in turn, and gives the next dose of the course whenever one is due. */
  function live(first, startHour: number, actions, onChange: (change: object, at: string, given: string[]) => void) {
    let plan = first
    const [doseDays, given]: [number[], string[]] = [[], []]
    let daysGiven = 0
    for (const day of range(DAYS)) {
      const [date, weekday] = [addDays('2027-01-07', day), ((day + 3) % 7) + 1]
      for (const hour of range(day === 0 ? startHour : 0, 24)) {
        const time = `${String(hour).padStart(2, '0')}:00`
        for (const { change } of actions.filter(action => action.day === day && action.hour === hour)) {
          plan = { ...plan, ...change }
          onChange(change, `${date} ${time}`, given)
        }
        const isDoseDay = { daily: true, every_n: day % plan.everyN === 0, weekdays: plan.weekdays.includes(weekday) }
        if (!isDoseDay[plan.pattern] || hour < 3) continue
        if (!doseDays.includes(day)) doseDays.push(day)
        if (!plan.times.includes(time) || plan.state === 'paused') continue

        const courseDay = doseDays[Math.floor(daysGiven + 1e-9)]!
        const phases = plan.phases ?? [{}]
        const phase = phases.find((_, index) => courseDay < sumBy(phases.slice(0, index + 1), one => one.days ?? DAYS))
        const done = plan.length?.kind === 'days' ? courseDay : given.length
        if (!phase || done >= plan.length?.count) continue
        given.push(`plan_${date}T${time} ${phase.dose ?? plan.doseByWeekday?.[weekday] ?? plan.dose}`)
        daysGiven += 1 / plan.times.length
      }
    }
    return given
  }

  it('doses change only as the person asked, and the past never', () => {
    const anyStart = fc.array(fc.oneof(anyTiming, anyOther), { maxLength: 6 })
    fc.assert(
      fc.property(anyStart, fc.nat(23), fc.array(anyAction, { maxLength: 10 }), (fields, hour, actions) => {
        const plan = sampleSchedule(Object.assign({ weekdays: [1, 4, 5] }, ...fields, { state: 'active' }))
        const diary = begun(`07 ${String(hour).padStart(2, '0')}:00`, plan)
        const dosesBefore = (at: string) =>
          diary
            .everyDose()
            .flatMap(dose => (Date.parse(dose.dueAt) < momentAt(at).now ? `${dose.id} ${dose.amount}` : []))

        const given = live(plan, hour, actions, (change, at, soFar) => {
          diary.moment = momentAt(at)
          if (change.state) diary.apply(change.state === 'paused' ? pauseSchedule : resumeSchedule)
          else if (change.itemId) diary.apply(moveScheduleTo(change.itemId))
          else diary.edit(change)
          expect(dosesBefore(at)).toEqual(soFar)
        })
        expect(dosesBefore(`${addDays('2027-01-07', DAYS)} 00:00`)).toEqual(given)
      }),
      { numRuns: 300 },
    )
  })
})
