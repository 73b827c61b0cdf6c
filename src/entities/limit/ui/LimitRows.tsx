import { type CabinetItem, FOUNDER, isAlike, linkTo, ownLimitOf } from '@sklyanka/core'
import { doseTitle, joinFacts } from '@/entities/dose'
import { needsPersonLabel, personLabel, useEveryone } from '@/entities/person'
import { shorten, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useHousehold } from '@/shared/records'
import { MenuRow, RowGroup } from '@/shared/ui'
import { useLimitSources } from '../model/sources'
import { limitInWords } from '../model/wording'

const LONGEST_NAME = 50

interface LimitRowsProps {
  item: CabinetItem
  /** A person's id or `FOUNDER`. Everyone's limits are listed without it. */
  only?: string
}

/** The limits that hold for an item, those entered for another medicine with its substance included. */
export function LimitRows({ item, only }: LimitRowsProps) {
  const t = useT()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const { limits, items } = useLimitSources()
  const everyone = useEveryone().map(({ id }) => id)
  const people = only === undefined ? everyone : [only]
  const holding = limits.filter(
    ({ personId = FOUNDER, medicine }) => people.includes(personId) && isAlike(medicine, linkTo(item), items),
  )
  const canAdd = canEdit && people.some(id => !ownLimitOf(item, id || undefined, limits))
  if (holding.length === 0 && !canAdd) return null

  return (
    <RowGroup title={holding.length > 0 ? t('limits.title') : undefined}>
      {holding.map(limit => (
        <MenuRow
          key={limit.id}
          icon='timer-outline'
          title={joinFacts(
            needsPersonLabel(household, limit.personId) &&
              shorten(personLabel(household, limit.personId), LONGEST_NAME),
            shorten(doseTitle(limit.medicine), LONGEST_NAME),
          )}
          hint={limitInWords(limit)}
          onPress={canEdit ? () => navigate('LimitEdit', { limitId: limit.id }) : undefined}
        />
      ))}
      {canAdd && (
        <MenuRow
          icon='timer-plus-outline'
          title={t('limits.add')}
          hint={t('limits.addHint')}
          onPress={() => navigate('LimitEdit', { itemId: item.id, personId: only })}
        />
      )}
    </RowGroup>
  )
}
