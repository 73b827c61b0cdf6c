import {
  asLive,
  type Day,
  isListed,
  isTombstone,
  itemName,
  lastDayOf,
  type RecordKind,
  type RecordOf,
  type StoredRecord,
} from '@sklyanka/core'
import { limitInWords } from '@/entities/limit'
import { figuresInWords } from '@/entities/reading'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import type { IconName } from '@/shared/ui'

interface Description {
  name?: string
  /** What had been entered. */
  fields?: [label: string, value: string | undefined][]
}

const icons: Record<RecordKind, IconName> = {
  people: 'account-outline',
  places: 'first-aid-kit',
  cabinet: 'pill',
  schedules: 'calendar-clock-outline',
  doses: 'clock-check-outline',
  limits: 'timer-outline',
  readings: 'notebook-heart-outline',
  readingReminders: 'bell-outline',
  prescriptions: 'file-document-outline',
  purchases: 'format-list-checks',
  acknowledgements: 'bell-check-outline',
}

const day = (value: Day | undefined) => value && format.day(value)

function medicineOf(household: Household, itemId: string | undefined) {
  const removed = household.view
    .getState()
    .removed.find(({ kind, record }) => kind === 'cabinet' && record.id === itemId)
  const item = household.getRecord('cabinet', itemId) ?? asLive('cabinet', 'cabinet', removed?.record)
  return { name: item && itemName(item), unit: item?.unit }
}

const describers: { [Kind in RecordKind]: (record: RecordOf<Kind>, household: Household) => Description } = {
  people: ({ name }) => ({ name }),
  places: ({ name }) => ({ name }),
  cabinet: item => ({
    name: itemName(item),
    fields: [
      [t('sync.fields.counted'), format.amount(item.counted, item.unit)],
      [t('sync.fields.batch'), item.batch],
      [t('sync.fields.expiry'), day(item.expiry)],
      [t('sync.fields.note'), item.note],
    ],
  }),
  schedules: (schedule, household) => ({
    name: medicineOf(household, schedule.itemId).name,
    fields: [
      [
        t('sync.fields.dose'),
        format.amount(schedule.dose, schedule.unit ?? medicineOf(household, schedule.itemId).unit),
      ],
      [t('sync.fields.times'), schedule.times.join(', ')],
      [t('sync.fields.start'), day(schedule.startDate)],
      [t('sync.fields.end'), day(lastDayOf(schedule))],
      [t('sync.fields.note'), schedule.note],
    ],
  }),
  doses: (dose, household) => ({
    name: dose.name ?? medicineOf(household, dose.itemId).name,
    fields: [
      [t('sync.fields.status'), t(`sync.statuses.${dose.status}`)],
      [t('sync.fields.dose'), format.amount(dose.amount, dose.unit)],
      [t('sync.fields.due'), dose.scheduleId && format.dateTime(dose.dueAt)],
      [t('sync.fields.takenAt'), dose.takenAt && format.dateTime(dose.takenAt)],
    ],
  }),
  limits: limit => ({ name: limit.medicine.name, fields: [[t('limits.title'), limitInWords(limit)]] }),
  readings: reading => ({
    name: `${t(`diary.types.${reading.type}`)} ${figuresInWords(reading)}`.trim(),
    fields: [
      [t('diary.form.time'), format.dateTime(reading.measuredAt)],
      [t('sync.fields.note'), reading.text],
    ],
  }),
  readingReminders: ({ type, times }) => ({
    name: t(`diary.types.${type}`),
    fields: [[t('sync.fields.times'), times.join(', ')]],
  }),
  prescriptions: prescription => ({
    name: prescription.title,
    fields: [
      [t('sync.fields.doctor'), prescription.doctorSpecialty],
      [t('sync.fields.issuedOn'), day(prescription.issuedOn)],
      [t('sync.fields.validUntil'), day(prescription.validUntil)],
      [t('sync.fields.note'), prescription.note],
    ],
  }),
  purchases: ({ name, packs }) => ({ name, fields: [[t('sync.fields.packs'), format.number(packs)]] }),
  acknowledgements: () => ({}),
}

interface Change<Kind extends RecordKind> {
  kind: Kind
  record: StoredRecord<Kind>
  previous?: StoredRecord<Kind>
}

/** A change in a person's words. A deletion is named after the record that it removed. */
export function describeChange<Kind extends RecordKind>(
  household: Household,
  { kind, record, previous }: Change<Kind>,
  at: string,
) {
  const deleted = isTombstone(record)
  const shown = deleted ? previous : record
  const { name, fields = [] } = shown && !isTombstone(shown) ? describers[kind](shown, household) : {}
  const kindName = t(`sync.kinds.${kind as RecordKind}`)
  const what =
    deleted || (previous && isListed(previous) && !isListed(record)) ? t('sync.deletion', { kind: kindName }) : kindName
  return {
    icon: icons[kind],
    title: name || what,
    hint: name ? `${what} · ${format.dateTime(at)}` : format.dateTime(at),
    fields: deleted ? [] : fields,
  }
}
