import { type CabinetItem, FOUNDER, likelyTakerOf, linkTo, recentIntakeOf, usualAmountOf } from '@sklyanka/core'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { MedicineLabel } from '@/entities/cabinet-item'
import { briefName, joinFacts, readTypedDose, recordAsNeeded, undoDoses } from '@/entities/dose'
import { LimitRows, useLimitSources } from '@/entities/limit'
import { InstructionPassages } from '@/entities/passage'
import { defaultPersonOf, labelForPerson, PersonField } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { newId, useHousehold, useStock } from '@/shared/records'
import { Button, Disclaimer, FormScreen, showToast, Stack, Text, trySaving, useDiscardGuard } from '@/shared/ui'
import { agreesToAsNeeded } from '../model/as-needed-question'
import { useIntakeForm } from '../model/intake-form'
import { IntakeFields } from './IntakeFields'
import { PackWarnings } from './PackWarnings'
import { RecentIntake } from './RecentIntake'
import { StockLine } from './StockLine'

interface AsNeededFormProps {
  item: CabinetItem
  /** A person's id or `FOUNDER`. Without it, the form follows whoever last had this substance until a person is chosen. */
  forPerson?: string
  isSynced: boolean
  onRecorded: () => void
}

export function AsNeededForm({ item, forPerson, isSynced, onRecorded }: AsNeededFormProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const [today, { now }] = [useToday(), useMoment()]
  const sources = useLimitSources()
  const remaining = useStock().get(item.id) ?? 0
  // One id for the whole visit, so that a second press records no second dose.
  const [id] = useState(newId)
  const [chosen, setChosen] = useState(forPerson)
  const taker = chosen === undefined && likelyTakerOf(item, sources, now)
  const personId = taker ? taker.personId : defaultPersonOf(household, chosen)
  const recent = recentIntakeOf(linkTo(item), personId, sources, now)
  const { control, handleSubmit, formState } = useIntakeForm(usualAmountOf(item, personId, sources) ?? 1)
  const typedAmount = readTypedDose(useWatch({ control, name: 'amount' }))
  const leave = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0)

  const handleRecord = handleSubmit(async typed => {
    const intake = { ...typed, id, item, personId }
    const seenIds = recent.alike.map(dose => dose.id)
    if (!(await agreesToAsNeeded(household, intake, seenIds))) return
    if (!(await trySaving(() => recordAsNeeded(household, intake)))) return
    const amount = format.amount(intake.amount, item.unit)
    showToast(t('today.asNeeded.recorded', { name: briefName(item), amount }), {
      onUndo: () => undoDoses(household, [id]),
    })
    leave(onRecorded)
  })

  return (
    <FormScreen
      footer={
        <Stack gap='sm'>
          {/* Warnings can push the amount's own field out of sight. */}
          <Text centered variant='strong' numberOfLines={1}>
            {joinFacts(!!typedAmount && format.amount(typedAmount, item.unit), briefName(item))}
          </Text>
          <Button
            size='large'
            icon='check'
            label={labelForPerson(household, personId, t('today.asNeeded.record'))}
            disabled={formState.isSubmitting}
            onPress={handleRecord}
          />
        </Stack>
      }
    >
      <MedicineLabel brief medicine={item}>
        <StockLine item={item} remaining={remaining} />
      </MedicineLabel>
      <PackWarnings item={item} day={today} />
      <PersonField value={personId} onChange={(other = FOUNDER) => setChosen(other)} />
      <RecentIntake item={item} personId={personId} intake={recent} isSynced={isSynced} />
      <InstructionPassages medicine={item} personId={personId} />
      <IntakeFields control={control} unit={item.unit} />
      <LimitRows item={item} only={personId ?? FOUNDER} />
      <Disclaimer />
    </FormScreen>
  )
}
