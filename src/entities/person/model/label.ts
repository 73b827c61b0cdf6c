import { t, useT } from '@/shared/i18n'
import { type Household, useRecords } from '@/shared/records'
import { getUser, useUser } from '@/shared/session'

/** No id means the account's owner. A deleted person's records keep their id, so they never pass for the owner's. */
export function personLabel(household: Household, personId: string | undefined): string {
  if (!personId) return getUser()?.displayName || t('people.me')
  return household.getRecord('people', personId)?.name ?? t('people.former')
}

/** False for the records of someone who lives alone, which need no name on them. */
export const needsPersonLabel = (household: Household, personId: string | undefined) =>
  Boolean(personId) || household.getRecords('people').length > 0

/** The others in the household, by name. The component is also drawn again whenever a `personLabel` changes. */
export function usePeople() {
  useT()
  useUser()
  return [...useRecords('people')].sort((one, other) => one.name.localeCompare(other.name))
}
