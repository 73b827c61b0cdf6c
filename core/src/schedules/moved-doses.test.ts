import fc from 'fast-check'
import { Diary } from '../../../test/support/diary'
import { anyTimes, momentAt, sampleSchedule } from '../../../test/support/schedule-samples'
import { undoneDose } from './answers'
import { moveScheduleTo, pauseSchedule, resumeSchedule, startSchedule } from './changes'

const VLADIVOSTOK = 'Asia/Vladivostok'

const courseOf = (count: number, times: string[]) =>
  new Diary(
    startSchedule('plan', sampleSchedule({ times, length: { kind: 'doses', count } }), momentAt('2027-01-07 00:00')),
  )

describe('a dose moved to a time that has passed', () => {
  const overtaken = () => new Diary({ times: ['20:00'] }).at('07 12:00').edit({ times: ['09:00'] })

  it('keeps its old time for the day, through further edits, with the new amount', () => {
    const diary = overtaken().edit({ times: ['10:00'], doseByTime: { '10:00': 2 } })
    expect([diary.shows(), diary.shows(1)]).toEqual([['20:00 pending'], ['10:00 pending']])
    expect(diary.dose('07 20:00').amount).toBe(2)
    expect(diary.at('09 12:00').edit({ dose: 3 }).shows(-2)).toEqual(['20:00 missed'])
  })

  it('goes with a pause, or to a time that is still ahead', () => {
    expect(overtaken().apply(pauseSchedule).shows()).toEqual([])
    expect(
      overtaken()
        .edit({ times: ['15:00'] })
        .shows(),
    ).toEqual(['15:00 pending'])
  })

  it('is not asked for if it was taken early', () => {
    const diary = new Diary({ times: ['20:00'] }).at('07 12:00').answer('07 20:00')
    expect(diary.edit({ times: ['09:00'] }).shows()).toEqual(['20:00 taken'])
  })
})

it('a due dose that is put off is listed once, and comes back with its time', () => {
  const diary = new Diary().at('07 08:05').answer('07 08:00').answer('07 08:00', undoneDose)
  expect(diary.edit({ times: ['09:00'] }).shows()).toEqual(['09:00 pending'])
  expect(diary.edit({ times: ['08:00'] }).shows()).toEqual(['08:00 pending'])
  expect(
    diary
      .edit({ times: ['09:00'] })
      .at('07 15:00')
      .apply(pauseSchedule)
      .shows(),
  ).toEqual(['09:00 missed'])
})

it.each(['08:05', '11:00'])('a course keeps its last dose when that is put off at %s', time => {
  const diary = courseOf(1, ['08:00'])
    .at(`07 ${time}`)
    .edit({ times: ['12:00'] })
    .edit({ times: ['13:00'] })
  expect(diary.at('07 13:00').answer('07 13:00').everyDose()).toMatchObject([{ status: 'taken' }])
})

describe('a short move over midnight', () => {
  it('from 23:00 to 00:30 does not ask again that night', () => {
    const diary = new Diary({ times: ['23:00'] })
      .at('07 23:00')
      .answer('07 23:00')
      .edit({ times: ['00:30'] })
    expect([diary.shows(1), diary.shows(2)]).toEqual([[], ['00:30 pending']])
  })

  it('from 00:30 to 23:00 leaves no night out', () => {
    const diary = new Diary({ times: ['00:30'] })
      .at('07 12:00')
      .answer('07 00:30')
      .edit({ times: ['23:00'] })
    expect(diary.shows()).toEqual(['00:30 taken', '23:00 pending'])
  })

  it('does not repeat a weekly dose', () => {
    const diary = new Diary({ times: ['00:30'], pattern: 'every_n', everyN: 7 }).at('07 12:00').answer('07 00:30')
    expect(diary.edit({ times: ['23:00'] }).shows()).toEqual(['00:30 taken'])
  })

  it('does not repeat the morning dose that moves with it', () => {
    const diary = new Diary({ times: ['08:00', '23:00'] }).at('07 08:30').answer('07 08:00')
    diary.edit({ times: ['00:30', '09:00'] })
    expect([diary.shows(), diary.shows(1)]).toEqual([['08:00 taken'], ['00:30 pending', '09:00 pending']])
  })
})

describe('moving times', () => {
  /** Takes every dose as it falls due, until the times are moved on the second day. */
  function livedAndMoved(diary: Diary, hour: number, times: string[]) {
    diary.at(`08 ${String(hour).padStart(2, '0')}:10`)
    for (const dose of diary.everyDose()) {
      if (Date.parse(dose.dueAt) < diary.moment.now) diary.store({ ...dose, status: 'taken' })
    }
    return diary.edit({ times })
  }
  const anyHour = fc.integer({ min: 0, max: 23 })

  it('within the day leaves it exactly as many doses', () => {
    const anyDayTimes = anyTimes.map(times => times.filter(time => time >= '04:00')).filter(times => times.length > 0)
    fc.assert(
      fc.property(anyDayTimes, anyDayTimes, anyHour, (one, other, hour) => {
        const count = Math.min(one.length, other.length)
        const diary = new Diary({ times: one.slice(0, count), endDate: '2027-01-10' })
        expect(livedAndMoved(diary, hour, other.slice(0, count)).shows()).toHaveLength(count)
      }),
    )
  })

  it('leaves a course exactly as many doses', () => {
    fc.assert(
      fc.property(anyTimes, anyTimes, anyHour, (one, other, hour) => {
        expect(livedAndMoved(courseOf(30, one), hour, other).everyDose()).toHaveLength(30)
      }),
    )
  })
})

describe('after a flight east', () => {
  it('a dose that was still ahead at the last change is not lost', () => {
    const diary = new Diary({ times: ['08:00', '20:00'] }).at('07 15:00')
    diary.apply(moveScheduleTo('fresh')).at('08 07:00', VLADIVOSTOK)
    expect(diary.shows(-1)).toEqual(['08:00 missed', '20:00 missed'])
    expect(diary.edit({ dose: 2 }).shows(-1)).toEqual(['08:00 missed', '20:00 missed'])
  })

  it('a course paused before it resumes with all its doses', () => {
    const diary = courseOf(4, ['20:00']).at('07 15:00').apply(pauseSchedule)
    expect(diary.at('09 12:00', VLADIVOSTOK).apply(resumeSchedule).everyDose()).toHaveLength(4)
  })
})
