import type { NearbyOffer, PricedProduct } from '@sklyanka/core'
import { joinFacts } from '@/entities/dose'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Card, FactLine, Stack, Text, useLargeText } from '@/shared/ui'
import { freshnessInWords, packInWords, unitPriceInWords } from '../model/wording'
import { PharmacyLabel } from './PharmacyLabel'

interface PriceTagProps extends PricedProduct {
  tone?: 'green' | 'secondary'
}

/** A pack's price over its price per unit. */
export function PriceTag({ price, product, tone }: PriceTagProps) {
  const format = useFormat()
  const perUnit = unitPriceInWords(price, product)
  return (
    <Stack gap='none' align={useLargeText() ? 'flex-start' : 'flex-end'}>
      <Text variant='heading' tone={tone}>
        {format.money(price)}
      </Text>
      {perUnit ? (
        <Text variant='caption' tone='secondary'>
          {perUnit}
        </Text>
      ) : null}
    </Stack>
  )
}

interface OfferCardProps extends NearbyOffer {
  /** The trade name that heads the list, which the card then need not repeat. */
  listName: string
  isCheapest: boolean
  onPress: () => void
}

export function OfferCard({ offer, pharmacy, metres, product, listName, isCheapest, onPress }: OfferCardProps) {
  const t = useT()
  const { now } = useMoment()
  const pack = packInWords(product)
  const isSoldOut = offer.inStock === 0
  const toneInStock = isCheapest ? 'green' : undefined
  const tag = <PriceTag price={offer.price} product={product} tone={isSoldOut ? 'secondary' : toneInStock} />
  const footer = (
    <>
      <Text variant='label' tone={isSoldOut ? 'amber' : 'text'}>
        {isSoldOut ? t('pharmacy.offer.soldOut') : t('pharmacy.offer.inStock', { number: offer.inStock })}
      </Text>
      <Text variant='caption' tone='secondary'>
        {freshnessInWords(offer, now)}
      </Text>
    </>
  )
  return (
    <Card onPress={onPress} footer={footer}>
      <PharmacyLabel pharmacy={pharmacy} metres={metres} trailing={tag} />
      <FactLine
        icon='package-variant-closed'
        text={listName === product.tradeName ? pack : joinFacts(product.tradeName, pack)}
      />
    </Card>
  )
}
