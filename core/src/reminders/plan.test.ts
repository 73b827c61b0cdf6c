import { range, uniq } from 'es-toolkit'
import fc from 'fast-check'
import {
  anyMoment,
  anySchedule,
  momentAt,
  MOSCOW,
  sampleItem,
  sampleSchedule,
} from '../../../test/support/schedule-samples'
import type { Dose, Schedule } from '../records'
import { doseIdOf, lastDayOf, slotsFrom, slotsOn } from '../schedules'
import { addDays, clockTimeAt, dayAt, instantOf, type Moment, toInstant, weekdayOf } from '../time'
import {
  ANDROID_REMINDER_BUDGET as ANDROID,
  expiryNotices,
  IOS_REMINDER_BUDGET as IOS,
  type PlannedTrigger,
  planReminders,
  type ReminderBudget,
  type ReminderSources,
  type Snooze,
} from '.'

const MORNING = momentAt('2027-01-07 07:00')
const DAYS_FOLLOWED = 130

const plan = (sources: Partial<ReminderSources>, budget: ReminderBudget, moment = MORNING) =>
  planReminders({ schedules: [], doses: [], items: [], ...sources }, budget, moment)

const when = ({ at }: { at: number }) => `${dayAt(at, MOSCOW)} ${clockTimeAt(at, MOSCOW)}`
const ofKind = (triggers: PlannedTrigger[], kind: string) => triggers.filter(trigger => trigger.kind === kind)
const taken = (scheduleId: string): Dose => ({
  id: doseIdOf(scheduleId, '2027-01-07', '08:00'),
  updatedAt: toInstant(MORNING.now),
  dueAt: toInstant(momentAt('2027-01-07 08:00').now),
  scheduleId,
  status: 'taken',
  amount: 1,
})

const anyHousehold = fc
  .array(fc.tuple(anySchedule, fc.constantFrom(undefined, 15, 110)), { minLength: 1, maxLength: 10 })
  .map(all => all.map(([schedule, followUpMinutes], n): Schedule => ({ ...schedule, followUpMinutes, id: `s${n}` })))

const daysFrom = ({ now, zone }: Moment) => range(DAYS_FOLLOWED).map(count => addDays(dayAt(now, zone), count))

/** Every dose that the triggers ring for, as a phone left alone would deliver them. */
const ringsOf = (triggers: PlannedTrigger[], moment: Moment) =>
  triggers
    .flatMap(trigger => {
      if (trigger.kind !== 'repeat') return trigger.kind === 'first' ? [trigger] : []
      const [time, weekday] = [clockTimeAt(trigger.at, moment.zone), weekdayOf(dayAt(trigger.at, moment.zone))]
      return daysFrom(moment)
        .filter(day => !trigger.weekday || weekdayOf(day) === weekday)
        .map(day => ({ ...trigger, day, time, at: instantOf(day, time, moment.zone) }))
    })
    .filter(({ at }) => at > moment.now)
    .flatMap(({ doses, day, time, at }) =>
      doses.map(dose => ({ ...dose, day, at, id: doseIdOf(dose.scheduleId, day, time) })),
    )

