import { packKey, withdrawalOf } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { nameOfCheck, useChecks } from '@/entities/pack-check'
import { namePack, RecallWarning, useKnownVerdicts, verdictLooks } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useRecords } from '@/shared/records'
import { AlertCard, Stack } from '@/shared/ui'
import { LiftedWarning } from './LiftedWarning'

/** A card for each withdrawn batch at home, each lifted warning, and each pending check that came back withdrawn. */
export function RecallAlerts() {
  const t = useT()
  const navigation = useAppNavigation()
  const verdicts = useKnownVerdicts()
  const packs = uniqBy(useRecords('cabinet'), packKey)
  const withdrawn = packs.filter(item => withdrawalOf(verdicts[packKey(item)]))
  const lifted = packs.filter(item => verdicts[packKey(item)]?.lifted)
  const unread = useChecks().flatMap(check => {
    const withdrawal = check.unread && withdrawalOf(check.answer)
    return withdrawal ? { check, withdrawal } : []
  })
  if (!withdrawn.length && !lifted.length && !unread.length) return null

  return (
    <Stack gap='sm'>
      {withdrawn.map(item => (
        <RecallWarning key={item.id} standalone item={item} />
      ))}
      {unread.map(({ check, withdrawal }) => (
        <AlertCard
          key={check.id}
          {...verdictLooks[withdrawal]}
          title={t(`recall.${withdrawal}.title`)}
          message={namePack(nameOfCheck(check), check.batch)}
          onPress={() => navigation.navigate('CheckResult', { checkId: check.id })}
        />
      ))}
      {lifted.map(item => (
        <LiftedWarning key={item.id} item={item} />
      ))}
    </Stack>
  )
}
