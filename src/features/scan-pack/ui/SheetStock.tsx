import { MAIN_PLACE_ID, placeIdOf, readAmount, UNIT_CODES } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { optionOfPlace, usePlaces } from '@/entities/place'
import { useFormat, useT } from '@/shared/i18n'
import { SelectField, TextField } from '@/shared/ui'
import { wordPackAtHome } from '../model/ask-same-pack'
import type { CabinetDraft } from '../model/useCabinetDraft'
import type { PackDraft } from '../model/usePackDraft'
import { FieldPair } from './FieldPair'
import { Question } from './Question'

export interface PlaceChoice {
  placeId?: string
  onPlaceChange: (placeId: string) => void
}

interface SheetStockProps extends PlaceChoice {
  draft: PackDraft
  cabinet: CabinetDraft
}

export function SheetStock({ draft, cabinet, placeId = MAIN_PLACE_ID, onPlaceChange }: SheetStockProps) {
  const t = useT()
  const format = useFormat()
  const places = usePlaces()
  const { enter } = draft
  const { atHome, isSame, medicine, unit } = cabinet
  const faults = draft.showsFaults ? cabinet.faults : undefined
  const itsPlace = places.length > 1 && atHome && places.find(({ id }) => id === placeIdOf(atHome.item, places))
  const asksUnit = !medicine && !isSame && draft.products.length === 0 && !draft.isLookingUp

  return (
    <>
      {atHome && (
        <Question
          label={t('scan.same.question')}
          hint={compact([wordPackAtHome(atHome), itsPlace && t('recall.keptIn', { places: itsPlace.name })]).join('\n')}
          error={faults?.sameness}
          options={(['same', 'another'] as const).map(value => ({ value, label: t(`scan.same.${value}`) }))}
          value={isSame === undefined ? undefined : isSame ? 'same' : 'another'}
          // A count typed for one pack must not become that of an item which holds several.
          onChange={reply =>
            enter({ sameness: { itemId: atHome.item.id, isSame: reply === 'same' }, count: undefined })
          }
        />
      )}
      <FieldPair>
        <TextField
          label={t(isSame ? 'scan.sheet.leftInAll' : 'scan.sheet.leftInPack')}
          suffix={medicine || isSame ? format.unit(unit, readAmount(cabinet.countText)) : undefined}
          error={faults?.count}
          value={cabinet.countText}
          onChangeText={count => enter({ count })}
          inputMode='decimal'
          maxLength={12}
          selectTextOnFocus
        />
        {asksUnit && (
          <SelectField
            label={t('cabinet.item.unit')}
            options={UNIT_CODES.map((value: string) => ({ value, label: format.unit(value) }))}
            value={unit}
            onChange={chosen => enter({ unit: chosen })}
          />
        )}
      </FieldPair>
      {places.length > 1 && !isSame && (
        <SelectField
          label={t('cabinet.item.place')}
          options={places.map(optionOfPlace)}
          value={placeId}
          onChange={onPlaceChange}
        />
      )}
    </>
  )
}
