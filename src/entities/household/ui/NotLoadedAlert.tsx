import { useT } from '@/shared/i18n'
import { AlertCard } from '@/shared/ui'
import { useIsLoaded } from '../model/useIsLoaded'
import { useLoadFailure } from '../model/useLoadFailure'

/** For a screen that has something to show without the household's records. Draws nothing unless their first load failed. */
export function NotLoadedAlert() {
  const t = useT()
  const failure = useLoadFailure()
  const isLoaded = useIsLoaded()
  if (isLoaded || !failure) return null
  return (
    <AlertCard
      tone='amber'
      icon='cloud-alert-outline'
      title={t('sync.notLoaded.failed')}
      message={t('sync.notLoaded.consequence')}
      actions={[failure.action]}
    />
  )
}
