import { type CourseLength, type Day, type Schedule, sortedTimes, timesForCount } from '@sklyanka/core'
import { format } from '@/shared/i18n'

/** The editor's fields as the person types them. An empty string is a value not given. */
export interface ScheduleFormValues {
  itemId: string
  personId: string
  dose: string
  /** Of every amount in the form. */
  unit: string
  variesByTime: boolean
  times: { time: string; dose: string }[]
  pattern: Schedule['pattern']
  everyN: string
  weekdays: number[]
  daysOn: string
  daysOff: string
  startDate: Day
  length: { kind: CourseLength['kind']; endDate: Day; days: string; doses: string }
  steps: { from: Day; dose: string }[]
  note: string
  remind: boolean
  /** 0 for no second reminder. */
  followUpMinutes: number
}

export function formValuesOf(schedule: Partial<Schedule>, length: CourseLength, today: Day): ScheduleFormValues {
  const { dose = 1, doseByTime = {}, cycle = { daysOn: 21, daysOff: 7 } } = schedule
  return {
    itemId: schedule.itemId ?? '',
    personId: schedule.personId ?? '',
    dose: format.number(dose),
    unit: schedule.unit ?? '',
    variesByTime: Object.keys(doseByTime).length > 0,
    times: sortedTimes(schedule.times ?? timesForCount([], 1)).map(time => ({
      time,
      dose: format.number(doseByTime[time] ?? dose),
    })),
    pattern: schedule.pattern ?? 'daily',
    everyN: String(schedule.everyN ?? 2),
    weekdays: schedule.weekdays ?? [],
    daysOn: String(cycle.daysOn),
    daysOff: String(cycle.daysOff),
    startDate: schedule.startDate ?? today,
    length: {
      kind: length.kind,
      endDate: schedule.endDate ?? '',
      days: '',
      doses: length.kind === 'doses' ? String(length.count) : '',
    },
    steps: (schedule.steps ?? []).map(step => ({ from: step.from, dose: format.number(step.dose) })),
    note: schedule.note ?? '',
    remind: schedule.remind ?? true,
    followUpMinutes: schedule.followUpMinutes ?? 0,
  }
}
