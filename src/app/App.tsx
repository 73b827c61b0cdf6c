import { FirstRun, useIsFirstRun } from '@/features/first-run'
import { useT } from '@/shared/i18n'
import { AccountProvider } from '@/shared/session'
import { ErrorState, Screen } from '@/shared/ui'
import { Navigation } from './navigation/Navigation'
import { Providers } from './Providers'
import { useStartUp } from './useStartUp'

export function App() {
  const t = useT()
  const { account, hasFailed, retry } = useStartUp()
  const isFirstRun = useIsFirstRun()
  return (
    <Providers>
      {account && <AccountProvider account={account}>{isFirstRun ? <FirstRun /> : <Navigation />}</AccountProvider>}
      {hasFailed && (
        <Screen headerless>
          <ErrorState title={t('home.startFailed.title')} hint={t('home.startFailed.hint')} onRetry={retry} />
        </Screen>
      )}
    </Providers>
  )
}
