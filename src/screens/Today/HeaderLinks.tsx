import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { ActionSheet, IconButton, Row, useSheet } from '@/shared/ui'

export function HeaderLinks() {
  const t = useT()
  const sheet = useSheet()
  return (
    <Row gap='xs' style={styles.links}>
      <IconButton icon='chart-box-outline' label={t('more.History.title')} onPress={() => navigate('History')} />
      <IconButton icon='calendar-clock-outline' label={t('schedule.title')} onPress={() => navigate('Schedules')} />
      {useCanEdit() && <IconButton icon='plus' tone='green' label={t('today.add')} onPress={sheet.open} />}
      <ActionSheet
        title={t('common.add')}
        actions={[
          {
            icon: 'clipboard-plus-outline',
            label: t('schedule.quick.start'),
            hint: t('schedule.quick.hint'),
            onPress: () => navigate('QuickSetUp'),
          },
          {
            icon: 'pill',
            label: t('today.asNeeded.title'),
            hint: t('today.asNeeded.hint'),
            onPress: () => navigate('AsNeeded'),
          },
          {
            icon: 'calendar-plus',
            label: t('schedule.create'),
            hint: t('today.createHint'),
            onPress: () => navigate('ScheduleEditor'),
          },
        ]}
        {...sheet.props}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ links: { paddingRight: spacing.sm } })
