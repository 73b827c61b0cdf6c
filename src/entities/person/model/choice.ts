import { FOUNDER } from '@sklyanka/core'
import { useState } from 'react'
import { type Household, useRecords } from '@/shared/records'

// No record id holds a NUL, so neither of these can be a person's.
export const EVERYONE = '\0everyone'
export const FOUNDER_CHOICE = '\0owner'

/** `EVERYONE`, `FOUNDER_CHOICE` for the founder, or a person's id. */
export type PersonChoice = string

/** For a route's `personId`, which is absent where the form should choose. */
export const personParamOf = (choice: PersonChoice) =>
  choice === EVERYONE ? undefined : choice.replace(FOUNDER_CHOICE, FOUNDER)

/** The `personId` that a new record starts with: the one asked for, or "me", or the one person that a carer looks after. */
export function defaultPersonOf(household: Household, asked?: string): string | undefined {
  if (asked !== undefined) return asked || undefined
  const [only, another] = household.getRecords('people')
  const isCarer = !household.isOwn && household.getRecords('schedules').every(({ personId }) => personId)
  return household.me ?? (isCarer && !another ? only?.id : undefined)
}

export const isForPerson = ({ personId }: { personId?: string }, choice: PersonChoice) =>
  choice === EVERYONE || choice === (personId ?? FOUNDER_CHOICE)

/**
 * State for a `PersonFilter`, which is reset when its person is deleted. With nobody else in the household there is no
 * filter, and the choice is `whenAlone`: pass `FOUNDER_CHOICE` where records are added up, so that a former member's stay out.
 */
export function usePersonChoice(whenAlone: PersonChoice = EVERYONE) {
  const people = useRecords('people')
  const [chosen, setChosen] = useState<PersonChoice>(EVERYONE)
  const choice = chosen === FOUNDER_CHOICE || people.some(({ id }) => id === chosen) ? chosen : EVERYONE
  return [people.length > 0 ? choice : whenAlone, setChosen] as const
}

/** The usual person if any of these records is theirs, or if there are none. Otherwise the person of the last. */
export function defaultPersonAmong(household: Household, records: readonly { personId?: string }[]) {
  const usual = defaultPersonOf(household)
  const present = records.filter(({ personId }) => !personId || household.getRecord('people', personId))
  const last = present.at(-1)
  return last && present.every(({ personId }) => personId !== usual) ? last.personId : usual
}
