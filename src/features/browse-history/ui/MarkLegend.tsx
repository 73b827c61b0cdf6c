import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { Icon, Row, Text } from '@/shared/ui'
import { DAY_MARKS, type DayMark } from '../model/day-marks'

interface MarkLegendProps {
  /** The marks on show. */
  marks: readonly (DayMark | undefined)[]
}

/** Hidden from screen readers, to which each day names its own mark. */
export function MarkLegend({ marks }: MarkLegendProps) {
  const t = useT()
  const shown = (Object.keys(DAY_MARKS) as DayMark[]).filter(mark => marks.includes(mark))
  return (
    <Row aria-hidden wrap gap='xs'>
      {shown.map(mark => (
        <Row key={mark} gap='xs' style={styles.mark}>
          <Icon name={DAY_MARKS[mark].icon} tone={DAY_MARKS[mark].tone} size={14} />
          <Text variant='caption' tone='secondary'>
            {t(`history.calendar.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ mark: { maxWidth: '100%', paddingRight: spacing.sm } })
