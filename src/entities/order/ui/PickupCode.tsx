import type { Order } from '@sklyanka/core'
import { View } from 'react-native'
import { useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Text } from '@/shared/ui'
import { explainOrder } from '../model/wording'

interface PickupCodeProps {
  order: Order
}

/** Large enough to be read from across a counter once the order is ready, and quiet until then. */
export function PickupCode({ order }: PickupCodeProps) {
  const t = useT()
  const styles = useStyles()
  const isReady = order.state === 'ready'
  return (
    <View style={[styles.ticket, isReady && styles.readyTicket]}>
      <Text variant='small' tone='secondary' centered>
        {t('orders.pickupCode')}
      </Text>
      <Text
        accessibilityLabel={[...order.pickupCode].join(' ')}
        variant='title'
        tone={isReady ? 'green' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={[styles.code, isReady && styles.readyCode]}
      >
        {order.pickupCode}
      </Text>
      <Text variant='small' centered>
        {explainOrder(order)}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing, tones }) => ({
  ticket: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: 12,
    borderRadius: radius.card,
    backgroundColor: colors.subtle,
  },
  readyTicket: { paddingVertical: spacing.md, backgroundColor: tones.green.tint },
  code: { letterSpacing: 4, fontVariant: ['tabular-nums'] },
  readyCode: { fontSize: 44, lineHeight: 52 },
}))
