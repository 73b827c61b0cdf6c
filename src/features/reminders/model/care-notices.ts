import { endOfWaitNotices, FOUNDER, type PlannedNotice, readingNotices, renewalNotices } from '@sklyanka/core'
import { getLimitSources } from '@/entities/limit'
import { getRenewalSources } from '@/entities/prescription'
import type { Household } from '@/shared/records'
import { ringsHere } from './ringing'

/** Ends of waits and diary reminders ring where that person's doses do. Anyone may have to renew a prescription. */
export function careNotices(household: Household): PlannedNotice[] {
  const moment = household.moment()
  const rings = ({ personId = FOUNDER }) =>
    (!personId || household.getRecord('people', personId)) && ringsHere(household, personId)
  const sources = getLimitSources(household)
  return [
    ...endOfWaitNotices({ ...sources, limits: sources.limits.filter(rings) }, moment.now),
    ...readingNotices(household.getRecords('readingReminders').filter(rings), household.getRecentReadings(), moment),
    ...renewalNotices(getRenewalSources(household), moment),
  ]
}
