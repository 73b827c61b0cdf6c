import { currentMoment } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { notifier } from '@/shared/notifications'
import { currentAccount } from '@/shared/session'
import { REARMED_IN_BACKGROUND } from './arm'
import { reviewShown, surplusOnShow } from './on-show'
import { isAppOpen, reconcileReminders } from './reconcile'
import { useReminderStatus } from './status'

/** Planning 400 reminders to add one wastes battery, so a process that Android keeps alive tops up in batches. */
const DELIVERIES_PER_TOP_UP = REARMED_IN_BACKGROUND / 2
const SYNC_WAIT_MS = 10_000

let deliveries = 0

/** A delivery that starts the app always plans afresh. */
async function topUp() {
  const moment = currentMoment()
  const { plannedInZone, failed } = useReminderStatus.getState()
  const isTopUpDue = deliveries++ % DELIVERIES_PER_TOP_UP === 0
  if (isTopUpDue || isAppOpen() || failed || plannedInZone !== moment.zone) return reconcileReminders()
  const [account, shown] = [await currentAccount(), await notifier.shown()]
  const trays = account.households.map(household => reviewShown(household, { shown }, moment))
  if (trays.some(({ lateRoundIds }) => lateRoundIds.length > 0)) return reconcileReminders()
  await notifier.dismiss(...trays.flatMap(({ withdrawn }) => withdrawn), ...surplusOnShow(account, shown))
}

/** Takes the reminder down if someone has marked its dose on another phone. */
async function learnOfAnswers() {
  const { households } = await currentAccount()
  const known = households.map(({ view }) => view.getState().records)
  await Promise.all(households.map(household => household.syncBriefly(SYNC_WAIT_MS)))
  if (households.some(({ view }) => !known.includes(view.getState().records))) await reconcileReminders()
}

export async function followDelivery() {
  await Promise.all([topUp(), learnOfAnswers().catch(logFailure)])
}
