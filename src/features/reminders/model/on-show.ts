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
import type { Household } from '@/shared/records'
import { createPersistedStore } from '@/shared/storage'

/** With the reminders that stay on show, this keeps below the number at which Android drops new notifications. */
const MOST_NOTICES_ON_SHOW = 12
const DAYS_REMEMBERED = 3

const useTrayMemory = createPersistedStore<TrayMemory>('reminder-tray', { closedRoundIds: [] })

/** Those that are about doses. */
export const withSubjects = <Listed extends KnownNotification>(notifications: readonly Listed[], moment: Moment) =>
  notifications.flatMap(notification => {
    const subject = readReminderSubject(notification.data.subject, moment)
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
  const reminders = [...withSubjects(listed, moment), ...snoozes.map(snooze => ({ ...snooze, id: roundIdOf(snooze) }))]
  const tidying = tidyReminders(reminders, useTrayMemory.getState(), household.getDoseSources(), moment)
  const notices = orderBy(shown, ['shownAt'], ['desc']).flatMap(({ id, data }) => (data.link ? id : []))
  return { ...tidying, withdrawn: [...tidying.withdrawn, ...notices.slice(MOST_NOTICES_ON_SHOW)] }
}

/** The reminders of these rounds are not brought back. It never rejects: a full disk must not stop a press. */
export function closeRounds(roundIds: readonly string[], { now, zone }: Moment) {
  const firstDay = addDays(dayAt(now, zone), -DAYS_REMEMBERED)
  return useTrayMemory
    .save(({ closedRoundIds }) => ({ closedRoundIds: union(closedRoundIds, roundIds).filter(id => id > firstDay) }))
    .catch(logFailure)
}

/** iOS keeps its tray through a restart, and does not say when the person clears it. */
export function startRememberingTray(now: number) {
  if (Platform.OS !== 'ios' && now < (useTrayMemory.getState().remindingSince ?? Infinity))
    useTrayMemory.setState({ remindingSince: now })
}

export const forgetTray = () => useTrayMemory.save({ remindingSince: undefined, closedRoundIds: [] })
