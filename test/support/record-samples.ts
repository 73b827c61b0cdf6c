import { type Dose, type RecordKind, type RecordOf } from '@sklyanka/core'
import { measured, sampleLimit } from './fever-samples'
import { sampleItem, sampleSchedule } from './schedule-samples'

const { updatedAt } = sampleItem()

/** An instant this many minutes after the samples were stamped and counted. */
export const minutesLater = (minutes: number) => new Date(Date.parse(updatedAt) + minutes * 60_000).toISOString()

/** A dose of 2 from the sample item, taken at that minute. */
export const doseTakenAt = (minutes: number, fields: Partial<Dose> = {}): Dose => ({
  id: `dose-${minutes}`,
  updatedAt: minutesLater(minutes),
  scheduleId: sampleSchedule().id,
  itemId: sampleItem().id,
  dueAt: minutesLater(minutes),
  status: 'taken',
  actedAt: minutesLater(minutes),
  amount: 2,
  ...fields,
})

/** One valid record of each kind, parents first. */
export const SAMPLE_RECORDS: { [Kind in RecordKind]: RecordOf<Kind> } = {
  people: { id: 'child', updatedAt, name: 'Child', tint: 'blue' },
  places: { id: 'dacha', updatedAt, name: 'Dacha', kind: 'dacha', tint: 'green' },
  cabinet: sampleItem(),
  schedules: sampleSchedule(),
  doses: doseTakenAt(0),
  limits: sampleLimit(),
  readings: measured(38.4, '07 03:00', { id: 'fever', measuredAt: updatedAt }),
  readingReminders: { id: 'mornings', updatedAt, type: 'pressure', times: ['09:00'], weekdays: [1, 4] },
  prescriptions: { id: 'paper', updatedAt, title: 'For a cough', issuedOn: '2026-01-01', photoPaths: ['photo'] },
  purchases: { id: 'line', updatedAt, name: 'Plasters', packs: 1, bought: false },
  acknowledgements: { id: 'seen', updatedAt },
}
