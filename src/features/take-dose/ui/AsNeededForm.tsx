import type { CabinetItem } from '@sklyanka/core'
import { useState } from 'react'
import { MedicineLabel } from '@/entities/cabinet-item'
import { briefName } from '@/entities/dose'
import { InstructionPassages } from '@/entities/passage'
import { defaultPersonOf, PersonField } from '@/entities/person'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { newId, useHousehold, useStock } from '@/shared/records'
import { Button, Disclaimer, FormScreen, showToast, trySaving, useDiscardGuard } from '@/shared/ui'
import { recordAsNeeded, undoDoses } from '../model/answers'
import { useIntakeForm } from '../model/intake-form'
import { IntakeFields } from './IntakeFields'
import { PackWarnings } from './PackWarnings'
import { RecentIntake } from './RecentIntake'
import { StockLine } from './StockLine'

interface AsNeededFormProps {
  item: CabinetItem
  onRecorded: () => void
}

export function AsNeededForm({ item, onRecorded }: AsNeededFormProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const today = useToday()
  const remaining = useStock().get(item.id) ?? 0
  // One id for the whole visit, so that a second press records no second dose.
  const [id] = useState(newId)
  const [personId, setPersonId] = useState(() => defaultPersonOf(household))
  const { control, handleSubmit, formState } = useIntakeForm(1)
  const leave = useDiscardGuard(formState.isDirty)

  const handleRecord = handleSubmit(async intake => {
    if (!(await trySaving(() => recordAsNeeded(household, { ...intake, id, item, personId })))) return
    const amount = format.amount(intake.amount, item.unit)
    showToast(t('today.asNeeded.recorded', { name: briefName(item), amount }), {
      onUndo: () => undoDoses(household, [id]),
    })
    leave(onRecorded)
  })

  return (
    <FormScreen
      footer={
        <Button
          size='large'
          icon='check'
          label={t('today.asNeeded.record')}
          loading={formState.isSubmitting}
          onPress={handleRecord}
        />
      }
    >
      <MedicineLabel brief medicine={item}>
        <StockLine item={item} remaining={remaining} />
      </MedicineLabel>
      <PackWarnings item={item} day={today} />
      <PersonField value={personId} onChange={setPersonId} />
      <RecentIntake item={item} personId={personId} />
      <InstructionPassages medicine={item} personId={personId} />
      <IntakeFields control={control} unit={item.unit} />
      <Disclaimer />
    </FormScreen>
  )
}
