import { type Dose, findMember, FOUNDER, loginOf, personKeyOf, type Tint } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { shorten, t, useT } from '@/shared/i18n'
import { type Household, useHousehold, useMembership, useRecords } from '@/shared/records'
import { getUser, useUser } from '@/shared/session'

const LONGEST_NAME = 24

/** For a report, where "Me" says nothing. No id, or an empty one, means the founder. */
export function personName(household: Household, personId: string | undefined): string | undefined {
  if (personId) return household.getRecord('people', personId)?.name
  return household.me ? household.membership?.founderName : getUser()?.displayName
}

/** A deleted person's records keep their id, so they never pass for the founder's. */
export function personLabel(household: Household, personId: string | undefined): string {
  const { me, membership } = household
  const name = personName(household, personId)
  if ((personId || undefined) === me) return (!membership && name) || t('people.me')
  return name || t(!personId && loginOf(membership) ? 'people.founder' : 'people.former')
}

export function memberLabel(household: Household, userId: string): string {
  const member = findMember(household.membership, userId)
  return member || userId === household.account.id ? personLabel(household, member?.personId) : t('people.formerMember')
}

/** Who answered a dose. Undefined where that is obvious. */
export function giverInWords(household: Household, dose: Pick<Dose, 'status' | 'actedBy' | 'personId'>) {
  const { membership, account } = household
  const { status, actedBy } = dose
  if (!membership || !actedBy || (status !== 'taken' && status !== 'skipped')) return undefined
  const isOwnDose = findMember(membership, actedBy)?.personId === personKeyOf(dose)
  const deed = status === 'taken' && !isOwnDose ? 'given' : 'marked'
  if (actedBy !== account.id) return t(`people.${deed}.byOther`, { name: memberLabel(household, actedBy) })
  return isOwnDose ? undefined : t(`people.${deed}.byMe`)
}

/** False for the records of someone who lives alone, which need no name on them. */
export const needsPersonLabel = (household: Household, personId: string | undefined) =>
  Boolean(personId) || household.getRecords('people').length > 0

/** "Save · Masha", so that an action or a notice says whose it is. */
export const labelForPerson = (household: Household, personId: string | undefined, label: string): string =>
  needsPersonLabel(household, personId)
    ? `${label} · ${shorten(personLabel(household, personId), LONGEST_NAME)}`
    : label

/** The people who have a record, by name. The component is also drawn again whenever a `personLabel` changes. */
export function usePeople() {
  useT()
  useUser()
  useMembership()
  return [...useRecords('people')].sort((one, other) => one.name.localeCompare(other.name))
}

export interface PersonEntry {
  /** `FOUNDER`, or the id of a record. */
  id: string
  label: string
  tint?: Tint
}

/** "Me" first. A founder who has left is listed while a schedule or prescription is theirs. */
export function everyoneIn(household: Household): PersonEntry[] {
  const { membership, me = FOUNDER } = household
  const hasFounder =
    !membership ||
    loginOf(membership) ||
    [...household.getRecords('schedules'), ...household.getRecords('prescriptions')].some(one => !one.personId)
  const people = [...household.getRecords('people')].sort((one, other) => one.name.localeCompare(other.name))
  const all = [...(hasFounder ? [{ id: FOUNDER, tint: undefined }] : []), ...people]
  return sortBy(all, [({ id }) => id !== me]).map(({ id, tint }) => ({ id, tint, label: personLabel(household, id) }))
}

export function useEveryone() {
  usePeople()
  return everyoneIn(useHousehold())
}
