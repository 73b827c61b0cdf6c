import { chunk } from 'es-toolkit'
import { Platform } from 'react-native'
import { notifier, type PendingNotification, visibleText } from '@/shared/notifications'
import type { Composed } from './compose'

const AT_ONCE = 20
/** A background run is short, so it arms only this many alarms again. Each delivery wakes the app to arm the next. */
export const REARMED_IN_BACKGROUND = 20

/** On Android only these are trusted: a force stop removes the alarms, but Notifee goes on listing them. */
const armedByThisProcess = new Set<string>()

const isUpToDate = ({ when, content }: Composed, armed: PendingNotification | undefined) =>
  armed !== undefined &&
  (when.repeat !== undefined || armed.at === when.at) &&
  armed.title === visibleText(content).title &&
  armed.body === visibleText(content).body &&
  Object.keys(content.data).every(key => armed.data[key] === content.data[key])

interface Arming {
  isOpen: boolean
  isAllowed: boolean
  /** Called if, before the end, the process can already be killed at no cost: a delivery will then do the rest. */
  onSafe: () => void
}

/** Makes what the phone holds equal to `wanted`. One that fails does not keep the others from being armed. */
export async function armOnly(
  wanted: readonly Composed[],
  pending: readonly PendingNotification[],
  { isOpen, isAllowed, onSafe }: Arming,
) {
  const wantedIds = new Set(wanted.map(({ id }) => id))
  for (const id of armedByThisProcess) if (!wantedIds.has(id)) armedByThisProcess.delete(id)
  const unwantedIds = pending.flatMap(({ id }) => (wantedIds.has(id) ? [] : id))

  const armed = new Map(pending.map(notification => [notification.id, notification]))
  const isDoubted = (id: string, position: number) =>
    Platform.OS === 'android' && (isOpen || position < REARMED_IN_BACKGROUND) && !armedByThisProcess.has(id)
  const lacking = wanted.filter((one, position) => isDoubted(one.id, position) || !isUpToDate(one, armed.get(one.id)))

  const failures: unknown[] = []
  const arm = ({ id, when, actions, content }: Composed) =>
    notifier.schedule(id, when, actions, content).then(
      () => armedByThisProcess.add(id),
      (error: unknown) => failures.push(error),
    )

  if (Platform.OS !== 'ios') {
    // Cancelling hundreds takes a while, and the phone must not be left meanwhile with no alarm to wake the app.
    const [soonest = [], ...rest] = chunk(lacking, AT_ONCE)
    await Promise.all(soonest.map(arm))
    await notifier.cancel(...unwantedIds)
    onSafe()
    for (const batch of rest) await Promise.all(batch.map(arm))
  } else if (isAllowed) {
    // Cancelling comes first: past its cap, iOS drops what was added earliest.
    await notifier.cancel(...unwantedIds)
    await Promise.all(lacking.map(arm))
  } else {
    // iOS refuses new requests. Those it holds ring again once allowed, even if the app is never opened.
    await notifier.cancel(...unwantedIds, ...lacking.flatMap(({ id, actions }) => (actions.length > 0 ? id : [])))
  }
  if (failures.length > 0) throw failures[0]
}
