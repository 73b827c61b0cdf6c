import { DAY_MS, type Dose, intakesOf } from '@sklyanka/core'
import { compact, isEqual, sortBy } from 'es-toolkit'
import { doseTitle } from '@/entities/dose'
import { memberLabel, personLabel } from '@/entities/person'
import { afterBackgroundRun } from '@/shared/background'
import { oneAtATime } from '@/shared/events'
import { format, t } from '@/shared/i18n'
import { showNotice } from '@/shared/notifications'
import { type Household, type HouseholdService, householdState } from '@/shared/records'

const NEWS_FOR_MS = 7 * DAY_MS

export const noticedOf = householdState<Record<'toldIds' | 'dismissedIds', string[]>>('double-doses', {
  toldIds: [],
  dismissedIds: [],
})

export const doubleDosesAmong = (doses: readonly Dose[], now: number) =>
  doses.filter(dose => dose.alsoTaken && intakesOf(dose).length > 1 && Date.parse(dose.dueAt) > now - NEWS_FOR_MS)

export function wordDoubleDose(household: Household, dose: Dose) {
  const marks = sortBy(intakesOf(dose), ['at']).map(
    ({ by, at }) => `${memberLabel(household, by)} (${format.dateTime(at)})`,
  )
  const title = t('sharing.twice.title')
  const bodyWith = (medicine?: string) =>
    t('sharing.twice.body', {
      dose: compact([personLabel(household, dose.personId), medicine]).join(': '),
      marks: marks.join('\n'),
    })
  return { title, body: bodyWith(doseTitle(dose)), withoutNames: { title, body: bodyWith() } }
}

async function tellGivers(household: Household) {
  const { toldIds } = noticedOf(household).getState()
  const mine = doubleDosesAmong(household.getRecentDoses(), household.moment().now).filter(dose =>
    intakesOf(dose).some(({ by }) => by === household.account.id),
  )
  for (const dose of mine.filter(({ id }) => household.isOpen && !toldIds.includes(id))) {
    const link = { screen: 'Today', householdId: household.id } as const
    await showNotice({ id: `twice/${dose.id}`, channel: 'doses', ...wordDoubleDose(household, dose), ...link })
  }
  const ids = mine.map(({ id }) => id)
  if (!isEqual(ids, toldIds)) await noticedOf(household).save({ toldIds: ids })
}

/** Notifies each of the members who marked one dose as taken without knowing of the other. */
export const doubleDoseWatch: HouseholdService = {
  start(household) {
    const tell = oneAtATime(() => tellGivers(household))
    return [household.onSyncEnded(tell), afterBackgroundRun(tell)]
  },
}
