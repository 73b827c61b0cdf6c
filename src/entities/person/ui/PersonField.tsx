import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Stack, Text } from '@/shared/ui'
import { FOUNDER_CHOICE } from '../model/choice'
import { personLabel, useEveryone } from '../model/label'
import { PersonChips } from './PersonChips'

interface PersonFieldProps {
  /** Undefined, or empty, for the founder. */
  value: string | undefined
  onChange: (personId: string | undefined) => void
}

export function PersonField({ value, onChange }: PersonFieldProps) {
  const t = useT()
  const household = useHousehold()
  const people = useEveryone()
  const former = people.some(({ id }) => id === (value ?? ''))
    ? undefined
    : { id: value || FOUNDER_CHOICE, name: personLabel(household, value) }
  if (people.length < 2 && !former) return null
  return (
    <Stack gap='sm'>
      <Text variant='label' tone='secondary'>
        {t('people.whose')}
      </Text>
      <PersonChips
        label={t('people.whose')}
        extra={former}
        value={value || FOUNDER_CHOICE}
        onChange={choice => onChange(choice === FOUNDER_CHOICE ? undefined : choice)}
      />
    </Stack>
  )
}
