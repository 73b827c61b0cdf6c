import { allowsAnyMaker, type CartLine, itemName, MAX_PACKS_PER_LINE, type PricedProduct } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { MedicineLabel } from '@/entities/cabinet-item'
import { rememberCartProduct, replaceLine, useCart } from '@/entities/cart'
import { joinFacts } from '@/entities/dose'
import { packInWords, PackLabel, packsInWords, productQuery } from '@/entities/pharmacy'
import { useFormat, useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { useAccount } from '@/shared/session'
import { Card, FactLine, IconButton, Row, showToast, Stepper, SwitchRow, Text, trySaving } from '@/shared/ui'
import { AtHome } from './AtHome'
import { CheaperPacks } from './CheaperPacks'

interface CartLineCardProps extends CartLine {
  /** What the proposed basket fills it with, if the line is in it. */
  chosen: (PricedProduct & { qty: number }) | undefined
}

export function CartLineCard({ productId, qty, anyMaker, chosen }: CartLineCardProps) {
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

  const isOwnPack = chosen?.product.id === productId
  const change = (set: Partial<CartLine>) =>
    trySaving(() => replaceLine(account, productId, { productId, qty, anyMaker, ...set }))
  const handleRemove = () =>
    trySaving(async () => showToast(t('orders.cart.removed'), { onUndo: await replaceLine(account, productId) }))

  return (
    <Card role='group' aria-label={name}>
      {product ? (
        <PackLabel brief product={product} pack={anyMaker ? format.amount(product.packQty, product.unit) : undefined} />
      ) : (
        <MedicineLabel brief medicine={standIn} />
      )}
      <Row align='flex-start' gap='none'>
        <Row grow wrap>
          <Stepper
            compact
            label={t('orders.cart.packsOf', { name })}
            value={qty}
            max={MAX_PACKS_PER_LINE}
            onChange={next => change({ qty: next })}
          />
          <Text variant='small' tone='secondary'>
            {isOwnPack ? `× ${format.money(chosen.price)}` : t('orders.cart.packs', { count: qty })}
          </Text>
        </Row>
        <IconButton
          icon='trash-can-outline'
          tone='grey'
          label={t('common.removeNamed', { name })}
          onPress={handleRemove}
        />
      </Row>
      {product && allowsAnyMaker(product) && (
        <SwitchRow label={t('orders.cart.anyMaker')} value={!!anyMaker} onChange={next => change({ anyMaker: next })} />
      )}
      {chosen && (anyMaker || !isOwnPack) && (
        <FactLine
          icon='package-variant-closed'
          text={t('orders.cart.chosen', {
            packs: joinFacts(packInWords(chosen.product, name), packsInWords(chosen.qty, chosen.price)),
          })}
        />
      )}
      {product && <AtHome product={product} />}
      {chosen && <CheaperPacks {...chosen} wantedId={productId} />}
    </Card>
  )
}
