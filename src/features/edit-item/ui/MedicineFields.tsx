import {
  DOSAGE_FORMS,
  type DosageForm,
  MAX_INGREDIENTS_LENGTH,
  MAX_NAME_LENGTH,
  type PackWithTwins,
  type Product,
  readableIngredients,
  readableName,
  readGtin,
  USUAL_UNITS,
} from '@sklyanka/core'
import { compact, pick } from 'es-toolkit'
import { type ComponentType, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { describeMedicine, formIcons, spaceOutParts } from '@/entities/cabinet-item'
import { useBarcodeLookup } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { AlertCard, Card, FormTextField, IconButton, Row, RowLabel, SelectField } from '@/shared/ui'
import { formValuesOfProduct, type ItemEditor } from '../model/useItemForm'

const UNLINKED = { productId: '', productName: '', inn: '', manufacturer: '', formName: '', strength: '' }
const PRODUCT_FIELDS = Object.keys(UNLINKED) as (keyof typeof UNLINKED)[]
const COUNTING_FIELDS = ['unit', 'packQty', 'remaining', 'lowStockAt', 'daysAfterOpening'] as const

interface MedicineFieldsProps extends ItemEditor {
  IngredientSuggestions: ComponentType<{ name: string; typed: string; onPick: (ingredients: string) => void }>
  /** Lists the catalogue's packs for a name that is being typed, after the `known` ones. */
  Suggestions: ComponentType<{ query: string; known: Product[]; onPick: (product: PackWithTwins) => void }>
}

export function MedicineFields({
  form: { control, getValues },
  before,
  isNew,
  fill,
  IngredientSuggestions,
  Suggestions,
}: MedicineFieldsProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const values = useWatch({ control })
  const [typedName, setTypedName] = useState('')
  const [borrowedGtin, setBorrowedGtin] = useState<string>()
  const [hasTwins, setHasTwins] = useState(false)
  // A pack that was added offline has a barcode and no product yet.
  const byBarcode =
    useBarcodeLookup(values.productId || !values.gtin ? undefined : readGtin(before.gtin)).data?.items ?? []
  const isUncounted = isNew && !values.remaining
  // A number typed before the medicine was chosen is meant in that medicine's unit.
  const isUnitOpen = isUncounted || (isNew && !values.productId && values.unit === USUAL_UNITS[values.form ?? 'other'])

  function handlePick(product: PackWithTwins) {
    setHasTwins(!!product.twinIds?.length)
    const picked = formValuesOfProduct(household, product)
    if (!getValues('gtin')) setBorrowedGtin(picked.gtin)
    fill({ ...pick(picked, ['name', 'form', ...PRODUCT_FIELDS]), gtin: getValues('gtin') || picked.gtin })
    if (!values.face && picked.face) fill({ face: picked.face })
    if (!values.purposes?.length) fill({ purposes: picked.purposes })
    if (isUncounted) fill(pick(picked, COUNTING_FIELDS))
    else if (isUnitOpen) fill({ unit: product.unit || picked.unit })
    Keyboard.dismiss()
  }

  function handleUnlink() {
    fill({ ...UNLINKED, ...(isNew && { packQty: '', remaining: '', lowStockAt: '', daysAfterOpening: '' }) })
    fill({ face: undefined, purposes: [] })
    // A scanned or typed barcode is the pack's own, whatever the catalogue calls it.
    if (getValues('gtin') === borrowedGtin) fill({ gtin: '' })
    setBorrowedGtin(undefined)
    setTypedName(getValues('name'))
  }

  function handleFormChange(form: DosageForm) {
    if (form !== values.form) fill({ form, formName: '', ...(isUnitOpen && { unit: USUAL_UNITS[form] }) })
  }

  return (
    <>
      <FormTextField
        control={control}
        name='name'
        label={t('cabinet.item.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        onChangeText={setTypedName}
      />
      <Suggestions query={values.productId ? '' : typedName} known={byBarcode} onPick={handlePick} />
      {values.productId ? (
        <Card>
          <Row>
            <RowLabel
              title={compact([values.name !== values.productName && values.productName, describeMedicine(values)]).join(
                ' · ',
              )}
              hint={compact([
                spaceOutParts(readableIngredients(values.inn ?? '')),
                readableName(values.manufacturer ?? ''),
              ]).join(' · ')}
            />
            <IconButton icon='link-variant-off' tone='grey' label={t('cabinet.item.unlink')} onPress={handleUnlink} />
          </Row>
        </Card>
      ) : (
        <>
          <FormTextField
            control={control}
            name='strength'
            label={t('cabinet.item.strength')}
            maxLength={MAX_NAME_LENGTH}
          />
          <FormTextField
            control={control}
            name='inn'
            label={t('limits.ingredient.label')}
            hint={t('limits.ingredient.hint')}
            maxLength={MAX_INGREDIENTS_LENGTH}
            autoCorrect={false}
          />
          <IngredientSuggestions name={values.name ?? ''} typed={values.inn ?? ''} onPick={inn => fill({ inn })} />
        </>
      )}
      {hasTwins && borrowedGtin === values.gtin ? (
        <AlertCard announce tone='amber' message={t('cabinet.item.guessedBarcode', { barcode: borrowedGtin })} />
      ) : null}
      <SelectField
        label={t('cabinet.item.form')}
        options={DOSAGE_FORMS.map(form => ({ value: form, label: format.form(form), icon: formIcons[form] }))}
        value={values.form}
        onChange={handleFormChange}
      />
    </>
  )
}
