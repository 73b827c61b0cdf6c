import { needsPersonLabel, personLabel, usePeople } from '@/entities/person'
import { useHousehold } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Text } from '@/shared/ui'

interface TakerProps {
  personId: string | undefined
}

/** Whose dose it is. A `PersonTag` would seldom fit beside the medicine's name. */
export function Taker({ personId }: TakerProps) {
  const household = useHousehold()
  const { tints, tones } = useTheme()
  const person = usePeople().find(({ id }) => id === personId)
  if (!needsPersonLabel(household, personId)) return null
  return (
    <Text variant='label' numberOfLines={1} style={{ color: (person ? tints[person.tint] : tones.green).text }}>
      {personLabel(household, personId)}
    </Text>
  )
}
