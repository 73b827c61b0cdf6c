import type { Dose } from '../records'
import { asLive, isTombstone, type RecordKind, type RecordOf, type StoredRecord } from './kinds'
import { type FindRecord, followParents } from './parents'
import { upgradeSchedule } from './upgrade-schedule'

/** Of a phone's store, an export and the server's rows alike. */
export const RECORD_FORMAT = 2

type Upgrade<Kind extends RecordKind> = (
  record: RecordOf<Kind>,
  earlier: RecordOf<Kind> | undefined,
  find: FindRecord,
) => RecordOf<Kind>

const itemOf = (id: string | undefined, find: FindRecord) => asLive('cabinet', 'cabinet', find('cabinet', id ?? ''))

const takenAtOf = ({ takenAt, actedAt }: Dose) => takenAt ?? actedAt

const withUnit = <Fields>(record: Fields, unit: string | undefined) => (unit ? { ...record, unit } : record)

const UPGRADES: { [Kind in RecordKind]?: Upgrade<Kind> } = {
  schedules: (schedule, earlier, find) =>
    upgradeSchedule(schedule, earlier, id => itemOf(id, find), {
      get: id => asLive('doses', 'doses', find('doses', id)),
    }),
  doses(dose, earlier, find) {
    const keptUnit = earlier?.amount === dose.amount && earlier.itemId === dose.itemId ? earlier.unit : undefined
    const upgraded = dose.unit ? dose : withUnit(dose, keptUnit ?? itemOf(dose.itemId, find)?.unit)
    // A repeat from a clock that is ahead must not move the dose past a count made since.
    const isSameIntake = earlier?.countsAt && takenAtOf(earlier) === takenAtOf(dose)
    return isSameIntake ? { ...upgraded, countsAt: earlier.countsAt } : upgraded
  },
}

/**
 * Brings a record of format 1, or one from a client of the routes of its kind, to the present format. `find` gives its
 * parents and the version that it replaces. A second upgrade changes nothing.
 */
export function upgradeRecord(kind: RecordKind, record: StoredRecord, find: FindRecord): StoredRecord {
  const upgrade = UPGRADES[kind] as Upgrade<RecordKind> | undefined
  if (!upgrade || isTombstone(record)) return record
  const withItem = kind === 'doses' ? followParents(kind, record, find) : record
  return upgrade(withItem, asLive(kind, kind, find(kind, record.id)), find)
}
