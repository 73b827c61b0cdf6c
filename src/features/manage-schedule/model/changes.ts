import { moveSchedule, pauseSchedule, resumeSchedule, type Schedule } from '@sklyanka/core'
import { briefName } from '@/entities/dose'
import { secureReminders } from '@/features/reminders'
import { t } from '@/shared/i18n'
import {
  changesBy,
  changesForEach,
  type Household,
  type RecordChange,
  scheduleDeleteChanges,
  scheduleEndChanges,
  type ScheduleRule,
} from '@/shared/records'
import { choose } from '@/shared/ui'

/** A person who is told that a schedule is saved may close the app at once, so this also waits for its reminders. */
export async function commitSchedule(household: Household, changes: readonly RecordChange[]) {
  await household.commitChanges(changes)
  await secureReminders()
}

export const setPaused = async (household: Household, schedule: Schedule, paused: boolean) =>
  commitSchedule(household, await changesBy(household, paused ? pauseSchedule : resumeSchedule, schedule))

export async function moveSchedules(household: Household, schedules: readonly Schedule[], itemId: string) {
  const rule: ScheduleRule = (context, moment) => moveSchedule(context, itemId, moment)
  await household.commitChanges(await changesForEach(schedules, schedule => changesBy(household, rule, schedule)))
}

export const schedulesOfItem = (household: Household, itemId: string) =>
  household.getRecords('schedules').filter(schedule => schedule.itemId === itemId)

/**
 * Asks what becomes of an item's schedules, and gives the changes to commit before the item's deletion, in the same
 * write. Undefined when the person backs out. An item with no schedules needs no question.
 */
export async function endOrDeleteSchedulesOf(
  household: Household,
  itemId: string,
): Promise<RecordChange[] | undefined> {
  const count = schedulesOfItem(household, itemId).length
  if (count === 0) return []
  const answer = await choose({
    title: t('schedule.withItem.title'),
    message: t('schedule.withItem.message', { count, name: briefName(household.getRecord('cabinet', itemId) ?? {}) }),
    choices: [
      { value: 'delete', label: t('schedule.withItem.delete'), destructive: true },
      { value: 'end', label: t('schedule.withItem.end'), destructive: true },
    ],
  })
  const changesOf = answer === 'end' ? scheduleEndChanges : scheduleDeleteChanges
  return answer && changesForEach(schedulesOfItem(household, itemId), schedule => changesOf(household, schedule))
}
