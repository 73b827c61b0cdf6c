import { type CareAlert, findMember } from '@sklyanka/core'
import { askAboutHousehold } from '@/entities/household'
import { currentLanguage, t } from '@/shared/i18n'
import { type Household, householdState, useHousehold, useMembership } from '@/shared/records'

/** What the person has dismissed on this phone: each person's latest round, and the watchers. */
export const dismissedOf = householdState<{ rounds: [personId: string, at: number][]; watcherIds: string[] }>(
  'care-alerts',
  { rounds: [], watcherIds: [] },
)

export const useMyAlerts = () => findMember(useMembership(), useHousehold().account.id)?.alerts ?? []

export const wordDelay = (minutes: number) =>
  minutes % 60 ? t('sharing.care.minutes', { number: minutes }) : t('sharing.care.hours', { number: minutes / 60 })

export const saveAlert = (household: Household, data: CareAlert) =>
  askAboutHousehold(household, {
    method: 'put',
    url: '/alerts',
    data,
    headers: { 'Accept-Language': currentLanguage() },
  })

export const stopAlert = (household: Household, personId: string) =>
  askAboutHousehold(household, { method: 'delete', url: '/alerts', params: { personId } })
