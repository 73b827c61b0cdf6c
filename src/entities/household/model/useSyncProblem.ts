import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useSyncStatus } from '@/shared/records'
import { useLoginLapsed, useNeedsConsent } from '@/shared/session'
import type { Action } from '@/shared/ui'

/** Why the last sync failed, and the way out where trying again is none. */
export function useSyncProblem(): { cause: string; remedy?: Action } | undefined {
  const t = useT()
  const { problem } = useSyncStatus()
  const needsConsent = useNeedsConsent()
  const isLapsed = useLoginLapsed()
  const onPress = () => navigate('SignIn')

  if (needsConsent && !isLapsed)
    return { cause: t('account.consent.needed'), remedy: { label: t('account.consent.open'), onPress } }
  if (!problem) return undefined
  const remedy = problem === 'signedOut' ? { label: t('sync.signIn'), onPress } : undefined
  return { cause: t(`sync.problems.${problem}`), remedy }
}
