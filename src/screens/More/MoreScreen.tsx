import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { MenuRow, Screen } from '@/shared/ui'

export function MoreScreen() {
  const t = useT()
  return (
    <Screen>
      <MenuRow icon='login' title={t('account.signIn')} onPress={() => navigate('SignIn')} />
    </Screen>
  )
}
