import type { NearbyOffer } from '@sklyanka/core'
import { useState } from 'react'
import { joinFacts } from '@/entities/dose'
import {
  freshnessInWords,
  packInWords,
  PackLabel,
  PharmacySheet,
  stockInWords,
  unitPriceInWords,
} from '@/entities/pharmacy'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Button, Row, Stack, Text, useLargeText } from '@/shared/ui'

const SHOWN_AT_FIRST = 4

const factsOf = ({ offer, product }: NearbyOffer) =>
  joinFacts(unitPriceInWords(offer.price, product), stockInWords(offer))

interface OfferSheetProps {
  best: NearbyOffer
  /** The other packs that its pharmacy has in stock. */
  others: NearbyOffer[]
  onAdd: (offer: NearbyOffer) => void
  onClose: () => void
}

export function OfferSheet({ best, others, onAdd, onClose }: OfferSheetProps) {
  const t = useT()
  const format = useFormat()
  const { now } = useMoment()
  const isLargeText = useLargeText()
  const [limit, setLimit] = useState(SHOWN_AT_FIRST)
  const Line = isLargeText ? Stack : Row
  const addHere = ({ offer }: NearbyOffer) => t('pharmacy.offers.addHere', { price: format.money(offer.price) })

  function renderOther(other: NearbyOffer) {
    const pack = packInWords(other.product, best.product.tradeName)
    return (
      <Line key={other.product.id} gap='sm' role='group' aria-label={pack}>
        <Stack grow={!isLargeText} gap='none'>
          <Text variant='small'>{pack}</Text>
          <Text variant='small' tone='secondary'>
            {factsOf(other)}
          </Text>
        </Stack>
        <Button
          variant='tinted'
          icon='cart-plus'
          label={isLargeText ? addHere(other) : format.money(other.offer.price)}
          aria-label={addHere(other)}
          onPress={() => onAdd(other)}
        />
      </Line>
    )
  }

  const packs = (
    <>
      <PackLabel brief product={best.product} />
      <Stack gap='xs'>
        <Button size='large' label={addHere(best)} onPress={() => onAdd(best)} />
        <Text variant='small' tone='secondary' centered>
          {joinFacts(stockInWords(best.offer), freshnessInWords(best.offer, now))}
        </Text>
      </Stack>
      {others.length > 0 && <Text variant='strong'>{t('pharmacy.offers.otherPacks')}</Text>}
      {others.slice(0, limit).map(renderOther)}
      {others.length > limit && (
        <Button variant='text' label={t('reference.showMore')} onPress={() => setLimit(Infinity)} />
      )}
    </>
  )
  return <PharmacySheet {...best} lead={best.offer.inStock > 0 && packs} onClose={onClose} />
}
