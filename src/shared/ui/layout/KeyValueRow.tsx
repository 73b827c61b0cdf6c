import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme'
import { Text } from '../basics/Text'
import type { Ink } from '../basics/useInk'
import { Row } from './Stack'

interface KeyValueRowProps {
  label: string
  /** With no value the row is left out. A long one drops under its label. */
  value: string | undefined
  tone?: Ink
}

export function KeyValueRow({ label, value, tone }: KeyValueRowProps) {
  if (!value) return null
  return (
    <Row accessible wrap gap='none' justify='space-between' style={styles.row}>
      <Text tone='secondary' style={styles.label}>
        {label}
      </Text>
      <Text variant='strong' tone={tone}>
        {value}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  label: { paddingRight: spacing.md },
})
