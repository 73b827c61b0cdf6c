import { compositionKeyOf, groupByPresentation, type Product, wordingKey } from '@sklyanka/core'
import { compact, sortBy, uniqBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { formIcons, spaceOutParts } from '@/entities/cabinet-item'
import { useSavedMonographs } from '@/entities/monograph'
import { useT } from '@/shared/i18n'
import { IconButton, LoadingState, MenuRow, Row, RowLabel, Sheet, Stack, Text } from '@/shared/ui'
import { usePacksOf } from '../api/catalogue'
import { describePacks, describePresentation } from '../model/describe-range'
import { LoadFailure } from './LoadFailure'
import { PackList } from './PackList'
import { SavedEntries } from './SavedEntries'

interface PackSheetProps {
  /** The pack that best fits what was typed. Its strength and form come first. */
  product: Product
  /** Asks only for the strength and form, and gives any pack of them. */
  anyPack?: boolean
  onPick: (product: Product) => void
  onClose: () => void
}

/** First the strength and form, then the pack. A step with one answer is passed over. */
export function PackSheet({ product, anyPack, onPick, onClose }: PackSheetProps) {
  const t = useT()
  const { data, error, refetch } = usePacksOf(product.id)
  const presentations = useMemo(
    () =>
      sortBy(groupByPresentation(data ?? []), [
        group => Number(!group.some(({ id }) => id === product.id)),
        ([pack]) => Number(pack.formName !== product.formName),
      ]),
    [data, product],
  )
  const saved = useSavedMonographs()
    .map(entry => entry.product)
    .filter(({ tradeName }) => wordingKey(tradeName) === wordingKey(product.tradeName))
  const [chosen, setChosen] = useState<(typeof presentations)[number]>()
  const packs = presentations.length === 1 && !anyPack ? presentations[0] : chosen
  // One name's spray and lozenges can hold different substances.
  const ingredientsVary = uniqBy(presentations, ([pack]) => compositionKeyOf(pack.inn)).length > 1

  function renderStep() {
    if (!data)
      return (
        <>
          <SavedEntries title={t('reference.start.saved')} products={saved} onOpen={onPick} />
          {error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingState />}
        </>
      )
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
            hint={compact([ingredientsVary && spaceOutParts(group[0].inn), !anyPack && describePacks(group)]).join(
              ' · ',
            )}
            onPress={() => (group.length === 1 || anyPack ? onPick(group[0]) : setChosen(group))}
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
