import { canReserveIn } from '@sklyanka/core'
import { View } from 'react-native'
import { useCity } from '@/entities/city'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { makeStyles } from '@/shared/theme'
import { IconButton, Text } from '@/shared/ui'
import { useCart } from '../model/cart'

/** For a header. */
export function CartButton() {
  const t = useT()
  const styles = useStyles()
  const navigation = useAppNavigation()
  const count = useCart().lines.length
  const { city } = useCity()
  if (city && !canReserveIn(city)) return null
  return (
    <View>
      <IconButton
        icon='cart-outline'
        label={count ? t('orders.cart.holding', { count }) : t('orders.cart.title')}
        onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant='caption' tone='onFill' allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ radius, spacing, tones }) => ({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    alignItems: 'center',
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: tones.green.fill,
    pointerEvents: 'none',
  },
}))