describe.each([
  ['Android', ANDROID, 450],
  ['iOS', IOS, 64],
])('on %s', (_, budget, cap) => {
  const packs = range(80).map(n => sampleItem({ id: `pack${n}`, expiry: addDays('2027-04-01', n) }))

  it('stays within the cap, and rings once for every dose until it has said that it will stop', () => {
    fc.assert(
      fc.property(anyHousehold, anyMoment, (schedules, moment) => {
        const yesterday = addDays(dayAt(moment.now, moment.zone), -1)
        const snoozes = schedules
          .flatMap(schedule => slotsOn(schedule, yesterday, moment.zone))
          .slice(0, 10)
          .map((slot): Snooze => ({ ...slot, kind: 'first', scheduleIds: [slot.scheduleId], at: moment.now + 1000 }))
        const notices = expiryNotices(packs, 30, moment.zone)
        const { triggers, stopsAt } = plan({ schedules, snoozes, notices }, budget, moment)

        expect(triggers.length).toBeLessThanOrEqual(cap)
        expect(uniq(triggers.map(({ id }) => id))).toHaveLength(triggers.length)
        expect(triggers.filter(({ at }) => at <= moment.now)).toEqual([])
        expect(ofKind(triggers, 'snooze')).toHaveLength(uniq(snoozes.map(({ time }) => time)).length)
        if (stopsAt < Infinity) expect(ofKind(triggers, 'stopsNow')[0]?.at).toBeLessThan(stopsAt)

        const days = daysFrom(moment)
        const due = schedules
          .flatMap(schedule => days.flatMap(day => slotsOn(schedule, day, moment.zone)))
          .filter(({ at }) => at > moment.now)
        const rings = ringsOf(triggers, moment)
        const rung = new Map(rings.map(ring => [ring.id, ring]))
        expect(rung.size).toBe(rings.length)
        const wrong = due.filter(({ id, at, amount }) => {
          const ring = rung.get(id)
          return ring ? ring.at !== at || (ring.amount ?? amount) !== amount : at < stopsAt
        })
        expect(wrong).toEqual([])

        // Only a repeat rings for a dose that is not due, and only once its course has been declared over.
        const dueIds = new Set(due.map(({ id }) => id))
        const declaredOver = triggers.flatMap(trigger => (trigger.kind === 'courseEnd' ? trigger.scheduleIds : []))
        const isOver = ({ scheduleId, day }: (typeof rings)[number]) =>
          declaredOver.includes(scheduleId) && schedules.some(one => one.id === scheduleId && day >= lastDayOf(one)!)
        expect(rings.filter(ring => ring.day <= days.at(-1)! && !dueIds.has(ring.id) && !isOver(ring))).toEqual([])
      }),
    )
  })

  it('gives up no first reminder for a second one', () => {
    fc.assert(
      fc.property(anyHousehold, anyMoment, (schedules, moment) => {
        const plain = schedules.map(schedule => ({ ...schedule, followUpMinutes: undefined }))
        const { triggers } = plan({ schedules }, budget, moment)
        expect(triggers.flatMap(({ id, kind }) => (kind === 'followUp' ? [] : id))).toEqual(
          plan({ schedules: plain }, budget, moment).triggers.map(({ id }) => id),
        )
      }),
      { numRuns: 40 },
    )
  })

  it('still arms the next second reminders when first ones fill their share', () => {
    const pill = sampleSchedule({ pattern: 'cycle', cycle: { daysOn: 21, daysOff: 7 }, followUpMinutes: 30 })
    const { triggers } = plan({ schedules: [pill], notices: expiryNotices(packs, 30, MOSCOW) }, budget)
    expect(ofKind(triggers, 'first')).toHaveLength(budget.first)
    expect(ofKind(triggers, 'followUp').slice(0, 2).map(when)).toEqual(['2027-01-07 08:30', '2027-01-08 08:30'])
  })

  it.each([{ state: 'paused' }, { state: 'ended' }, { remind: false }] as const)('arms nothing for %o', change => {
    expect(plan({ schedules: [sampleSchedule({ ...change, followUpMinutes: 15 })] }, budget).triggers).toEqual([])
  })

  it('does not ring for a round that was answered early', () => {
    const { triggers } = plan({ schedules: [sampleSchedule()], doses: [taken('plan')] }, budget)
    expect(when(ringsOf(triggers, MORNING)[0]!)).toBe('2027-01-08 08:00')
  })

  it('arms a new snooze while the spent one is still listed, and holds back a second reminder until then', () => {
    const snoozedTo = (time: string): Snooze => ({
      kind: 'snooze',
      day: '2027-01-07',
      time: '08:00',
      scheduleIds: ['plan'],
      at: momentAt(`2027-01-07 ${time}`).now,
    })
    const sources = { schedules: [sampleSchedule({ followUpMinutes: 15 })], snoozes: ['08:10', '08:20'].map(snoozedTo) }
    const { triggers } = plan(sources, budget, momentAt('2027-01-07 08:10'))
    expect(triggers.slice(0, 2).map(when)).toEqual(['2027-01-07 08:20', '2027-01-08 08:00'])
  })

  it('follows a yearly dose only so far, and says so', () => {
    const { triggers } = plan({ schedules: [sampleSchedule({ pattern: 'every_n', everyN: 365 })] }, budget)
    expect(triggers.map(({ kind }) => kind)).toEqual(['first', 'first', 'first', 'stopsSoon', 'stopsNow'])
  })
})

