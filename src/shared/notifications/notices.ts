import { createSignal } from '../events'
import { type Destinations, navigate } from '../navigation'
import { switchHousehold } from '../session'
import { createPersistedStore } from '../storage'
import { notifier } from './notifee-notifier'
import type { KnownNotification, NotificationContent, NotificationWording } from './notifier'

type Link = { [Name in keyof Destinations]: { screen: Name; params?: Destinations[Name] } }[keyof Destinations]

export type NoticeText = Link &
  NotificationWording & {
    channel?: NotificationContent['channel']
    /** Put on show before the screen opens. */
    householdId?: string
  }

/** A notification without buttons, which opens a screen. A later one with the same id replaces it. */
export type Notice = NoticeText & {
  id: string
  /** When to show it, in milliseconds since the epoch. Without it, or once it has passed, the notice is shown now. */
  at?: number
}
export type TimedNotice = Notice & { at: number }

// The phone holds only so many triggers, so timed notices wait here and are armed along with the reminders.
const useTimedNotices = createPersistedStore<{ notices: TimedNotice[] }>('timed-notices', { notices: [] })
const timedNoticesChanged = createSignal()

export const onTimedNoticesChange = timedNoticesChanged.listen

export const timedNotices = () => useTimedNotices.getState().notices

async function replaceTimed(id: string, replacement?: TimedNotice) {
  const current = timedNotices().find(notice => notice.id === id)
  if (JSON.stringify(current) === JSON.stringify(replacement)) return
  await useTimedNotices.save(({ notices }) => ({
    notices: notices.filter(notice => notice.id !== id).concat(replacement ?? []),
  }))
  await timedNoticesChanged.emit()
}

export const forgetTimedNotices = (dueBy: number) =>
  useTimedNotices.save(({ notices }) => ({ notices: notices.filter(({ at }) => at > dueBy) }))

export const noticeContent = ({
  title,
  body,
  withoutNames,
  channel,
  screen,
  params,
  householdId,
}: NoticeText): NotificationContent => ({
  title,
  body,
  withoutNames,
  channel: channel ?? 'notices',
  data: { link: JSON.stringify({ screen, params }), ...(householdId && { household: householdId }) },
})

export async function showNotice({ at = 0, ...notice }: Notice) {
  if (at > Date.now()) return replaceTimed(notice.id, { ...notice, at })
  await replaceTimed(notice.id)
  // iOS refuses with an error where Android stays quiet, and a refusal is no failure of the caller's work.
  if ((await notifier.permission()).notifications) await notifier.show(notice.id, [], noticeContent(notice))
}

export async function cancelNotice(id: string) {
  await Promise.all([replaceTimed(id), notifier.dismiss(id)])
}

export async function openNoticeScreen({ data }: KnownNotification) {
  if (!data.link) return
  const { screen, params } = JSON.parse(data.link) as Link
  if (data.household) await switchHousehold(data.household)
  navigate(screen, params)
}
