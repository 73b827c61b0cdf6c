import {
  type Moment,
  readReminderSubject,
  type ReminderSubject,
  roundIdOf,
  SNOOZE_MS,
  type TimelineEntry,
  unansweredDosesOf,
} from '@sklyanka/core'
import { checkWithOthers } from '@/entities/person'
import { takeDoses } from '@/entities/schedule'
import { currentMoment } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { format, t } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { type NotificationEvent, notifier, type ReminderAction } from '@/shared/notifications'
import type { Household } from '@/shared/records'
import { currentAccount, switchHousehold } from '@/shared/session'
import { showToast } from '@/shared/ui'
import { followDelivery } from './delivery'
import { closeRounds, householdOf } from './on-show'
import { armSnoozes, reconcileReminders } from './reconcile'
import { useReminderStatus } from './status'

async function snooze(household: Household, entries: TimelineEntry[], at: number) {
  await armSnoozes(
    household,
    entries.map(({ day, time, dose }) => ({ kind: 'snooze', day, time, scheduleIds: [dose.scheduleId!], at })),
  )
  if (!useReminderStatus.getState().failed) showToast(t('reminders.snoozed', { time: format.time(at) }))
}

/** Resolves to the doses that the person has still to confirm: one press cannot say which of several were taken. */
async function act(household: Household, action: ReminderAction, subject: ReminderSubject, moment: Moment) {
  try {
    const entries = unansweredDosesOf(subject, household.getDoseSources(), moment)
    const doseIds = entries.map(({ dose }) => dose.id)
    if (subject.isDayInDoubt) showToast(t('reminders.dayInDoubt'), { kind: 'info' })
    else if (doseIds.length === 0) showToast(t('reminders.nothingWaiting'), { kind: 'info' })
    else if (action === 'snooze') await snooze(household, entries, moment.now + SNOOZE_MS)
    else if (!household.canEdit) showToast(t('sync.refused.read_only'), { kind: 'error' })
    else if (doseIds.length === 1) await takeDoses(household, await checkWithOthers(household, doseIds))
    else return doseIds
  } catch (error) {
    logFailure(error)
    showToast(t('common.saveFailed'), { kind: 'error' })
  }
  return undefined
}

/** Needs no screen, token or network: the press may be what has started the app. */
export async function answerNotification({ id, type, data }: NotificationEvent) {
  const moment = currentMoment()
  const subject = readReminderSubject(data.subject, moment)
  // The phone reports a restored reminder as delivered even if it blocks it, so reconciling now would loop for ever.
  if (type === 'delivered' && subject?.kind === 'restored') return
  if (type === 'delivered') return followDelivery()
  if (!subject) return

  const household = await currentAccount().then(
    account => householdOf(account, { data }),
    () => showToast(t('common.saveFailed'), { kind: 'error' }),
  )
  if (!household) return reconcileReminders()
  if (type !== 'snooze') await closeRounds(household, [roundIdOf(subject)], moment)
  if (type === 'dismissed') return reconcileReminders()

  await switchHousehold(household.id)
  navigate('Today')
  const confirmDoseIds = type === 'opened' ? undefined : await act(household, type, subject, moment)
  if (confirmDoseIds) navigate('Today', { confirmDoseIds })
  await notifier.dismiss(id)
  await reconcileReminders()
}
