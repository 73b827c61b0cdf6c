import { StyleSheet } from 'react-native'
import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import type { PhoneMaker } from '@/shared/notifications'
import { showSystemSettings } from '@/shared/permissions'
import { Button, Card, Row, Text } from '@/shared/ui'

const STEPS = ['first', 'second'] as const

/** The steps start from the app's own page in the settings: a maker's screens move with each version of its system. */
export function AutostartGuide({ maker }: { maker: PhoneMaker }) {
  const t = useT()
  return (
    <Card>
      <Text role='heading' variant='strong'>
        {t(`reminders.autostart.${maker}.title`)}
      </Text>
      <Text variant='small' tone='secondary'>
        {t('reminders.autostart.why')}
      </Text>
      {STEPS.map((step, index) => (
        <Row key={step} align='flex-start'>
          <Text variant='strong' tone='green' style={styles.number}>{`${index + 1}.`}</Text>
          <Text>{t(`reminders.autostart.${maker}.${step}`)}</Text>
        </Row>
      ))}
      <Button
        variant='tinted'
        icon='cog-outline'
        label={t('common.openSettings')}
        onPress={() => showSystemSettings().catch(logFailure)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({ number: { flexShrink: 0 } })
