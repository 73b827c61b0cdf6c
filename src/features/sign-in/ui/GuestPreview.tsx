import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { Button, IconCircle, Picture, Row, Screen, Stack, Text, useLargeText } from '@/shared/ui'

const AREAS = {
  cabinet: { picture: 'cabinet', icons: ['shield-alert-outline', 'calendar-clock', 'package-variant'] },
  doses: { picture: 'reminder', icons: ['bell-ring-outline', 'check-circle-outline', 'account-multiple-outline'] },
  history: { picture: 'calendar', icons: ['calendar-check-outline', 'chart-box-outline', 'file-chart-outline'] },
  people: { picture: 'family', icons: ['calendar-clock-outline', 'bell-ring-outline', 'file-chart-outline'] },
  prescriptions: { picture: 'prescription', icons: ['camera-outline', 'calendar-clock', 'cloud-off-outline'] },
  purchases: { picture: 'list', icons: ['package-variant', 'counter', 'store-marker-outline'] },
  orders: { picture: 'bag', icons: ['tag-outline', 'wallet-outline', 'first-aid-kit'] },
  data: { picture: 'cabinet', icons: ['cloud-sync-outline', 'cloud-off-outline', 'swap-vertical'] },
} as const
export type LockedArea = keyof typeof AREAS

const GAINS = [
  ['first', 0],
  ['second', 1],
  ['third', 2],
] as const

interface GuestPreviewProps {
  area: LockedArea
  onSignIn: () => void
}

/** What a screen will give once the guest has signed in. */
export function GuestPreview({ area, onSignIn }: GuestPreviewProps) {
  const t = useT()
  const isLargeText = useLargeText()
  const { picture, icons } = AREAS[area]
  return (
    <Screen footer={<Button size='large' label={t('account.signIn')} onPress={onSignIn} />}>
      <Stack align='center' justify='center' style={styles.preview}>
        <Picture name={picture} width={260} />
        <Text role='heading' variant='title' centered>
          {t(`guest.${area}.title`)}
        </Text>
        <Stack style={styles.gains}>
          {GAINS.map(([gain, index]) => (
            <Row key={gain} style={styles.gain}>
              {!isLargeText && <IconCircle icon={icons[index]} size={36} />}
              <Text>{t(`guest.${area}.${gain}`)}</Text>
            </Row>
          ))}
        </Stack>
      </Stack>
      <Text variant='small' tone='secondary' centered>
        {t('guest.how')}
      </Text>
    </Screen>
  )
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1 },
  gains: { gap: 12, width: '100%', maxWidth: 330 },
  gain: { gap: 12 },
})
