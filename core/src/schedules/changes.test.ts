import fc from 'fast-check'
import { Diary } from '../../../test/support/diary'
import { anyMoment, anySchedule, momentAt, sampleSchedule } from '../../../test/support/schedule-samples'
import type { Schedule } from '../records'
import { dayAt, laterDay, type Moment, toInstant } from '../time'
import { canChangeDose, skippedDose, takenDose, undoneDose } from './answers'
import { endScheduleWith, moveScheduleTo, pauseSchedule, resumeSchedule, startSchedule } from './changes'
import { MISSED_AFTER_MS } from './slots'
import { summariseCourse } from './summary'
import { changeableEarlierDoses, findDoses } from './timeline'

describe('a dose', () => {
  it('becomes missed two hours after it is due', () => {
    expect(new Diary().at('07 09:59').shows()).toEqual(['08:00 pending'])
    expect(new Diary().at('07 10:01').shows()).toEqual(['08:00 missed'])
  })

  it('can be answered from the start of its day until a day after it became missed', () => {
    const canChangeAt = (time: string) => canChangeDose(new Diary().dose('08 08:00'), momentAt(`2027-01-${time}`))
    expect(['07 23:59', '08 00:00', '09 10:00', '09 10:01'].map(canChangeAt)).toEqual([false, true, true, false])
  })

  it('can be undone for a day after the answer, however late that was', () => {
    const { sources } = new Diary({ endDate: '2027-01-07' }).at('08 09:00').answer('07 08:00')
    expect(changeableEarlierDoses(sources, momentAt('2027-01-09 09:00'))).toHaveLength(1)
    expect(changeableEarlierDoses(sources, momentAt('2027-01-09 09:01'))).toEqual([])
  })

  it('counts as taken when it is answered even if it had been missed, and keeps that time when its amount is corrected', () => {
    const dose = new Diary().at('07 15:00').answer('07 08:00').dose('07 08:00')
    expect(takenDose(dose, '2027-01-07T13:00:00.000Z', { amount: 0.5 })).toMatchObject({
      takenAt: '2027-01-07T12:00:00.000Z',
      amount: 0.5,
    })
  })

  it("due at 23:00 and taken at 00:20 is yesterday's, and tonight's is pending", () => {
    const diary = new Diary({ times: ['23:00'] }).at('08 00:20')
    expect(changeableEarlierDoses(diary.sources, diary.moment).map(entry => entry.day)).toEqual(['2027-01-07'])
    diary.answer('07 23:00')
    expect([diary.shows(-1), diary.shows()]).toEqual([['23:00 taken'], ['23:00 pending']])
  })

  it.each(['Asia/Vladivostok', 'America/Los_Angeles'])('taken in Moscow has no twin in %s', zone => {
    const diary = new Diary().at('07 08:00').answer('07 08:00').at('07 23:00', zone)
    expect([diary.shows(-1), diary.shows(), diary.shows(1)]).toEqual([[], ['08:00 taken'], ['08:00 pending']])
    expect(diary.dose('08 08:00').dueAt).toBe(toInstant(momentAt('2027-01-08 08:00', zone).now))
  })

  it('that another client stored under its own id fills its slot', () => {
    const diary = new Diary().at('07 08:05')
    diary.store({ ...takenDose(diary.dose('07 08:00'), toInstant(diary.moment.now)), id: 'theirs' })
    expect(diary.shows()).toEqual(['08:00 taken'])
    expect(findDoses(diary.sources, ['theirs'], diary.moment)).toHaveLength(1)
  })
})

describe('an edit', () => {
  it('leaves three past doses of 1 when the dose becomes 2', () => {
    const diary = new Diary({ endDate: '2027-01-11' })
    for (const slot of ['07 08:00', '08 08:00', '09 08:00']) diary.at(slot).answer(slot)
    expect(
      diary
        .at('09 12:00')
        .edit({ dose: 2 })
        .everyDose()
        .map(dose => dose.amount),
    ).toEqual([1, 1, 1, 2, 2])
  })

  it('or a pause or an ending never changes the past', () => {
    fc.assert(
      fc.property(
        anySchedule,
        anySchedule,
        anyMoment,
        fc.constantFrom(pauseSchedule, (context, at) => endScheduleWith(context, 'pack', at), undefined),
        (before, after, moment, stop) => {
          const diary = Object.assign(new Diary(before), { moment })
          // An edit may put off a dose that is still pending.
          const pastEnd = stop ? moment.now : moment.now - MISSED_AFTER_MS
          const past = () => diary.everyDose().filter(dose => Date.parse(dose.dueAt) < pastEnd)
          const expected = past()
          if (stop) diary.apply(stop)
          else diary.edit(after)
          expect(past()).toEqual(expected)
        },
      ),
    )
  })

  it.each([
    [
      ['11:00', '20:00'],
      ['08:00 taken', '20:00 pending'],
    ],
    [
      ['07:00', '20:00'],
      ['08:00 taken', '20:00 pending'],
    ],
    [
      ['11:00', '23:00'],
      ['08:00 taken', '23:00 pending'],
    ],
    [['20:00'], ['08:00 taken', '20:00 pending']],
    [
      ['08:00', '14:00', '20:00'],
      ['08:00 taken', '14:00 pending', '20:00 pending'],
    ],
    [
      ['10:00', '16:00', '22:00'],
      ['08:00 taken', '16:00 pending', '22:00 pending'],
    ],
  ])('from 08:00 and 20:00 to %j neither repeats nor drops a dose today', (times, today) => {
    const diary = new Diary({ times: ['08:00', '20:00'] })
      .at('07 08:00')
      .answer('07 08:00')
      .at('07 09:00')
      .edit({ times })
    expect(diary.shows()).toEqual(today)
    expect(diary.shows(1)).toEqual(times.map(time => `${time} pending`))
  })

  it('remembers a taken dose through further edits, and asks for it again once it is undone', () => {
    const diary = new Diary({ times: ['08:00', '20:00'] }).at('07 07:00').answer('07 08:00')
    diary
      .edit({ times: ['20:00'] })
      .edit({ times: ['09:00', '20:00'] })
      .edit({ times: ['10:00', '20:00'] })
      .edit({ dose: 2 })
    expect(diary.shows()).toEqual(['08:00 taken', '20:00 pending'])
    expect(diary.answer('07 08:00', undoneDose).shows()).toEqual(['10:00 pending', '20:00 pending'])
  })

  it.each(['08:00', '12:00'])('that moves a missed dose later lets it be taken once, at %s', time => {
    const diary = new Diary().at('07 11:00').edit({ times: ['12:00'] })
    expect(diary.shows()).toEqual(['08:00 missed', '12:00 pending'])
    expect(diary.at('07 12:00').answer(`07 ${time}`).shows()).toEqual([`${time} taken`])
  })

  it('does not repeat a dose that an offline phone took at the old time', () => {
    const offline = new Diary().at('08 08:00').answer('08 08:00')
    const diary = new Diary()
      .at('07 22:00')
      .edit({ times: ['09:00'] })
      .at('08 08:30')
      .store(offline.doses[0]!)
    expect(diary.shows()).toEqual(['08:00 taken'])
  })

  it('keeps as missed a dose that was skipped early, undone and then left', () => {
    const diary = new Diary().at('07 07:00').answer('07 08:00', skippedDose).answer('07 08:00', undoneDose)
    expect(diary.at('07 12:00').apply(pauseSchedule).shows()).toEqual(['08:00 missed'])
  })
})

