import { useHousehold } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Badge } from '@/shared/ui'
import { needsPersonLabel, personLabel, usePeople } from '../model/label'

interface PersonTagProps {
  personId?: string
}

export function PersonTag({ personId }: PersonTagProps) {
  const household = useHousehold()
  const { tints } = useTheme()
  const person = usePeople().find(({ id }) => id === personId)
  if (!needsPersonLabel(household, personId)) return null
  return (
    <Badge
      brief
      variant='tinted'
      icon='account'
      label={personLabel(household, personId)}
      tone={personId ? 'grey' : 'green'}
      swatch={person && tints[person.tint]}
    />
  )
}
