import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { BarChart, type barDataItem } from 'react-native-gifted-charts'
import type { WordedPart } from '@/entities/history'
import { spacing, useTheme } from '@/shared/theme'
import { Text, type TextProps } from '@/shared/ui'

const HEIGHT = 120
const LABEL_WIDTH = 48
const NARROWEST_TICK = 34
const WIDEST_BAR = 36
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
  const pitch = width / parts.length
  const barWidth = Math.min(WIDEST_BAR, pitch * 0.7)
  const barsPerTick = Math.ceil(NARROWEST_TICK / pitch)
  const bars = parts.map(({ tally: { percent }, tick }, index): barDataItem => ({
    value: percent ?? 0,
    topLabelComponent: label(percent ?? '–', { style: barsPerTick > 1 ? styles.tight : styles.value }),
    labelComponent: label((parts.length - 1 - index) % barsPerTick === 0 ? tick : '', { tone: 'secondary' }),
  }))

  return (
    <View aria-hidden style={styles.chart}>
      <BarChart
        data={bars}
        width={width + 2 * spacing.sm}
        height={HEIGHT}
        maxValue={100}
        noOfSections={2}
        barWidth={barWidth}
        spacing={pitch - barWidth}
        initialSpacing={spacing.sm + (pitch - barWidth) / 2}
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
  // The outer ticks are wider than their bars, and the chart clips at its own edges.
  chart: { marginHorizontal: -spacing.sm, pointerEvents: 'none' },
  label: { width: LABEL_WIDTH, alignSelf: 'center' },
  value: { fontWeight: '500' },
  tight: { fontSize: 10 },
})
