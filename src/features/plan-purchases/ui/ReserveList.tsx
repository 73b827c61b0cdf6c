import type { Purchase } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Button, Text } from '@/shared/ui'

interface ReserveListProps {
  toBuy: Purchase[]
  /** Packs that are reserved already, by the line's id. */
  ordered: ReadonlyMap<string, number>
}

/** Only a product of the catalogue has offers, so typed lines stay behind. */
export function ReserveList({ toBuy, ordered }: ReserveListProps) {
  const t = useT()
  const typed = toBuy.filter(line => !line.productId)
  const add = toBuy
    .flatMap(({ id, productId, packs, anyMaker }) =>
      productId ? { productId, anyMaker, packs: packs - (ordered.get(id) ?? 0) } : [],
    )
    .filter(line => line.packs > 0)
  if (add.length === 0) return <Button variant='outlined' label={t('orders.mine')} onPress={() => navigate('Orders')} />
  return (
    <>
      <Button
        icon='cart-outline'
        label={t('shopping.toCart', { count: uniqBy(add, line => line.productId).length })}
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
