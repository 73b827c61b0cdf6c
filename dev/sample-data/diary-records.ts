import {
  addDays,
  asNeededDose,
  type CabinetItem,
  dayAt,
  HOUR_MS,
  instantOf,
  type Limit,
  linkTo,
  type Moment,
  type Reading,
  type ReadingReminder,
  toInstant,
} from '@sklyanka/core'
import { range } from 'es-toolkit'
import { seededRandom } from './random'

/** Hours ago, and degrees. */
const FEVER = [
  [30, 37.6],
  [26, 38.7],
  [23.5, 37.9],
  [17, 38.2],
  [15, 38.9],
  [12.5, 37.8],
  [3.2, 38.3],
  [1, 37.4],
] as const

/** An invented day of fever for the founder, and a month of the mother's blood pressure. */
export function diaryRecords(painkiller: CabinetItem, { now, zone }: Moment) {
  const random = seededRandom(3)
  const updatedAt = toInstant(now)
  const hoursAgo = (hours: number) => toInstant(now - hours * HOUR_MS)

  const fever = FEVER.map(([hours, value]): Reading => ({
    id: `fever-${hours}`,
    updatedAt,
    measuredAt: hoursAgo(hours),
    type: 'temperature',
    value,
  }))
  const symptom: Reading = {
    id: 'throat',
    updatedAt,
    measuredAt: hoursAgo(3.1),
    type: 'symptom',
    text: 'Болит горло, кашель',
  }
  const pressure = range(1, 31).map((age): Reading => ({
    ...{ id: `pressure-${age}`, updatedAt, personId: 'mother', type: 'pressure' },
    measuredAt: toInstant(instantOf(addDays(dayAt(now, zone), -age), '09:00', zone)),
    ...{ value: random.between(124, 146), diastolic: random.between(76, 90), pulse: random.between(62, 78) },
  }))
  const limit: Limit = {
    ...{ id: 'painkiller', updatedAt, medicine: linkTo(painkiller), usual: { amount: 1, unit: painkiller.unit } },
    ...{ intervalMinutes: 360, mostDoses: 3, remind: false },
  }
  const reminder: ReadingReminder = {
    id: 'pressure',
    updatedAt,
    personId: 'mother',
    type: 'pressure',
    times: ['09:00'],
    weekdays: range(1, 8),
  }

  return {
    doses: [25.8, 14.8, 3].map(hours =>
      asNeededDose({ id: `for-fever-${hours}`, item: painkiller, amount: 1 }, hoursAgo(hours)),
    ),
    limits: [limit],
    readings: [...fever, symptom, ...pressure],
    readingReminders: [reminder],
  }
}
