import {
  changedFields,
  computedSince,
  DAY_MS,
  type Moment,
  type Schedule,
  type ScheduleChange,
  type ScheduleContext,
  type ScheduleDraft,
} from '@sklyanka/core'
import type { RecordChange } from './engine'
import type { Household } from './household'

/** Covers the rest of a day, and a dose that was stored in a distant zone. */
const MARGIN_MS = 3 * DAY_MS

export type ScheduleRule = (context: ScheduleContext, moment: Moment) => ScheduleChange

/** Applies a rule to the schedule as it is stored now, with every dose that the rule has to see. */
export async function changesBy(household: Household, rule: ScheduleRule, schedule: Schedule): Promise<RecordChange[]> {
  const { now } = household.moment()
  const doses = await household.loadDoses(Math.min(computedSince(schedule, now), now) - MARGIN_MS, now + MARGIN_MS)
  const current = household.getRecord('schedules', schedule.id) ?? schedule
  const item = household.getRecord('cabinet', current.itemId)
  const change = rule({ schedule: current, item, doses }, household.moment())
  const set = changedFields<ScheduleDraft>(current, change.schedule)
  // Years of doses take several writes, so the schedule goes last.
  return [...change.doses.map(save => ({ kind: 'doses' as const, save })), { kind: 'schedules', edit: current, set }]
}

export async function changesForEach(
  schedules: readonly Schedule[],
  changesOf: (schedule: Schedule) => Promise<RecordChange[]>,
) {
  return (await Promise.all(schedules.map(changesOf))).flat()
}
