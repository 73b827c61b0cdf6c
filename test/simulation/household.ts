import {
  addDays,
  type Dose,
  isTombstone,
  mapRecordKinds,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  toInstant,
} from '@sklyanka/core'
import type { Random } from '../../dev/sample-data/random'
import type { RecordChange, RecordSet } from '../../src/shared/records/engine'
import { SAMPLE_RECORDS } from '../support/record-samples'

/** Each write leaves a number of its own in this field, by which the oracle knows whose version survived. */
export const MARK_FIELDS: Record<RecordKind, string | undefined> = {
  people: 'name',
  places: 'name',
  cabinet: 'note',
  schedules: 'note',
  doses: 'name',
  prescriptions: 'title',
  purchases: 'name',
  acknowledgements: undefined,
}

export type LiveRecords = { [Kind in RecordKind]: RecordOf<Kind>[] }

export const liveOf = (records: RecordSet) =>
  mapRecordKinds(kind => records[kind].filter(record => !isTombstone(record))) as LiveRecords

/** Chooses what someone does next, from what their phone shows. */
export function createHousehold(random: Random, trueTime: () => number) {
  let serial = 0
  const someOf = <Item>(items: Item[]) => (items.length > 0 ? random.pick(items) : undefined)
  const saved = (kind: RecordKind, fields: object) =>
    ({ kind, save: { ...fields, [MARK_FIELDS[kind] ?? 'unused']: String(++serial) } }) as RecordChange
  const freshCount = () => ({ counted: 1000 + ++serial, countedAt: undefined })

  function create(kind: Exclude<RecordKind, 'doses'>, shown: LiveRecords): RecordChange[] {
    const id = kind === 'acknowledgements' ? `warning-${random.between(1, 3)}` : `${kind}-${++serial}`
    const itemId = someOf(shown.cabinet)?.id
    if (kind === 'schedules' && !itemId) return []
    const references = { itemId, personId: someOf(shown.people)?.id, placeId: someOf(shown.places)?.id }
    const change = saved(kind, { ...SAMPLE_RECORDS[kind], id, ...references, ...freshCount() })
    if (kind !== 'cabinet') return [change]
    return [change, saved('schedules', { ...SAMPLE_RECORDS.schedules, id: `for-${id}`, itemId: id })]
  }

  function answered(dose: Partial<Dose>, phoneTime: number) {
    const status = random.pick(['taken', 'taken', 'taken', 'skipped', 'pending', 'missed'])
    const byClock = status === 'missed' || (status === 'pending' && random.chance(0.3))
    const actedAt = byClock ? undefined : toInstant(phoneTime)
    return saved('doses', { ...dose, status, actedAt, takenAt: undefined, amount: random.pick([0.1, 1, 2]) })
  }

  function answerDose(shown: LiveRecords, phoneTime: number): RecordChange[] {
    const item = someOf(shown.cabinet)
    if (!item) return []
    const schedule = someOf(shown.schedules.filter(({ itemId }) => itemId === item.id))
    const day = addDays(toInstant(trueTime()).slice(0, 10), random.pick([0, 0, 0, -1, -40]))
    // The hour varies as it does when two phones are in different zones.
    const dueAt = toInstant(Date.parse(day) + random.pick([-2, 5, 7]) * 3_600_000)
    if (schedule && random.chance(0.75))
      return [
        answered({ id: `${schedule.id}_${day}T08:00`, scheduleId: schedule.id, itemId: item.id, dueAt }, phoneTime),
      ]
    const earlier = random.chance(0.5) ? someOf(shown.doses.filter(dose => !dose.scheduleId)) : undefined
    return [answered({ id: earlier?.id ?? `as-needed-${++serial}`, itemId: item.id, dueAt }, phoneTime)]
  }

  return function nextChanges(shown: LiveRecords, phoneTime: number): RecordChange[] {
    const roll = random.fraction()
    const kind = random.pick(RECORD_KINDS)
    const item = someOf(shown.cabinet)
    if (!item) return create('cabinet', shown)
    if (roll < 0.4) return answerDose(shown, phoneTime)
    if (roll < 0.52) return [{ kind: 'cabinet', save: { ...item, ...freshCount() } }]

    const record = someOf<RecordOf>(shown[kind])
    if (record && roll < 0.6) return [{ kind, delete: record.id }]
    if (kind === 'doses') return answerDose(shown, phoneTime)
    return record && roll < 0.92 ? [saved(kind, record)] : create(kind, shown)
  }
}
