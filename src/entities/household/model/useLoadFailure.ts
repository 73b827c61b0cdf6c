import { useMutation } from '@tanstack/react-query'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold, useSyncStatus } from '@/shared/records'
import type { Action } from '@/shared/ui'

/** Why the first load failed, and what to do about it. Undefined while the first try, or one that was asked for, runs. */
export function useLoadFailure() {
  const t = useT()
  const household = useHousehold()
  const { problem } = useSyncStatus()
  const retry = useMutation({ mutationFn: () => household.syncNow() })
  if (!problem || retry.isPending) return undefined

  const action: Action =
    problem === 'signedOut'
      ? { label: t('sync.signIn'), onPress: () => navigate('SignIn') }
      : { label: t('common.retry'), icon: 'refresh', onPress: () => retry.mutate() }
  const cause = t(problem === 'unreachable' ? 'sync.notLoaded.unreachable' : `sync.problems.${problem}`)
  return { cause, action }
}
