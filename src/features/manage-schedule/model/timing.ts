import { type Day, dosesCrowdedBy, isSamePlace, type Schedule, type ScheduleDraft } from '@sklyanka/core'
import { differenceWith } from 'es-toolkit'
import { wallClockOf, whenInWords } from '@/entities/dose'
import { currentMoment } from '@/shared/clock'
import { t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { choose } from '@/shared/ui'

/** Says what saving would do to the nearest doses, where that is not plain from the form. False if the person goes back. */
export async function askAboutTiming(
  household: Household,
  stored: Schedule | undefined,
  draft: ScheduleDraft,
  today: Day,
): Promise<boolean> {
  const crowded = dosesCrowdedBy(stored, draft, household.getRecentDoses(), currentMoment())
  const [one, next] = (crowded ?? []).map(at => whenInWords(wallClockOf(at), today))
  const kept = differenceWith(draft.keptTimes ?? [], stored?.keptTimes ?? [], isSamePlace)
  const facts = [
    ...kept.map(place => t('schedule.kept.message', { when: whenInWords(place, today) })),
    ...(one && next ? [t('safety.close.onSaving', { one, next }), t('safety.askIfUnsure')] : []),
  ]
  if (facts.length === 0) return true

  const answer = await choose({
    title: t(crowded ? 'safety.close.title' : 'schedule.kept.title'),
    message: facts.join('\n\n'),
    choices: [{ value: 'save', label: t('common.save') }],
    cancelLabel: t('common.discard.keep'),
  })
  return answer === 'save'
}
