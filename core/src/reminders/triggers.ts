import type { Renewal } from '../photos'
import type { Limit, ReadingReminder } from '../records'
import type { ClockTime, Day } from '../time'

export interface RemindedDose {
  scheduleId: string
  /** Absent from a repeat whose amount is going to change. */
  amount?: number
  /** Given for a dose already due, which keeps them when its schedule or pack is edited. */
  itemId?: string
  unit?: string
  /** Given for a dose that was marked and then undone. */
  actedAt?: string
}

/** The doses that share a day and a time. */
export interface DoseRound {
  at: number
  day: Day
  time: ClockTime
  doses: RemindedDose[]
}

/** Sorts in order of time, and after the day alone. */
export const roundIdOf = ({ day, time }: Pick<DoseRound, 'day' | 'time'>): string => `${day}/${time}`

export const REMINDER_KINDS = ['first', 'followUp', 'snooze', 'repeat', 'restored'] as const

export interface DoseReminder extends DoseRound {
  id: string
  /** A `restored` one is never armed: it stands for one that rang and has vanished unanswered. */
  kind: (typeof REMINDER_KINDS)[number]
  /** For a weekly repeat. A repeat's `day` and `at` are those of one coming delivery. */
  weekday?: number
}

export type PlannedNotice = { id: string; at: number } & (
  | { kind: 'courseEnd'; scheduleIds: string[] }
  | { kind: 'stopsSoon' | 'stopsNow'; stopsAt: number }
  | { kind: 'idle' }
  | { kind: 'expiring' | 'expired'; itemIds: string[]; lastDay: Day }
  | { kind: 'waitEnded'; limit: Limit }
  | { kind: 'reading'; reminder: ReadingReminder }
  | { kind: 'renewal'; renewal: Renewal }
  /** Worded by whoever asked for it. */
  | { kind: 'other' }
)

export type PlannedTrigger = DoseReminder | PlannedNotice

export const firstReminderOf = (round: DoseRound): DoseReminder => ({
  ...round,
  kind: 'first',
  id: `dose/${roundIdOf(round)}`,
})

export const soonestFirst = <Timed extends { at: number }>(triggers: readonly Timed[]): Timed[] =>
  [...triggers].sort((one, other) => one.at - other.at)
