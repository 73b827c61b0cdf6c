import { pauseSchedule, resumeSchedule, type Schedule } from '@sklyanka/core'
import { secureReminders } from '@/shared/notifications'
import { changesBy, type Household, type RecordChange, removeRecord } from '@/shared/records'

/** A person who is told that a schedule is saved may close the app at once, so this also waits for its reminders. */
export async function commitSchedule(household: Household, changes: readonly RecordChange[]) {
  await household.commitChanges(changes)
  await secureReminders()
}

export const setPaused = async (household: Household, schedule: Schedule, paused: boolean) =>
  commitSchedule(household, await changesBy(household, paused ? pauseSchedule : resumeSchedule, schedule))

export async function deleteSchedule(household: Household, { id }: Schedule) {
  await removeRecord(household, 'schedules', id)
  await secureReminders()
}
