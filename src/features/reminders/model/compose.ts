import { type PlannedTrigger, writeReminderSubject } from '@sklyanka/core'
import { householdLabel } from '@/entities/household'
import {
  noticeContent,
  type NotificationContent,
  type NotificationText,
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

/** Two households can have a dose at one time, so the notifications of a joined one have their own ids and say whose they are. */
function markHousehold(household: Household, composed: Composed): Composed {
  const { id, content } = composed
  const data = { ...content.data, household: household.id }
  if (household.isOwn) return { ...composed, content: { ...content, data } }
  const named = ({ title, body }: NotificationText) => ({ title: `${title} · ${householdLabel(household)}`, body })
  const withoutNames = content.withoutNames === 'same' ? 'same' : named(content.withoutNames)
  return { ...composed, id: `${id}@${household.id}`, content: { ...content, ...named(content), withoutNames, data } }
}

/** Turns planned triggers into notifications, by the records as they stand. Make a new one for each plan. */
export function createComposer(household: Household, { zone, exact, timed }: Circumstances) {
  const word = createDoseWording(household)
  const actions = REMINDER_ACTIONS.filter(action => household.canEdit || action !== 'taken')
  // None of these shows in a listing of triggers, and a change of any calls for arming again.
  const armedFor = `${zone} ${exact ? 'exact' : 'inexact'} ${actions.join()}`

  function compose(trigger: PlannedTrigger): Composed {
    const { id, at } = trigger
    if (!('doses' in trigger)) {
      const content = noticeContent(wordNotice(household, trigger, timed))
      // Of the notices, only the end of a wait and the test reminder must come exactly as a dose's does.
      const isAlarmClock = (trigger.kind === 'other' || trigger.kind === 'waitEnded') && content.channel === 'doses'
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
      actions,
      content: { ...word(trigger), channel: 'doses', data: { subject: writeReminderSubject(trigger, zone), armedFor } },
    }
  }

  return (trigger: PlannedTrigger) =>
    trigger.kind === 'other' ? compose(trigger) : markHousehold(household, compose(trigger))
}
