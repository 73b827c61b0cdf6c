import {
  changedFields,
  computedSince,
  DAY_MS,
  dosesToStore,
  type Schedule,
  type ScheduleDraft,
  type ScheduleRule,
  withinVersionLimit,
} from '@sklyanka/core'
import type { RecordChange } from './engine'
import type { Household } from './household'

/** Covers the rest of a day, and a dose that was stored in a distant zone. */
const MARGIN_MS = 3 * DAY_MS

/** Applies a rule to the schedule as it is stored now. */
export async function changesBy(household: Household, rule: ScheduleRule, shown: Schedule): Promise<RecordChange[]> {
  const moment = household.momentOf(shown.personId)
  const schedule = household.getRecord('schedules', shown.id) ?? shown
  const context = { schedule, item: household.getRecord('cabinet', schedule.itemId), doses: household.getRecentDoses() }
  const after = withinVersionLimit(rule(context, moment), moment)

  const since = Math.min(computedSince(schedule, moment.now), moment.now)
  const storesPast = after.effectiveFrom !== schedule.effectiveFrom
  const doses = storesPast ? await household.loadDoses(since - MARGIN_MS, moment.now + MARGIN_MS) : context.doses
  // Years of doses take several writes, so the schedule goes last.
  return [
    ...dosesToStore({ ...context, doses }, after, moment).map(save => ({ kind: 'doses' as const, save })),
    { kind: 'schedules', edit: schedule, set: changedFields<ScheduleDraft>(schedule, after) },
  ]
}

export async function changesForEach(
  schedules: readonly Schedule[],
  changesOf: (schedule: Schedule) => Promise<RecordChange[]>,
) {
  return (await Promise.all(schedules.map(changesOf))).flat()
}
