import type { CabinetItem, ScheduleDraft } from '@sklyanka/core'
import { type ReactNode, useState } from 'react'
import { FormProvider, useController, useWatch } from 'react-hook-form'
import { MedicineLabel } from '@/entities/cabinet-item'
import { PersonField } from '@/entities/person'
import { RecallWarning } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { newId, useRecord, useRecords } from '@/shared/records'
import {
  Button,
  Card,
  Disclaimer,
  FormScreen,
  IconButton,
  Row,
  SectionTitle,
  showToast,
  Stack,
  useLargeText,
} from '@/shared/ui'
import type { NewMedicineValues } from '../model/form-values'
import { useScheduleEditor } from '../model/useScheduleEditor'
import { IntakePlanFields } from './IntakePlanFields'
import { NewMedicineFields, type NewMedicineFieldsProps } from './NewMedicineFields'
import { PlanSummary } from './PlanSummary'

const UNNAMED: NewMedicineValues = { name: '', strength: '', form: 'tablet', inn: '', formName: '', count: '' }

interface QuickSetUpFormProps extends Pick<NewMedicineFieldsProps, 'Suggestions'> {
  personId: string | undefined
  /** Stands above the fields. */
  children?: ReactNode
  /** The person has saved this one and wants an empty form. */
  onAddAnother: (saved: ScheduleDraft) => void
}

/** A medicine and how it is taken, saved together. */
export function QuickSetUpForm({ personId, Suggestions, children, onAddAnother }: QuickSetUpFormProps) {
  const t = useT()
  const isLargeText = useLargeText()
  const [blank] = useState(() => ({ itemId: newId(), newMedicine: UNNAMED, unit: 'tablet' }))
  const { form, opened, saveThen, leave, sheet } = useScheduleEditor(undefined, { ...blank, personId })
  const { control, formState } = form
  const person = useController({ control, name: 'personId' }).field
  const [itemId, newMedicine] = useWatch({ control, name: ['itemId', 'newMedicine'] })
  const pack = useRecord('cabinet', newMedicine ? undefined : itemId)
  const isBlank = Object.keys(formState.dirtyFields).every(field => field === 'personId') && !pack
  const isAlone = useRecords('people').length === 0

  const choosePack = (item?: CabinetItem) =>
    form.reset(
      { ...form.getValues(), ...(item ? { itemId: item.id, newMedicine: null, unit: item.unit } : blank) },
      { keepDefaultValues: true },
    )

  const handleDone = saveThen(() => {
    showToast(t('schedule.saved'))
    leave()
  })

  const another = (
    <Button
      variant='outlined'
      size='large'
      label={t('schedule.quick.another')}
      disabled={formState.isSubmitting}
      onPress={saveThen(onAddAnother)}
    />
  )
  const footer = (
    <Row>
      {!isLargeText && another}
      <Stack grow>
        <Button
          size='large'
          label={t('common.done')}
          loading={formState.isSubmitting}
          onPress={isBlank ? leave : handleDone}
        />
      </Stack>
    </Row>
  )

  return (
    <FormProvider {...form}>
      <FormScreen footer={footer}>
        {children}
        <PersonField value={person.value} onChange={id => person.onChange(id ?? '')} />
        {isAlone && (
          <Button
            variant='tinted'
            icon='account-plus-outline'
            label={t('schedule.quick.forSomeoneElse')}
            onPress={() => navigate('PersonEdit')}
          />
        )}
        {pack ? (
          <Card>
            <Row>
              <Stack grow>
                <MedicineLabel brief medicine={pack} />
              </Stack>
              <IconButton
                icon='close'
                tone='grey'
                label={t('schedule.quick.otherMedicine')}
                onPress={() => choosePack()}
              />
            </Row>
          </Card>
        ) : (
          <NewMedicineFields Suggestions={Suggestions} onPickPack={choosePack} />
        )}
        <RecallWarning item={pack} />
        <SectionTitle title={t('schedule.quick.how')} />
        <IntakePlanFields />
        <PlanSummary opened={opened} />
        {isLargeText && another}
        <Disclaimer />
      </FormScreen>
      {sheet}
    </FormProvider>
  )
}
