import {
  ANDROID_REMINDER_BUDGET,
  type Day,
  DAY_MS,
  dayAt,
  DEFAULT_EXPIRY_WARN_DAYS,
  expiryNotices,
  IOS_REMINDER_BUDGET,
  type PlannedNotice,
  planReminders,
  type Snooze,
} from '@sklyanka/core'
import { AppState, Platform } from 'react-native'
import { currentMoment } from '@/shared/clock'
import { logFailure, oneAtATime } from '@/shared/events'
import { t } from '@/shared/i18n'
import {
  askNotificationPermission,
  forgetTimedNotices,
  notifier,
  showNotice,
  type TimedNotice,
  timedNotices,
  wasPermissionAsked,
} from '@/shared/notifications'
import type { Household } from '@/shared/records'
import { currentAccount, getUser } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'
import { armOnly } from './arm'
import { createComposer } from './compose'
import { reviewShown, withSubjects } from './on-show'
import { useReminderStatus } from './status'

const FAILURE_NOTICE_ID = 'reminders-failed'

const useLastOpened = createPersistedStore<{ day?: Day }>('last-opened', {})
const newSnoozes: Snooze[] = []
const awaitingSafety: (() => void)[] = []

export const isAppOpen = () => AppState.currentState === 'active'

function noticesToPlan(household: Household, timed: readonly TimedNotice[], zone: string): PlannedNotice[] {
  const inStock = household.getRecords('cabinet').filter(({ id }) => household.getStock().get(id) !== 0)
  return [
    ...timed.map(({ id, at }) => ({ id, at, kind: 'other' as const })),
    ...expiryNotices(inStock, getUser()?.expiryWarnDays ?? DEFAULT_EXPIRY_WARN_DAYS, zone),
  ]
}

async function reconcile() {
  const permission = await notifier.permission()
  // In this order, one that is delivered between the two readings is in both and not in neither.
  const pending = await notifier.pending()
  const shown = await notifier.shown()
  const household = (await currentAccount()).ownHousehold
  const [wasAsked, timed] = [wasPermissionAsked(), timedNotices()]

  const moment = currentMoment()
  const today = dayAt(moment.now, moment.zone)
  const isOpen = isAppOpen()
  if (isOpen && useLastOpened.getState().day !== today) useLastOpened.setState({ day: today })

  const addedSnoozes = newSnoozes.length
  const awaiting = awaitingSafety.splice(0)
  const soon = pending.filter(({ at }) => at <= moment.now + DAY_MS)
  const plan = planReminders(
    {
      ...household.getDoseSources(),
      snoozes: [...withSubjects(soon, moment).filter(({ kind }) => kind === 'snooze'), ...newSnoozes],
      notices: noticesToPlan(household, timed, moment.zone),
      unusedSince: permission.battery ? undefined : useLastOpened.getState().day,
    },
    Platform.OS === 'ios' ? IOS_REMINDER_BUDGET : ANDROID_REMINDER_BUDGET,
    moment,
  )
  const compose = createComposer(household, { zone: moment.zone, exact: permission.exactAlarms, timed })
  const undelivered = plan.justDue
    .filter(due => pending.some(({ id }) => id === due.id) && !shown.some(({ id }) => id === due.id))
    .map(compose)
  const { withdrawn, someCameLate } = reviewShown(household, shown, soon, moment)

  const { hasReminders, stopsAt } = plan
  useReminderStatus.setState({ permission, wasAsked, hasReminders, stopsAt, plannedInZone: moment.zone })
  if (isOpen && !wasAsked && plan.triggers.length > 0) askNotificationPermission().catch(logFailure)

  await notifier.dismiss(...withdrawn)
  for (const { id, actions, content } of undelivered) await notifier.show(id, actions, content).catch(logFailure)
  await armOnly(plan.triggers.map(compose), pending, {
    isOpen,
    isAllowed: permission.notifications,
    onSafe: () => awaiting.forEach(resolve => resolve()),
  })
  newSnoozes.splice(0, addedSnoozes)
  if (timed.some(({ at }) => at <= moment.now)) await forgetTimedNotices(moment.now)
  if (shown.some(({ id }) => id === FAILURE_NOTICE_ID)) await notifier.dismiss(FAILURE_NOTICE_ID)
  if (someCameLate) await tell('late', 'reminders-late')
}

const tell = (news: 'late' | 'failed', id: string) =>
  showNotice({ id, title: t(`reminders.${news}.title`), body: t(`reminders.${news}.body`), screen: 'Today' })

/** An open app shows the failure on Today. */
async function tellOfFailure() {
  if (isAppOpen() || (await notifier.shown()).some(({ id }) => id === FAILURE_NOTICE_ID)) return
  await tell('failed', FAILURE_NOTICE_ID)
}

/** Makes the armed reminders equal to the plan. It never rejects. */
export const reconcileReminders = oneAtATime(async () => {
  try {
    await reconcile()
    useReminderStatus.setState({ failed: false })
  } catch (error) {
    logFailure(error)
    useReminderStatus.setState({ failed: true })
    await tellOfFailure()
  }
})

/** Resolves once the reminders follow the records far enough that killing the app loses none. */
export const secureReminders = () =>
  Promise.race([new Promise<void>(resolve => awaitingSafety.push(resolve)), reconcileReminders()])

/** Once armed, a snooze is kept by the phone's own list. */
export function armSnoozes(snoozes: readonly Snooze[]) {
  newSnoozes.push(...snoozes)
  return reconcileReminders()
}
