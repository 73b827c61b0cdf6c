import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { radius, spacing, useTheme, type Tone } from '@/shared/theme'
import { Button, type Action } from '../basics/Button'
import { Icon, type IconName } from '../basics/Icon'
import { IconButton } from '../basics/IconButton'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { useAnnouncement } from '../basics/useAnnouncement'
import { useLargeText } from '../basics/useLargeText'
import { Row, Stack } from './Stack'

const toneIcons: Record<Tone, IconName> = {
  green: 'check-circle-outline',
  red: 'alert-octagon-outline',
  amber: 'alert-outline',
  grey: 'information-outline',
  blue: 'information-outline',
}

interface AlertCardProps {
  tone: Tone
  title?: string
  message?: string
  icon?: IconName
  /** Makes the whole card one button with a chevron, in place of `actions` and `onDismiss`. */
  onPress?: () => void
  actions?: Action[]
  onDismiss?: () => void
  /** For a card that answers what the person just did, such as a failed save: screen readers speak it at once. */
  announce?: boolean
  children?: ReactNode
}

export function AlertCard({
  tone,
  title,
  message,
  icon,
  onPress,
  actions = [],
  onDismiss,
  announce,
  children,
}: AlertCardProps) {
  const t = useT()
  const { colors, tones } = useTheme()
  const isLargeText = useLargeText()
  useAnnouncement(announce ? [title, message].filter(Boolean).join('. ') : undefined)
  const cardStyle = [styles.card, { backgroundColor: tones[tone].tint }]
  const content = (
    <>
      {!isLargeText && <Icon name={icon ?? toneIcons[tone]} tone={tone} size={22} />}
      <Stack grow gap='xs'>
        {title ? (
          <Text variant='strong' tone={tone === 'grey' ? 'text' : tone} maxFontSizeMultiplier={1.8}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant='small'>{message}</Text> : null}
        {children}
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                variant={index === 0 ? 'tinted' : 'text'}
                tone={tone}
                style={index === 0 && { backgroundColor: colors.background }}
                {...action}
              />
            ))}
          </Row>
        )}
      </Stack>
    </>
  )
  if (onPress)
    return (
      <Touchable onPress={() => onPress()} style={cardStyle}>
        {content}
        <View style={[styles.chevron, isLargeText && styles.tight]}>
          <Icon name='chevron-right' tone={tone} size={22} />
        </View>
      </Touchable>
    )
  return (
    <View role={announce ? 'alert' : undefined} style={[cardStyle, onDismiss && isLargeText && styles.underCorner]}>
      {content}
      {onDismiss && (
        <IconButton
          icon='close'
          tone={tone}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={isLargeText ? styles.inCorner : styles.dismiss}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: spacing.md, borderRadius: radius.card },
  actions: { marginTop: spacing.sm },
  chevron: { alignSelf: 'center', marginRight: -spacing.xs },
  tight: { marginLeft: -12, marginRight: -12 },
  dismiss: { margin: -11 },
  inCorner: { position: 'absolute', top: 0, right: 0 },
  underCorner: { paddingTop: spacing.xl },
})
