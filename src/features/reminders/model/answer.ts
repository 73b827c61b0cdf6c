import {
  dosesOfReminder,
  type Moment,
  readReminderSubject,
  type ReminderSubject,
  roundIdOf,
  SNOOZE_MS,
  type TimelineEntry,
} from '@sklyanka/core'
import { intakeInWords, undoDoses } from '@/entities/dose'
import { breachesInWords } from '@/entities/limit'
import { checkWithOthers, labelForPerson } from '@/entities/person'
import { takeDoses } from '@/entities/schedule'
import { currentMoment } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { format, t } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { type NotificationEvent, notifier, type ReminderAction } from '@/shared/notifications'
import type { Household } from '@/shared/records'
import { currentAccount, switchHousehold } from '@/shared/session'
import { confirm, showToast, trySaving } from '@/shared/ui'
import { followDelivery } from './delivery'
import { closeRounds, householdOf } from './on-show'
import { armSnoozes, reconcileReminders } from './reconcile'
import { useReminderStatus } from './status'

async function snooze(household: Household, entries: TimelineEntry[], at: number, saysWhen: boolean) {
  await armSnoozes(
    household,
    entries.map(({ day, time, dose }) => ({ kind: 'snooze', day, time, scheduleIds: [dose.scheduleId!], at })),
  )
  if (saysWhen && !useReminderStatus.getState().failed) showToast(t('reminders.snoozed', { time: format.time(at) }))
}

function takenInWords(household: Household, taken: readonly TimelineEntry[]) {
  const doses = taken.map(({ dose }) => labelForPerson(household, dose.personId, intakeInWords(dose))).join('; ')
  return doses ? [t('reminders.alreadyTaken', { doses })] : []
}

async function offerToTakeBack(household: Household, doseId: string, breaches: readonly string[]) {
  const takesBack = await confirm({
    title: t('limits.breach.title'),
    message: [...breaches, t('reminders.pastLimit'), t('safety.askIfUnsure')].join('\n\n'),
    confirmLabel: t('simple.undo.confirm'),
    cancelLabel: t('simple.undo.keep'),
  })
  if (takesBack) await trySaving(() => undoDoses(household, [doseId]))
}

/** A dose past a limit is recorded before the question: it may be swallowed already, and the phone put away. */
async function takeLoneDose(household: Household, { dose }: TimelineEntry) {
  const ids = await checkWithOthers(household, [dose.id])
  const breaches = breachesInWords(household, dose, dose.personId, household.moment().now)
  const recorded = await takeDoses(household, ids)
  if (recorded.length > 0 && breaches.length > 0) void offerToTakeBack(household, dose.id, breaches)
}

/** Resolves to the doses that the person has still to confirm: one press cannot say which of several were taken. */
async function act(household: Household, action: ReminderAction, subject: ReminderSubject, moment: Moment) {
  try {
    const { taken, waiting } = dosesOfReminder(subject, household.getDoseSources(), moment)
    const doseIds = waiting.map(({ dose }) => dose.id)
    if (subject.isDayInDoubt) {
      showToast([t('reminders.dayInDoubt'), ...takenInWords(household, taken)].join(' '), { kind: 'error' })
      return undefined
    }
    if (taken.length > 0)
      showToast([...takenInWords(household, taken), t('reminders.notAgain')].join(' '), { kind: 'error' })
    else if (waiting.length === 0) showToast(t('reminders.nothingWaiting'), { kind: 'info' })

    if (waiting.length === 0) return undefined
    if (action === 'snooze') await snooze(household, waiting, moment.now + SNOOZE_MS, taken.length === 0)
    else if (!household.canEdit) showToast(t('sync.refused.read_only'), { kind: 'error' })
    else if (waiting.length === 1 && taken.length === 0) await takeLoneDose(household, waiting[0]!)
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
