import { type CheckResult, type Day, hasStaleSources, headlineOf, warningOf, withdrawalOf } from '@sklyanka/core'
import { VerdictBadge, verdictLooks, wordWarning } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard } from '@/shared/ui'

interface SheetVerdictProps {
  answer: CheckResult | undefined
  expiredOn: Day | undefined
  /** The batch is the one in the pack's code, so it cannot be a misreading. */
  isCertain: boolean
}

/** A warning shows at once. Nothing reassuring shows about a batch that the person has yet to confirm. */
export function SheetVerdict({ answer, expiredOn, isCertain }: SheetVerdictProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const warning = warningOf(answer)
  const mayReassure = answer && isCertain && !warning && !expiredOn && !hasStaleSources(answer, today)

  return (
    <>
      {answer && warning && (
        <AlertCard
          announce
          {...verdictLooks[warning]}
          title={t(`recall.titles.${warning}`)}
          message={withdrawalOf(answer) ? wordWarning(answer) : t('scan.sheet.letterFollows')}
        />
      )}
      {expiredOn ? (
        <AlertCard
          announce
          tone='red'
          icon='calendar-remove'
          title={t('scan.result.expired')}
          message={t('scan.result.expiredOn', { day: format.day(expiredOn) })}
        />
      ) : null}
      {mayReassure && <VerdictBadge verdict={headlineOf(answer)} />}
    </>
  )
}
