import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { makeStyles, useTheme, type Tone } from '@/shared/theme'
import { Touchable } from '../basics/Touchable'
import { Row } from './Stack'

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void
  /** Colours the outline. */
  tone?: Tone
  /** A ruled, wrapping row at the bottom. */
  footer?: ReactNode
}

export function Card({ onPress, tone, footer, style, children, ...rest }: CardProps) {
  const styles = useStyles()
  const { tones } = useTheme()
  const cardStyle = [styles.card, tone && { borderColor: tones[tone].text }, style]
  const content = (
    <>
      {children}
      {footer ? (
        <Row wrap justify='space-between' style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </>
  )
  if (!onPress)
    return (
      <View style={cardStyle} {...rest}>
        {content}
      </View>
    )
  return (
    <Touchable onPress={() => onPress()} style={cardStyle} {...rest}>
      {content}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    marginTop: spacing.xs,
    marginBottom: -6,
    paddingTop: 10,
    rowGap: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}))
