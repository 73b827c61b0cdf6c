import { OperatorCard } from '@/entities/operator'
import { APP_VERSION } from '@/shared/config'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { Disclaimer, Logo, MenuRow, RowGroup, Screen, Stack, Text } from '@/shared/ui'

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const t = useT()
  return (
    <Screen>
      <Stack gap='sm' align='center'>
        <Logo size={80} />
        <Text role='heading' variant='title'>
          {t('common.appName')}
        </Text>
        <Text tone='secondary'>{t('account.about.version', { version: APP_VERSION })}</Text>
      </Stack>
      <OperatorCard />
      <RowGroup>
        <MenuRow
          icon='shield-lock-outline'
          tone='green'
          title={t('account.about.privacy.title')}
          hint={t('account.about.privacy.hint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <MenuRow
          icon='license'
          tone='grey'
          title={t('account.about.licences.title')}
          hint={t('account.about.licences.hint')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <Disclaimer />
    </Screen>
  )
}
