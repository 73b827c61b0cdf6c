import { minBy, sortBy, sumBy } from 'es-toolkit'
import { expiryStateOf } from '../cabinet'
import type { MedicineLink, Prescription } from '../records'
import type { PlannedNotice } from '../reminders'
import { forecastRunOutDays, isSameLink, packsOfLink, wordingKeyOf } from '../safety'
import { type DoseSources, lastDayOf } from '../schedules'
import { digestOf } from '../schedules/digest'
import { inUnitOf } from '../stock'
import { addDays, type Day, dayAt, daysBetween, instantOf, laterDay, type Moment } from '../time'

const RENEWAL_WARNING_DAYS = 7
/** Time to see the doctor, or to buy more while the prescription still holds. */
const SHORTAGE_WARNING_DAYS = 14
/** Stock that runs out within this of a prescription's end brings its warning forward. */
const SHORTLY_AFTER_DAYS = 30
const DAYS_FORESEEN = 60
const NOTICE_TIME = '10:00'

export interface RenewalSources extends DoseSources {
  prescriptions: readonly Prescription[]
  stock: ReadonlyMap<string, number>
  acknowledgements: readonly { id: string }[]
}

/** A warning that a prescription with no successor ends, or has ended. */
export interface Renewal {
  /** Also the id of its acknowledgement. */
  id: string
  prescription: Prescription
  endsOn: Day
  /** Its card shows on these days and between them, and its notice comes on the first. */
  from: Day
  until?: Day
  /** The first medicine whose course outlasts both the prescription and the stock. */
  shortage?: { medicine: MedicineLink; runsOutOn: Day }
}

const outlasts = (other: Prescription, { personId, issuedOn }: Prescription, endsOn: Day) =>
  other.personId === personId && (other.validUntil ? other.validUntil > endsOn : other.issuedOn > issuedOn)

/** Pools every unexpired pack of the medicine, and draws on it for everyone who takes it. */
function runOutDayOf(
  medicine: MedicineLink,
  { personId }: Prescription,
  endsOn: Day,
  sources: RenewalSources,
  moment: Moment,
) {
  const today = dayAt(moment.now, moment.zone)
  const packs = packsOfLink(medicine, sources.items)
  const drawing = sources.schedules.filter(one => one.state === 'active' && packs.some(({ id }) => id === one.itemId))
  const theirs = drawing.find(one => one.personId === personId && (lastDayOf(one) ?? '9') > laterDay(endsOn, today))
  const item = packs.find(({ id }) => id === theirs?.itemId)
  if (!item) return undefined
  const usable = packs.filter(pack => expiryStateOf(pack, today) !== 'expired')
  const inStock = sumBy(usable, pack => inUnitOf(item, sources.stock.get(pack.id) ?? 0, pack.unit) ?? 0)
  const schedules = drawing.map(one => (one.itemId === item.id ? one : { ...one, itemId: item.id }))
  return forecastRunOutDays(
    { ...sources, schedules },
    new Map([[item.id, inStock]]),
    moment,
    DAYS_FORESEEN + SHORTLY_AFTER_DAYS,
  ).get(item.id)
}

function renewalsOf(prescription: Prescription, sources: RenewalSources, moment: Moment): Renewal[] {
  const { validUntil: endsOn, medicines = [], title } = prescription
  if (!endsOn) return []
  const later = sources.prescriptions.filter(other => outlasts(other, prescription, endsOn))
  const uncovered = medicines.filter(
    medicine => !later.some(other => other.medicines?.some(one => isSameLink(one, medicine))),
  )
  const hasNamesake = later.some(
    other => !(medicines.length && other.medicines?.length) && wordingKeyOf(other.title) === wordingKeyOf(title),
  )
  if (hasNamesake || (medicines.length > 0 && uncovered.length === 0)) return []

  const isNear = daysBetween(dayAt(moment.now, moment.zone), endsOn) <= DAYS_FORESEEN
  const shortages = (isNear ? uncovered : []).flatMap(medicine => {
    const runsOutOn = runOutDayOf(medicine, prescription, endsOn, sources, moment)
    return runsOutOn ? { medicine, runsOutOn } : []
  })
  const shortage = minBy(shortages, ({ runsOutOn }) => Date.parse(runsOutOn))
  const warning = (stage: string, from: Day, until?: Day): Renewal => ({
    id: `renewal_${digestOf(prescription.id)}_${endsOn}_${stage}`,
    prescription,
    endsOn,
    from,
    until,
    shortage,
  })

  const lastWeek = addDays(endsOn, -RENEWAL_WARNING_DAYS)
  const warnings = [warning('ending', lastWeek, endsOn)]
  if (!shortage) return warnings
  if (shortage.runsOutOn <= addDays(endsOn, SHORTLY_AFTER_DAYS))
    warnings.push(warning('early', addDays(endsOn, -SHORTAGE_WARNING_DAYS), addDays(lastWeek, -1)))
  return [
    ...warnings,
    warning('ended', laterDay(addDays(endsOn, 1), addDays(shortage.runsOutOn, -SHORTAGE_WARNING_DAYS))),
  ]
}

const unreadRenewals = (sources: RenewalSources, moment: Moment) =>
  sources.prescriptions
    .flatMap(prescription => renewalsOf(prescription, sources, moment))
    .filter(
      ({ id, until }) =>
        (!until || until >= dayAt(moment.now, moment.zone)) && !sources.acknowledgements.some(read => read.id === id),
    )

/** The cards to show today, the soonest end first. */
export const renewalsDue = (sources: RenewalSources, moment: Moment): Renewal[] =>
  sortBy(
    unreadRenewals(sources, moment).filter(({ from }) => from <= dayAt(moment.now, moment.zone)),
    ['endsOn'],
  )

export const renewalNotices = (sources: RenewalSources, moment: Moment): PlannedNotice[] =>
  unreadRenewals(sources, moment).map(renewal => ({
    id: renewal.id,
    kind: 'renewal',
    at: instantOf(renewal.from, NOTICE_TIME, moment.zone),
    renewal,
  }))
