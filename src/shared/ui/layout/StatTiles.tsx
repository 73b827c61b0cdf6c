import { StyleSheet, View } from 'react-native'
import { radius, spacing, useTheme, type Tone } from '@/shared/theme'
import { Text } from '../basics/Text'
import { useLargeText } from '../basics/useLargeText'

export interface StatTile {
  label: string
  value: string | number
  tone?: Tone
}

interface StatTilesProps {
  tiles: readonly StatTile[]
}

export function StatTiles({ tiles }: StatTilesProps) {
  const { tones } = useTheme()
  const isStacked = useLargeText()
  return (
    <View style={[styles.tiles, !isStacked && styles.inRow]}>
      {tiles.map(({ label, value, tone = 'grey' }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, isStacked ? styles.wide : styles.equal, { backgroundColor: tones[tone].tint }]}
        >
          <Text variant='title' centered tone={tone === 'grey' ? 'text' : tone}>
            {value}
          </Text>
          <Text variant='small' centered={!isStacked} tone='secondary'>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  inRow: { flexDirection: 'row' },
  tile: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.card },
  equal: { flex: 1, paddingHorizontal: spacing.xs },
  wide: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingHorizontal: spacing.md },
})
