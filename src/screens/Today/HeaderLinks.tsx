import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { IconButton, Row } from '@/shared/ui'

export function HeaderLinks() {
  const t = useT()
  return (
    <Row gap='none' style={styles.links}>
      <IconButton icon='chart-box-outline' label={t('more.History.title')} onPress={() => navigate('History')} />
      <IconButton icon='calendar-clock-outline' label={t('schedule.title')} onPress={() => navigate('Schedules')} />
    </Row>
  )
}

const styles = StyleSheet.create({ links: { marginHorizontal: -spacing.sm } })
