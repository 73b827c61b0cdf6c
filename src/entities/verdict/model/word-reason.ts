import {
  defectOf,
  type Judgement,
  letterFindingOf,
  type LetterQuote,
  readDefects,
  warningOf,
  withdrawalOf,
} from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { format, t } from '@/shared/i18n'

/** In plain words, with the regulator's own beside them for a pharmacist. Undefined if they are not understood. */
function wordDefect(defect: string) {
  const plain = readDefects(defect).map(kind => t(`recall.defects.${kind}`))
  return plain.length > 0 ? t('recall.explained', { plain: plain.join('; '), original: defect }) : undefined
}

export const wordRegistryReason = (reason: string) => wordDefect(reason) ?? reason.replace(/\.$/, '')

/** Why a letter was written, as a household would put it. */
export function wordLetterReason(quote: LetterQuote): string {
  const finding = letterFindingOf(quote.status) ?? letterFindingOf(quote.action)
  const defect = defectOf(quote)
  if (defect && (!finding || finding === 'substandard' || finding === 'doubtful'))
    return wordDefect(defect) ?? t('recall.explained', { plain: t('recall.findings.substandard'), original: defect })
  if (finding) return t(`recall.findings.${finding}`)
  if (quote.outcome === 'suspended') return t('recall.findings.examined')
  if (quote.outcome !== 'recalled') return t('recall.findings.none')
  return t(/отзыв/i.test(quote.action) ? 'recall.findings.recalled' : 'recall.findings.banned')
}

/** Why a batch is recalled or suspended. */
export function wordReason({ verdict, statusDate, reason, letters = [] }: Judgement): string | undefined {
  const deciding = letters.find(({ outcome, date }) => outcome === verdict && date === statusDate)
  const words = deciding ? wordLetterReason(deciding) : reason && wordRegistryReason(reason)
  return words && t('recall.reason', { reason: words })
}

/** A withdrawal's date and reason, and what to do about any warning. */
export function wordWarning(answer: Judgement): string {
  const [withdrawal, warning] = [withdrawalOf(answer), warningOf(answer)]
  if (!withdrawal) return warning ? t(`recall.nextStep.${warning}`) : ''
  const since = answer.statusDate && t(`recall.since.${withdrawal}`, { day: format.day(answer.statusDate) })
  return compact([since, wordReason(answer), t('recall.advice')]).join('. ')
}
