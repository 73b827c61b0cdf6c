import {
  type CabinetItem,
  type CourseSummary,
  type Day,
  type Schedule,
  type SchedulePhase,
  summariseCourse,
} from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useDoseIndex, useDoseSources } from '@/entities/dose'
import { useMoment } from '@/shared/clock'
import { useRunOutDays } from './supply'

const STATUS_ORDER: SchedulePhase[] = ['running', 'paused', 'finished']

/** A schedule with how far it has come. */
export interface Course extends CourseSummary {
  schedule: Schedule
  item: CabinetItem | undefined
  runsOutOn: Day | undefined
}

/** Every schedule, or one item's: the running ones first, by their next dose. */
export function useCourses(itemId?: string): Course[] {
  const { schedules, items } = useDoseSources()
  const index = useDoseIndex()
  const runOutDays = useRunOutDays()
  const moment = useMoment()

  return useMemo(() => {
    const itemsById = new Map(items.map(item => [item.id, item]))
    const courses = schedules
      .filter(schedule => !itemId || schedule.itemId === itemId)
      .map(schedule => ({
        ...summariseCourse(schedule, index, moment),
        schedule,
        item: itemsById.get(schedule.itemId),
        runsOutOn: runOutDays.get(schedule.itemId),
      }))
    return sortBy(courses, [
      ({ status }) => STATUS_ORDER.indexOf(status),
      ({ next, schedule }) => next?.at ?? -Date.parse(schedule.updatedAt),
    ])
  }, [schedules, index, items, itemId, runOutDays, moment])
}
