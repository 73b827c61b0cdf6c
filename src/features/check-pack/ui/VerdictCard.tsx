import { headlineOf, medicineOfProduct, printedGtin, warningOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { MedicineLabel } from '@/entities/cabinet-item'
import { expiryOfCheck, isPackExpired, type PackCheck, productOfCheck } from '@/entities/pack-check'
import { AnswerBanner, looksMistyped, VerdictBanner, verdictLooks } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Divider, HeroCard, KeyValueRow, Text } from '@/shared/ui'
import { BatchRow } from './BatchRow'
import { ProductChoice } from './ProductChoice'

interface CheckBannersProps {
  check: PackCheck
  /** The server was asked and has given no answer in good time. */
  isUnanswered: boolean
  isAsking: boolean
}

function CheckBanners({ check, isUnanswered, isAsking }: CheckBannersProps) {
  const t = useT()
  const format = useFormat()
  const { answer } = check
  const expiry = expiryOfCheck(check)
  const isExpired = isPackExpired(check, useToday())
  // An old all-clear must not lead the screen while a recall may be on its way.
  const isUnconfirmed = isUnanswered && !warningOf(answer)

  return (
    <>
      {expiry && isExpired && (
        <VerdictBanner
          tone='red'
          icon='calendar-remove'
          title={t('scan.result.expired')}
          text={t('scan.result.expiredOn', { day: format.day(expiry) })}
        />
      )}
      {isUnconfirmed && (
        <VerdictBanner
          {...verdictLooks.pending}
          minor={isExpired}
          title={
            answer
              ? t(isAsking ? 'scan.result.checkingAgain' : 'scan.result.notRefreshed')
              : t('recall.verdicts.pending')
          }
          text={answer ? t('scan.result.lastAnswer') : t('recall.summary.pending')}
        />
      )}
      {answer && <AnswerBanner answer={answer} minor={isExpired || isUnconfirmed} />}
      {!answer && !isUnanswered && (
        <VerdictBanner tone='blue' title={t('scan.result.checking')} text={t('scan.result.checkingText')} />
      )}
    </>
  )
}

interface VerdictCardProps extends CheckBannersProps {
  onCorrectBatch: (batch: string) => void
}

export function VerdictCard({ onCorrectBatch, ...state }: VerdictCardProps) {
  const t = useT()
  const { check, isUnanswered } = state
  const { answer } = check
  const product = productOfCheck(check)
  const isExpired = isPackExpired(check, useToday())
  const headline = answer ? headlineOf(answer) : 'pending'
  const situation = headline === 'no_recall' && !check.gtin ? 'byName' : headline

  return (
    <HeroCard banner={<CheckBanners {...state} />}>
      <ProductChoice check={check} />
      {product && answer?.products.length === 1 && <MedicineLabel medicine={medicineOfProduct(product)} />}
      {!answer?.products.length && (check.customName || answer) ? (
        <Text variant='heading'>{check.customName ?? t('scan.result.unknown')}</Text>
      ) : null}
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
      {(answer || isUnanswered) && (
        <>
          <Divider />
          <Text>{t(`recall.nextStep.${isExpired && !warningOf(answer) ? 'expired' : situation}`)}</Text>
        </>
      )}
    </HeroCard>
  )
}
