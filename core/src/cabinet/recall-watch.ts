import { compact } from 'es-toolkit'
import { padGtin, tradeNameKey, wordingKey } from '../products'
import type { CabinetItem } from '../records'
import { digestOf } from '../schedules/digest'
import { type Day, daysBetween } from '../time'
import {
  answerForProduct,
  batchKey,
  type CheckResult,
  type Judgement,
  type LetterQuote,
  type ListedPack,
  type PackWarning,
  warningOf,
  withdrawalOf,
  withLettersAnswered,
} from '../verdicts'

/** A cabinet item, or a pack that was checked. */
export type WatchedPack = Pick<CabinetItem, 'gtin' | 'batch' | 'productId' | 'productName' | 'customName'>

const nameOf = (pack: WatchedPack) => pack.productName || pack.customName || ''

/** What all packs of one batch of one medicine share. Without a barcode, the name stands for the medicine. */
export function packKey(pack: WatchedPack & Pick<ListedPack, 'name'>): string {
  const medicine = pack.gtin ? padGtin(pack.gtin) : `name:${tradeNameKey(pack.name ?? nameOf(pack))}`
  return `${medicine}/${batchKey(pack.batch ?? '')}`
}

/** What the server is asked. A pack with no batch is asked about too: a letter can withdraw every batch. */
export const listedPackOf = (pack: WatchedPack): ListedPack => ({
  gtin: pack.gtin ?? '',
  batch: pack.batch ?? '',
  name: pack.gtin && pack.productId ? undefined : nameOf(pack) || undefined,
})

/** The last answer about a batch that is kept at home or was checked. */
export interface KnownVerdict extends Judgement, Pick<CheckResult, 'byProduct' | 'listsOtherBatches' | 'lettersAsOf'> {
  checkedAt: string
  /** The warning that the person believes to be in force, by what we last told them. */
  told?: PackWarning
  /** A warning that has ended, kept until the person dismisses the news. */
  lifted?: PackWarning
  /** Whether the person said that a letter is about their pack, by `letterQuestionId`. */
  replies?: Record<string, boolean | undefined>
}

export function learnVerdict(known: KnownVerdict | undefined, answer: CheckResult, checkedAt: string): KnownVerdict {
  // A slow reply to an earlier question must not lift a warning that a later one brought.
  if (known && checkedAt < known.checkedAt && warningOf(known) && !withdrawalOf(answer)) return known
  const { verdict, statusDate, reason, letters, cautions, byProduct, listsOtherBatches, lettersAsOf } = answer
  const { told, replies } = known ?? {}
  const lifted = warningOf(answer) ? undefined : (told ?? known?.lifted)
  return {
    verdict,
    statusDate,
    reason,
    letters,
    cautions,
    byProduct,
    listsOtherBatches,
    lettersAsOf,
    checkedAt,
    told,
    lifted,
    replies,
  }
}

/** Stands for "is this pack the medicine in that letter?", so one reply serves later letters about the medicine too. */
export const letterQuestionId = (pack: WatchedPack, { tradeName, form = '', manufacturer = '' }: LetterQuote): string =>
  `letter_${[packKey(pack), wordingKey(tradeName + form + manufacturer)].map(digestOf).join('_')}`

/** A "yes" reaches a household's other phones as an acknowledgement whose id starts with the question's. */
export const confirmationsOf = <Entry extends { id: string }>(questionId: string, acknowledgements: readonly Entry[]) =>
  acknowledgements.filter(({ id }) => id.startsWith(`${questionId}_`))

/** The verdict on this very pack: for the medicine that was picked, and with the letters that were confirmed. */
export function verdictOnPack<Known extends KnownVerdict>(
  known: Known,
  pack: WatchedPack,
  acknowledgements: readonly { id: string }[],
): Known {
  const picked = answerForProduct(known, pack.productId)
  const answered = withLettersAnswered(picked, quote => {
    const id = letterQuestionId(pack, quote)
    return confirmationsOf(id, acknowledgements).length > 0 || known.replies?.[id]
  })
  return answered === picked ? picked : { ...picked, ...answered }
}

/** What the person has yet to be told about this batch. */
export function verdictNews(known: KnownVerdict): PackWarning | 'lifted' | undefined {
  const warning = warningOf(known)
  return warning === known.told ? undefined : (warning ?? 'lifted')
}

export type VerdictHeadline = PackWarning | 'approved' | 'not_found' | 'no_recall'

/** A result's headline. It is "no recall" for a known medicine with no batch in the registry and no letter against it. */
export function headlineOf(answer: Judgement & Partial<CheckResult>): VerdictHeadline {
  const isUnknownBarcode = !!answer.gtin && answer.products?.length === 0
  const isClearOfLetters =
    answer.verdict === 'not_found' && !!answer.lettersAsOf && !answer.listsOtherBatches && !isUnknownBarcode
  return warningOf(answer) ?? (isClearOfLetters ? 'no_recall' : answer.verdict)
}

// The regulator publishes decisions every week, so a month of silence means that nobody has imported them.
const FRESH_FOR_DAYS = 30

/** Whether a withdrawal could be missing from this answer because the server's data is old, or absent altogether. */
export function hasStaleSources(answer: Judgement & Partial<CheckResult>, today: Day): boolean {
  const dates = compact([answer.registryAsOf, answer.lettersAsOf])
  return !withdrawalOf(answer) && (!dates.length || dates.some(day => daysBetween(day, today) > FRESH_FOR_DAYS))
}
