import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/shared/theme'
import { Text } from '../basics/Text'
import { Card } from './Card'
import { Stack } from './Stack'

interface RowGroupProps {
  title?: string
  /** Ruled rows, such as `MenuRow`. */
  children: ReactNode
}

/** Rows that belong together, in one outlined card. */
export function RowGroup({ title, children }: RowGroupProps) {
  const styles = useStyles()
  return (
    <Stack gap='sm'>
      {title ? (
        <Text role='heading' variant='label' tone='secondary' style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Stack>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  title: { marginHorizontal: spacing.xs },
  card: { paddingVertical: 0, paddingHorizontal: 12, overflow: 'hidden' },
  // The card clips the last row's rule.
  rows: { marginBottom: -1 },
}))
