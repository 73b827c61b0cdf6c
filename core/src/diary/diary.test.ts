import fc from 'fast-check'
import { given, measured, nightMoment, NUROFEN, PANADOL } from '../../../test/support/fever-samples'
import { MOSCOW } from '../../../test/support/schedule-samples'
import { READING_TYPES } from '../records'
import { readRecord } from '../sync'
import { diaryChartOf } from './chart'
import { looksMistyped, readFigures, readingFormSchema, readingFormValuesOf, readingFromForm } from './reading-form'
import { readingNotices } from './reminders'
import { diaryOf, likelyDiaristOf } from './timeline'

const VLADIVOSTOK = 'Asia/Vladivostok'
const moment = nightMoment('08 09:00')
const form = readingFormSchema(String, () => moment)
const blank = { personId: '', type: 'temperature', figures: '', pulse: '', text: '', clock: null }

describe('a typed reading', () => {
  it.each(['36,6', '36.6', ' 36, 6 ', '36,6°', '36,6 °С', '36.60C'])('reads «%s»', typed => {
    expect(readFigures('temperature', typed)).toEqual({ value: 36.6 })
  })

  it.each(['120/80', '120 80', '120,80', '120 на 80', '120\\80', '120-80', '120/80 мм рт. ст.'])(
    'reads «%s»',
    typed => {
      expect(readFigures('pressure', typed)).toEqual({ value: 120, diastolic: 80 })
    },
  )

  it('takes a third figure for the pulse', () => {
    expect(readingFromForm({ ...blank, type: 'pressure', figures: '120/80 72' }, moment)).toMatchObject({ pulse: 72 })
  })

  it.each([
    [{}, 'figure'],
    [{ figures: '-5' }, 'figure'],
    [{ figures: '36,6,1' }, 'figure'],
    [{ figures: '120/80' }, 'figure'],
    [{ type: 'pressure', figures: '12080' }, 'pressure'],
    [{ type: 'pressure', figures: '120/80', pulse: 'x' }, 'pulse'],
    [{ type: 'note', text: ' ' }, 'empty'],
    [{ figures: '37', clock: { day: '2027-01-08', time: '09:01' } }, 'future'],
  ])('refuses %j', (typed, fault) => {
    expect(form.safeParse({ ...blank, ...typed }).error?.issues.map(({ message }) => message)).toEqual([fault])
  })

  it.each([
    ['temperature', '366', true],
    ['temperature', '98,6', true],
    ['temperature', '41,5', false],
    ['pressure', '80/120', true],
    ['pressure', '1200/80', true],
    ['pressure', '220/130', false],
    ['glucose', '110', true],
    ['glucose', '25', false],
    ['inr', '25', true],
    ['weight', '3,250', false],
  ])('questions %s of %s: %s', (type, typed, isQuestioned) => {
    expect(looksMistyped({ type, ...readFigures(type, typed) })).toBe(isQuestioned)
  })

  it('makes a valid record of whatever the form accepts', () => {
    const anyTyping = fc.string({ unit: fc.constantFrom(...'0123456789,./ x'), maxLength: 7 })
    fc.assert(
      fc.property(fc.constantFrom(...READING_TYPES), anyTyping, anyTyping, (type, figures, text) => {
        const { data } = form.safeParse({ ...blank, type, figures, text })
        return (
          !data || 'record' in readRecord('readings', { id: 'a', ...readingFromForm(data, moment) }, PANADOL.updatedAt)
        )
      }),
      { numRuns: 1000 },
    )
  })

  it('keeps its time and clock when it is edited in another zone', () => {
    const reading = measured(38.4, '07 23:10', { measuredAt: '2027-01-07T20:10:42.000Z' })
    const values = readingFormValuesOf(reading, VLADIVOSTOK, String)
    const there = { ...moment, zone: VLADIVOSTOK }
    expect(reading).toEqual({ ...reading, ...readingFromForm(values, there, reading) })
    expect(readingFromForm({ ...values, clock: { day: '2027-01-07', time: '23:00' } }, there, reading).measuredAt).toBe(
      '2027-01-07T20:00:00.000Z',
    )
  })
})

describe('the diary', () => {
  const readings = [measured(39.1, '07 22:00'), measured(38.2, '08 00:00'), measured(37.4, '08 06:00')]
  const doses = [
    given(PANADOL, '07 23:00'),
    given(NUROFEN, '08 02:00'),
    given(PANADOL, '08 03:00', { status: 'pending' }),
  ]
  const diary = diaryOf(readings, doses, MOSCOW)

  it('puts readings between the taken doses', () => {
    expect(diary.map(({ time, reading, dose }) => `${time} ${reading?.value ?? dose.itemId}`)).toEqual([
      '22:00 39.1',
      '23:00 panadol',
      '00:00 38.2',
      '02:00 nurofen',
      '06:00 37.4',
    ])
  })

  it('charts readings and doses at their true times', () => {
    expect(diaryChartOf(diary, 'temperature')).toMatchObject({
      lines: [[{ x: 0 }, { x: 0.25 }, { x: 1 }]],
      ticks: [{ time: '22:00' }, { time: '02:00' }, { time: '06:00' }],
      marks: [{ xs: [0.125] }, { xs: [0.5] }],
    })
    expect(diaryChartOf(diary, 'weight')).toBeUndefined()
  })

  it('keeps any values within the chart', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 99_990 }), { minLength: 2 }), tenths => {
        const chart = diaryChartOf(
          diaryOf(
            tenths.map(value => measured(value / 10, '07 22:00')),
            [],
            MOSCOW,
          ),
          'temperature',
        )!
        return chart.lines.flat().every(({ x, y }) => x === 0 && y > -1e-9 && y < 1 + 1e-9)
      }),
    )
  })

  it('opens on the child during a fever, and on whoever measures their pressure at any time', () => {
    const all = [...readings, measured(130, '02 09:00', { type: 'pressure', personId: 'granny' })]
    const whose = (type, known, time) => likelyDiaristOf(type, known, doses, nightMoment(time).now)?.personId
    expect([whose('temperature', all, '08 09:00'), whose('temperature', [], '08 09:00')]).toEqual(['child', 'child'])
    expect([whose('pressure', all, '08 09:00'), whose('temperature', all, '12 09:00')]).toEqual(['granny', undefined])
  })

  it('reminds on the chosen days, but not of a reading that was just made', () => {
    const reminder = {
      id: 'a',
      updatedAt: '',
      personId: 'child',
      type: 'temperature',
      times: ['06:30', '21:00'],
      weekdays: [5],
    }
    expect(
      readingNotices([reminder], readings, moment)
        .slice(0, 2)
        .map(({ at }) => at),
    ).toEqual(['08 21:00', '15 06:30'].map(time => nightMoment(time).now))
  })
})

it('a reading made before breakfast does not silence the reminder for an hour after it', () => {
  const reminder = { id: 'sugar', personId: 'child', type: 'glucose', times: ['08:00', '09:00'], weekdays: [5] }
  const [first] = readingNotices([reminder], [measured(5, '08 08:05', { type: 'glucose' })], nightMoment('08 08:06'))
  expect(first.at).toBe(nightMoment('08 09:00').now)
})
