import { View } from 'react-native'
import { makeStyles } from '@/shared/theme'
import { Text, useLargeText } from '@/shared/ui'

interface GroupTitleProps {
  title: string | undefined
}

/** Set into the rule between two rows, so that seven packs fit however many groups they are in. */
export function GroupTitle({ title }: GroupTitleProps) {
  const styles = useStyles()
  const isLargeText = useLargeText()
  if (!title) return null
  if (isLargeText)
    return (
      <Text role='heading' variant='label' tone='green' style={styles.ownLine}>
        {title}
      </Text>
    )
  return (
    <View>
      <Text role='heading' variant='caption' tone='green' numberOfLines={1} style={styles.onRule}>
        {title}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  ownLine: { marginTop: spacing.sm },
  onRule: {
    position: 'absolute',
    top: -9,
    paddingRight: spacing.sm,
    fontWeight: '500',
    backgroundColor: colors.background,
  },
}))
