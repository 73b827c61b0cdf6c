import { useItemStates } from '@/entities/cabinet-item'
import { useIsLoaded } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { useUser } from '@/shared/session'
import { FactLine } from '@/shared/ui'

/** The expiring count when it is zero. Any other count is among the cabinet's alerts. */
export function NothingExpiring() {
  const t = useT()
  const itemStates = useItemStates()
  const isLoaded = useIsLoaded()
  const days = useUser()?.expiryWarnDays
  const has = (state: string) => itemStates.some(({ expiry }) => expiry === state)
  if (!isLoaded || has('expiring') || !has('good')) return null
  return <FactLine icon='calendar-check-outline' text={t('home.nothingExpiring', { days })} />
}
