import { useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { EVERYONE, type PersonChoice } from '../model/choice'
import { PersonChips } from './PersonChips'

interface PersonFilterProps {
  value: PersonChoice
  onChange: (choice: PersonChoice) => void
}

export function PersonFilter(props: PersonFilterProps) {
  const t = useT()
  if (useRecords('people').length === 0) return null
  return <PersonChips label={t('people.filter')} extra={{ id: EVERYONE, name: t('people.everyone') }} {...props} />
}
