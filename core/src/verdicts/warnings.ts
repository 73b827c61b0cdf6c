import { isAlarming } from './quotes'
import {
  type Caution,
  type CheckResult,
  type Judgement,
  SERIOUS_CAUTIONS,
  type Verdict,
  type Withdrawal,
} from './schema'

export type SeriousCaution = (typeof SERIOUS_CAUTIONS)[number]

/** What a person must be told about a pack, and what keeps anything green off its screen. */
export type PackWarning = Withdrawal | SeriousCaution

export const withdrawalOf = (answer?: { verdict: Verdict }): Withdrawal | undefined =>
  answer?.verdict === 'recalled' || answer?.verdict === 'suspended' ? answer.verdict : undefined

export const isSerious = (caution: Caution): caution is Caution & { kind: SeriousCaution } =>
  SERIOUS_CAUTIONS.some(kind => kind === caution.kind) && isAlarming(caution.outcome)

/** The withdrawal or else the gravest serious caution. */
export const warningOf = (answer?: Pick<Judgement, 'verdict' | 'cautions'>): PackWarning | undefined =>
  withdrawalOf(answer) ?? answer?.cautions.find(isSerious)?.kind

/** The answer for the one of a barcode's medicines that the person holds. */
export function answerForProduct<Answer extends Judgement & Pick<CheckResult, 'byProduct'>>(
  answer: Answer,
  productId = '',
): Answer {
  const own = answer.byProduct?.[productId]
  return own ? { ...answer, statusDate: undefined, reason: undefined, letters: undefined, ...own } : answer
}
