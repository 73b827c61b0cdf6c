import {
  changedFields,
  type CourseLength,
  editedSchedule,
  editSchedule,
  isSameMedicine,
  type Moment,
  planAfterChanges,
  type Schedule,
  type ScheduleChange,
  type ScheduleContext,
  type SchedulePlan,
  stampAfter,
} from '@sklyanka/core'
import type { Household } from '@/shared/records'

export interface ScheduleEdit {
  /** The schedule that the editor opened on, and the plan that its untouched fields read as, if they were valid. */
  shown: Schedule
  before: SchedulePlan | undefined
  after: SchedulePlan
  /** Absent unless the person changed it. */
  length?: CourseLength
}

const FIELDS_BESIDE_DOSES = ['note', 'remind', 'followUpMinutes']

function medicineChangeOf(household: Household, { shown, after }: ScheduleEdit) {
  const [from, to] = [shown.itemId, after.itemId].map(id => household.getRecord('cabinet', id))
  if (shown.itemId === after.itemId || (from && to && isSameMedicine(from, to))) return {}
  const [now, last] = [household.stampNow(), household.getRecord('schedules', shown.id)?.medicineChangedAt]
  return { medicineChangedAt: last && last >= now ? stampAfter(last) : now }
}

/** Applies what the person changed in the editor, and nothing else, to the schedule as it is stored by then. */
export function ruleOfEdit(household: Household, edit: ScheduleEdit) {
  const { shown, before, after, length } = edit
  const typed = before ? changedFields(before, after) : after
  // The form may share the same amounts out between these two differently than the record does.
  const amounts = (typed.dose || typed.times || 'doseByTime' in typed) && {
    dose: after.dose,
    doseByTime: after.doseByTime,
  }
  const changed = { ...typed, ...amounts, ...medicineChangeOf(household, edit) }
  const changesDoses = length || Object.keys(changed).some(field => !FIELDS_BESIDE_DOSES.includes(field))

  const planOf = ({ schedule }: ScheduleContext) => planAfterChanges(schedule, shown, changed)

  return {
    /** The schedule from now on, for the editor's summary and warnings. */
    preview: (context: ScheduleContext, moment: Moment) => editedSchedule(context, planOf(context), length, moment),
    apply: (context: ScheduleContext, moment: Moment): ScheduleChange =>
      changesDoses || context.schedule.state === 'ended'
        ? editSchedule(context, planOf(context), length, moment)
        : { schedule: { ...context.schedule, ...changed }, doses: [] },
  }
}
