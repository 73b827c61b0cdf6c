import { effectiveExpiry, MAX_NOTE_LENGTH, readTypedExpiry, splitOnOpening } from '@sklyanka/core'
import { useFormState, useWatch } from 'react-hook-form'
import { optionOfPlace, usePlaces } from '@/entities/place'
import { barcodeInput, batchInput, finishedGtin, looksMistyped } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, FormDateField, FormSelectField, FormTextField, SectionTitle } from '@/shared/ui'
import type { ItemEditor } from '../model/useItemForm'

export function PackFields({ form: { control }, before }: ItemEditor) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const places = usePlaces()
  const values = { ...before, ...useWatch({ control }), doses: {}, face: undefined }
  const gtin = finishedGtin(values.gtin, useFormState({ control }).touchedFields.gtin)
  const expiry = readTypedExpiry(values.expiry)
  const lastDay = effectiveExpiry({
    expiry,
    openedOn: values.openedOn,
    daysAfterOpening: parseInt(values.daysAfterOpening, 10),
  })
  const split = splitOnOpening(before, values)
  const wordLastDay = (day: string) =>
    t(day < today ? 'scan.result.expiredOn' : 'cabinet.card.until', { day: format.day(day) })
  const wordExpiry = (day: string) =>
    day === lastDay ? wordLastDay(day) : t('cabinet.item.sealedUntil', { day: format.day(day) })

  return (
    <>
      <SectionTitle title={t('cabinet.item.pack')} />
      <FormTextField
        control={control}
        name='expiry'
        label={t('cabinet.item.expiry')}
        hint={expiry ? wordExpiry(expiry) : t('cabinet.item.expiryHint')}
        inputMode='decimal'
        maxLength={20}
      />
      <FormTextField {...batchInput} control={control} name='batch' label={t('cabinet.item.batch')} />
      <FormTextField
        {...barcodeInput}
        control={control}
        name='gtin'
        label={t('scan.entry.barcode')}
        hint={values.gtin !== before.gtin && looksMistyped(gtin) ? t('scan.entry.checkDigit') : undefined}
      />
      {places.length > 1 && (
        <FormSelectField
          control={control}
          name='placeId'
          label={t('cabinet.item.place')}
          options={places.map(optionOfPlace)}
        />
      )}
      <FormDateField clearable control={control} name='openedOn' label={t('cabinet.item.openedOn')} max={today} />
      {values.openedOn || values.daysAfterOpening ? (
        <FormTextField
          control={control}
          name='daysAfterOpening'
          label={t('cabinet.item.daysAfterOpening')}
          hint={lastDay && lastDay !== expiry ? wordLastDay(lastDay) : t('cabinet.item.daysHint')}
          inputMode='numeric'
          maxLength={4}
        />
      ) : null}
      {split && (
        <AlertCard
          tone='blue'
          icon='package-variant'
          message={t('cabinet.item.split', {
            opened: format.amount(split.opened, values.unit),
            sealed: format.amount(split.sealed, values.unit),
          })}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name='note'
        label={t('cabinet.item.note')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </>
  )
}
