import { currentMoment } from '@/shared/clock'
import { notifier } from '@/shared/notifications'
import { currentAccount } from '@/shared/session'
import { VOUCHED_IN_BACKGROUND } from './arm'
import { reviewShown } from './on-show'
import { isAppOpen, reconcileReminders } from './reconcile'
import { useReminderStatus } from './status'

/** Planning 400 reminders to add one wastes battery, so a process that Android keeps alive tops up in batches. */
const DELIVERIES_PER_TOP_UP = VOUCHED_IN_BACKGROUND / 2

let deliveries = 0

/** A delivery that starts the app always plans afresh. */
export async function followDelivery() {
  const moment = currentMoment()
  const { plannedInZone, failed } = useReminderStatus.getState()
  const isTopUpDue = deliveries++ % DELIVERIES_PER_TOP_UP === 0
  if (isTopUpDue || isAppOpen() || failed || plannedInZone !== moment.zone) return reconcileReminders()
  const { ownHousehold } = await currentAccount()
  const { withdrawn, lateRoundIds } = reviewShown(ownHousehold, { shown: await notifier.shown() }, moment)
  return lateRoundIds.length > 0 ? reconcileReminders() : notifier.dismiss(...withdrawn)
}
