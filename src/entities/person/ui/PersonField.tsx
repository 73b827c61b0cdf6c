import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Stack, Text } from '@/shared/ui'
import { OWNER } from '../model/choice'
import { personLabel, usePeople } from '../model/label'
import { PersonChips } from './PersonChips'

interface PersonFieldProps {
  /** Undefined, or empty, for the account's owner. */
  value: string | undefined
  onChange: (personId: string | undefined) => void
}

export function PersonField({ value, onChange }: PersonFieldProps) {
  const t = useT()
  const household = useHousehold()
  const people = usePeople()
  const former =
    value && !people.some(({ id }) => id === value) ? { id: value, name: personLabel(household, value) } : undefined
  if (people.length === 0 && !former) return null
  return (
    <Stack gap='sm'>
      <Text variant='label' tone='secondary'>
        {t('people.whose')}
      </Text>
      <PersonChips
        label={t('people.whose')}
        extra={former}
        value={value || OWNER}
        onChange={choice => onChange(choice === OWNER ? undefined : choice)}
      />
    </Stack>
  )
}
