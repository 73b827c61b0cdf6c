import {
  ANDROID_REMINDER_BUDGET,
  type Day,
  DAY_MS,
  dayAt,
  DEFAULT_EXPIRY_WARN_DAYS,
  expiryNotices,
  IOS_REMINDER_BUDGET,
  MISSED_AFTER_MS,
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
import { type Composed, createComposer } from './compose'
import { closeRounds, reviewShown, startRememberingTray, withSubjects } from './on-show'
import { useReminderStatus } from './status'

const FAILURE_NOTICE_ID = 'reminders-failed'

const useLastOpened = createPersistedStore<{ day?: Day }>('last-opened', {})
const newSnoozes: Snooze[] = []
const awaitingSafety: (() => void)[] = []
let hasPhoneRestarted = false

export const isAppOpen = () => AppState.currentState === 'active'

function noticesToPlan(household: Household, timed: readonly TimedNotice[], zone: string): PlannedNotice[] {
  const inStock = household.getRecords('cabinet').filter(({ id }) => household.getStock().get(id) !== 0)
  return [
    ...timed.map(({ id, at }) => ({ id, at, kind: 'other' as const })),
    ...expiryNotices(inStock, getUser()?.expiryWarnDays ?? DEFAULT_EXPIRY_WARN_DAYS, zone),
  ]
}

const silenced = (one: Composed): Composed => ({ ...one, content: { ...one.content, channel: 'unmarked' } })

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

  // Only a restart rings again, and only for a dose not yet missed. An earlier pass may have restored it silently.
  const ringsAgainFrom = hasPhoneRestarted ? moment.now - MISSED_AFTER_MS : Infinity
  const inTray = hasPhoneRestarted ? withSubjects(shown, moment).filter(({ kind }) => kind !== 'restored') : shown
  hasPhoneRestarted = false
  const tray = reviewShown(household, { shown: inTray, pending: soon, snoozes: newSnoozes }, moment)
  const restored = (permission.notifications && permission.doseChannel ? tray.restored : []).map(reminder =>
    reminder.at > ringsAgainFrom ? compose(reminder) : silenced(compose(reminder)),
  )

  const { hasReminders, stopsAt } = plan
  const wanted = plan.triggers.map(compose)
  const nextReminder = wanted.find(({ actions }) => actions.length > 0)?.content
  useReminderStatus.setState({ permission, wasAsked, hasReminders, nextReminder, stopsAt, plannedInZone: moment.zone })
  if (hasReminders) startRememberingTray(moment.now)
  if (isOpen && !wasAsked && plan.triggers.length > 0) askNotificationPermission().catch(logFailure)

  if (tray.lateRoundIds.length > 0) await closeRounds(tray.lateRoundIds, moment)
  await notifier.dismiss(...tray.withdrawn)
  for (const { id, actions, content } of [...restored, ...undelivered])
    await notifier.show(id, actions, content).catch(logFailure)
  await armOnly(wanted, pending, {
    isOpen,
    isAllowed: permission.notifications,
    onSafe: () => awaiting.forEach(resolve => resolve()),
  })
  newSnoozes.splice(0, addedSnoozes)
  if (timed.some(({ at }) => at <= moment.now)) await forgetTimedNotices(moment.now)
  if (shown.some(({ id }) => id === FAILURE_NOTICE_ID)) await notifier.dismiss(FAILURE_NOTICE_ID)
  if (tray.lateRoundIds.length > 0) await tell('late', 'reminders-late')
}

const tell = (news: 'late' | 'failed', id: string) =>
  showNotice({
    id,
    title: t(`reminders.${news}.title`),
    body: t(`reminders.${news}.body`),
    withoutNames: 'same',
    screen: 'Today',
  })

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

export function followSystemChange({ isRestart }: { isRestart: boolean }) {
  hasPhoneRestarted ||= isRestart
  return reconcileReminders()
}

/** Once armed, a snooze is kept by the phone's own list. */
export function armSnoozes(snoozes: readonly Snooze[]) {
  newSnoozes.push(...snoozes)
  return reconcileReminders()
}
