import { type CheckResult, medicineOfProduct, printedGtin } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { MedicineLabel } from '@/entities/cabinet-item'
import { expiryOfCheck, isPackExpired, type PackCheck, productOfCheck } from '@/entities/pack-check'
import { looksMistyped, verdictLooks } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Divider, HeroCard, KeyValueRow, Text } from '@/shared/ui'
import { BatchRow } from './BatchRow'
import { ProductChoice } from './ProductChoice'
import { VerdictBanner } from './VerdictBanner'

function AnswerBanner({ verdict, statusDate, reason, cautions, isExpired }: CheckResult & { isExpired: boolean }) {
  const t = useT()
  const format = useFormat()
  const look = { ...verdictLooks[verdict], title: t(`recall.verdicts.${verdict}`) }
  // A caution may be this very pack's recall, and lies below the fold.
  if (verdict === 'approved' || verdict === 'not_found')
    return (
      <VerdictBanner
        {...look}
        minor={isExpired}
        text={t(`scan.result.summary.${cautions.length ? 'cautioned' : verdict}`)}
      />
    )
  return (
    <VerdictBanner
      {...look}
      text={statusDate && t(`recall.${verdict}.since`, { day: format.day(statusDate) })}
      reason={reason && t('recall.reason', { reason })}
    />
  )
}

interface VerdictCardProps {
  check: PackCheck
  /** The server was asked and gave no answer. */
  isUnanswered: boolean
  onCorrectBatch: (batch: string) => void
}

export function VerdictCard({ check, isUnanswered, onCorrectBatch }: VerdictCardProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const { answer } = check
  const product = productOfCheck(check)
  const expiry = expiryOfCheck(check)
  const isExpired = isPackExpired(check, today)

  const waitingBanner = isUnanswered ? (
    <VerdictBanner
      {...verdictLooks.pending}
      title={t('recall.verdicts.pending')}
      text={t('scan.result.summary.pending')}
    />
  ) : (
    <VerdictBanner tone='blue' title={t('scan.result.checking')} text={t('scan.result.checkingText')} />
  )
  const banners = (
    <>
      {expiry && isExpired && (
        <VerdictBanner
          tone='red'
          icon='calendar-remove'
          title={t('scan.result.expired')}
          text={t('scan.result.expiredOn', { day: format.day(expiry) })}
        />
      )}
      {answer ? <AnswerBanner {...answer} isExpired={isExpired} /> : waitingBanner}
    </>
  )

  return (
    <HeroCard banner={banners}>
      <ProductChoice check={check} />
      {product && answer?.products.length === 1 && <MedicineLabel medicine={medicineOfProduct(product)} />}
      {answer?.products.length === 0 && <Text variant='heading'>{t('scan.entry.unknown')}</Text>}
      <KeyValueRow
        label={t('scan.result.manufacturer')}
        value={compact([product?.manufacturer, product?.country]).join(', ')}
      />
      {!product && <KeyValueRow label={t('scan.entry.barcode')} value={printedGtin(check.gtin)} />}
      {!product && looksMistyped(check.gtin) && (
        <Text variant='label' tone='amber'>
          {t('scan.entry.checkDigit')}
        </Text>
      )}
      <BatchRow batch={check.batch} onCorrect={onCorrectBatch} />
      {!isExpired && <KeyValueRow label={t('scan.result.expiry')} value={expiry && format.day(expiry)} />}
      {(answer || isUnanswered) && (
        <>
          <Divider />
          <Text>{t(`scan.result.advice.${answer?.verdict ?? 'pending'}`)}</Text>
        </>
      )}
    </HeroCard>
  )
}
