import { personKeyOf, type ScheduleDraft } from '@sklyanka/core'
import { useState } from 'react'
import { briefName } from '@/entities/dose'
import { MedicineSuggestions } from '@/features/find-medicine'
import { QuickSetUpForm } from '@/features/manage-schedule'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { AlertCard } from '@/shared/ui'

export function QuickSetUpScreen() {
  const t = useT()
  const household = useHousehold()
  const [added, setAdded] = useState<ScheduleDraft[]>([])
  const names = added.map(({ itemId }) => briefName(household.getRecord('cabinet', itemId) ?? {})).join(', ')

  return (
    <QuickSetUpForm
      key={added.length}
      personId={added.map(personKeyOf).at(-1)}
      Suggestions={MedicineSuggestions}
      onAddAnother={saved => setAdded([...added, saved])}
    >
      {added.length > 0 && <AlertCard announce tone='green' message={t('schedule.quick.added', { names })} />}
    </QuickSetUpForm>
  )
}
