import {
  type Day,
  type DosageForm,
  type DoseIndex,
  elapsedBefore,
  firstEditableSlotOf,
  type Moment,
  nextSlotOf,
  resumeSchedule,
  type Schedule,
  type ScheduleAmounts,
  sortedTimes,
  timesForCount,
} from '@sklyanka/core'
import { sumBy } from 'es-toolkit'
import { WEEKDAYS } from '@/entities/schedule'
import { format } from '@/shared/i18n'

/** A medicine that the quick set-up adds to the cabinet along with its schedule. */
export interface NewMedicineValues {
  name: string
  strength: string
  form: DosageForm
  /** These two come with a choice from the catalogue. */
  inn: string
  formName: string
  count: string
}

/** The editor's fields as the person types them. An empty string is a value not given. */
export interface ScheduleFormValues {
  itemId: string
  newMedicine: NewMedicineValues | null
  personId: string
  /** In a taper, of the phase that it has reached. */
  dose: string
  /** Of every amount in the form. */
  unit: string
  variesBy: 'nothing' | 'time' | 'weekday'
  times: { time: string; dose: string }[]
  /** From Monday on. */
  weekdayDoses: string[]
  taper: {
    isOn: boolean
    /** The stored amounts, with only the phases that are over. */
    past: ScheduleAmounts | null
    /** Of the phase that it has reached. */
    days: string
    /** How many of those are over. */
    daysDone: number
    /** Days at this dose that `days` leaves out, since they came before the taper was added. */
    daysBefore: number
    later: { dose: string; days: string }[]
  }
  pattern: Schedule['pattern']
  everyN: string
  weekdays: number[]
  daysOn: string
  daysOff: string
  dayOfMonth: string
  everyMonths: string
  startDate: Day
  length: { kind: 'ongoing' | 'days' | 'doses' | 'until'; endDate: Day; days: string; doses: string }
  meal: NonNullable<Schedule['meal']> | ''
  note: string
  remind: boolean
  /** 0 for no second reminder. */
  followUpMinutes: number
}

/** Where a course will be at the first dose that an edit can change. */
export interface CoursePosition {
  phase: number
  days: number
}

const AT_THE_START: CoursePosition = { phase: 0, days: 0 }

/** A finished course opens from its start, ready to be repeated. */
export function positionOf(schedule: Schedule, index: DoseIndex, moment: Moment): CoursePosition {
  const stopped: Schedule = schedule.state === 'ended' ? { ...schedule, state: 'paused' } : schedule
  const running = resumeSchedule({ schedule: stopped }, moment)
  const slot = firstEditableSlotOf(running, index, moment) ?? nextSlotOf(running, index, moment)
  return slot ? { phase: slot.phase, days: elapsedBefore(running, slot).days } : AT_THE_START
}

function taperOf(schedule: Partial<Schedule>, { phase, days }: CoursePosition): ScheduleFormValues['taper'] {
  const { dose = 1, doseByTime, doseByWeekday, phases = [] } = schedule
  const over = phases.slice(0, phase)
  // A last phase with no end is simply the dose from now on.
  if (!phases[phase]?.days) return { isOn: false, past: null, days: '', daysDone: 0, daysBefore: days, later: [] }
  return {
    isOn: true,
    past: phase > 0 ? { dose, doseByTime, doseByWeekday, phases: over } : null,
    days: String(phases[phase].days),
    daysDone: days - sumBy(over, one => one.days ?? 0),
    daysBefore: 0,
    later: phases
      .slice(phase + 1)
      .map(one => ({ dose: format.number(one.dose ?? dose), days: String(one.days ?? '') })),
  }
}

export function formValuesOf(schedule: Partial<Schedule>, today: Day, position = AT_THE_START): ScheduleFormValues {
  const { cycle = { daysOn: 21, daysOff: 7 }, monthly, length, endDate, startDate = today } = schedule
  const ofPhase = schedule.phases?.[position.phase]?.dose
  const { dose = 1, doseByTime, doseByWeekday }: Partial<Schedule> = ofPhase ? { dose: ofPhase } : schedule
  return {
    itemId: schedule.itemId ?? '',
    newMedicine: null,
    personId: schedule.personId ?? '',
    dose: format.number(dose),
    unit: schedule.unit ?? '',
    variesBy: doseByWeekday ? 'weekday' : doseByTime ? 'time' : 'nothing',
    times: sortedTimes(schedule.times ?? timesForCount([], 1)).map(time => ({
      time,
      dose: format.number(doseByTime?.[time] ?? dose),
    })),
    weekdayDoses: WEEKDAYS.map(weekday => format.number(doseByWeekday?.[weekday] ?? dose)),
    taper: taperOf(schedule, position),
    pattern: schedule.pattern ?? 'daily',
    everyN: String(schedule.everyN ?? 2),
    weekdays: schedule.weekdays ?? [],
    daysOn: String(cycle.daysOn),
    daysOff: String(cycle.daysOff),
    dayOfMonth: String(monthly?.day ?? Number(today.slice(8))),
    everyMonths: String(monthly?.every ?? 1),
    startDate,
    length: {
      kind: length?.kind ?? (endDate ? 'until' : 'ongoing'),
      endDate: endDate ?? '',
      days: length?.kind === 'days' ? String(length.count) : '',
      doses: length?.kind === 'doses' ? String(length.count) : '',
    },
    meal: schedule.meal ?? '',
    note: schedule.note ?? '',
    remind: schedule.remind ?? true,
    followUpMinutes: schedule.followUpMinutes ?? 0,
  }
}

/** The weekdays that can have a dose. */
export const doseWeekdaysOf = ({ pattern, weekdays }: Pick<ScheduleFormValues, 'pattern' | 'weekdays'>): number[] =>
  WEEKDAYS.filter(weekday => pattern !== 'weekdays' || weekdays.includes(weekday))

/** A taper whose last phase has a length is the whole course. */
export const endsWithTaper = ({ isOn, days, later }: ScheduleFormValues['taper']): boolean =>
  isOn && Boolean((later.at(-1)?.days ?? days).trim())
