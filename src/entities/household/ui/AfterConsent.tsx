import type { ReactNode } from 'react'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useNeedsConsent } from '@/shared/session'
import { EmptyState, Screen } from '@/shared/ui'

/** Nobody joins or shares a household before they have agreed to the processing of their health data. */
export function AfterConsent({ children }: { children: ReactNode }) {
  const t = useT()
  if (!useNeedsConsent()) return children
  return (
    <Screen>
      <EmptyState
        icon='shield-account-outline'
        tone='amber'
        title={t('sharing.consentFirst')}
        action={{ label: t('account.consent.open'), onPress: () => navigate('SignIn') }}
      />
    </Screen>
  )
}
