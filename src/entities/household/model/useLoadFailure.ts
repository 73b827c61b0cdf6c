import { useMutation } from '@tanstack/react-query'
import { useT } from '@/shared/i18n'
import { useHousehold, useSyncStatus } from '@/shared/records'
import type { Action } from '@/shared/ui'
import { useSyncProblem } from './useSyncProblem'

/** Why the first load failed, and what to do about it. Undefined while the first try, or one that was asked for, runs. */
export function useLoadFailure() {
  const t = useT()
  const household = useHousehold()
  const { problem } = useSyncStatus()
  const retry = useMutation({ mutationFn: () => household.syncNow() })
  const explained = useSyncProblem()
  if (!explained || retry.isPending) return undefined
  if (explained.remedy) return { cause: explained.cause, action: explained.remedy }

  const action: Action = { label: t('common.retry'), icon: 'refresh', onPress: () => retry.mutate() }
  return { cause: problem === 'unreachable' ? t('sync.notLoaded.unreachable') : explained.cause, action }
}
