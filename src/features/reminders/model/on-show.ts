import {
  addDays,
  dayAt,
  type Moment,
  readReminderSubject,
  roundIdOf,
  type Snooze,
  tidyReminders,
  type TrayMemory,
} from '@sklyanka/core'
import { orderBy, union, unionBy } from 'es-toolkit'
import { Platform } from 'react-native'
import { logFailure } from '@/shared/events'
import type { KnownNotification, PendingNotification, ShownNotification } from '@/shared/notifications'
import { type Household, householdState } from '@/shared/records'
import type { Account } from '@/shared/session'
import { ringingSourcesOf } from './ringing'

/** With the reminders that stay on show, this keeps below the number at which Android drops new notifications. */
const MOST_NOTICES_ON_SHOW = 12
const DAYS_REMEMBERED = 3

const trayMemoryOf = householdState<TrayMemory>('reminder-tray', { closedRoundIds: [] })

/** Includes a guest's closed household, since the test reminder goes through its plan. */
export const remindedHouseholds = ({ households, ownHousehold }: Account) => union([ownHousehold], households)

/** Undefined if it is no longer on the phone. One that names none is about the account's own. */
export const householdOf = (account: Account, { data }: Pick<KnownNotification, 'data'>) =>
  remindedHouseholds(account).find(({ id }) => id === (data.household ?? account.id))

/** Those that are about this household's doses. */
export const withSubjects = <Listed extends KnownNotification>(
  household: Household,
  notifications: readonly Listed[],
  moment: Moment,
) =>
  notifications.flatMap(notification => {
    const isItsOwn = householdOf(household.account, notification) === household
    const subject = isItsOwn && readReminderSubject(notification.data.subject, moment)
    return subject ? [{ ...notification, ...subject }] : []
  })

interface Held {
  shown: readonly ShownNotification[]
  pending?: readonly PendingNotification[]
  /** Asked for, and not yet armed. */
  snoozes?: readonly Snooze[]
}

export function reviewShown(household: Household, { shown, pending = [], snoozes = [] }: Held, moment: Moment) {
  const listed = unionBy<KnownNotification, string>(shown, pending, ({ id }) => id)
  const asked = snoozes.map(snooze => ({ ...snooze, id: roundIdOf(snooze) }))
  const reminders = [...withSubjects(household, listed, moment), ...asked]
  const sharers = household.account.households.filter(one => ringingSourcesOf(one).schedules.length > 0).length
  return tidyReminders(reminders, trayMemoryOf(household).getState(), ringingSourcesOf(household), moment, sharers || 1)
}

/** The oldest of too many notices, and whatever is about a household that has left the phone. */
export function surplusOnShow(account: Account, shown: readonly ShownNotification[]) {
  const notices = orderBy(shown, ['shownAt'], ['desc']).filter(({ data }) => data.link)
  const orphans = shown.filter(notification => !householdOf(account, notification))
  return union(notices.slice(MOST_NOTICES_ON_SHOW), orphans).map(({ id }) => id)
}

/** The reminders of these rounds are not brought back. It never rejects: a full disk must not stop a press. */
export function closeRounds(household: Household, roundIds: readonly string[], { now, zone }: Moment) {
  const firstDay = addDays(dayAt(now, zone), -DAYS_REMEMBERED)
  return trayMemoryOf(household)
    .save(({ closedRoundIds }) => ({ closedRoundIds: union(closedRoundIds, roundIds).filter(id => id > firstDay) }))
    .catch(logFailure)
}

/** iOS keeps its tray through a restart, and does not say when the person clears it. */
export function startRememberingTray(household: Household, now: number) {
  if (Platform.OS !== 'ios' && now < (trayMemoryOf(household).getState().remindingSince ?? Infinity))
    trayMemoryOf(household).setState({ remindingSince: now })
}
