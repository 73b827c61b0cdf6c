import type { Tint } from '@sklyanka/core'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/shared/theme'
import { Card, Icon, IconCircle, type IconName, ProgressRing, Stack, Text, useLargeText } from '@/shared/ui'

interface TileProps {
  icon: IconName
  tint: Tint
  title: string
  status: string
  /** From 0 to 1. It is drawn as a ring round the icon. */
  progress?: number
  onPress: () => void
}

export function Tile({ icon, tint, title, status, progress, onPress }: TileProps) {
  const { tints } = useTheme()
  const isLargeText = useLargeText()
  const sign =
    progress === undefined ? (
      <IconCircle icon={icon} swatch={tints[tint]} />
    ) : (
      <ProgressRing label={status} value={progress} size={40}>
        <Icon name={icon} size={21} color={tints[tint].text} />
      </ProgressRing>
    )
  return (
    <Card onPress={onPress} style={isLargeText ? styles.whole : styles.half}>
      {!isLargeText && <View aria-hidden>{sign}</View>}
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
