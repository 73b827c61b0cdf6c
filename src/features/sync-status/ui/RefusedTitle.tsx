import { useT } from '@/shared/i18n'
import { type RefusedChange, useHousehold } from '@/shared/records'
import { confirm, SectionTitle, trySaving } from '@/shared/ui'

interface RefusedTitleProps {
  refused: readonly RefusedChange[]
}

export function RefusedTitle({ refused }: RefusedTitleProps) {
  const t = useT()
  const household = useHousehold()
  const label = t('sync.refused.dismissAll')

  async function handleDismissAll() {
    const question = { title: t('sync.refused.dismissAllTitle'), message: t('sync.refused.dismissAllMessage') }
    if (await confirm({ ...question, confirmLabel: label, destructive: true }))
      await trySaving(() => household.dismissRefusals(refused.map(change => change.key)))
  }

  const action = refused.length > 1 ? { label, onPress: handleDismissAll } : undefined
  return <SectionTitle title={t('sync.refused.section')} action={action} />
}
