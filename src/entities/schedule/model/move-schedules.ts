import { moveScheduleTo, type Schedule } from '@sklyanka/core'
import { changesBy, changesForEach, type Household } from '@/shared/records'

/** To another pack of the same medicine. */
export const moveSchedules = async (household: Household, schedules: readonly Schedule[], itemId: string) =>
  household.commitChanges(await changesForEach(schedules, one => changesBy(household, moveScheduleTo(itemId), one)))
