import { Platform, StyleSheet, View } from 'react-native'
import Svg, { G, Path, Rect, Text as Print } from 'react-native-svg'
import { useT } from '@/shared/i18n'
import { useTheme } from '@/shared/theme'
import { Stack, Text } from '@/shared/ui'

const MATRIX = [
  '1010101010',
  '1100110101',
  '1011001110',
  '1101011001',
  '1001100110',
  '1110101011',
  '1010011100',
  '1101110011',
  '1011010100',
  '1111111111',
]
const CELL = 4.4
const matrixPath = MATRIX.flatMap((row, y) =>
  [...row].map((cell, x) => (cell === '1' ? `M${26 + x * CELL} ${50 + y * CELL}h${CELL}v${CELL}h-${CELL}z` : '')),
).join('')

/** The end of a box, with the batch line marked. Its words stay Russian, as they are on the pack. */
export function BatchDrawing() {
  const t = useT()
  const { colors, tones } = useTheme()
  return (
    <Stack gap='sm' align='center'>
      <View aria-hidden style={styles.drawing}>
        <Svg viewBox='0 0 280 116' width='100%' height='100%'>
          <G stroke={colors.fieldBorder} strokeWidth={1.5} strokeLinejoin='round'>
            <Path d='M12 32L62 2H268L218 32Z' fill={tones.green.tint} />
            <Path d='M218 32L268 2V82L218 112Z' fill={colors.subtle} />
            <Path d='M12 32H218V112H12Z' fill={colors.card} />
          </G>
          <Path d='M34 19L46 12H252V92L240 99V19Z' fill={colors.brand} />
          <Path d={matrixPath} fill={colors.text} />
          <Rect
            x={79}
            y={61}
            width={130}
            height={22}
            rx={6}
            fill={tones.green.tint}
            stroke={colors.brand}
            strokeWidth={2}
          />
          <G fontFamily={Platform.OS === 'ios' ? 'Menlo' : 'monospace'} fontSize={10} fill={colors.secondary}>
            <Print x={86} y={54}>
              GTIN 0460…
            </Print>
            <Print x={86} y={77} fontSize={14} fontWeight='bold' fill={tones.green.text}>
              Серия 012345
            </Print>
            <Print x={86} y={98}>
              Годен до 05.2030
            </Print>
          </G>
        </Svg>
      </View>
      <Text variant='small' tone='secondary' centered>
        {t('scan.entry.where')}
      </Text>
    </Stack>
  )
}

const styles = StyleSheet.create({ drawing: { width: 280, height: 116 } })
