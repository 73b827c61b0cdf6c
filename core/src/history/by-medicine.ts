import { groupBy, memoize, sortBy, sum, sumBy, uniqBy } from 'es-toolkit'
import { fromParts, toParts, unitKeyOf } from '../amounts'
import type { Dose } from '../records'
import { wordingKeyOf } from '../safety'
import type { DoseDraft, TimelineEntry } from '../schedules'
import { intakePlaceFrom } from './intake-place'
import { type DoseTally, tallyDoses } from './tally'

/** What was really taken, in the medicine's one unit. */
export interface IntakeTotals {
  amount: number
  days: number
  /** By the calendar day on which each dose was taken, whenever it was due. */
  mostInADay: number
}

export interface MedicineHistory extends Pick<Dose, 'personId' | 'itemId' | 'name' | 'strength' | 'inn' | 'unit'> {
  key: string
  /** Other names that its doses were recorded under. */
  formerNames: string[]
  tally: DoseTally
  scheduled: IntakeTotals
  asNeeded: IntakeTotals
  /** Scheduled and as-needed doses together. */
  mostInADay: number
}

function totalsOf(taken: TimelineEntry[]): IntakeTotals {
  const daily = Object.values(groupBy(taken, ({ day }) => day)).map(ofDay =>
    sumBy(ofDay, ({ dose }) => toParts(dose.amount)),
  )
  return { amount: fromParts(sum(daily)), days: daily.length, mostInADay: fromParts(Math.max(0, ...daily)) }
}

/**
 * A group for each person, name, strength and unit. Doses are grouped by their own wording, so a course stays in one
 * group across packs, deleted ones included. A renamed pack's doses stay together, unless their ingredients differ.
 */
export function groupByMedicine<Entry extends { dose: DoseDraft }>(entries: readonly Entry[]): Record<string, Entry[]> {
  const [folded, unitKey] = [memoize(wordingKeyOf), memoize(unitKeyOf)]
  const latestOfPack = new Map(entries.flatMap(({ dose }) => (dose.itemId ? [[dose.itemId, dose] as const] : [])))
  const keyOf = (name: string | undefined, strength: string | undefined, { unit = '', personId = '' }: DoseDraft) =>
    [folded(name), folded(strength), unitKey(unit), personId].join('\0')
  const renamedTo = new Map<string, string>()
  const finalKeyOf = (key: string): string => (renamedTo.has(key) ? finalKeyOf(renamedTo.get(key)!) : key)

  const keys = new Map(
    entries.map(entry => {
      const { dose } = entry
      const latest = latestOfPack.get(dose.itemId ?? '') ?? dose
      const isSame = !dose.inn || !latest.inn || folded(dose.inn) === folded(latest.inn)
      const strength = dose.strength || (isSame ? latest.strength : undefined)
      const key = keyOf(dose.name, strength, dose)
      const [from, to] = [finalKeyOf(key), finalKeyOf(keyOf(latest.name, strength, dose))]
      if (isSame && from !== to && folded(strength) === folded(latest.strength)) renamedTo.set(from, to)
      return [entry, key]
    }),
  )
  return groupBy(entries, entry => finalKeyOf(keys.get(entry)!))
}

/** In order of name. No total mixes two strengths, units or people. */
export function historyByMedicine(entries: readonly TimelineEntry[]): MedicineHistory[] {
  const rows = Object.entries(groupByMedicine(entries)).map(([key, group]): MedicineHistory => {
    const { personId, itemId, name, strength, inn, unit } = group.at(-1)!.dose
    const names = uniqBy([...new Set([name, ...group.map(({ dose }) => dose.name)])], wordingKeyOf)
    const taken = group
      .filter(({ dose }) => dose.status === 'taken')
      .map(entry => ({ ...entry, ...intakePlaceFrom(entry) }))
    return {
      ...{ key, personId, itemId, name, strength, inn, unit },
      formerNames: names.slice(1).flatMap(former => former || []),
      tally: tallyDoses(group),
      scheduled: totalsOf(taken.filter(({ dose }) => dose.scheduleId)),
      asNeeded: totalsOf(taken.filter(({ dose }) => !dose.scheduleId)),
      mostInADay: totalsOf(taken).mostInADay,
    }
  })
  return sortBy(rows, ['key'])
}
