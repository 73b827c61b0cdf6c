import { type Day, monthAround, monthGrid } from '@sklyanka/core'
import { useWindowDimensions, View } from 'react-native'
import { weekdayName, WEEKDAYS } from '@/entities/schedule'
import { useFormat, useT } from '@/shared/i18n'
import { makeStyles, sizes, spacing, useTheme } from '@/shared/theme'
import { Icon, Row, Text, Touchable } from '@/shared/ui'
import { DAY_MARKS, type DayMark } from '../model/day-marks'

// Seven columns cannot grow sideways with the text.
const LARGEST_TEXT_SCALE = 1.5
const CELL_PADDING = 2

interface MonthGridProps {
  today: Day
  markOf: (day: Day) => DayMark | undefined
  value: Day
  onChange: (day: Day) => void
}

export function MonthGrid({ today, markOf, value, onChange }: MonthGridProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const { tones } = useTheme()
  // On a narrow phone the grid takes from the gutters, to keep each day wide enough for a thumb.
  const spare = useWindowDimensions().width - 2 * spacing.gutter - WEEKDAYS.length * sizes.target
  const marginHorizontal = Math.min(spare / 2, -CELL_PADDING)

  function renderDay(day: Day) {
    const mark = markOf(day)
    const look = mark && DAY_MARKS[mark]
    const date = format.day(day, 'EEEE, d MMMM')
    return (
      <Touchable
        key={day}
        role='radio'
        aria-checked={day === value}
        aria-label={mark ? `${date}: ${t(`history.calendar.${mark}`)}` : date}
        disabled={day > today}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View style={[styles.day, look && { backgroundColor: tones[look.tone].tint }, day === value && styles.chosen]}>
          <Text maxFontSizeMultiplier={LARGEST_TEXT_SCALE} style={day === today && styles.today}>
            {Number(day.slice(8))}
          </Text>
          {look && <Icon name={look.icon} tone={look.tone} size={15} />}
        </View>
      </Touchable>
    )
  }

  return (
    <View role='radiogroup' aria-label={t('today.days')} style={{ marginHorizontal }}>
      <Row aria-hidden gap='none'>
        {WEEKDAYS.map(weekday => (
          <View key={weekday} style={styles.cell}>
            <Text variant='caption' tone='secondary' centered maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
              {weekdayName(weekday, 'short')}
            </Text>
          </View>
        ))}
      </Row>
      {monthGrid(monthAround(value)).map((week, row) => (
        <Row key={row} gap='none' align='stretch'>
          {week.map((day, column) => (day ? renderDay(day) : <View key={column} style={styles.cell} />))}
        </Row>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { flex: 1, padding: CELL_PADDING },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: sizes.target,
    paddingVertical: 1,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.text },
  today: { fontWeight: '700' },
}))
