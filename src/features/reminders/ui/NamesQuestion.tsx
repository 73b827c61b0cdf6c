import { View } from 'react-native'
import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import { chooseMedicineNames, type NotificationWording } from '@/shared/notifications'
import { makeStyles } from '@/shared/theme'
import { Card, Icon, Row, Stack, Text } from '@/shared/ui'

/** Each answer shows the person's own next reminder as it would then read. */
export function NamesQuestion({ reminder }: { reminder: NotificationWording }) {
  const t = useT()
  const styles = useStyles()
  const samples = { shown: reminder, hidden: reminder.withoutNames === 'same' ? reminder : reminder.withoutNames }
  return (
    <>
      <Text tone='secondary'>{t('reminders.names.why')}</Text>
      {(['shown', 'hidden'] as const).map(names => (
        <Card key={names} onPress={() => chooseMedicineNames(names).catch(logFailure)}>
          <Row>
            <Stack grow>
              <Text variant='strong' tone='green'>
                {t(`reminders.names.${names}`)}
              </Text>
            </Stack>
            <Icon name='chevron-right' tone='secondary' />
          </Row>
          <View style={styles.sample}>
            <Text variant='label'>{samples[names].title}</Text>
            <Text variant='small' numberOfLines={3}>
              {samples[names].body}
            </Text>
          </View>
        </Card>
      ))}
      <Text variant='small' tone='secondary'>
        {t('reminders.names.later')}
      </Text>
    </>
  )
}

const useStyles = makeStyles(({ radius, tones }) => ({
  sample: { gap: 2, padding: 12, borderRadius: radius.card, backgroundColor: tones.grey.tint },
}))
