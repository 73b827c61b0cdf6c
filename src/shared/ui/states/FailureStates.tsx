import { useT } from '@/shared/i18n'
import type { Action } from '../basics/Button'
import { EmptyState } from './EmptyState'

interface FailureStateProps {
  title?: string
  hint?: string
  onRetry?: () => void
}

function useRetryAction(onPress: (() => void) | undefined): Action | undefined {
  const t = useT()
  return onPress && { label: t('common.retry'), icon: 'refresh', onPress }
}

export function ErrorState({ title, hint, onRetry }: FailureStateProps) {
  const t = useT()
  return (
    <EmptyState
      icon='alert-circle-outline'
      tone='amber'
      title={title ?? t('common.error.title')}
      hint={hint ?? t('common.error.hint')}
      action={useRetryAction(onRetry)}
    />
  )
}

export function OfflineState({ title, hint, onRetry }: FailureStateProps) {
  const t = useT()
  return (
    <EmptyState
      icon='wifi-off'
      tone='grey'
      title={title ?? t('common.offline.title')}
      hint={hint ?? t('common.offline.hint')}
      action={useRetryAction(onRetry)}
    />
  )
}
