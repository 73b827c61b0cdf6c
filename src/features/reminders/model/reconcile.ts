import {
  ANDROID_REMINDER_BUDGET,
  type Day,
  DAY_MS,
  dayAt,
  DEFAULT_EXPIRY_WARN_DAYS,
  expiryNotices,
  IOS_REMINDER_BUDGET,
  type Moment,
  type PlannedNotice,
  planReminders,
  readReminderSubject,
  type Snooze,
  tidyReminders,
} from '@sklyanka/core'
import { orderBy } from 'es-toolkit'
import { AppState, Platform } from 'react-native'
import { currentMoment } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { t } from '@/shared/i18n'
import {
  askNotificationPermission,
  forgetTimedNotices,
  type KnownNotification,
  notifier,
  type ShownNotification,
  showNotice,
  type TimedNotice,
  timedNotices,
  wasPermissionAsked,
} from '@/shared/notifications'
import { getRecords, getStock } from '@/shared/records'
import { getUser } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'
import { armOnly } from './arm'
import { createComposer } from './compose'
import { getDoseSources, sourcesReady } from './sources'
import { useReminderStatus } from './status'

/** With the reminders that stay on show, this keeps below the number at which Android drops new notifications. */
const MOST_NOTICES_ON_SHOW = 12
const FAILURE_NOTICE_ID = 'reminders-failed'

const useLastOpened = createPersistedStore<{ day?: Day }>('last-opened', {})
const newSnoozes: Snooze[] = []

const isAppOpen = () => AppState.currentState === 'active'

const withSubjects = <Listed extends KnownNotification>(notifications: readonly Listed[], moment: Moment) =>
  notifications.flatMap(notification => {
    const subject = readReminderSubject(notification.data.subject, moment)
    return subject ? [{ ...notification, ...subject }] : []
  })

function noticesToPlan(timed: readonly TimedNotice[], zone: string): PlannedNotice[] {
  const inStock = getRecords('cabinet').filter(({ id }) => getStock().get(id) !== 0)
  return [
    ...timed.map(({ id, at }) => ({ id, at, kind: 'other' as const })),
    ...expiryNotices(inStock, getUser()?.expiryWarnDays ?? DEFAULT_EXPIRY_WARN_DAYS, zone),
  ]
}

const surplusNotices = (shown: readonly ShownNotification[]) =>
  orderBy(shown, ['shownAt'], ['desc'])
    .flatMap(({ id, data }) => (data.link ? id : []))
    .slice(MOST_NOTICES_ON_SHOW)

async function reconcile() {
  const [permission, wasAsked, timed] = await Promise.all([
    notifier.permission(),
    wasPermissionAsked(),
    timedNotices(),
    useLastOpened.ready(),
  ])
  // In this order, one that is delivered between the two readings is in both and not in neither.
  const pending = await notifier.pending()
  const shown = await notifier.shown()
  await sourcesReady()

  const moment = currentMoment()
  const today = dayAt(moment.now, moment.zone)
  const isOpen = isAppOpen()
  if (isOpen && useLastOpened.getState().day !== today) useLastOpened.setState({ day: today })

  const sources = getDoseSources()
  const addedSnoozes = newSnoozes.length
  const soon = withSubjects(
    pending.filter(({ at }) => at <= moment.now + DAY_MS),
    moment,
  )
  const plan = planReminders(
    {
      ...sources,
      snoozes: [...soon.filter(({ kind }) => kind === 'snooze'), ...newSnoozes],
      notices: noticesToPlan(timed, moment.zone),
      unusedSince: permission.battery ? undefined : useLastOpened.getState().day,
    },
    Platform.OS === 'ios' ? IOS_REMINDER_BUDGET : ANDROID_REMINDER_BUDGET,
    moment,
  )
  const compose = createComposer({ zone: moment.zone, exact: permission.exactAlarms, timed })
  const wanted = plan.triggers.map(compose)
  const undelivered = plan.justDue
    .filter(due => pending.some(({ id }) => id === due.id) && !shown.some(({ id }) => id === due.id))
    .map(compose)
  const { withdrawn, someCameLate } = tidyReminders([...soon, ...withSubjects(shown, moment)], sources, moment)

  useReminderStatus.setState({ permission, wasAsked, hasReminders: plan.hasReminders, stopsAt: plan.stopsAt })
  if (isOpen && !wasAsked && wanted.length > 0) askNotificationPermission().catch(logFailure)

  await notifier.dismiss(...withdrawn, ...surplusNotices(shown))
  for (const { id, actions, content } of undelivered) await notifier.show(id, actions, content).catch(logFailure)
  await armOnly(wanted, pending, isOpen)
  newSnoozes.splice(0, addedSnoozes)
  if (timed.some(({ at }) => at <= moment.now)) await forgetTimedNotices(moment.now)
  if (someCameLate) await tell('late', 'reminders-late')
}

const tell = (news: 'late' | 'failed', id: string) =>
  showNotice({ id, title: t(`reminders.${news}.title`), body: t(`reminders.${news}.body`), screen: 'Today' })

/** An open app shows the failure on Today. */
async function tellOfFailure() {
  if (isAppOpen() || (await notifier.shown()).some(({ id }) => id === FAILURE_NOTICE_ID)) return
  await tell('failed', FAILURE_NOTICE_ID)
}

let last: Promise<void> = Promise.resolve()
let waiting: Promise<void> | undefined

async function takeTurn() {
  waiting = undefined
  try {
    await reconcile()
    useReminderStatus.setState({ failed: false })
  } catch (error) {
    logFailure(error)
    useReminderStatus.setState({ failed: true })
    await tellOfFailure().catch(logFailure)
  }
}

/** Makes the armed reminders equal to the plan. One run at a time; calls made during a run share the next one. */
export const reconcileReminders = (): Promise<void> => (waiting ??= last = last.then(takeTurn))

/** Once armed, a snooze is kept by the phone's own list. */
export function armSnooze(snooze: Snooze) {
  newSnoozes.push(snooze)
  return reconcileReminders()
}
