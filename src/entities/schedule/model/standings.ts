import {
  type CabinetItem,
  type CourseSummary,
  type Day,
  indexDoses,
  type Schedule,
  type SchedulePhase,
  summariseCourse,
} from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useDoseSources } from '@/entities/dose'
import { useMoment } from '@/shared/clock'
import { useRunOutDays } from './supply'

const PHASE_ORDER: SchedulePhase[] = ['running', 'paused', 'finished']

/** A schedule as it stands now. */
export interface ScheduleStanding extends CourseSummary {
  schedule: Schedule
  item: CabinetItem | undefined
  phase: SchedulePhase
  runsOutOn: Day | undefined
}

/** Every schedule, or one item's: the running ones first, by their next dose. */
export function useScheduleStandings(itemId?: string): ScheduleStanding[] {
  const { schedules, doses, items } = useDoseSources()
  const runOutDays = useRunOutDays()
  const moment = useMoment()

  return useMemo(() => {
    const index = indexDoses(doses, moment.zone)
    const itemsById = new Map(items.map(item => [item.id, item]))
    const standings = schedules
      .filter(schedule => !itemId || schedule.itemId === itemId)
      .map((schedule): ScheduleStanding => {
        const summary = summariseCourse(schedule, index, moment)
        const phase = !summary.next ? 'finished' : schedule.state === 'paused' ? 'paused' : 'running'
        return {
          ...summary,
          schedule,
          phase,
          item: itemsById.get(schedule.itemId),
          runsOutOn: runOutDays.get(schedule.itemId),
        }
      })
    return sortBy(standings, [
      ({ phase }) => PHASE_ORDER.indexOf(phase),
      ({ next, schedule }) => next?.at ?? -Date.parse(schedule.updatedAt),
    ])
  }, [schedules, doses, items, itemId, runOutDays, moment])
}
