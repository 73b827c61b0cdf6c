import { type CabinetItem, effectiveExpiry, isSameMedicine, isSameUnit } from '@sklyanka/core'
import { sumBy } from 'es-toolkit'
import { useController } from 'react-hook-form'
import { ItemField } from '@/entities/cabinet-item'
import { PersonField } from '@/entities/person'
import { RecallWarning } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { AlertCard } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import type { OpenedForm } from '../model/prepare-save'

interface MedicineFieldsProps {
  item: CabinetItem | undefined
  /** The pack has expired, and the schedule does not use it already. */
  isBlocked: boolean
  opened: OpenedForm
}

const isOtherMedicine = (one: CabinetItem | undefined, other: CabinetItem) =>
  one?.id !== other.id && !(one && isSameMedicine(one, other))

export function MedicineFields({ item, isBlocked, opened: { shown } }: MedicineFieldsProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const { control, getValues, fill } = useScheduleFields()
  const { field, fieldState } = useController({ control, name: 'itemId' })
  const person = useController({ control, name: 'personId' }).field
  const expiry = isBlocked && item && effectiveExpiry(item)

  const replacesMedicine = shown && item && isOtherMedicine(household.getRecord('cabinet', shown.itemId), item)

  function clearAmounts() {
    const { times, weekdayDoses, taper } = getValues()
    fill('dose', '')
    fill(
      'times',
      times.map(one => ({ ...one, dose: '' })),
    )
    fill(
      'weekdayDoses',
      weekdayDoses.map(() => ''),
    )
    // The phases that are over were of the other medicine, so only their days are kept.
    const daysBefore = taper.daysBefore + sumBy(taper.past?.phases ?? [], ({ days = 0 }) => days)
    fill('taper', { ...taper, past: null, daysBefore, later: taper.later.map(one => ({ ...one, dose: '' })) })
  }

  function handleItemChange(itemId: string) {
    const next = household.getRecord('cabinet', itemId)
    const unit = getValues('unit')
    field.onChange(itemId)
    if (!next) return
    // 20 drops must not turn into 20 tablets, nor two tablets of 5 mg into two of 20.
    if (unit && (!isSameUnit(unit, next.unit) || (shown && isOtherMedicine(item, next)))) clearAmounts()
    if (!isSameUnit(unit, next.unit)) fill('unit', next.unit)
  }

  return (
    <>
      <ItemField
        label={t('schedule.form.item')}
        value={field.value}
        onChange={handleItemChange}
        error={fieldState.error?.message}
      />
      {expiry ? (
        <AlertCard
          announce
          tone='red'
          title={t('schedule.expired.title', { day: format.day(expiry) })}
          message={t('schedule.expired.blocked')}
        />
      ) : null}
      {replacesMedicine && <AlertCard announce tone='amber' message={t('schedule.changes.retypeDose')} />}
      <RecallWarning item={item} />
      <PersonField value={person.value} onChange={personId => person.onChange(personId ?? '')} />
    </>
  )
}
