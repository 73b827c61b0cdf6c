import { isEqual, isUndefined, omitBy, sortBy } from 'es-toolkit'
import type { Schedule } from '../records'
import { addDays } from '../time'
import { elapsedBefore, lastCountedDoseOf, phaseStartsOf } from './course'
import { patternPlacesOn, versionsOf } from './versions'

// Format 1 stored a course by its results: `steps` with dates, and an `endDate` with an `endTime`. The routes of
// /schedules still speak in those terms too.

function stepsOf(schedule: Schedule): Schedule['steps'] {
  const starts = phaseStartsOf(schedule)
  const steps = schedule.phases?.flatMap(({ dose }, index) => {
    const from = starts[index]
    return dose && from ? { from, dose } : []
  })
  return steps?.length ? steps : undefined
}

/** The dates of a stopped course are those that it had when it stopped. */
const asIfRunning = (schedule: Schedule): Schedule => ({ ...schedule, state: 'active' })

export function withDatedTerms(schedule: Schedule): Schedule {
  const running = asIfRunning(schedule)
  const last = lastCountedDoseOf(running)
  return { ...schedule, ...omitBy({ steps: stepsOf(running), endDate: last?.day, endTime: last?.time }, isUndefined) }
}

function phasesOfSteps(schedule: Schedule): Partial<Schedule> {
  const doseByStart = new Map<number, number | undefined>([[0, undefined]])
  for (const { from, dose } of sortBy(schedule.steps ?? [], ['from']))
    doseByStart.set(elapsedBefore(schedule, { day: from, time: '00:00' }).days, dose)

  const starts = [...doseByStart.keys()]
  const phases = starts.map((start, index) => ({
    ...(index > 0 && { dose: doseByStart.get(start) }),
    ...(index + 1 < starts.length && { days: starts[index + 1]! - start }),
  }))
  const fromTheStart = doseByStart.get(0)
  return {
    ...(fromTheStart && { dose: fromTheStart, doseByTime: undefined, doseByWeekday: undefined }),
    phases: phases.length > 1 ? phases : undefined,
  }
}

function lengthOfEnd(schedule: Schedule): Partial<Schedule> {
  const { endDate, endTime } = schedule
  if (!endDate || !endTime) return { length: undefined }
  const firstLeftOut = patternPlacesOn(versionsOf(schedule), endDate).find(({ time }) => time > endTime)
  const count = elapsedBefore(schedule, firstLeftOut ?? { day: addDays(endDate, 1), time: '00:00' }).doses
  return { length: { kind: 'doses', count }, endDate: undefined }
}

/** Gives the same doses by lengths. Dates that only repeat what `held` was served with change nothing. */
export function withoutDatedTerms(sent: Schedule, held?: Schedule): Schedule {
  const served = held && withDatedTerms(held)
  let schedule = sent

  if (sent.steps && isEqual(sent.steps, served?.steps) && sent.startDate === held?.startDate) {
    schedule = { ...sent, phases: sent.phases ?? held.phases }
  } else if (sent.steps) {
    // A dated step begins at midnight, so the days are counted from one.
    schedule = { ...sent, startTime: undefined }
    schedule = { ...schedule, ...phasesOfSteps(asIfRunning(schedule)) }
  }

  const repeatsEnd = sent.endDate === served?.endDate && (sent.endTime ?? served?.endTime) === served?.endTime
  if (repeatsEnd && (sent.length || schedule.phases?.at(-1)?.days)) {
    schedule = { ...schedule, endDate: sent.length ? undefined : held?.endDate }
  } else if (sent.endDate || sent.endTime) {
    const phases = schedule.phases?.map(({ days, ...phase }, index, all) =>
      all[index + 1] ? { ...phase, days } : phase,
    )
    schedule = { ...schedule, phases, ...lengthOfEnd(asIfRunning(schedule)) }
  }
  return omitBy({ ...schedule, steps: undefined, endTime: undefined }, isUndefined) as Schedule
}
