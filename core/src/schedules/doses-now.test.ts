import fc from 'fast-check'
import {
  anyMoment,
  anySchedule,
  momentAt,
  sampleItem,
  sampleSchedule,
  stampedDose,
} from '../../../test/support/schedule-samples'
import { toInstant } from '../time'
import { canChangeDose, takenDose } from './answers'
import { dosesNow, dosesToOffer, firstRoundOf } from './doses-now'

const sourcesOf = (schedules, doses = []) => ({ schedules, doses, items: [sampleItem()] })
const placesOf = entries => entries.map(({ day, time }) => `${day.slice(8)} ${time}`)
function offeredAt(clock, schedules, doses?) {
  const moment = momentAt(`2027-01-${clock}`)
  return dosesToOffer(dosesNow(sourcesOf(schedules, doses), moment), moment.now)
}

test.each([
  ['07 07:44', []],
  ['07 07:45', ['07 08:00']],
  ['07 14:59', ['07 08:00']],
  ['07 15:00', []],
  ['07 22:00', ['07 22:00']],
  ['08 02:59', ['07 22:00']],
  ['08 03:00', []],
])('at %s, of doses at 08:00 and 22:00, the offer is %j', (clock, expected) => {
  expect(placesOf(offeredAt(clock, [sampleSchedule({ times: ['08:00', '22:00'] })]))).toEqual(expected)
})

test("a due dose comes before a missed one, and last night's is not offered in the morning", () => {
  const schedules = ['07:00', '09:00', '23:00'].map(time =>
    sampleSchedule({ id: `at${time.slice(0, 2)}`, times: [time] }),
  )
  expect(placesOf(offeredAt('08 09:30', schedules))).toEqual(['08 09:00', '08 07:00'])
})

test('taking a dose does not bring back the one before it', () => {
  const schedules = [sampleSchedule({ times: ['08:00', '09:00'] })]
  const moment = momentAt('2027-01-07 09:05')
  const offered = offeredAt('07 09:05', schedules)
  expect(placesOf(offered)).toEqual(['07 09:00'])
  const taken = stampedDose(takenDose(offered[0].dose, toInstant(moment.now)), moment)
  expect(offeredAt('07 09:06', schedules, [taken])).toEqual([])
})

test("one person's next dose is found however far off it is", () => {
  const schedules = [sampleSchedule(), sampleSchedule({ id: 'hers', personId: 'mother', startDate: '2027-01-29' })]
  const { arrived, coming } = dosesNow(
    sourcesOf(schedules),
    momentAt('2027-01-07 09:00'),
    one => one.personId === 'mother',
  )
  expect([arrived, placesOf(firstRoundOf(coming))]).toEqual([[], ['29 08:00']])
})

test('a schedule offers one dose at most, and it can be answered', () => {
  const property = fc.property(anySchedule, anyMoment, (schedule, moment) => {
    const offered = dosesToOffer(dosesNow(sourcesOf([schedule]), moment), moment.now)
    return offered.length <= 1 && offered.every(({ dose }) => canChangeDose(dose, moment))
  })
  fc.assert(property, { seed: 22, numRuns: 150 })
})
