import {
  type CabinetItem,
  DOSAGE_FORMS,
  DOSE_UNITS,
  estimatePackQty,
  isInsulin,
  isSameUnit,
  itemName,
  MAX_NAME_LENGTH,
  medicineOfProduct,
  packTroubleOf,
  plainWording,
  type Product,
  UNIT_CODES,
  unitKeyOf,
} from '@sklyanka/core'
import { union } from 'es-toolkit'
import { type ComponentType, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { MedicineLabel } from '@/entities/cabinet-item'
import { useCabinetState } from '@/entities/schedule'
import { useFormat, useT } from '@/shared/i18n'
import { Card, Chip, FormTextField, Row, SelectField, Text } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import type { NewMedicineValues } from '../model/form-values'
import { FieldGrid } from './FieldGrid'

const SHORTEST_QUERY = 2
const PACKS_SUGGESTED = 3

export interface NewMedicineFieldsProps {
  /** Lists the catalogue's medicines for a name that is being typed. */
  Suggestions: ComponentType<{ query: string; anyPack: true; onPick: (product: Product) => void }>
  onPickPack: (item: CabinetItem) => void
}

const doseUnitOf = (medicine: NewMedicineValues) =>
  medicine.form === 'injection' && isInsulin(medicine) ? 'unit' : DOSE_UNITS[medicine.form]

export function NewMedicineFields({ Suggestions, onPickPack }: NewMedicineFieldsProps) {
  const t = useT()
  const format = useFormat()
  const cabinetState = useCabinetState()
  const { control, fill } = useScheduleFields()
  const [medicine, unit] = useWatch({ control, name: ['newMedicine', 'unit'] })
  const [query, setQuery] = useState('')
  const [isCountGuessed, setIsCountGuessed] = useState(false)
  if (!medicine) return null

  const typedName = plainWording(query.trim())
  const atHome = cabinetState.items.filter(
    item =>
      typedName.length >= SHORTEST_QUERY &&
      plainWording(itemName(item)).startsWith(typedName) &&
      !packTroubleOf(item, cabinetState),
  )

  /** A count that came from the catalogue is of no use in another unit. */
  const changeUnit = (next: string) => {
    if (next === unit) return
    if (isCountGuessed) fill('newMedicine.count', '')
    // One tablet is a usual dose, and one unit of insulin is not.
    if (next === 'unit') fill('dose', '')
    fill('unit', next)
  }

  const changeForm = (changed: NewMedicineValues) => {
    fill('newMedicine.form', changed.form)
    fill('newMedicine.formName', '')
    changeUnit(doseUnitOf(changed))
  }

  const noticeInsulin = (typed: NewMedicineValues) => {
    if (isInsulin(typed) && !isInsulin(medicine)) changeForm({ ...typed, form: 'injection' })
  }

  const handleNameChange = (name: string) => {
    setQuery(name)
    fill('newMedicine.inn', '')
    fill('newMedicine.formName', '')
    noticeInsulin({ ...medicine, name, inn: '' })
  }

  const handlePick = (product: Product) => {
    const { strength = '', form = 'other', inn = '', formName = '', ...names } = medicineOfProduct(product)
    const picked = { name: itemName(names), strength, form, inn, formName, count: '' }
    const inDoseUnit = estimatePackQty({ ...product, strength }, doseUnitOf(picked))
    const isDosedOtherwise =
      ['unit', 'drop'].includes(doseUnitOf(picked)) && !isSameUnit(product.unit, doseUnitOf(picked))
    const count = isDosedOtherwise ? inDoseUnit : product.packQty
    changeUnit(isDosedOtherwise || !product.unit ? doseUnitOf(picked) : unitKeyOf(product.unit))
    fill('newMedicine', { ...picked, count: count ? format.typed(count) : '' })
    setIsCountGuessed(Boolean(count))
    setQuery('')
  }

  return (
    <>
      <FormTextField
        control={control}
        name='newMedicine.name'
        label={t('cabinet.item.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        onChangeText={handleNameChange}
      />
      {atHome.slice(0, PACKS_SUGGESTED).map(item => (
        <Card key={item.id} onPress={() => onPickPack(item)}>
          <MedicineLabel brief medicine={item}>
            <Text variant='label' tone='green'>
              {t('schedule.quick.atHome', { amount: format.amount(cabinetState.stock.get(item.id) ?? 0, item.unit) })}
            </Text>
          </MedicineLabel>
        </Card>
      ))}
      <Suggestions anyPack query={query} onPick={handlePick} />
      <FormTextField
        control={control}
        name='newMedicine.strength'
        label={t('cabinet.item.strength')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={strength => noticeInsulin({ ...medicine, strength })}
      />
      <Row wrap gap='xs' role='radiogroup' aria-label={t('cabinet.item.form')}>
        {DOSAGE_FORMS.map(form => (
          <Chip
            key={form}
            role='radio'
            label={format.form(form)}
            selected={form === medicine.form}
            onPress={() => changeForm({ ...medicine, form })}
          />
        ))}
      </Row>
      <FieldGrid>
        <FormTextField
          control={control}
          name='newMedicine.count'
          label={t('schedule.quick.count')}
          hint={isCountGuessed && medicine.count ? t('schedule.quick.guessedCount') : undefined}
          inputMode='decimal'
          maxLength={12}
          selectTextOnFocus
          onChangeText={() => setIsCountGuessed(false)}
        />
        <SelectField
          label={t('schedule.quick.unit')}
          options={union<string>(UNIT_CODES, [unit]).map(value => ({ value, label: format.unit(value) }))}
          value={unit}
          onChange={changeUnit}
        />
      </FieldGrid>
    </>
  )
}
