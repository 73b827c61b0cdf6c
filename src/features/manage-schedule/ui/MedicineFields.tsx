import { type CabinetItem, effectiveExpiry, isSameUnit } from '@sklyanka/core'
import { useController } from 'react-hook-form'
import { ItemField } from '@/entities/cabinet-item'
import { PersonField } from '@/entities/person'
import { RecallWarning } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { AlertCard } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'

interface MedicineFieldsProps {
  item: CabinetItem | undefined
  /** The pack has expired, and the schedule does not use it already. */
  isBlocked: boolean
}

export function MedicineFields({ item, isBlocked }: MedicineFieldsProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const { control, getValues, setValue } = useScheduleFields()
  const { field, fieldState } = useController({ control, name: 'itemId' })
  const person = useController({ control, name: 'personId' }).field
  const expiry = isBlocked && item && effectiveExpiry(item)

  const handleItemChange = (itemId: string) => {
    const next = household.getRecord('cabinet', itemId)
    field.onChange(itemId)
    const unit = getValues('unit')
    if (!next || isSameUnit(unit, next.unit)) return
    setValue('unit', next.unit, { shouldDirty: true })
    if (!unit) return
    // 20 drops must not turn into 20 tablets.
    setValue('dose', '')
    getValues('times').forEach((_, index) => setValue(`times.${index}.dose`, ''))
    getValues('steps').forEach((_, index) => setValue(`steps.${index}.dose`, ''))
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
      <RecallWarning item={item} />
      <PersonField value={person.value} onChange={personId => person.onChange(personId ?? '')} />
    </>
  )
}
