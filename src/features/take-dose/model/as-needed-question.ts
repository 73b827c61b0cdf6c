import { type AsNeededIntake, comingDosesLike, linkTo, recentIntakeOf } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { intakeInWords, plannedInWords } from '@/entities/dose'
import { breachesInWords } from '@/entities/limit'
import { t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { confirm } from '@/shared/ui'

/**
 * Asks once, if the dose goes past a limit, or its substance is in another medicine's schedule, or another phone has
 * given it since the form was drawn. `seenIds` are the doses that the form showed.
 */
export async function agreesToAsNeeded(
  household: Household,
  { item, personId, takenAt }: AsNeededIntake,
  seenIds: readonly string[],
) {
  await household.syncBriefly()
  const [medicine, sources, moment] = [linkTo(item), household.getDoseSources(), household.moment()]
  const breaches = breachesInWords(household, medicine, personId, takenAt ? Date.parse(takenAt) : moment.now)
  const taken = recentIntakeOf(medicine, personId, sources, moment.now).alike.filter(
    dose => !seenIds.includes(dose.id) || (dose.scheduleId && dose.itemId !== item.id),
  )
  const coming = comingDosesLike(medicine, personId, sources, moment).filter(({ dose }) => dose.itemId !== item.id)
  const facts = [
    ...breaches,
    ...uniqBy(taken, dose => dose.itemId).map(dose => `${t('limits.same.taken', { dose: intakeInWords(dose) })}.`),
    ...coming.map(entry => `${t('limits.same.planned', { dose: plannedInWords(entry) })}.`),
  ]
  return (
    facts.length === 0 ||
    confirm({
      title: t(breaches.length > 0 ? 'limits.breach.title' : 'safety.overlap.title'),
      message: [...facts, t('safety.askIfUnsure')].join('\n\n'),
      confirmLabel: t('limits.breach.record'),
      risky: true,
    })
  )
}
