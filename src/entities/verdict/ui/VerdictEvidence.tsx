import {
  type CheckResult,
  type Day,
  daysBetween,
  expiryStateOf,
  hasStaleSources,
  isSerious,
  type Product,
  warningOf,
} from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useToday } from '@/shared/clock'
import { t, useFormat, useT } from '@/shared/i18n'
import { useUser } from '@/shared/session'
import type { Tone } from '@/shared/theme'
import { Card, Icon, type IconName, Row, RowLabel, Stack, Text, useLargeText } from '@/shared/ui'
import { verdictLooks } from './VerdictBadge'

interface Fact {
  tone: Tone
  title: string
  hint?: string
}

type WordDay = (day: Day) => string

const icons: Record<Tone, IconName> = {
  green: 'check-circle',
  red: 'alert-octagon',
  amber: 'alert',
  grey: 'minus-circle-outline',
  blue: 'information-outline',
}

function registrationFact({ gtin, products }: CheckResult, product: Product | undefined): Fact | undefined {
  if (gtin && products.length === 0)
    return { tone: 'grey', title: t('recall.evidence.unknown'), hint: t('recall.evidence.unknownHint') }
  if (!product) return undefined
  if (product.isRegistered === false)
    return { tone: 'amber', title: t('recall.evidence.lapsed'), hint: t('recall.evidence.lapsedHint') }
  return {
    tone: 'green',
    title: t(product.isRegistered ? 'recall.evidence.registered' : 'recall.evidence.catalogued'),
    hint: product.regNumber && t('recall.evidence.regNumber', { number: product.regNumber }),
  }
}

function lettersFact({ letters = [], cautions, lettersAsOf }: CheckResult, wordDay: WordDay): Fact {
  if (!lettersAsOf) return { tone: 'grey', title: t('recall.evidence.noLetters') }
  const hint = t('recall.evidence.lettersAsOf', { day: wordDay(lettersAsOf) })
  const mentions = cautions.filter(caution => !caution.inRegistry)
  if (letters[0])
    return { tone: letters[0].outcome === 'recalled' ? 'red' : 'amber', title: t('recall.evidence.named'), hint }
  const kind = mentions.find(isSerious)?.kind
  if (kind)
    return {
      tone: 'amber',
      title: t(kind === 'counterfeit' || kind === 'substandard' ? 'recall.evidence.named' : 'recall.evidence.alike'),
      hint,
    }
  if (mentions.length > 0) return { tone: 'blue', title: t('recall.evidence.mentioned'), hint }
  return { tone: 'green', title: t('recall.evidence.notNamed'), hint }
}

function registryFact(answer: CheckResult, wordDay: WordDay): Fact {
  const status = answer.letters ? (answer.registryStatus ?? 'not_found') : answer.verdict
  const asOf = answer.registryAsOf && t('recall.evidence.registryAsOf', { day: wordDay(answer.registryAsOf) })
  const lack =
    status === 'not_found' && t(answer.listsOtherBatches ? 'recall.evidence.listsOthers' : 'recall.evidence.listsNone')
  return {
    tone: verdictLooks[status].tone,
    title: t(`recall.evidence.registry.${status}`),
    hint: compact([lack, asOf]).join('\n'),
  }
}

function expiryFact(expiry: Day | undefined, today: Day, warnDays: number | undefined, wordDay: WordDay): Fact {
  if (!expiry) return { tone: 'grey', title: t('recall.evidence.noExpiry') }
  const [state, day, count] = [expiryStateOf({ expiry }, today, warnDays), wordDay(expiry), daysBetween(today, expiry)]
  if (state === 'expired') return { tone: 'red', title: t('recall.evidence.expired', { day }) }
  const title = t('recall.evidence.goodUntil', { day })
  if (state === 'good') return { tone: 'green', title }
  return { tone: 'amber', title, hint: count ? t('cabinet.card.expiresIn', { count }) : t('cabinet.card.expiresToday') }
}

interface VerdictEvidenceProps {
  answer: CheckResult & { isFromList?: boolean }
  product: Product | undefined
  expiry: Day | undefined
}

/** What each source says about a pack, and as of when. */
export function VerdictEvidence({ answer, product, expiry }: VerdictEvidenceProps) {
  const title = useT()('recall.evidence.title')
  const format = useFormat()
  const today = useToday()
  const isLargeText = useLargeText()
  const facts = compact([
    registrationFact(answer, product),
    lettersFact(answer, format.day),
    // The registry goes by barcode, and the phone's list has none of its approvals.
    !!answer.gtin && !answer.isFromList && registryFact(answer, format.day),
    expiryFact(expiry, today, useUser()?.expiryWarnDays, format.day),
  ])
  const mayBeGreen = !warningOf(answer) && !hasStaleSources(answer, today) && facts.every(({ tone }) => tone !== 'red')

  return (
    <Card role='region' aria-label={title}>
      <Stack>
        <Text role='heading' variant='heading'>
          {title}
        </Text>
        {facts.map(({ tone, ...label }) => (
          <Row key={label.title} align='flex-start'>
            {!isLargeText && (
              <Icon name={icons[tone]} size={22} tone={tone === 'green' && !mayBeGreen ? 'grey' : tone} />
            )}
            <RowLabel {...label} tone={tone === 'red' || tone === 'amber' ? tone : undefined} />
          </Row>
        ))}
      </Stack>
    </Card>
  )
}
