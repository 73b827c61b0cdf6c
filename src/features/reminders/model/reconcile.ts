import {
  ANDROID_REMINDER_BUDGET,
  type Day,
  DAY_MS,
  dayAt,
  DEFAULT_EXPIRY_WARN_DAYS,
  expiryNotices,
  IOS_REMINDER_BUDGET,
  MISSED_AFTER_MS,
  type Moment,
  planForHouseholds,
  type PlannedNotice,
  type ReminderPlan,
  type ReminderSources,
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
  type NotifierPermission,
  type PendingNotification,
  type ShownNotification,
  showNotice,
  type TimedNotice,
  timedNotices,
  wasPermissionAsked,
} from '@/shared/notifications'
import { type Household, reportRinging } from '@/shared/records'
import { currentAccount, getUser } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'
import { armOnly } from './arm'
import { type Composed, createComposer } from './compose'
import { careNotices } from './care-notices'
import {
  closeRounds,
  remindedHouseholds,
  reviewShown,
  startRememberingTray,
  surplusOnShow,
  withSubjects,
} from './on-show'
import { peopleRungFor, ringingSourcesOf } from './ringing'
import { useReminderStatus } from './status'
import { rememberZone } from './zone-change'

const FAILURE_NOTICE_ID = 'reminders-failed'

const useLastOpened = createPersistedStore<{ day?: Day }>('last-opened', {})
const newSnoozes: (Snooze & { householdId: string })[] = []
const awaitingSafety: (() => void)[] = []
let hasPhoneRestarted = false

export const isAppOpen = () => AppState.currentState === 'active'

function noticesToPlan(household: Household, timed: readonly TimedNotice[], zone: string): PlannedNotice[] {
  const inStock = household.getRecords('cabinet').filter(({ id }) => household.getStock().get(id) !== 0)
  return [
    ...timed.map(({ id, at }) => ({ id, at, kind: 'other' as const })),
    ...expiryNotices(inStock, getUser()?.expiryWarnDays ?? DEFAULT_EXPIRY_WARN_DAYS, zone),
    ...careNotices(household),
  ]
}

const canRing = ({ notifications, doseChannel }: NotifierPermission) => notifications && doseChannel
const silenced = (one: Composed): Composed => ({ ...one, content: { ...one.content, channel: 'unmarked' } })

/** What the phone holds, as one pass finds it. */
interface Pass {
  permission: NotifierPermission
  pending: PendingNotification[]
  /** Those due within a day. */
  soon: PendingNotification[]
  shown: ShownNotification[]
  timed: readonly TimedNotice[]
  moment: Moment
  isAfterRestart: boolean
}

const newSnoozesOf = (household: Household) => newSnoozes.filter(({ householdId }) => householdId === household.id)

const sourcesOf = (household: Household, { permission, soon, timed, moment }: Pass): ReminderSources => ({
  ...ringingSourcesOf(household),
  snoozes: [
    ...withSubjects(household, soon, moment).filter(({ kind }) => kind === 'snooze'),
    ...newSnoozesOf(household),
  ],
  notices: noticesToPlan(household, household.isOwn ? timed : [], moment.zone),
  unusedSince: permission.battery ? undefined : useLastOpened.getState().day,
})

/** What one household wants armed, shown at once and taken down. */
function updateFor(household: Household, plan: ReminderPlan, pass: Pass) {
  const { permission, pending, soon, shown, timed, moment, isAfterRestart } = pass
  const compose = createComposer(household, { zone: moment.zone, exact: permission.exactAlarms, timed })
  const undelivered = plan.justDue
    .map(compose)
    .filter(due => pending.some(({ id }) => id === due.id) && !shown.some(({ id }) => id === due.id))

  // Only a restart rings again, and only for a dose not yet missed. An earlier pass may have restored it silently.
  const ringsAgainFrom = isAfterRestart ? moment.now - MISSED_AFTER_MS : Infinity
  const inTray = isAfterRestart
    ? withSubjects(household, shown, moment).filter(({ kind }) => kind !== 'restored')
    : shown
  const tray = reviewShown(household, { shown: inTray, pending: soon, snoozes: newSnoozesOf(household) }, moment)
  const restored = (canRing(permission) ? tray.restored : []).map(reminder =>
    reminder.at > ringsAgainFrom ? compose(reminder) : silenced(compose(reminder)),
  )
  return { household, ...plan, ...tray, wanted: plan.triggers.map(compose), toShow: [...restored, ...undelivered] }
}

