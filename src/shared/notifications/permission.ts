import { createSignal } from '../events'
import { createPersistedStore } from '../storage'
import { notifier } from './notifee-notifier'

// Android reports "never asked" and "refused" alike.
const useAsked = createPersistedStore('notification-prompt', { asked: false })
const answered = createSignal()
let asking: Promise<boolean> | undefined

export const onPermissionAnswered = answered.listen

export const wasPermissionAsked = () => useAsked.getState().asked

async function ask() {
  const { notifications } = await notifier.permission()
  if (wasPermissionAsked()) return notifications
  const allowed = notifications || (await notifier.requestPermission())
  await useAsked.save({ asked: true })
  await answered.emit()
  return allowed
}

/** Shows the phone's own question the first time only. Resolves to whether notifications are allowed. */
export const askNotificationPermission = () => (asking ??= ask().finally(() => (asking = undefined)))
