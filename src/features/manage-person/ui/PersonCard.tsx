import { loginOf } from '@sklyanka/core'
import { useIsLoaded } from '@/entities/household'
import type { PersonEntry } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { useMembership } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Card, Icon, IconCircle, Row, RowLabel, useLargeText } from '@/shared/ui'
import { useBelongings } from '../model/belongings'

interface PersonCardProps {
  person: PersonEntry
  onPress?: () => void
}

export function PersonCard({ person, onPress }: PersonCardProps) {
  const t = useT()
  const isLoaded = useIsLoaded()
  const login = loginOf(useMembership(), person.id)
  const { tints } = useTheme()
  const isLargeText = useLargeText()
  const belongings = useBelongings(person.id || undefined) || t(isLoaded ? 'people.nothingYet' : 'sync.notLoaded.brief')
  return (
    <Card onPress={onPress}>
      <Row gap='md'>
        <IconCircle solid icon='account' size={isLargeText ? 28 : 48} swatch={person.tint && tints[person.tint]} />
        <RowLabel
          title={person.label}
          hint={login ? `${t(`sharing.roles.${login.role}.title`)} · ${belongings}` : belongings}
        />
        {onPress && !isLargeText && <Icon name='chevron-right' tone='secondary' />}
      </Row>
    </Card>
  )
}
