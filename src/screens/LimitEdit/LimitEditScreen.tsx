import { likelyTakerOf, linkTo, ownLimitOf, packsOfLink } from '@sklyanka/core'
import { useState } from 'react'
import { useLimitSources } from '@/entities/limit'
import { defaultPersonOf, PersonField, PersonTag } from '@/entities/person'
import { LimitForm } from '@/features/set-limit'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useEditedRecord, useHousehold } from '@/shared/records'
import { EmptyState, Screen } from '@/shared/ui'

export function LimitEditScreen({ route: { params }, navigation }: ScreenProps<'LimitEdit'>) {
  const t = useT()
  const household = useHousehold()
  const sources = useLimitSources()
  const { record: opened } = useEditedRecord('limits', params.limitId)
  const { record: item } = useEditedRecord('cabinet', params.itemId)
  const [personId, setPersonId] = useState(() => {
    const taker = item && params.personId === undefined && likelyTakerOf(item, sources, household.moment().now)
    return taker ? taker.personId : defaultPersonOf(household, params.personId)
  })

  if (opened) {
    const [pack] = packsOfLink(opened.medicine, sources.items)
    const medicine = { ...(pack?.inn && { inn: pack.inn }), ...opened.medicine }
    return (
      <LimitForm limit={opened} medicine={medicine} itemUnit={pack?.unit} personId={opened.personId}>
        <PersonTag personId={opened.personId} />
      </LimitForm>
    )
  }
  if (item) {
    const limit = ownLimitOf(item, personId, sources.limits)
    return (
      <LimitForm key={personId} limit={limit} medicine={linkTo(item)} itemUnit={item.unit} personId={personId}>
        <PersonField value={personId} onChange={setPersonId} />
      </LimitForm>
    )
  }
  return (
    <Screen>
      <EmptyState
        icon='timer-off-outline'
        tone='grey'
        title={t('limits.deleted')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Screen>
  )
}
