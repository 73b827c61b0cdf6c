import { groupByPresentation, type Product } from '@sklyanka/core'
import { compact, uniq } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { describeMedicine, formIcons, printedBarcode } from '@/entities/cabinet-item'
import { format, useT } from '@/shared/i18n'
import { Button, LoadingState, MenuRow, Row, RowLabel, Stack, Text } from '@/shared/ui'
import { usePacksOf } from '../api/catalogue'
import { LoadFailure } from './LoadFailure'

const PACKS_AT_A_TIME = 40
const SIZES_SHOWN = 4

const sizeOf = (pack: Product) => format.amount(pack.packQty, pack.unit)

function describePacks(packs: [Product, ...Product[]]) {
  if (packs.length === 1) return compact([sizeOf(packs[0]), packs[0].manufacturer]).join(' · ')
  const sizes = uniq(packs.map(sizeOf))
  return sizes.slice(0, SIZES_SHOWN).join(', ') + (sizes.length > SIZES_SHOWN ? '…' : '')
}

interface PackChoicesProps {
  /** Any pack of the medicine. */
  productId: string
  onPick: (product: Product) => void
}

/** First the strength and form, then the pack. A step with one answer is passed over. */
export function PackChoices({ productId, onPick }: PackChoicesProps) {
  const t = useT()
  const { data, error, refetch } = usePacksOf(productId)
  const presentations = useMemo(() => groupByPresentation(data ?? []), [data])
  const [chosen, setChosen] = useState<(typeof presentations)[number]>()
  const [limit, setLimit] = useState(PACKS_AT_A_TIME)
  if (!data) return error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingState />

  const packs = presentations.length === 1 ? presentations[0] : chosen
  if (!packs)
    return (
      <Stack gap='none'>
        <Text tone='secondary'>{t('reference.pick.presentation')}</Text>
        {presentations.map(group => (
          <MenuRow
            key={group[0].id}
            icon={formIcons[group[0].form]}
            title={describeMedicine(group[0]) || format.form(group[0].form)}
            hint={describePacks(group)}
            onPress={() => (group.length === 1 ? onPick(group[0]) : setChosen(group))}
          />
        ))}
      </Stack>
    )

  // One maker's packs of one size differ only by their barcodes.
  const hasTwin = (pack: Product) =>
    packs.some(other => other !== pack && other.packQty === pack.packQty && other.manufacturer === pack.manufacturer)

  return (
    <Stack gap='none'>
      <Row>
        <RowLabel title={describeMedicine(packs[0]) || format.form(packs[0].form)} hint={t('reference.pick.pack')} />
        {chosen && <Button variant='text' label={t('reference.pick.change')} onPress={() => setChosen(undefined)} />}
      </Row>
      {packs.slice(0, limit).map(pack => (
        <MenuRow
          key={pack.id}
          title={sizeOf(pack)}
          hint={compact([pack.manufacturer, pack.country, hasTwin(pack) && printedBarcode(pack)]).join(' · ')}
          onPress={() => onPick(pack)}
        />
      ))}
      {packs.length > limit && (
        <Button variant='text' label={t('reference.showMore')} onPress={() => setLimit(limit + PACKS_AT_A_TIME)} />
      )}
    </Stack>
  )
}
