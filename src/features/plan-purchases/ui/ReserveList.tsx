import type { Purchase } from '@sklyanka/core'
import { groupBy, sumBy } from 'es-toolkit'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Button, Text } from '@/shared/ui'

interface ReserveListProps {
  toBuy: Purchase[]
}

/** Only a product of the catalogue has offers, so typed lines stay behind. */
export function ReserveList({ toBuy }: ReserveListProps) {
  const t = useT()
  const { '': typed = [], ...byProduct } = groupBy(toBuy, line => line.productId ?? '')
  const add = Object.entries(byProduct).map(([productId, lines]) => ({
    productId,
    packs: sumBy(lines, line => line.packs),
  }))
  return (
    <>
      <Button
        icon='cart-outline'
        label={t('shopping.toCart', { count: add.length })}
        onPress={() => navigate('Cart', { add })}
      />
      {typed.length > 0 && (
        <Text variant='caption' tone='secondary' centered maxFontSizeMultiplier={1.4}>
          {t('shopping.typedStay', { count: typed.length })}
        </Text>
      )}
    </>
  )
}
