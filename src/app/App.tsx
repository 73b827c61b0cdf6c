import { useT } from '@/shared/i18n'
import { ErrorState, Screen } from '@/shared/ui'
import { Navigation } from './navigation/Navigation'
import { Providers } from './Providers'
import { useStartUp } from './useStartUp'

export function App() {
  const t = useT()
  const { phase, retry } = useStartUp()
  return (
    <Providers>
      {phase === 'open' && <Navigation />}
      {phase === 'failed' && (
        <Screen headerless>
          <ErrorState title={t('home.startFailed.title')} hint={t('home.startFailed.hint')} onRetry={retry} />
        </Screen>
      )}
    </Providers>
  )
}
