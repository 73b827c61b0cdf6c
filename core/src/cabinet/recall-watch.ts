import { compact } from 'es-toolkit'
import { padGtin } from '../products'
import { type Day, daysBetween } from '../time'
import { batchKey, type CheckResult, type Withdrawal, withdrawalOf } from '../verdicts'

/** What all packs of one batch of one product share. */
export const packKey = ({ gtin = '', batch = '' }: { gtin?: string; batch?: string }): string =>
  `${padGtin(gtin)}/${batchKey(batch)}`

/** The registry's last answer about a batch that is kept at home. */
export interface KnownVerdict extends Pick<CheckResult, 'verdict' | 'statusDate' | 'reason' | 'cautions'> {
  checkedAt: string
  /** The withdrawal that the person believes to be in force, by what we last told them. */
  told?: Withdrawal
  /** A withdrawal that has ended, kept until the person dismisses the news. */
  lifted?: Withdrawal
}

export function learnVerdict(known: KnownVerdict | undefined, answer: CheckResult, checkedAt: string): KnownVerdict {
  // A slow reply to an earlier question must not lift a warning that a later one brought.
  if (known && checkedAt < known.checkedAt && withdrawalOf(known) && !withdrawalOf(answer)) return known
  const { verdict, statusDate, reason, cautions } = answer
  const lifted = withdrawalOf(answer) ? undefined : (withdrawalOf(known) ?? known?.lifted)
  return { verdict, statusDate, reason, cautions, checkedAt, told: known?.told, lifted }
}

/** What the person has yet to be told about this batch. */
export function verdictNews(known: KnownVerdict): Withdrawal | 'lifted' | undefined {
  const withdrawal = withdrawalOf(known)
  return withdrawal === known.told ? undefined : (withdrawal ?? 'lifted')
}

export const withNewsTold = (known: KnownVerdict): KnownVerdict => ({ ...known, told: withdrawalOf(known) })

// The regulator publishes decisions every week, so a month of silence means that nobody has imported them.
const FRESH_FOR_DAYS = 30

/** Whether a withdrawal could be missing from this answer because the server's data is old, or absent altogether. */
export function hasStaleSources(answer: CheckResult, today: Day): boolean {
  const dates = compact([answer.registryAsOf, answer.lettersAsOf])
  return !withdrawalOf(answer) && (!dates.length || dates.some(day => daysBetween(day, today) > FRESH_FOR_DAYS))
}
