import type { DeletedSince } from '@sklyanka/core'
import { useState } from 'react'
import { describeChange } from '@/entities/record'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { AlertCard, Button, Row, RowLabel, Stack } from '@/shared/ui'

const SHOWN_AT_A_TIME = 20

interface RestoreOffersProps {
  offers: readonly DeletedSince[]
  disabled: boolean
  onRestore: (offer: DeletedSince) => void
}

export function RestoreOffers({ offers, disabled, onRestore }: RestoreOffersProps) {
  const t = useT()
  const household = useHousehold()
  const [count, setCount] = useState(SHOWN_AT_A_TIME)
  if (offers.length === 0) return null

  /** A schedule goes by its item's name, which by now only the file may have. */
  function nameOf(offer: DeletedSince): string {
    const { record } = offer
    const item =
      'itemId' in record && offers.find(other => other.kind === 'cabinet' && other.record.id === record.itemId)
    return describeChange(household, item || offer, record.updatedAt).title
  }

  return (
    <>
      <AlertCard
        announce
        tone='amber'
        icon='delete-restore'
        title={t('deleted.inFile.title')}
        message={t('deleted.inFile.message')}
      />
      {offers.slice(0, count).map(offer => {
        const [name, kind] = [nameOf(offer), t(`sync.kinds.${offer.kind}`)]
        const returnsPaused = offer.isCopy && 'state' in offer.record && offer.record.state === 'active'
        return (
          <Stack key={`${offer.kind}/${offer.id}`} gap='xs'>
            <Row>
              <RowLabel title={name} hint={returnsPaused ? t('deleted.inFile.paused') : kind} />
            </Row>
            <Button
              variant='tinted'
              icon='restore'
              label={t('deleted.restore')}
              aria-label={t('deleted.restoreNamed', { name: `${name} (${kind.toLowerCase()})` })}
              disabled={disabled}
              onPress={() => onRestore(offer)}
            />
          </Stack>
        )
      })}
      {offers.length > count && (
        <Button variant='text' label={t('deleted.inFile.more')} onPress={() => setCount(count + SHOWN_AT_A_TIME)} />
      )}
    </>
  )
}
