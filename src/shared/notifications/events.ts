import { createSignal, logFailure } from '../events'
import { openNoticeScreen } from './notices'
import { notifier } from './notifee-notifier'
import type { NotificationEvent } from './notifier'

const ECHO_WINDOW_MS = 10_000

const events = createSignal<NotificationEvent>()
let lastPress: (NotificationEvent & { at: number }) | undefined

export const onNotificationEvent = events.listen

/** A press that starts the app can arrive twice, the second time without its button. */
const isEcho = ({ id, type }: NotificationEvent) =>
  lastPress?.id === id && Date.now() - lastPress.at < ECHO_WINDOW_MS && (type === lastPress.type || type === 'opened')

async function handle(event: NotificationEvent) {
  if (event.type === 'delivered') {
    if (lastPress?.id === event.id) lastPress = undefined
  } else if (event.type !== 'dismissed') {
    if (isEcho(event)) return
    lastPress = { ...event, at: Date.now() }
    openNoticeScreen(event).catch(logFailure)
  }
  await events.emit(event)
}

export const startNotifications = () => notifier.listen(handle)
