import { type CabinetItem, HOUR_MS, isAnswered, packTroubleOf, timelineOn } from '@sklyanka/core'
import { useDoseSources } from '@/entities/dose'
import { useCabinetState } from '@/entities/schedule'
import { currentMoment, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Button } from '@/shared/ui'

interface TakeNowButtonProps {
  item: CabinetItem
}

/** Draws nothing for a pack that is withdrawn, expired or empty. */
export function TakeNowButton({ item }: TakeNowButtonProps) {
  const t = useT()
  const today = useToday()
  const sources = useDoseSources()
  if (packTroubleOf(item, useCabinetState())) return null

  // Logged as an extra dose, a scheduled one would stay open and could be taken again.
  function handlePress() {
    const moment = currentMoment()
    const hasOpenDose = timelineOn(sources, today, moment).some(
      ({ dose }) => dose.itemId === item.id && !isAnswered(dose) && Date.parse(dose.dueAt) <= moment.now + HOUR_MS,
    )
    if (hasOpenDose) navigate('Today')
    else navigate('AsNeeded', { itemId: item.id })
  }

  return (
    <Button variant='tinted' icon='check-circle-outline' label={t('cabinet.overview.takeNow')} onPress={handlePress} />
  )
}
