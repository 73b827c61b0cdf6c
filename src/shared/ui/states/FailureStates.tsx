import { useT } from '@/shared/i18n'
import { EmptyState } from './EmptyState'

const signs = {
  error: { icon: 'alert-circle-outline', tone: 'amber' },
  offline: { icon: 'wifi-off', tone: 'grey' },
} as const

interface FailureStateProps {
  title?: string
  hint?: string
  onRetry?: () => void
}

function FailureState({ cause, title, hint, onRetry }: FailureStateProps & { cause: keyof typeof signs }) {
  const t = useT()
  return (
    <EmptyState
      {...signs[cause]}
      title={title ?? t(`common.${cause}.title`)}
      hint={hint ?? t(`common.${cause}.hint`)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  )
}

export const ErrorState = (props: FailureStateProps) => <FailureState cause='error' {...props} />
export const OfflineState = (props: FailureStateProps) => <FailureState cause='offline' {...props} />
