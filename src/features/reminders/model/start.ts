import { debounce } from 'es-toolkit'
import { AppState } from 'react-native'
import { onVerdictsChange } from '@/entities/verdict'
import { afterBackgroundTurn, onBackgroundTurn } from '@/shared/background'
import { onZoneChange } from '@/shared/clock'
import { onLanguageChange } from '@/shared/i18n'
import {
  forgetTimedNotices,
  notifier,
  onNotificationEvent,
  onPermissionAnswered,
  onTimedNoticesChange,
} from '@/shared/notifications'
import { onRecordsChange } from '@/shared/records'
import { onLocalWipe, onUserChange } from '@/shared/session'
import { answerNotification } from './answer'
import { watchStock } from './low-stock'
import { reconcileReminders } from './reconcile'

/** Long enough for the first screen, or a tick, to be drawn before planning takes the thread. */
const AFTER_DRAWING_MS = 700

async function clearNotifications() {
  await forgetTimedNotices(Infinity)
  await reconcileReminders()
  await notifier.dismiss(...(await notifier.shown()).map(({ id }) => id))
}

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

  onRecordsChange(kinds => {
    if (kinds.some(kind => kind === 'schedules' || kind === 'cabinet' || kind === 'people')) handleChange()
    else if (kinds.includes('doses')) reconcileSoon()
    return watchStock()
  })
  for (const onChange of [onUserChange, onVerdictsChange, onLanguageChange, onZoneChange, onPermissionAnswered]) {
    onChange(handleChange)
  }
  AppState.addEventListener('change', state => (state === 'active' ? handleChange() : afterDrawing.flush()))

  onNotificationEvent(answerNotification)
  onTimedNoticesChange(reconcileReminders)
  onLocalWipe(clearNotifications)

  // Once at the start, as the network may use up the turn, and again for what a sync or a recall check has brought.
  onBackgroundTurn(reconcileReminders)
  afterBackgroundTurn(() => Promise.all([reconcileReminders(), watchStock()]))

  afterDrawing()
}
