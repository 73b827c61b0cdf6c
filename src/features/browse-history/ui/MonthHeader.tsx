import { addDays, type Day, earlierDay, monthAround } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { StyleSheet } from 'react-native'
import { useFormat, useT } from '@/shared/i18n'
import { sizes, spacing } from '@/shared/theme'
import { DateSheet, Icon, IconButton, Row, Text, Touchable, useSheet } from '@/shared/ui'

interface MonthHeaderProps {
  today: Day
  value: Day
  onChange: (day: Day) => void
}

export function MonthHeader({ today, value, onChange }: MonthHeaderProps) {
  const t = useT()
  const sheet = useSheet()
  const { first, last } = monthAround(value)
  const name = upperFirst(useFormat().day(value, 'LLLL yyyy'))
  return (
    <Row gap='none' style={styles.header}>
      <Touchable aria-label={`${name}. ${t('history.calendar.jump')}`} onPress={sheet.open} style={styles.month}>
        <Text aria-live='polite' variant='title'>
          {name}
        </Text>
        <Icon name='menu-down' tone='secondary' />
      </Touchable>
      <IconButton
        icon='chevron-left'
        label={t('history.calendar.previous')}
        onPress={() => onChange(addDays(first, -1))}
      />
      <IconButton
        icon='chevron-right'
        label={t('history.calendar.next')}
        disabled={last >= today}
        onPress={() => onChange(earlierDay(monthAround(addDays(last, 1)).last, today))}
      />
      <DateSheet title={t('history.calendar.jump')} value={value} max={today} onChange={onChange} {...sheet.props} />
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.target },
})
