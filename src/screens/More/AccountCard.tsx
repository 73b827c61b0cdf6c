import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useLoginLapsed, useUser } from '@/shared/session'
import { AlertCard } from '@/shared/ui'

export function AccountCard() {
  const t = useT()
  const user = useUser()
  const isLapsed = useLoginLapsed()
  if (user && !isLapsed)
    return (
      <AlertCard
        tone='green'
        icon='account-circle-outline'
        title={t('more.signedIn')}
        message={user.authId}
        onPress={() => navigate('Settings')}
      />
    )
  return (
    <AlertCard
      tone={isLapsed ? 'amber' : 'green'}
      icon='login'
      title={t('account.signIn')}
      message={t(isLapsed ? 'account.lapsed' : 'more.whySignIn')}
      onPress={() => navigate('SignIn')}
    />
  )
}
