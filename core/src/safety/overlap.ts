import { groupBy, sortBy } from 'es-toolkit'
import { itemName } from '../cabinet'
import type { CabinetItem } from '../records'
import { doseTimesOn, lastDayOf, type ScheduleDraft, schedulePhaseOn } from '../schedules'
import { digestOf } from '../schedules/digest'
import { addDays, type Day, laterDay } from '../time'
import { matchKeysOf, sharedIngredients } from './ingredient-matching'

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
    return Array.from(matchKeysOf(medicineOf(item)), key => ({ key, use: { schedule, item } }))
  })
  const overlaps = new Map<string, IngredientOverlap>()
  for (const group of Object.values(groupBy(uses, ({ key, use }) => `${key}:${use.schedule.personId ?? ''}`))) {
    for (const [position, { use: one }] of group.entries()) {
      for (const { use: other } of group.slice(position + 1)) {
        if (sharedIngredients(medicineOf(one.item), medicineOf(other.item)).length === 0) continue
        if (!runTogether(one.schedule, other.schedule, today)) continue
        const overlap = overlapOf(one, other)
        overlaps.set(overlap.id, overlap)
      }
    }
  }
  return [...overlaps.values()]
}
