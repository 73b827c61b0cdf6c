import { DAY_MS, intakeTimeOf, lastAsNeededDose } from '@sklyanka/core'
import { useMoment } from '@/shared/clock'
import { shorten, useT } from '@/shared/i18n'
import { useRecentDoses } from '@/shared/records'
import { Chip } from '@/shared/ui'
import { useRepeat } from '../model/useRepeat'

const LONGEST_NAME = 24

/** For the last as-needed dose, once it is too old for `RecentMedicines`. */
export function RepeatChip() {
  const t = useT()
  const { now } = useMoment()
  const dose = lastAsNeededDose(useRecentDoses())
  const repeat = useRepeat(dose)
  if (!dose?.name || !repeat || intakeTimeOf(dose) > now - DAY_MS) return null
  const name = shorten(dose.name, LONGEST_NAME)
  return <Chip icon='repeat' label={name} aria-label={t('limits.repeat', { name })} onPress={repeat} />
}
