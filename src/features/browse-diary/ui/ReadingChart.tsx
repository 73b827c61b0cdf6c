import type { DiaryChart } from '@sklyanka/core'
import { uniq } from 'es-toolkit'
import { useMemo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { LineChart } from 'react-native-gifted-charts'
import Svg, { Path } from 'react-native-svg'
import { DoseFace, doseTitle } from '@/entities/dose'
import { chartTicksInWords, READING_LOOKS } from '@/entities/reading'
import { useFormat } from '@/shared/i18n'
import { spacing, useTheme } from '@/shared/theme'
import { Row, Stack, Text, type TextProps } from '@/shared/ui'

const HEIGHT = 132
const AXIS_WIDTH = 34
/** Room for the first and the last point. */
const EDGE = 6
/** What the library leaves above its top rule. */
const HEADROOM = 10
const LABEL_HEIGHT = 18
const LANE_HEIGHT = 10
const MOST_POINTS_DOTTED = 62
/** The screen's gutter, and the card's padding and outline. */
const SIDE_ROOM = spacing.gutter + spacing.md + 1

const Caption = (props: TextProps) => (
  <Text variant='caption' tone='secondary' numberOfLines={1} maxFontSizeMultiplier={1.1} {...props} />
)

/** Points stand at their true times, over a lane of doses for each medicine. The timeline below gives the same in words. */
export function ReadingChart({ chart }: { chart: DiaryChart }) {
  const format = useFormat()
  const { colors, tints } = useTheme()
  const width = useWindowDimensions().width - 2 * SIDE_ROOM - AXIS_WIDTH
  const span = width - 2 * EDGE
  const ink = tints[READING_LOOKS[chart.measure].tint].text
  const ticks = chartTicksInWords(chart).filter((_, index) => index !== 1 || width > 260)
  const [upper, lower] = useMemo(
    () =>
      chart.lines.map(points =>
        points.map(({ x, y }, index) => ({ value: 100 * y, spacing: ((points[index + 1]?.x ?? x) - x) * span })),
      ),
    [chart, span],
  )

  return (
    <Stack aria-hidden gap='xs' style={styles.chart}>
      <View style={styles.plot}>
        <View style={styles.levels}>
          {chart.levels.map(level => (
            <Caption key={level} style={styles.level}>
              {format.number(level)}
            </Caption>
          ))}
        </View>
        <View style={{ width }}>
          <LineChart
            data={upper}
            data2={lower}
            width={width}
            height={HEIGHT}
            maxValue={100}
            noOfSections={chart.levels.length - 1}
            initialSpacing={EDGE + chart.lines[0]![0]!.x * span}
            spacing={width / chart.count}
            endSpacing={EDGE}
            thickness={2}
            color={ink}
            dataPointsColor={ink}
            dataPointsRadius={3.5}
            hideDataPoints={chart.count > MOST_POINTS_DOTTED}
            rulesType='solid'
            rulesColor={colors.border}
            xAxisColor={colors.fieldBorder}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            disableScroll
          />
        </View>
      </View>
      <Row justify='space-between' gap='none' style={styles.ticks}>
        {ticks.map((tick, index) => (
          <Caption key={index}>{tick}</Caption>
        ))}
      </Row>
      {chart.marks.map(({ dose, xs }) => (
        <Row key={dose.id} gap='none'>
          <View style={styles.face}>
            <DoseFace dose={dose} size={26} />
          </View>
          <View style={{ width }}>
            <Caption tone='text'>{doseTitle(dose)}</Caption>
            <Svg width={width} height={LANE_HEIGHT}>
              <Path d={`M0 ${LANE_HEIGHT / 2}h${width}`} stroke={colors.border} />
              <Path
                d={uniq(xs.map(x => `M${Math.round(EDGE + x * span)} ${LANE_HEIGHT / 2}h0.1`)).join('')}
                stroke={colors.brand}
                strokeWidth={xs.length > 30 ? 4 : 8}
                strokeLinecap='round'
              />
            </Svg>
          </View>
        </Row>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  plot: { flexDirection: 'row', height: HEIGHT + HEADROOM + LABEL_HEIGHT / 2, overflow: 'hidden' },
  levels: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    width: AXIS_WIDTH,
    marginTop: HEADROOM - LABEL_HEIGHT / 2,
  },
  level: { lineHeight: LABEL_HEIGHT },
  ticks: { marginLeft: AXIS_WIDTH, marginTop: -spacing.xs, marginBottom: spacing.sm },
  face: { width: AXIS_WIDTH },
})