async function reconcile() {
  const permission = await notifier.permission()
  // In this order, one that is delivered between the two readings is in both and not in neither.
  const pending = await notifier.pending()
  const shown = await notifier.shown()
  const account = await currentAccount()
  const [wasAsked, timed] = [wasPermissionAsked(), timedNotices()]

  const moment = currentMoment()
  const today = dayAt(moment.now, moment.zone)
  const isOpen = isAppOpen()
  if (isOpen && useLastOpened.getState().day !== today) useLastOpened.setState({ day: today })
  rememberZone(moment)

  const addedSnoozes = newSnoozes.length
  const awaiting = awaitingSafety.splice(0)
  const soon = pending.filter(({ at }) => at <= moment.now + DAY_MS)
  const pass = { permission, pending, soon, shown, timed, moment, isAfterRestart: hasPhoneRestarted }
  hasPhoneRestarted = false
  const households = remindedHouseholds(account)
  const budget = Platform.OS === 'ios' ? IOS_REMINDER_BUDGET : ANDROID_REMINDER_BUDGET
  const sources = households.map(household => sourcesOf(household, pass))
  const updates = planForHouseholds(sources, budget, moment).map((plan, index) =>
    updateFor(households[index]!, plan, pass),
  )

  const wanted = updates.flatMap(one => one.wanted).sort((one, other) => one.when.at - other.when.at)
  useReminderStatus.setState({
    permission,
    wasAsked,
    hasReminders: updates.some(
      one => one.hasReminders || one.triggers.some(({ kind }) => kind === 'reading' || kind === 'waitEnded'),
    ),
    nextReminder: wanted.find(({ actions }) => actions.length > 0)?.content,
    stopsAt: Math.min(...updates.map(one => one.stopsAt)),
    plannedInZone: moment.zone,
  })
  if (isOpen && !wasAsked && wanted.length > 0) askNotificationPermission().catch(logFailure)
  for (const { household, hasReminders, lateRoundIds } of updates) {
    reportRinging(household, canRing(permission) ? peopleRungFor(household) : [])
    if (hasReminders) startRememberingTray(household, moment.now)
    if (lateRoundIds.length > 0) await closeRounds(household, lateRoundIds, moment)
  }

  await notifier.dismiss(...updates.flatMap(one => one.withdrawn), ...surplusOnShow(account, shown))
  for (const { id, actions, content } of updates.flatMap(one => one.toShow))
    await notifier.show(id, actions, content).catch(logFailure)
  await armOnly(wanted, pending, {
    isOpen,
    isAllowed: permission.notifications,
    onSafe: () => awaiting.forEach(resolve => resolve()),
  })
  newSnoozes.splice(0, addedSnoozes)
  if (timed.some(({ at }) => at <= moment.now)) await forgetTimedNotices(moment.now)
  if (shown.some(({ id }) => id === FAILURE_NOTICE_ID)) await notifier.dismiss(FAILURE_NOTICE_ID)
  if (updates.some(({ lateRoundIds }) => lateRoundIds.length > 0)) await tell('late', 'reminders-late')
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

/** Resolves as soon as killing the app would lose no reminder. The pass itself goes on. */
export const reconcileUntilSafe = () =>
  Promise.race([new Promise<void>(resolve => awaitingSafety.push(resolve)), reconcileReminders()])

export function followSystemChange({ isRestart }: { isRestart: boolean }) {
  hasPhoneRestarted ||= isRestart
  return reconcileReminders()
}

/** Once armed, a snooze is kept by the phone's own list. */
export function armSnoozes(household: Household, snoozes: readonly Snooze[]) {
  newSnoozes.push(...snoozes.map(snooze => ({ ...snooze, householdId: household.id })))
  return reconcileReminders()
}
