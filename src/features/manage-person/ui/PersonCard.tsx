import type { Person } from '@sklyanka/core'
import { useIsLoaded } from '@/entities/household'
import { personLabel } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Card, Icon, IconCircle, Row, RowLabel, useLargeText } from '@/shared/ui'
import { useBelongings } from '../model/belongings'

interface PersonCardProps {
  /** Absent for the account's owner. */
  person?: Person
  onPress?: () => void
}

export function PersonCard({ person, onPress }: PersonCardProps) {
  const t = useT()
  const isLoaded = useIsLoaded()
  const household = useHousehold()
  const { tints } = useTheme()
  const isLargeText = useLargeText()
  const belongings = useBelongings(person?.id)
  return (
    <Card onPress={onPress}>
      <Row gap='md'>
        <IconCircle solid icon='account' size={isLargeText ? 28 : 48} swatch={person && tints[person.tint]} />
        <RowLabel
          title={personLabel(household, person?.id)}
          hint={belongings || t(isLoaded ? 'people.nothingYet' : 'sync.notLoaded.brief')}
        />
        {onPress && !isLargeText && <Icon name='chevron-right' tone='secondary' />}
      </Row>
    </Card>
  )
}