describe('a course', () => {
  const started = (length: Schedule['length'], moment: Moment, fields: Partial<Schedule> = {}) =>
    startSchedule(
      'plan',
      sampleSchedule({
        times: ['08:00', '14:00', '20:00'],
        dose: 0.1,
        ...fields,
        endDate: undefined,
        phases: undefined,
        length,
      }),
      moment,
    )
  const afternoon = momentAt('2027-01-07 15:00')
  const week = { kind: 'days', count: 7 } as const

  it.each([week, { kind: 'doses', count: 21 } as const])('of %j started at 15:00 has all 21 doses', length => {
    expect(summariseCourse(started(length, afternoon), new Map(), afternoon)).toMatchObject({
      next: { day: '2027-01-07', time: '20:00' },
      rest: { last: { day: '2027-01-14', time: '14:00' }, doses: 21, amount: 2.1 },
    })
  })

  it('has exactly the doses asked for, whatever the pattern', () => {
    fc.assert(
      fc.property(anySchedule, anyMoment, fc.integer({ min: 1, max: 60 }), (plan, { now, zone }, count) => {
        const moment = { now: now - (now % 60_000), zone }
        expect(
          summariseCourse(
            started({ kind: 'doses', count }, moment, {
              ...plan,
              startDate: laterDay(plan.startDate, dayAt(now, zone)),
            }),
            new Map(),
            moment,
          ).rest?.doses,
        ).toBe(count)
      }),
    )
  })

  it('loses no dose to later times or to a pause, and has none while paused', () => {
    const diary = new Diary(started(week, afternoon)).at('08 08:00').answer('08 08:00')
    diary.at('08 08:30').edit({ times: ['09:00', '15:00', '21:00'] })
    expect(diary.everyDose()).toHaveLength(21)
    diary
      .at('09 10:00')
      .apply(pauseSchedule)
      .at('11 10:00')
      .edit({ note: 'after food' })
      .at('20 16:00')
      .apply(resumeSchedule)
    expect([diary.shows(-5), diary.shows()]).toEqual([[], ['21:00 pending']])
    expect(diary.everyDose()).toHaveLength(21)
  })

  it('keeps its end date through a pause when it was given as a date', () => {
    const diary = new Diary({ endDate: '2027-01-12' })
      .at('08 10:00')
      .apply(pauseSchedule)
      .at('10 10:00')
      .apply(resumeSchedule)
    expect(diary.everyDose().map(dose => dose.dueAt.slice(8, 10))).toEqual(['07', '08', '11', '12'])
  })
})

it('moving a schedule takes the waiting doses to the new pack, and leaves those taken with the old', () => {
  const diary = new Diary({ endDate: '2027-01-11' }).at('09 08:00').answer('09 08:00').at('10 08:05')
  diary.apply(moveScheduleTo('fresh'))
  expect(diary.everyDose().map(dose => dose.itemId)).toEqual(['fresh', 'fresh', 'pack', 'fresh', 'fresh'])
})

it.each(['07 13:30', '07 15:00', '12 07:00'])(
  'a pause counts the evening dose that was taken ahead of the afternoon one, when resumed at %s',
  resumedAt => {
    const diary = new Diary({ times: ['08:00', '14:00', '20:00'], length: { kind: 'days', count: 3 } })
    diary.at('07 13:00').answer('07 20:00').apply(pauseSchedule)
    expect(diary.shows()).toEqual(['08:00 missed', '20:00 taken'])
    expect(diary.at(resumedAt).apply(resumeSchedule).everyDose()).toHaveLength(9)
  },
)
