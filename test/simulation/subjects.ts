import { isListed, isTombstone, mapRecordKinds, type RecordKind, type RecordOf } from '@sklyanka/core'
import type { RecordSet } from '../../src/shared/records/engine'

// What a person takes for one fact about a record. This is written apart from the product's own groups, to judge them.

export type Fields = Record<string, unknown>

const ANSWER = 'status actedAt amount unit scheduleId itemId personId secondItemId secondAmount name strength inn'
export const AMOUNTS = 'dose unit doseByTime doseByWeekday phases'
export const TIMING = 'times pattern everyN weekdays cycle monthly'
export const SPAN = 'startDate endDate length'

/** Each is named by its fields. */
const TYPED: Record<RecordKind, string[]> = {
  people: ['name', 'tint'],
  places: ['name', 'kind', 'tint'],
  cabinet: [
    'productId productName manufacturer formName',
    'unit counted',
    'face',
    'purposes',
    ...'customName inn strength form gtin batch expiry source note placeId openedOn daysAfterOpening'.split(' '),
  ],
  schedules: [
    AMOUNTS,
    TIMING,
    SPAN,
    ...'itemId medicineChangedAt personId meal note remind followUpMinutes state'.split(' '),
  ],
  doses: [ANSWER],
  limits: ['personId', 'medicine', 'usual', 'intervalMinutes', 'mostDoses', 'remind'],
  readings: ['personId', 'measuredAt utcOffset', 'type value diastolic pulse text'],
  readingReminders: ['personId', 'type', 'times weekdays'],
  prescriptions: ['title', 'medicines', 'personId', 'doctorSpecialty', 'issuedOn validUntil', 'note'],
  purchases: ['name details productId itemId', 'packs', 'bought', 'anyMaker'],
  acknowledgements: [],
}

/** Judged one photo, one unit or one deletion at a time. */
const JUDGED_APART = 'photoId photoPaths extraPhotos keptPhoto packQty lowStockAt otherUnits removedAt'.split(' ')

/** Nobody types these. Stock and validity judge them. */
const WORKED_OUT = [
  ...'id updatedAt stamps removedAs countedAt dueAt takenAt countsAt keptAsDue actedBy alsoTaken'.split(' '),
  ...'doseByTimeAsTyped formerTimes keptTimes effectiveFrom effectiveZone stoppedWith'.split(' '),
  ...'startTime earlier steps endTime utcOffset setAside countedWithout'.split(' '),
]

export const knownFieldsOf = (kind: RecordKind) => [
  ...TYPED[kind].flatMap(subject => subject.split(' ')),
  ...JUDGED_APART,
  ...WORKED_OUT,
]

export const COUNT = 'unit counted'

const READINGS: Record<string, (record: Fields) => unknown> = {
  // Every count has thousandths of its own, which setting whole packs aside leaves as they are.
  [COUNT]: ({ unit, counted }) => [unit, Math.round(counted * 1000) % 1000],
  // An undone dose is again whatever its schedule asks for.
  [ANSWER]: ({ status, actedAt }) => (status === 'pending' ? [status, actedAt] : undefined),
  // Every schedule has a morning and an evening time.
  [AMOUNTS]: ({ dose, unit, doseByTime, doseByWeekday, phases, times }) => [
    dose,
    unit,
    doseByTime?.[times[1]],
    doseByWeekday,
    phases?.map(phase => [phase.dose, phase.days]),
  ],
}

export const photoIdsOf = ({ photoId, photoPaths = [], extraPhotos = [] }: Fields): string[] =>
  [photoId, ...photoPaths, ...extraPhotos].filter(Boolean)

/** Each subject of a record, with its value as text. */
export function factsOf(kind: RecordKind, record: Fields) {
  const read = (subject: string) => READINGS[subject]?.(record) ?? subject.split(' ').map(field => record[field])
  const facts = TYPED[kind].map((subject): [string, unknown] => [subject, read(subject)])
  if (kind === 'cabinet')
    for (const { unit, packQty, lowStockAt } of [...(record.otherUnits ?? []), record])
      facts.push([`packQty in ${unit}`, packQty ?? null], [`lowStockAt in ${unit}`, lowStockAt ?? null])
  facts.push(['removed', Boolean(record.removedAt)])
  return new Map(facts.map(([subject, value]) => [subject, JSON.stringify(value)]))
}

export type Records = { [Kind in RecordKind]: RecordOf<Kind>[] }

export const listedOf = (records: RecordSet) => mapRecordKinds(kind => records[kind].filter(isListed)) as Records
export const withContent = (records: RecordSet) =>
  mapRecordKinds(kind => records[kind].filter(record => !isTombstone(record))) as Records
