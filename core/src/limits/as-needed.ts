import { orderBy, uniqWith } from 'es-toolkit'
import { isSameUnit } from '../amounts'
import type { CabinetItem, Dose, Limit } from '../records'
import { intakeTimeOf, isAlike, isSameLink, linkTo, type LoggedMedicine, takenAfter, wordingKeyOf } from '../safety'
import { DAY_MS } from '../time'
import { limitsOn, type LimitSources, limitStatusOf } from './limits'

/** An amount carries over only to the same medicine in the same strength: 5 ml of another syrup is another dose. */
const isOfItem = ({ itemId = '', name = '', strength }: LoggedMedicine, item: CabinetItem) =>
  isSameLink({ itemId, name, strength }, linkTo(item)) && wordingKeyOf(strength) === wordingKeyOf(item.strength)

const asNeededIn = (doses: readonly Dose[]) =>
  takenAfter(
    doses.filter(dose => !dose.scheduleId),
    -Infinity,
  )

export const lastAsNeededDose = (doses: readonly Dose[]): Dose | undefined => asNeededIn(doses)[0]

/** The limit that was entered for this very medicine. If two phones each made one, the later wins. */
export const ownLimitOf = (
  item: CabinetItem,
  personId: string | undefined,
  limits: readonly Limit[],
): Limit | undefined =>
  orderBy(limits, ['updatedAt'], ['desc']).find(limit => limit.personId === personId && isOfItem(limit.medicine, item))

/** The amount in this person's limit, or else the one that they last took as needed. */
export function usualAmountOf(
  item: CabinetItem,
  personId: string | undefined,
  { limits, doses }: LimitSources,
): number | undefined {
  const last = asNeededIn(doses).find(dose => dose.personId === personId && isOfItem(dose, item))
  return [ownLimitOf(item, personId, limits)?.usual, last].find(one => one?.unit && isSameUnit(one.unit, item.unit))
    ?.amount
}

/** Who had this substance in the last two days, as needed or else on schedule, or else the only one with a limit on it. */
export function likelyTakerOf(
  item: CabinetItem,
  { doses, items, limits }: LimitSources,
  now: number,
): { personId?: string } | undefined {
  const medicine = linkTo(item)
  const recent = takenAfter(doses, now - 2 * DAY_MS).filter(dose => isAlike(medicine, dose, items))
  const [dose] = orderBy(recent, [one => !one.scheduleId, one => isOfItem(one, item)], ['desc', 'desc'])
  const [limit, ...others] = limits.filter(one => isOfItem(one.medicine, item))
  return dose ?? (others.every(({ personId }) => personId === limit?.personId) ? limit : undefined)
}

/**
 * For each person and substance, the latest dose, if it was taken as needed or under a limit. It is listed for 24 hours,
 * or until its wait ends.
 */
export function dosesToWatch(sources: LimitSources, now: number): Dose[] {
  const { doses, items, limits } = sources
  const watched = doses.filter(
    dose => !dose.scheduleId || (limits.length > 0 && limitsOn(dose, dose.personId, sources).length > 0),
  )
  return uniqWith(
    takenAfter(watched, -Infinity),
    (one, other) => one.personId === other.personId && isAlike(one, other, items),
  ).filter(
    dose =>
      intakeTimeOf(dose) > now - DAY_MS ||
      limitStatusOf(limitsOn(dose, dose.personId, sources), sources, now).notBefore,
  )
}
