import { StyleSheet, View } from 'react-native'
import { spacing } from '@/shared/theme'
import { Text } from '../basics/Text'
import type { Ink } from '../basics/useInk'

interface KeyValueRowProps {
  label: string
  /** With no value the row is left out. A long one drops under its label. */
  value: string | undefined
  tone?: Ink
}

export function KeyValueRow({ label, value, tone }: KeyValueRowProps) {
  if (!value) return null
  return (
    <View accessible style={styles.row}>
      <Text variant='small' tone='secondary'>
        {label}
      </Text>
      <Text variant='strong' tone={tone}>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 2,
  },
})
