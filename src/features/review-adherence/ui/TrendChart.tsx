import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { BarChart, type barDataItem } from 'react-native-gifted-charts'
import type { WordedPart } from '@/entities/history'
import { spacing, useTheme } from '@/shared/theme'
import { Text, type TextProps } from '@/shared/ui'

const HEIGHT = 120
const LABEL_WIDTH = 56
const LETTER_WIDTH = 8
const WIDEST_BAR = 36
/** Room for a "100" that is wider than the first bar. */
const EDGE = 2
/** The screen's gutter, and the card's padding and outline. */
const SIDE_ROOM = spacing.gutter + spacing.md + 1

const label = (text: string | number, props: TextProps) => () => (
  <View style={styles.label}>
    <Text variant='caption' centered maxFontSizeMultiplier={1.1} {...props}>
      {text}
    </Text>
  </View>
)

interface TrendChartProps {
  parts: readonly WordedPart[]
}

export function TrendChart({ parts }: TrendChartProps) {
  const { colors, tones } = useTheme()
  const width = useWindowDimensions().width - 2 * SIDE_ROOM
  const barWidth = Math.min(WIDEST_BAR, (0.7 * width) / parts.length)
  const pitch = (width - barWidth - 2 * EDGE) / Math.max(1, parts.length - 1)
  const barsPerTick = Math.ceil((LETTER_WIDTH * Math.max(...parts.map(({ tick }) => tick.length))) / pitch)
  // The chart clips at its edges, so a tick that is wider than its bar cannot stand first, nor a much wider one last.
  const lastTick = parts.length - (barsPerTick > 2 ? 2 : 1)
  const hasTick = (index: number) => barsPerTick === 1 || (index > 0 && (lastTick - index) % barsPerTick === 0)
  const bars = parts.map(({ tally: { percent }, tick }, index): barDataItem => ({
    value: percent ?? 0,
    topLabelComponent: label(percent ?? '–', { style: barsPerTick > 1 ? styles.tight : styles.value }),
    labelComponent: label(hasTick(index) ? tick : '', { tone: 'secondary' }),
  }))

  return (
    <View aria-hidden style={styles.chart}>
      <BarChart
        data={bars}
        width={width + spacing.md}
        xAxisLength={width}
        height={HEIGHT}
        maxValue={100}
        noOfSections={2}
        barWidth={barWidth}
        spacing={pitch - barWidth}
        initialSpacing={EDGE}
        endSpacing={0}
        barBorderTopLeftRadius={4}
        barBorderTopRightRadius={4}
        frontColor={tones.green.text}
        xAxisColor={colors.fieldBorder}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={20}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { marginRight: -spacing.md, pointerEvents: 'none' },
  label: { width: LABEL_WIDTH, alignSelf: 'center' },
  value: { fontWeight: '500' },
  tight: { fontSize: 10, letterSpacing: -0.7 },
})
