import { isSameLink, linkTo, MAX_PRESCRIBED_MEDICINES, type MedicineLink } from '@sklyanka/core'
import { uniqWith } from 'es-toolkit'
import { ItemField } from '@/entities/cabinet-item'
import { DoseFace, doseTitle } from '@/entities/dose'
import { useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { IconButton, Row, RowLabel, Stack } from '@/shared/ui'

interface MedicinesFieldProps {
  value: readonly MedicineLink[]
  onChange: (medicines: MedicineLink[]) => void
}

export function MedicinesField({ value, onChange }: MedicinesFieldProps) {
  const t = useT()
  const items = useRecords('cabinet')
  const handleAdd = (itemId: string) =>
    onChange(uniqWith([...value, ...items.filter(({ id }) => id === itemId).map(linkTo)], isSameLink))
  if (items.length + value.length === 0) return null

  return (
    <Stack gap='sm'>
      {value.map(medicine => (
        <Row key={medicine.itemId}>
          <DoseFace dose={medicine} />
          <RowLabel title={doseTitle(medicine)} />
          <IconButton
            icon='close'
            tone='grey'
            label={t('prescriptions.medicines.remove', { name: medicine.name })}
            onPress={() => onChange(value.filter(other => other !== medicine))}
          />
        </Row>
      ))}
      {items.length > 0 && value.length < MAX_PRESCRIBED_MEDICINES && (
        <ItemField
          label={t('prescriptions.medicines.add')}
          hint={t('prescriptions.medicines.hint')}
          value={undefined}
          onChange={handleAdd}
        />
      )}
    </Stack>
  )
}
