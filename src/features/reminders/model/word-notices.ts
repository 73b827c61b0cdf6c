import type { PlannedNotice } from '@sklyanka/core'
import { format, t } from '@/shared/i18n'
import type { NoticeText, NotificationWording, TimedNotice } from '@/shared/notifications'
import type { Household } from '@/shared/records'
import { asLines, doseName, medicineName } from './word-doses'

export const listOfMedicines = (title: string, lines: readonly string[]): NotificationWording => ({
  title,
  body: asLines(lines),
  withoutNames: { title, body: t('reminders.withoutNames.medicines') },
})

export function wordNotice(household: Household, notice: PlannedNotice, timed: readonly TimedNotice[]): NoticeText {
  switch (notice.kind) {
    case 'other':
      return timed.find(({ id }) => id === notice.id)!
    case 'courseEnd':
      return {
        title: t('reminders.courseEnd.title'),
        body: `${asLines(notice.scheduleIds.map(scheduleId => doseName(household, { scheduleId })))}\n${t('reminders.courseEnd.body')}`,
        withoutNames: { title: t('reminders.courseEnd.title'), body: t('reminders.courseEnd.body') },
        channel: 'doses',
        screen: 'Today',
      }
    case 'stopsSoon':
    case 'stopsNow':
      return {
        title: t('reminders.openApp'),
        body: t(`reminders.${notice.kind}`, { when: format.dateTime(notice.stopsAt) }),
        withoutNames: 'same',
        channel: 'doses',
        screen: 'Today',
      }
    case 'idle':
      return {
        title: t('reminders.openApp'),
        body: t('reminders.idle'),
        withoutNames: 'same',
        channel: 'doses',
        screen: 'ReminderSettings',
      }
    case 'expiring':
    case 'expired':
      return {
        ...listOfMedicines(
          t(`reminders.${notice.kind}`, { day: format.day(notice.lastDay, 'd MMMM') }),
          notice.itemIds.map(id => medicineName(household.getRecord('cabinet', id))),
        ),
        screen: 'Cabinet',
        params: { filter: notice.kind },
      }
  }
}
