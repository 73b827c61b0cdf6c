import { useMutation } from '@tanstack/react-query'
import type { AxiosRequestConfig } from 'axios'
import { api, apiErrorOf } from '@/shared/api'
import { t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { showToast } from '@/shared/ui'

const WORDED_REFUSALS = [
  'invalid_invitation',
  'already_member',
  'too_many_requests',
  'too_many_members',
  'too_many_households',
  'too_many_invitations',
  'too_many_alerts',
  'person_unavailable',
  'channel_unavailable',
  'has_members',
  'owner_stays',
  'owner_only',
] as const

export function wordRefusal(error: unknown): string {
  const refusal = apiErrorOf(error)
  if (!refusal) return t('sharing.refusals.unreachable')
  return t(`sharing.refusals.${WORDED_REFUSALS.find(code => code === refusal.code) ?? 'other'}`)
}

/** A request under `/households/:id`. The sync after it brings the roster as it then stands, even after a refusal. */
export const askAboutHousehold = (household: Household, { url = '', ...request }: AxiosRequestConfig) =>
  api
    .request({ ...request, url: `/households/${household.id}${url}`, senderId: household.account.id })
    .finally(() => household.syncNow())

/** Runs requests that need the server, and shows why one failed. */
export function useHouseholdAction() {
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: error => showToast(wordRefusal(error), { kind: 'error' }),
  })
  return { run: mutate, isPending }
}
