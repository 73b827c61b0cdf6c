import { isEqual } from 'es-toolkit'
import { type Dose, type Schedule, scheduledAmountsOf } from '../records'
import { asLive, isTombstone, type RecordKind, type RecordOf, type StoredRecord } from './kinds'
import { type FindRecord, followParents } from './parents'

/** Of a phone's store, an export and the server's rows alike. */
export const RECORD_FORMAT = 2

type Upgrade<Kind extends RecordKind> = (
  record: RecordOf<Kind>,
  earlier: RecordOf<Kind> | undefined,
  find: FindRecord,
) => RecordOf<Kind>

const unitOfItem = (itemId: string | undefined, find: FindRecord) =>
  asLive('cabinet', 'cabinet', find('cabinet', itemId ?? ''))?.unit

const takenAtOf = ({ takenAt, actedAt }: Dose) => takenAt ?? actedAt

const withUnit = <Fields>(record: Fields, unit: string | undefined) => (unit ? { ...record, unit } : record)

/** A client that knows nothing of `unit` leaves it out or echoes it, and means the item's for any amount that it types. */
function unitOfSchedule(schedule: Schedule, earlier: Schedule | undefined, find: FindRecord) {
  if (schedule.unit && schedule.unit !== earlier?.unit) return schedule.unit
  const amountsOf = (version: Schedule) => [version.itemId, ...scheduledAmountsOf([version]).sort()]
  const keptUnit = earlier && isEqual(amountsOf(earlier), amountsOf(schedule)) ? earlier.unit : undefined
  return keptUnit ?? unitOfItem(schedule.itemId, find)
}

const UPGRADES: { [Kind in RecordKind]?: Upgrade<Kind> } = {
  schedules(schedule, earlier, find) {
    const { medicineChangedAt } = earlier ?? schedule
    const upgraded = { ...withUnit(schedule, unitOfSchedule(schedule, earlier, find)), medicineChangedAt }
    if (!schedule.breaks || schedule.state === earlier?.state) return upgraded
    return { ...upgraded, breaks: schedule.breaks.filter(({ until }) => until), stoppedWith: undefined }
  },
  doses(dose, earlier, find) {
    const keptUnit = earlier?.amount === dose.amount && earlier.itemId === dose.itemId ? earlier.unit : undefined
    const upgraded = dose.unit ? dose : withUnit(dose, keptUnit ?? unitOfItem(dose.itemId, find))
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
  if (!upgrade || isTombstone(record) || record.stamps) return record
  const withItem = kind === 'doses' ? followParents(kind, record, find) : record
  return upgrade(withItem, asLive(kind, kind, find(kind, record.id)), find)
}
