import { groupBy, sortBy } from 'es-toolkit'
import { itemName } from '../cabinet'
import type { CabinetItem, Dose } from '../records'
import { doseTimesOn, lastDayOf, type ScheduleDraft, schedulePhaseOn, takenAtOf } from '../schedules'
import { digestOf } from '../schedules/digest'
import { addDays, type Day, DAY_MS, laterDay } from '../time'
import { activeIngredientsOf, sharedIngredients } from './ingredients'

const DAYS_SEARCHED_FOR_A_CLASH = 366

interface ScheduledItem {
  schedule: ScheduleDraft
  item: CabinetItem
}

/** Two of one person's schedules that give the same substance over the same days. */
export interface IngredientOverlap {
  /** Also the id of its acknowledgement. It outlives edits and a change of pack, but not a change of substance. */
  id: string
  personId?: string
  ingredients: string[]
  pair: [ScheduledItem, ScheduledItem]
}

const medicineOf = (item: CabinetItem) => ({ inn: item.inn, name: itemName(item) })

function runTogether(one: ScheduleDraft, other: ScheduleDraft, today: Day): boolean {
  const firstDay = laterDay(today, laterDay(one.startDate, other.startDate))
  if ([one, other].some(schedule => (lastDayOf(schedule) ?? firstDay) < firstDay)) return false
  if (one.itemId !== other.itemId) return true
  // One pack at different times is one treatment. At the same time, it is a dose entered twice.
  if (!one.times.some(time => other.times.includes(time))) return false
  for (let count = 0; count < DAYS_SEARCHED_FOR_A_CLASH; count++) {
    const day = addDays(firstDay, count)
    if (doseTimesOn(one, day).some(time => doseTimesOn(other, day).includes(time))) return true
  }
  return false
}

function overlapOf(one: ScheduledItem, other: ScheduledItem): IngredientOverlap {
  const { personId } = one.schedule
  const shared = sharedIngredients(medicineOf(one.item), medicineOf(other.item))
  const parts = [
    one.schedule.id,
    other.schedule.id,
    personId ?? '',
    shared
      .map(({ key }) => key)
      .sort()
      .join(),
  ]
  return {
    id: `overlap_${parts.map(digestOf).join('_')}`,
    personId,
    ingredients: shared.map(({ name }) => name),
    pair: [one, other],
  }
}

export function findIngredientOverlaps(
  schedules: readonly ScheduleDraft[],
  items: readonly CabinetItem[],
  today: Day,
): IngredientOverlap[] {
  const itemsById = new Map(items.map(item => [item.id, item]))
  const uses = sortBy(schedules, ['id']).flatMap(schedule => {
    const item = itemsById.get(schedule.itemId)
    if (!item || schedulePhaseOn(schedule, today) !== 'running') return []
    return activeIngredientsOf(medicineOf(item)).map(({ key }) => ({ key, use: { schedule, item } }))
  })
  const overlaps = new Map<string, IngredientOverlap>()
  for (const group of Object.values(groupBy(uses, ({ key, use }) => `${key}:${use.schedule.personId ?? ''}`))) {
    for (const [position, { use: one }] of group.entries()) {
      for (const { use: other } of group.slice(position + 1)) {
        if (!runTogether(one.schedule, other.schedule, today)) continue
        const overlap = overlapOf(one, other)
        overlaps.set(overlap.id, overlap)
      }
    }
  }
  return [...overlaps.values()]
}

/** What this person took in the last 24 hours from the item, or from any other with a substance of it. Latest first. */
export function recentDosesLike(
  item: CabinetItem,
  personId: string | undefined,
  doses: readonly Dose[],
  now: number,
): Dose[] {
  const recent = doses.filter(
    dose =>
      dose.status === 'taken' &&
      dose.personId === personId &&
      Date.parse(takenAtOf(dose)) >= now - DAY_MS &&
      (dose.itemId === item.id || sharedIngredients(dose, medicineOf(item)).length > 0),
  )
  return sortBy(recent, [takenAtOf]).reverse()
}
