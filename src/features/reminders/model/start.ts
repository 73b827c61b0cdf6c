import { debounce } from 'es-toolkit'
import { AppState } from 'react-native'
import { onVerdictsChange } from '@/entities/verdict'
import { afterBackgroundRun, onBackgroundRun, onSystemChange } from '@/shared/background'
import { onZoneChange } from '@/shared/clock'
import { onLanguageChange } from '@/shared/i18n'
import {
  forgetTimedNotices,
  notifier,
  onMedicineNamesChange,
  onNotificationEvent,
  onPermissionAnswered,
  onSecureRequest,
  onTimedNoticesChange,
} from '@/shared/notifications'
import type { HouseholdService } from '@/shared/records'
import { type AccountService, onUserChange } from '@/shared/session'
import { answerNotification } from './answer'
import { watchStock } from './low-stock'
import { followSystemChange, reconcileReminders, reconcileUntilSafe } from './reconcile'
import { ringingChoicesOf } from './ringing'

/** Long enough for the first screen, or a tick, to be drawn before planning takes the thread. */
const AFTER_DRAWING_MS = 700

async function clearNotifications() {
  await forgetTimedNotices(Infinity)
  await reconcileReminders()
  await notifier.dismiss(...(await notifier.shown()).map(({ id }) => id))
}

/** There is one reconciler for the phone, whose budget of alarms is shared. Gives the services that keep it informed. */
export function startReminders() {
  let isStarting = true
  const afterDrawing = debounce(() => {
    isStarting = false
    void reconcileReminders()
  }, AFTER_DRAWING_MS)
  // Timers stop while the app is out of sight, where a save or a sync can still end.
  const reconcileSoon = () => {
    afterDrawing()
    if (AppState.currentState === 'background') afterDrawing.flush()
  }
  const handleChange = () => void (isStarting ? reconcileSoon() : reconcileReminders())

  for (const onChange of [onUserChange, onLanguageChange, onZoneChange, onPermissionAnswered, onMedicineNamesChange])
    onChange(handleChange)
  AppState.addEventListener('change', state => (state === 'active' ? handleChange() : afterDrawing.flush()))

  onNotificationEvent(answerNotification)
  onSecureRequest(reconcileUntilSafe)
  onTimedNoticesChange(reconcileReminders)
  onSystemChange(followSystemChange)

  // Once at the start, as the network may use up the run, and again for what a sync or a recall check has brought.
  onBackgroundRun(reconcileReminders)
  afterBackgroundRun(reconcileReminders)

  afterDrawing()

  const accountService: AccountService = {
    start: account => [onVerdictsChange(account, handleChange), account.onHouseholdsChange(handleChange)],
    leave: clearNotifications,
  }
  const householdService: HouseholdService = {
    start(household) {
      handleChange()
      void watchStock(household)
      return [
        household.onRecordsChange(kinds => {
          if (kinds.some(kind => kind === 'schedules' || kind === 'cabinet' || kind === 'people')) handleChange()
          else if (kinds.some(kind => kind !== 'places' && kind !== 'purchases')) reconcileSoon()
          return watchStock(household)
        }),
        household.view.subscribe((view, previous) => view.membership !== previous.membership && handleChange()),
        ringingChoicesOf(household).subscribe(handleChange),
        afterBackgroundRun(() => watchStock(household)),
      ]
    },
  }
  return { account: accountService, household: householdService }
}
