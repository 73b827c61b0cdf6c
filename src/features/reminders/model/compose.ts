import { type PlannedTrigger, writeReminderSubject } from '@sklyanka/core'
import {
  noticeContent,
  type NotificationContent,
  type NotificationTime,
  REMINDER_ACTIONS,
  type ReminderAction,
  type TimedNotice,
} from '@/shared/notifications'
import type { Household } from '@/shared/records'
import { createDoseWording } from './word-doses'
import { wordNotice } from './word-notices'

export interface Composed {
  id: string
  when: NotificationTime
  actions: readonly ReminderAction[]
  content: NotificationContent
}

interface Circumstances {
  zone: string
  exact: boolean
  timed: readonly TimedNotice[]
}

/** Turns planned triggers into notifications, by the records as they stand. Make a new one for each plan. */
export function createComposer(household: Household, { zone, exact, timed }: Circumstances) {
  const word = createDoseWording(household)
  // Neither shows in a listing of triggers, and a change of either calls for arming again.
  const armedFor = `${zone} ${exact ? 'exact' : 'inexact'}`

  return (trigger: PlannedTrigger): Composed => {
    const { id, at } = trigger
    if (!('doses' in trigger)) {
      const content = noticeContent(wordNotice(household, trigger, timed))
      // Of the notices, only the test reminder must come exactly as a dose's does.
      const isAlarmClock = trigger.kind === 'other' && content.channel === 'doses'
      return {
        id,
        when: { at, isAlarmClock },
        actions: [],
        content: { ...content, data: { ...content.data, armedFor } },
      }
    }
    const repeat = trigger.kind === 'repeat' ? (trigger.weekday ? 'weekly' : 'daily') : undefined
    return {
      id,
      when: { at, repeat, isAlarmClock: true },
      actions: REMINDER_ACTIONS,
      content: { ...word(trigger), channel: 'doses', data: { subject: writeReminderSubject(trigger, zone), armedFor } },
    }
  }
}
