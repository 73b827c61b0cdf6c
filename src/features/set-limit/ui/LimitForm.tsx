import { zodResolver } from '@hookform/resolvers/zod'
import {
  type Limit,
  limitFormSchema,
  limitFormValuesOf,
  limitFromForm,
  MAX_DOSE,
  MAX_DOSES_IN_A_DAY,
  MAX_INTERVAL_HOURS,
  type MedicineLink,
} from '@sklyanka/core'
import { type ReactNode, useState } from 'react'
import { DoseAmountField, DoseFace, doseTitle } from '@/entities/dose'
import { useFormat, useT } from '@/shared/i18n'
import { newId, removeRecord, restoreRecord, saveFields, useHousehold } from '@/shared/records'
import {
  Button,
  Disclaimer,
  FactLine,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  Row,
  RowLabel,
  showToast,
  Text,
  trySaving,
  useDiscardGuard,
  useEditForm,
  useLargeText,
} from '@/shared/ui'

const BOUNDS = { amount: MAX_DOSE, hours: MAX_INTERVAL_HOURS, mostDoses: MAX_DOSES_IN_A_DAY, empty: 0 }

interface LimitFormProps {
  limit: Limit | undefined
  medicine: MedicineLink
  /** Undefined once the medicine has left the cabinet. */
  itemUnit: string | undefined
  personId: string | undefined
  /** Names or chooses the person. */
  children: ReactNode
}

export function LimitForm({ limit, medicine, itemUnit, personId, children }: LimitFormProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const isLargeText = useLargeText()
  const [id] = useState(newId)
  const { form, shown, hasChanges } = useEditForm({
    stored: limit,
    valuesOf: saved => limitFormValuesOf(saved ?? {}, format.number),
    resolverOf: () => zodResolver(limitFormSchema(fault => t(`limits.faults.${fault}`, { max: BOUNDS[fault] }))),
  })
  const { control } = form
  const leave = useDiscardGuard(hasChanges)
  const unit = shown?.usual?.unit ?? itemUnit

  const handleSave = form.handleSubmit(async values => {
    const fields = { ...limitFromForm(values, unit), id: shown?.id ?? id, personId, medicine }
    if (!(await trySaving(() => saveFields(household, 'limits', shown, fields)))) return
    showToast(t('limits.saved'))
    leave()
  })

  async function handleDelete(limitId: string) {
    if (!(await trySaving(() => removeRecord(household, 'limits', limitId)))) return
    showToast(t('limits.deleted'), { onUndo: () => restoreRecord(household, 'limits', limitId) })
    leave()
  }

  return (
    <FormScreen
      footer={
        <Button size='large' label={t('common.save')} loading={form.formState.isSubmitting} onPress={handleSave} />
      }
    >
      <Row gap='md'>
        {!isLargeText && <DoseFace dose={{ ...medicine, unit }} size={48} />}
        <RowLabel title={doseTitle(medicine)} hint={medicine.inn} />
      </Row>
      {children}
      <Text tone='secondary'>{t('limits.form.source')}</Text>
      {unit ? <DoseAmountField control={control} name='amount' label={t('limits.form.amount')} unit={unit} /> : null}
      <FormTextField control={control} name='hours' inputMode='decimal' maxLength={7} label={t('limits.form.hours')} />
      <FormTextField
        control={control}
        name='mostDoses'
        inputMode='numeric'
        maxLength={3}
        label={t('limits.form.mostDoses')}
      />
      <FormSwitchRow
        control={control}
        name='remind'
        label={t('limits.form.remind')}
        hint={t('limits.form.remindHint')}
      />
      {medicine.inn ? (
        <FactLine icon='information-outline' text={t('limits.form.counted')} />
      ) : (
        <FactLine icon='help-circle-outline' tone='amber' text={t('limits.form.countedByName')} />
      )}
      {limit && (
        <Button
          variant='text'
          tone='red'
          icon='trash-can-outline'
          label={t('common.delete')}
          onPress={() => handleDelete(limit.id)}
        />
      )}
      <Disclaimer />
    </FormScreen>
  )
}