describe('repeats on iOS', () => {
  it('are not used for a course that fits', () => {
    const course = sampleSchedule({ times: ['08:00', '14:00', '20:00'], endDate: '2027-01-13' })
    const endless = sampleSchedule({ id: 'other', pattern: 'every_n', everyN: 3 })
    expect(ofKind(plan({ schedules: [course, endless] }, IOS).triggers, 'repeat')).toEqual([])
  })

  it('are not used for a course that fits when another schedule’s repeats would crowd it out', () => {
    const course = sampleSchedule({ times: ['09:30', '21:30'], endDate: '2027-01-11' })
    const times = range(10, 18).map(hour => `${hour}:00`)
    const costly = sampleSchedule({ id: 'other', times, pattern: 'weekdays', weekdays: range(1, 7) })
    const repeats = ofKind(plan({ schedules: [course, costly] }, IOS).triggers, 'repeat')
    expect(repeats.filter(({ id }) => id.endsWith(':30'))).toEqual([])
  })

  it('are never given to a course that ends within the reach of the one-shots', () => {
    const anyLength = fc.option(fc.integer({ min: 0, max: 40 }), { nil: undefined })
    fc.assert(
      fc.property(anyHousehold, fc.infiniteStream(anyLength), anyMoment, (drawn, lengths, moment) => {
        const today = dayAt(moment.now, moment.zone)
        const schedules = drawn.map(schedule => {
          const days = lengths.next().value
          return { ...schedule, endDate: days === undefined ? undefined : addDays(today, days) }
        })
        const reach = plan({ schedules }, { ...IOS, repeats: false }, moment).stopsAt
        const repeated = plan({ schedules }, IOS, moment).triggers.flatMap(trigger =>
          trigger.kind === 'repeat' ? trigger.doses.map(({ scheduleId }) => scheduleId) : [],
        )
        const endsWithinReach = schedule => slotsFrom(schedule, reach, moment.zone).next().done
        expect(schedules.filter(schedule => repeated.includes(schedule.id) && endsWithinReach(schedule))).toEqual([])
      }),
    )
  })

  it('carry a long course, with word of its end, until the rest of it fits', () => {
    const schedules = [sampleSchedule({ times: ['08:00', '20:00'], endDate: '2027-03-07' })]
    expect(plan({ schedules }, IOS).triggers.map(trigger => `${trigger.kind} ${when(trigger)}`)).toEqual([
      'repeat 2027-01-07 08:00',
      'repeat 2027-01-07 20:00',
      'courseEnd 2027-03-07 20:01',
    ])
    const later = plan({ schedules }, IOS, momentAt('2027-02-20 07:00'))
    expect(uniq(later.triggers.map(({ kind }) => kind))).toEqual(['first'])
  })

  it('give way while one of the medicines that share them is taken early, and then come back', () => {
    const schedules = [sampleSchedule(), sampleSchedule({ id: 'other' })]
    expect(plan({ schedules, doses: [taken('plan')] }, IOS).triggers.slice(0, 2)).toMatchObject([
      { day: '2027-01-07', doses: [{ scheduleId: 'other' }] },
      { day: '2027-01-08', doses: [{ scheduleId: 'plan' }, { scheduleId: 'other' }] },
    ])
    const later = plan({ schedules, doses: [taken('plan')] }, IOS, momentAt('2027-01-07 08:01'))
    expect(later.triggers).toMatchObject([{ kind: 'repeat', doses: [{}, {}] }])
  })

  it('keep 02:30 when armed on the eve of the night that skips it', () => {
    const eve = momentAt('2027-03-27 12:00', 'Europe/Berlin')
    const [repeat] = plan({ schedules: [sampleSchedule({ times: ['02:30'] })] }, IOS, eve).triggers
    expect(clockTimeAt(repeat!.at, eve.zone)).toBe('02:30')
  })
})

it('tells of expiry as the warning period opens and once the last day is over, one notice for packs that share a date', () => {
  const opened = sampleItem({ id: 'drops', expiry: '2029-01-31', openedOn: '2027-02-01', daysAfterOpening: 27 })
  const notices = expiryNotices(
    [sampleItem({ expiry: '2027-02-28' }), opened, sampleItem({ id: 'undated' })],
    14,
    MOSCOW,
  )
  expect(notices.map(when)).toEqual(['2027-02-14 10:00', '2027-03-01 10:00'])
  expect(notices).toMatchObject([
    { kind: 'expiring', itemIds: ['pack', 'drops'] },
    { kind: 'expired', itemIds: ['pack', 'drops'] },
  ])
})
