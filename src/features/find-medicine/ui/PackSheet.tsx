import { compositionKeyOf, groupByPresentation, type Product } from '@sklyanka/core'
import { compact, uniqBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { formIcons } from '@/entities/cabinet-item'
import { useT } from '@/shared/i18n'
import { IconButton, LoadingState, MenuRow, Row, RowLabel, Sheet, Stack, Text } from '@/shared/ui'
import { usePacksOf } from '../api/catalogue'
import { describePacks, describePresentation } from '../model/describe-range'
import { LoadFailure } from './LoadFailure'
import { PackList } from './PackList'

interface PackSheetProps {
  /** Any pack of the medicine. */
  product: Product
  onPick: (product: Product) => void
  onClose: () => void
}

/** First the strength and form, then the pack. A step with one answer is passed over. */
export function PackSheet({ product, onPick, onClose }: PackSheetProps) {
  const t = useT()
  const { data, error, refetch } = usePacksOf(product.id)
  const presentations = useMemo(() => groupByPresentation(data ?? []), [data])
  const [chosen, setChosen] = useState<(typeof presentations)[number]>()
  const packs = presentations.length === 1 ? presentations[0] : chosen
  // One name's spray and lozenges can hold different substances.
  const ingredientsVary = uniqBy(presentations, ([pack]) => compositionKeyOf(pack.inn)).length > 1

  function renderStep() {
    if (!data) return error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingState />
    if (packs)
      return (
        <>
          <Row>
            {chosen && (
              <IconButton
                icon='arrow-left'
                variant='tinted'
                label={t('reference.pick.change')}
                onPress={() => setChosen(undefined)}
              />
            )}
            <RowLabel title={describePresentation(packs[0])} hint={t('reference.pick.pack')} />
          </Row>
          <PackList packs={packs} onPick={onPick} />
        </>
      )
    return (
      <Stack gap='none'>
        <Text tone='secondary'>{t('reference.pick.presentation')}</Text>
        {presentations.map(group => (
          <MenuRow
            key={group[0].id}
            icon={formIcons[group[0].form]}
            title={describePresentation(group[0])}
            hint={compact([ingredientsVary && group[0].inn, describePacks(group)]).join(' · ')}
            onPress={() => (group.length === 1 ? onPick(group[0]) : setChosen(group))}
          />
        ))}
      </Stack>
    )
  }

  // Each step is a sheet of its own, so that it opens at its top.
  return (
    <Sheet key={chosen?.[0].id} visible title={product.tradeName} onClose={onClose}>
      {renderStep()}
    </Sheet>
  )
}
