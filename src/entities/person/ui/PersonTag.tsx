import { useTheme } from '@/shared/theme'
import { Badge } from '@/shared/ui'
import { needsPersonLabel, personLabel, usePeople } from '../model/label'

interface PersonTagProps {
  personId?: string
}

export function PersonTag({ personId }: PersonTagProps) {
  const { tints } = useTheme()
  const person = usePeople().find(({ id }) => id === personId)
  if (!needsPersonLabel(personId)) return null
  return (
    <Badge
      brief
      variant='tinted'
      icon='account'
      label={personLabel(personId)}
      tone={personId ? 'grey' : 'green'}
      swatch={person && tints[person.tint]}
    />
  )
}
