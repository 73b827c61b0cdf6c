import { cheaperPerUnit, MAX_PACKS_PER_LINE, packsToMatch, type PricedProduct, type Product } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { replaceLine } from '@/entities/cart'
import { lowestPricesQuery, PackLabel, PriceTag, substitutesQuery, unitPriceInWords } from '@/entities/pharmacy'
import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { Button, Card, Chip, Disclaimer, Row, Sheet, showToast, Text, trySaving, useSheet } from '@/shared/ui'

const MOST_SHOWN = 10

interface CheaperPacksProps extends PricedProduct {
  qty: number
  /** The product of the cart's line that these packs fill. */
  wantedId: string
}

/** Shows products of the same ingredient, strength and form that cost less per unit. Only the person swaps one in. */
export function CheaperPacks({ qty, wantedId, ...own }: CheaperPacksProps) {
  const t = useT()
  const account = useAccount()
  const sheet = useSheet()
  const analogues = useQuery(substitutesQuery(own.product.id)).data ?? []
  const cheaper = cheaperPerUnit(own, useQuery(lowestPricesQuery(analogues)).data ?? []).slice(0, MOST_SHOWN)
  const lowest = cheaper[0] && unitPriceInWords(cheaper[0].price, cheaper[0].product)
  if (!lowest) return null

  const packsOf = (other: Product) => Math.min(MAX_PACKS_PER_LINE, packsToMatch(qty, own.product, other))

  function handleSwap(other: Product) {
    sheet.close()
    void trySaving(async () => {
      const onUndo = await replaceLine(account, wantedId, { productId: other.id, qty: packsOf(other) })
      showToast(t('orders.cheaper.swapped'), { onUndo })
    })
  }

  const renderPack = (pack: PricedProduct) => (
    <Card key={pack.product.id}>
      <PackLabel brief product={pack.product} />
      <Row wrap justify='space-between'>
        <Text variant='label' tone='secondary'>
          {t(pack === own ? 'orders.cheaper.inCart' : 'orders.cheaper.lowest')}
        </Text>
        <PriceTag {...pack} tone={pack === own ? undefined : 'green'} />
      </Row>
      {pack !== own && (
        <Button
          variant='outlined'
          label={t('orders.cheaper.swap', { count: packsOf(pack.product) })}
          onPress={() => handleSwap(pack.product)}
        />
      )}
    </Card>
  )

  return (
    <>
      <Chip icon='tag-arrow-down-outline' label={t('orders.cheaper.from', { price: lowest })} onPress={sheet.open} />
      <Sheet title={t('orders.cheaper.title')} {...sheet.props}>
        <Text variant='small'>{t('orders.cheaper.about')}</Text>
        {[own, ...cheaper].map(renderPack)}
        <Disclaimer />
      </Sheet>
    </>
  )
}
