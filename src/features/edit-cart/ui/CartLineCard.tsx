import { type CartLine, itemName, MAX_PACKS_PER_LINE } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { MedicineLabel } from '@/entities/cabinet-item'
import { rememberCartProduct, replaceLine, useCart } from '@/entities/cart'
import { PackLabel, productQuery } from '@/entities/pharmacy'
import { useFormat, useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { useAccount } from '@/shared/session'
import { Card, IconButton, Row, showToast, Stepper, Text, trySaving } from '@/shared/ui'
import { AtHome } from './AtHome'
import { CheaperPacks } from './CheaperPacks'

interface CartLineCardProps extends CartLine {
  /** Of one pack in the proposed basket, if the line is in it. */
  price: number | undefined
}

export function CartLineCard({ productId, qty, price }: CartLineCardProps) {
  const t = useT()
  const format = useFormat()
  const account = useAccount()
  const fresh = useQuery(productQuery(productId)).data
  const product = useCart().products[productId] ?? fresh
  useEffect(() => fresh && rememberCartProduct(account, fresh), [account, fresh])

  // A replacement asked for offline is known only by the pack that it replaces.
  const standIn = useRecords('cabinet').find(item => item.productId === productId) ?? {
    customName: t('orders.cart.unnamed'),
  }
  const name = product?.tradeName ?? itemName(standIn)

  const handleRemove = () =>
    trySaving(async () => showToast(t('orders.cart.removed'), { onUndo: await replaceLine(account, productId) }))

  return (
    <Card role='group' aria-label={name}>
      {product ? <PackLabel brief product={product} /> : <MedicineLabel brief medicine={standIn} />}
      <Row align='flex-start' gap='none'>
        <Row grow wrap>
          <Stepper
            compact
            label={t('orders.cart.packsOf', { name })}
            value={qty}
            max={MAX_PACKS_PER_LINE}
            onChange={next => trySaving(() => replaceLine(account, productId, { productId, qty: next }))}
          />
          <Text variant='small' tone='secondary'>
            {price === undefined ? t('orders.cart.packs', { count: qty }) : `× ${format.money(price)}`}
          </Text>
        </Row>
        <IconButton
          icon='trash-can-outline'
          tone='grey'
          label={t('common.removeNamed', { name })}
          onPress={handleRemove}
        />
      </Row>
      {product && <AtHome product={product} />}
      {product && price !== undefined && <CheaperPacks product={product} price={price} qty={qty} />}
    </Card>
  )
}
