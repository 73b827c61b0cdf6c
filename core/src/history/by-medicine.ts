import { groupBy, memoize, sortBy, sum, sumBy } from 'es-toolkit'
import { fromParts, toParts, unitCodeOf } from '../amounts'
import { plainWording } from '../cabinet'
import type { Dose } from '../records'
import type { TimelineEntry } from '../schedules'
import { type DoseTally, tallyDoses } from './tally'

/** What was really taken, in the medicine's one unit. */
export interface IntakeTotals {
  amount: number
  days: number
  /** On one calendar day. */
  mostInADay: number
}

export interface MedicineHistory extends Pick<Dose, 'personId' | 'name' | 'strength' | 'inn' | 'unit'> {
  key: string
  tally: DoseTally
  scheduled: IntakeTotals
  asNeeded: IntakeTotals
  /** Scheduled and as-needed doses together. */
  mostInADay: number
}

function totalsOf(entries: TimelineEntry[]): IntakeTotals {
  const taken = entries.filter(({ dose }) => dose.status === 'taken')
  const daily = Object.values(groupBy(taken, ({ day }) => day)).map(ofDay =>
    sumBy(ofDay, ({ dose }) => toParts(dose.amount)),
  )
  return { amount: fromParts(sum(daily)), days: daily.length, mostInADay: fromParts(Math.max(0, ...daily)) }
}

/**
 * A row for each person, name, strength and unit, in order of name. Doses are told apart by their own wording, so a
 * course stays one row across packs, deleted ones included, and no total mixes two strengths, units or people.
 */
export function historyByMedicine(entries: readonly TimelineEntry[]): MedicineHistory[] {
  const folded = memoize((text: string) => plainWording(text).replace(/\s/g, ''))
  const unitKey = memoize((unit: string) => unitCodeOf(unit) ?? unit)
  const groups = groupBy(entries, ({ dose: { name = '', strength = '', unit = '', personId = '' } }) =>
    [folded(name), folded(strength), unitKey(unit), personId].join('\0'),
  )
  const rows = Object.entries(groups).map(([key, group]): MedicineHistory => {
    const { personId, name, strength, inn, unit }: Partial<Dose> = group[group.length - 1]?.dose ?? {}
    return {
      key,
      personId,
      name,
      strength,
      inn,
      unit,
      tally: tallyDoses(group),
      scheduled: totalsOf(group.filter(({ dose }) => dose.scheduleId)),
      asNeeded: totalsOf(group.filter(({ dose }) => !dose.scheduleId)),
      mostInADay: totalsOf(group).mostInADay,
    }
  })
  return sortBy(rows, ['key'])
}
