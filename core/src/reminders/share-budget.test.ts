import fc from 'fast-check'
import { anyMoment, anySchedule, sampleItem } from '../../../test/support/schedule-samples'
import { IOS_REMINDER_BUDGET } from './budget'
import { planReminders } from './plan'
import { planForHouseholds } from './share-budget'

const anyHousehold = fc.array(anySchedule, { maxLength: 3 }).map(schedules => ({
  schedules: schedules.map((schedule, index) => ({ ...schedule, id: `plan-${index}`, followUpMinutes: 15 })),
  doses: [],
  items: [sampleItem()],
}))

it('plans a single household as it is planned alone', () => {
  fc.assert(
    fc.property(anyHousehold, anyMoment, (sources, moment) => {
      const alone = planReminders(sources, IOS_REMINDER_BUDGET, moment)
      expect(planForHouseholds([sources], IOS_REMINDER_BUDGET, moment)).toEqual([alone])
    }),
    { numRuns: 30 },
  )
})

it('keeps any households to one budget, leaves none silent, and warns before the first stops', () => {
  fc.assert(
    fc.property(fc.array(anyHousehold, { minLength: 2, maxLength: 10 }), anyMoment, (households, moment) => {
      const plans = planForHouseholds(households, IOS_REMINDER_BUDGET, moment)
      const triggers = plans.flatMap(plan => plan.triggers)
      expect(triggers.length).toBeLessThanOrEqual(IOS_REMINDER_BUDGET.total)
      expect(plans.map(plan => plan.hasReminders)).toEqual(
        households.map(sources => planReminders(sources, IOS_REMINDER_BUDGET, moment).hasReminders),
      )
      const stopsAt = Math.min(...plans.map(plan => plan.stopsAt))
      if (stopsAt < Infinity) expect(triggers.filter(({ kind }) => kind === 'stopsNow')).toMatchObject([{ stopsAt }])
    }),
    { numRuns: 30 },
  )
})
