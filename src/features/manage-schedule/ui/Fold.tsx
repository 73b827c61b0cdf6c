import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/shared/theme'
import { Icon, IconCircle, type IconName, RowLabel, Stack, Touchable, useLargeText } from '@/shared/ui'

interface FoldProps {
  icon: IconName
  title: string
  /** What is chosen inside, in words. */
  hint: string
  /** Opens the fold, so that no error is hidden. */
  hasError?: boolean
  children: ReactNode
}

export function Fold({ icon, title, hint, hasError, children }: FoldProps) {
  const styles = useStyles()
  const isLargeText = useLargeText()
  const [isOpen, setIsOpen] = useState(false)
  if (hasError && !isOpen) setIsOpen(true)

  return (
    <View style={styles.fold}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.head}>
        {!isLargeText && <IconCircle icon={icon} />}
        <RowLabel title={title} hint={hint} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone='secondary' />
      </Touchable>
      {isOpen && <Stack style={styles.content}>{children}</Stack>}
    </View>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  fold: { borderTopWidth: 1, borderColor: colors.border },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.md },
}))
