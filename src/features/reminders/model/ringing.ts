import { type DoseSources, MAX_PEOPLE_RUNG_FOR, personKeyOf, ringsByDefault } from '@sklyanka/core'
import { everyoneIn } from '@/entities/person'
import { type Household, householdState } from '@/shared/records'

export const ringingChoicesOf = householdState<{ choices: [personId: string, rings: boolean][] }>('ringing', {
  choices: [],
})

/** Choices count only while the household is shared, since only then can they be seen and changed. */
export function ringsHere(household: Household, personId: string): boolean {
  const { membership } = household
  if (!membership) return true
  const chosen = new Map(ringingChoicesOf(household).getState().choices).get(personId)
  return chosen ?? ringsByDefault(membership, membership.personId, personId)
}

export const chooseRinging = (household: Household, personId: string, rings: boolean) =>
  ringingChoicesOf(household).save(({ choices }) => ({ choices: [...new Map(choices).set(personId, rings)] }))

export const peopleRungFor = (household: Household) =>
  everyoneIn(household)
    .flatMap(({ id }) => (ringsHere(household, id) ? id : []))
    .slice(0, MAX_PEOPLE_RUNG_FOR)

export function ringingSourcesOf(household: Household): DoseSources {
  const { schedules, doses, items } = household.getDoseSources()
  return { doses, items, schedules: schedules.filter(schedule => ringsHere(household, personKeyOf(schedule))) }
}
