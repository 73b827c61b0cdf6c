import type { Tint } from '@sklyanka/core'
import { StyleSheet } from 'react-native'
import { useTheme } from '@/shared/theme'
import { Card, IconCircle, type IconName, Stack, Text, useLargeText } from '@/shared/ui'

interface TileProps {
  icon: IconName
  tint: Tint
  title: string
  status: string
  onPress: () => void
}

export function Tile({ icon, tint, title, status, onPress }: TileProps) {
  const { tints } = useTheme()
  const isLargeText = useLargeText()
  return (
    <Card onPress={onPress} style={isLargeText ? styles.whole : styles.half}>
      {!isLargeText && <IconCircle icon={icon} swatch={tints[tint]} />}
      <Stack gap='none'>
        <Text variant='strong'>{title}</Text>
        <Text variant='small' tone='secondary'>
          {status}
        </Text>
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({ half: { flexBasis: '40%', flexGrow: 1, padding: 12 }, whole: { flexBasis: '100%' } })
