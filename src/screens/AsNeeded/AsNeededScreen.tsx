import { useEffect, useState } from 'react'
import { AsNeededForm } from '@/features/take-dose'
import type { ScreenProps } from '@/shared/navigation'
import { useHousehold, useRecord } from '@/shared/records'
import { MedicineChooser } from './MedicineChooser'

export function AsNeededScreen({ route, navigation }: ScreenProps<'AsNeeded'>) {
  const household = useHousehold()
  const item = useRecord('cabinet', route.params?.itemId)
  const [isSynced, setIsSynced] = useState(false)

  // Someone else in the household may just have given the same medicine.
  useEffect(() => {
    void household.syncNow()
    return household.onSynced(() => setIsSynced(true))
  }, [household])

  // The list and the form are two cards of this route, and both close once the dose is recorded.
  const handleRecorded = () => navigation.pop(navigation.getState().routes.at(-2)?.name === route.name ? 2 : 1)

  if (item)
    return (
      <AsNeededForm
        key={item.id}
        item={item}
        forPerson={route.params?.personId}
        isSynced={isSynced}
        onRecorded={handleRecorded}
      />
    )
  return <MedicineChooser onChoose={itemId => navigation.push('AsNeeded', { itemId })} />
}
