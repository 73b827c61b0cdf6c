import {
  computedSince,
  DAY_MS,
  editSchedule,
  endSchedule,
  type Moment,
  moveSchedule,
  pauseSchedule,
  resumeSchedule,
  type Schedule,
  type ScheduleChange,
  type ScheduleContext,
} from '@sklyanka/core'
import { briefName } from '@/entities/dose'
import { secureReminders } from '@/features/reminders'
import { currentMoment } from '@/shared/clock'
import { t } from '@/shared/i18n'
import { commitChanges, getRecord, getRecords, loadDoses, type RecordChange } from '@/shared/records'
import { choose } from '@/shared/ui'

/** Covers the rest of a day, and a dose that was stored in a distant zone. */
const MARGIN_MS = 3 * DAY_MS

type Rule = (context: ScheduleContext, moment: Moment) => ScheduleChange

/** Applies a rule to the schedule as it is stored now, with every dose that the rule has to see. */
export async function changesBy(rule: Rule, schedule: Schedule): Promise<RecordChange[]> {
  const { now } = currentMoment()
  const doses = await loadDoses(Math.min(computedSince(schedule, now), now) - MARGIN_MS, now + MARGIN_MS)
  const current = getRecord('schedules', schedule.id) ?? schedule
  const change = rule({ schedule: current, item: getRecord('cabinet', current.itemId), doses }, currentMoment())
  // Years of doses take several writes, so the schedule goes last.
  return [...change.doses.map(save => ({ kind: 'doses' as const, save })), { kind: 'schedules', save: change.schedule }]
}

async function changesForEach(
  schedules: readonly Schedule[],
  changesOf: (schedule: Schedule) => Promise<RecordChange[]>,
) {
  return (await Promise.all(schedules.map(changesOf))).flat()
}

/** What to commit for a schedule that was changed outside the editor. Its past and its length stay as they are. */
export const scheduleEditChanges = (edited: Schedule) =>
  changesBy((context, moment) => {
    if (context.schedule.state === 'ended') return { schedule: edited, doses: [] }
    return editSchedule(context, edited, undefined, moment)
  }, edited)

export const scheduleEndChanges = (schedule: Schedule) => changesBy(endSchedule, schedule)

export async function scheduleDeleteChanges(schedule: Schedule): Promise<RecordChange[]> {
  const pastDoses = (await scheduleEndChanges(schedule)).filter(change => change.kind === 'doses')
  return [...pastDoses, { kind: 'schedules', delete: schedule.id }]
}

/** A person who is told that a schedule is saved may close the app at once, so this also waits for its reminders. */
export async function commitSchedule(changes: readonly RecordChange[]) {
  await commitChanges(changes)
  await secureReminders()
}

export const setPaused = async (schedule: Schedule, paused: boolean) =>
  commitSchedule(await changesBy(paused ? pauseSchedule : resumeSchedule, schedule))

export async function moveSchedules(schedules: readonly Schedule[], itemId: string) {
  const rule: Rule = (context, moment) => moveSchedule(context, itemId, moment)
  await commitChanges(await changesForEach(schedules, schedule => changesBy(rule, schedule)))
}

export const schedulesOfItem = (itemId: string) =>
  getRecords('schedules').filter(schedule => schedule.itemId === itemId)

/**
 * Asks what becomes of an item's schedules, and gives the changes to commit before the item's deletion, in the same
 * write. Undefined when the person backs out. An item with no schedules needs no question.
 */
export async function endOrDeleteSchedulesOf(itemId: string): Promise<RecordChange[] | undefined> {
  const count = schedulesOfItem(itemId).length
  if (count === 0) return []
  const answer = await choose({
    title: t('schedule.withItem.title'),
    message: t('schedule.withItem.message', { count, name: briefName(getRecord('cabinet', itemId) ?? {}) }),
    choices: [
      { value: 'delete', label: t('schedule.withItem.delete'), destructive: true },
      { value: 'end', label: t('schedule.withItem.end'), destructive: true },
    ],
  })
  return (
    answer && changesForEach(schedulesOfItem(itemId), answer === 'end' ? scheduleEndChanges : scheduleDeleteChanges)
  )
}
