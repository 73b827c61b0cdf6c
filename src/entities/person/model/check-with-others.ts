import { type DoseDraft, intakesOf } from '@sklyanka/core'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { showToast } from '@/shared/ui'
import { memberLabel } from './label'

/** Someone else's dose may be marked on a phone that is offline, so it is never called missed. */
export const isUnconfirmed = ({ membership, me }: Household, { status, personId }: DoseDraft) =>
  status === 'missed' && personId !== me && (membership?.members.length ?? 0) > 1

/** For just before doses are marked as taken. Says so if a short sync finds one given, and gives the ids of the rest. */
export async function checkWithOthers(household: Household, doseIds: readonly string[]) {
  await household.syncBriefly()
  const intakesFor = (id: string) => intakesOf(household.getRecord('doses', id))
  const [given] = doseIds.flatMap(intakesFor)
  if (given) {
    const facts = { name: memberLabel(household, given.by), time: format.time(given.at) }
    showToast(t('sharing.twice.already', facts), { kind: 'error' })
  }
  return doseIds.filter(id => intakesFor(id).length === 0)
}
