import { sortBy, sum, uniq } from 'es-toolkit'
import type { Moment } from '../time'
import { KEPT_FOR_NOTICES, type ReminderBudget } from './budget'
import { planReminders, type ReminderPlan, type ReminderSources } from './plan'
import { isReminding } from './rounds'
import { type PlannedTrigger, soonestFirst } from './triggers'

const timesADayOf = ({ schedules }: ReminderSources) =>
  uniq(schedules.filter(isReminding).flatMap(({ times }) => times)).length

/**
 * Divides the triggers by each household's number of dose times a day, so that all are armed about as far ahead.
 * Triggers that a smaller household does not use go to the larger ones.
 */
function planEach(households: readonly ReminderSources[], budget: ReminderBudget, moment: Moment) {
  const needs = households.map((sources, index) => ({ sources, index, need: timesADayOf(sources) }))
  const left = { room: budget.first, need: sum(needs.map(({ need }) => need)) }
  const plans: ReminderPlan[] = []
  for (const { sources, index, need } of sortBy(needs, ['need'])) {
    const first = need === 0 ? left.room : Math.ceil((left.room * need) / left.need)
    const plan = (plans[index] = planReminders(sources, { ...budget, first }, moment))
    left.room -= plan.triggers.filter(isOfKind('first', 'repeat', 'courseEnd')).length
    left.need -= need
  }
  return plans
}

const isOfKind =
  (...kinds: PlannedTrigger['kind'][]) =>
  ({ kind }: PlannedTrigger) =>
    kinds.includes(kind)

/** A plan for each household on a phone, which together keep to the phone's one budget. */
export function planForHouseholds(
  households: readonly ReminderSources[],
  budget: ReminderBudget,
  moment: Moment,
): ReminderPlan[] {
  const plans = planEach(households, budget, moment)
  const all = soonestFirst(plans.flatMap(({ triggers }) => triggers))
  // Each of these asks the person to open the app, which serves every household.
  const requestKinds = ['stopsNow', 'stopsSoon', 'idle'] as const
  const requests = requestKinds.flatMap(kind => all.find(isOfKind(kind)) ?? [])
  const rest = all.filter(trigger => !isOfKind(...requestKinds)(trigger))
  const notices = all.filter(isOfKind('expiring', 'expired', 'reading', 'renewal', 'other'))

  const byImportance = uniq([
    ...all.filter(isOfKind('first', 'repeat', 'courseEnd')),
    ...all.filter(isOfKind('snooze')),
    ...[...requests, ...all.filter(isOfKind('waitEnded')), ...notices].slice(0, KEPT_FOR_NOTICES),
    ...all.filter(isOfKind('followUp')),
    ...requests,
    ...rest,
  ])
  const kept = new Set(byImportance.slice(0, budget.total))
  return plans.map(plan => ({ ...plan, triggers: plan.triggers.filter(trigger => kept.has(trigger)) }))
}
