import { personKeyOf, type PlannedNotice } from '@sklyanka/core'
import { labelForPerson } from '@/entities/person'
import { renewalInWords } from '@/entities/prescription'
import { format, shorten, t } from '@/shared/i18n'
import type { NoticeText, NotificationWording, TimedNotice } from '@/shared/notifications'
import type { Household } from '@/shared/records'
import { asLines, doseName, medicineName } from './word-doses'

const LONGEST_NAME = 60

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
    case 'waitEnded': {
      const { personId, medicine } = notice.limit
      const withoutNames = { title: t('limits.notice.title'), body: t('limits.notice.body') }
      return {
        title: withoutNames.title,
        body: `${labelForPerson(household, personId, shorten(medicine.name, LONGEST_NAME))}\n${withoutNames.body}`,
        withoutNames,
        channel: 'doses',
        screen: 'Diary',
        params: { personId: personKeyOf(notice.limit) },
      }
    }
    case 'reading': {
      const { personId, type } = notice.reminder
      return {
        title: t('diary.reminder.due'),
        body: labelForPerson(household, personId, t(`diary.types.${type}`)),
        withoutNames: { title: t('diary.reminder.due'), body: t('diary.reminder.tap') },
        screen: 'ReadingEdit',
        params: { personId: personKeyOf(notice.reminder), type },
      }
    }
    case 'renewal': {
      const { prescription, from } = notice.renewal
      const { title, facts } = renewalInWords(notice.renewal, from)
      return {
        title: labelForPerson(household, prescription.personId, title),
        body: asLines(facts),
        withoutNames: { title, body: t('prescriptions.renewal.tap') },
        screen: 'Prescription',
        params: { prescriptionId: prescription.id },
      }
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
