import { type Moment, readReminderSubject, tidyReminders } from '@sklyanka/core'
import { orderBy, unionBy } from 'es-toolkit'
import type { KnownNotification, PendingNotification, ShownNotification } from '@/shared/notifications'
import type { Household } from '@/shared/records'

/** With the reminders that stay on show, this keeps below the number at which Android drops new notifications. */
const MOST_NOTICES_ON_SHOW = 12

/** Those that are about doses. */
export const withSubjects = <Listed extends KnownNotification>(notifications: readonly Listed[], moment: Moment) =>
  notifications.flatMap(notification => {
    const subject = readReminderSubject(notification.data.subject, moment)
    return subject ? [{ ...notification, ...subject }] : []
  })

export function reviewShown(
  household: Household,
  shown: readonly ShownNotification[],
  pending: readonly PendingNotification[],
  moment: Moment,
) {
  const { withdrawn, someCameLate } = tidyReminders(
    withSubjects(
      unionBy<KnownNotification, string>(shown, pending, ({ id }) => id),
      moment,
    ),
    household.getDoseSources(),
    moment,
  )
  const notices = orderBy(shown, ['shownAt'], ['desc']).flatMap(({ id, data }) => (data.link ? id : []))
  return { withdrawn: [...withdrawn, ...notices.slice(MOST_NOTICES_ON_SHOW)], someCameLate }
}
