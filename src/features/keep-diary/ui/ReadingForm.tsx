import { zodResolver } from '@hookform/resolvers/zod'
import {
  looksMistyped,
  READING_TYPES,
  readingFormSchema,
  type ReadingFormValues,
  readingFormValuesOf,
  readingFromForm,
  type ReadingType,
} from '@sklyanka/core'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { labelForPerson, PersonField } from '@/entities/person'
import { figuresInWords, TypeChips } from '@/entities/reading'
import { useFormat, useT } from '@/shared/i18n'
import type { Routes } from '@/shared/navigation'
import { newId, removeRecord, restoreRecord, saveFields, useHousehold } from '@/shared/records'
import { Button, choose, FormScreen, showToast, trySaving, useDiscardGuard } from '@/shared/ui'
import { likelyPersonFor } from '../model/likely-person'
import { ClockFields, CommentField, ResultFields } from './ReadingFields'

const BLANK = { figures: '', pulse: '', text: '', clock: null }

export function ReadingForm({
  reading,
  type: firstType = 'temperature',
  personId: asked,
}: NonNullable<Routes['ReadingEdit']>) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const [ownId] = useState(newId)
  const [isPersonChosen, setIsPersonChosen] = useState(!!reading || asked !== undefined)
  const form = useForm<ReadingFormValues>({
    defaultValues: reading
      ? readingFormValuesOf(reading, household.moment().zone, figure =>
          figure < 1000 ? format.number(figure) : String(figure),
        )
      : { ...BLANK, type: firstType, personId: likelyPersonFor(household, firstType, asked) ?? '' },
    resolver: zodResolver(
      readingFormSchema(
        fault => t(`diary.faults.${fault}`),
        () => household.moment(),
        reading,
      ),
    ),
  })
  const { control, formState, setValue } = form
  const [type, personId, ...typed] = useWatch({ control, name: ['type', 'personId', 'figures', 'pulse', 'text'] })
  const leave = useDiscardGuard(formState.isDirty && typed.some(Boolean))

  function handleTypeChange(other: ReadingType) {
    setValue('type', other, { shouldDirty: true })
    form.clearErrors()
    if (!isPersonChosen) setValue('personId', likelyPersonFor(household, other) ?? '')
  }

  function handlePersonChange(other = '') {
    setIsPersonChosen(true)
    setValue('personId', other, { shouldDirty: true })
  }

  const handleSave = form.handleSubmit(async values => {
    const fields = readingFromForm(values, household.moment(), reading)
    const figures = figuresInWords(fields)
    const question = { title: t('diary.mistyped.title', { figures }), message: t('diary.mistyped.message') }
    const choices = (['correct', 'keep'] as const).map(value => ({ value, label: t(`diary.mistyped.${value}`) }))
    if (looksMistyped(fields) && (await choose({ ...question, choices })) !== 'keep') return
    // The day in its id lets the store find a reading without an index.
    const id = reading?.id ?? `${fields.measuredAt.slice(0, 10)}_${ownId}`
    if (!(await trySaving(() => saveFields(household, 'readings', reading, { ...fields, id })))) return
    showToast(t('diary.saved', { what: figures || t(`diary.types.${values.type}`).toLowerCase() }), {
      onUndo: reading ? undefined : () => removeRecord(household, 'readings', id),
    })
    leave()
  })

  async function handleDelete(id: string) {
    if (!(await trySaving(() => removeRecord(household, 'readings', id)))) return
    showToast(t('diary.deleted'), { onUndo: () => restoreRecord(household, 'readings', id) })
    leave()
  }

  const label = labelForPerson(household, personId || undefined, t('common.save'))
  return (
    <FormScreen footer={<Button size='large' label={label} disabled={formState.isSubmitting} onPress={handleSave} />}>
      <TypeChips types={READING_TYPES} value={type} onChange={handleTypeChange} />
      <ResultFields key={type} form={form} type={type} autoFocus={!reading} />
      <PersonField value={personId} onChange={handlePersonChange} />
      <ClockFields form={form} />
      <CommentField form={form} type={type} />
      {reading && (
        <Button
          variant='text'
          tone='red'
          icon='trash-can-outline'
          label={t('common.delete')}
          onPress={() => handleDelete(reading.id)}
        />
      )}
    </FormScreen>
  )
}
