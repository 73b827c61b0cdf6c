import { FirstRun, useIsFirstRun } from '@/features/first-run'
import { useT } from '@/shared/i18n'
import { ErrorState, Screen } from '@/shared/ui'
import { Navigation } from './navigation/Navigation'
import { Providers } from './Providers'
import { useStartUp } from './useStartUp'

export function App() {
  const t = useT()
  const { phase, retry } = useStartUp()
  const isFirstRun = useIsFirstRun()
  return (
    <Providers>
      {phase === 'open' && (isFirstRun ? <FirstRun /> : <Navigation />)}
      {phase === 'failed' && (
        <Screen headerless>
          <ErrorState title={t('home.startFailed.title')} hint={t('home.startFailed.hint')} onRetry={retry} />
        </Screen>
      )}
    </Providers>
  )
}
