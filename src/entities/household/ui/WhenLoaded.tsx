import type { ReactNode } from 'react'
import { useT } from '@/shared/i18n'
import { EmptyState, LoadingState } from '@/shared/ui'
import { useIsLoaded } from '../model/useIsLoaded'
import { useLoadFailure } from '../model/useLoadFailure'

function NotLoaded() {
  const t = useT()
  const failure = useLoadFailure()
  if (!failure) return <LoadingState label={t('sync.notLoaded.loading')} />
  return (
    <EmptyState
      icon='cloud-alert-outline'
      tone='amber'
      title={t('sync.notLoaded.failed')}
      hint={failure.cause}
      action={failure.action}
    />
  )
}

interface WhenLoadedProps {
  children: ReactNode
}

/** Goes round every state that says that the household lacks something: on a new phone it may only not be fetched yet. */
export function WhenLoaded({ children }: WhenLoadedProps) {
  return useIsLoaded() ? children : <NotLoaded />
}
