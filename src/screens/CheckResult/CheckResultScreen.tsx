import { hasStaleSources, headlineOf, warningOf } from '@sklyanka/core'
import { expiryOfCheck, isPackExpired, packOfCheck, productOfCheck } from '@/entities/pack-check'
import { LetterCards, VerdictEvidence } from '@/entities/verdict'
import { correctBatchOf, useLiveCheck, VerdictCard } from '@/features/check-pack'
import { askIfSamePack, usePackAtHome } from '@/features/scan-pack'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useCanEdit, useHousehold } from '@/shared/records'
import { useAccount } from '@/shared/session'
import {
  AlertCard,
  Button,
  Disclaimer,
  EmptyState,
  FactLine,
  IconButton,
  Row,
  Screen,
  showToast,
  Stack,
} from '@/shared/ui'

export function CheckResultScreen({ navigation, route }: ScreenProps<'CheckResult'>) {
  const t = useT()
  const account = useAccount()
  const format = useFormat()
  const { checkId, placeId } = route.params
  const { check, isUnanswered, isAsking, isRetrying, askAgain } = useLiveCheck(checkId)
  const canEdit = useCanEdit()
  const today = useToday()
  const household = useHousehold()
  const atHome = usePackAtHome(check && packOfCheck(check))
  const scanNext = {
    label: t('scan.result.next'),
    onPress: () => navigation.popTo('Scanner', { placeId }, { merge: true }),
  }

  if (!check)
    return (
      <Screen>
        <EmptyState icon='barcode-scan' title={t('scan.result.gone')} action={scanNext} />
      </Screen>
    )

  const { answer, answeredAt, gtin, batch, customName } = check
  const product = productOfCheck(check)
  const expiry = expiryOfCheck(check)
  const isWorrying = !!warningOf(answer) || isPackExpired(check, today)
  const isSound =
    !isWorrying && !isUnanswered && !!answer && answer.cautions.length === 0 && headlineOf(answer) !== 'not_found'
  // Beside a warning nothing is green, not even a button.
  const tone = isWorrying ? 'grey' : 'green'
  const handleCorrectBatch = async (corrected: string) =>
    navigation.setParams({ checkId: await correctBatchOf(account, check, corrected) })

  const handleAdd = async () => {
    if (answer?.products.length && !product) return showToast(t('scan.result.pickFirst'), { kind: 'info' })
    const pack = { gtin, batch, expiry, product, ...(!product && { customName }) }
    const reply = atHome ? await askIfSamePack(household, atHome, pack) : 'another'
    if (reply) navigation.navigate('ItemEdit', reply === 'same' ? { itemId: atHome?.item.id } : { pack, placeId })
  }

  const footer = (
    <Row>
      <Stack grow>
        <Button
          size='large'
          variant={isSound ? 'filled' : 'outlined'}
          tone={tone}
          label={t('scan.result.add')}
          disabled={!answer && !isUnanswered}
          onPress={handleAdd}
        />
      </Stack>
      <IconButton size={56} variant='tinted' tone={tone} icon='barcode-scan' {...scanNext} />
    </Row>
  )

  return (
    <Screen footer={canEdit ? footer : <Button size='large' tone={tone} icon='barcode-scan' {...scanNext} />}>
      <VerdictCard check={check} isUnanswered={isUnanswered} isAsking={isAsking} onCorrectBatch={handleCorrectBatch} />
      {isUnanswered && answeredAt && warningOf(answer) && (
        <AlertCard
          tone='blue'
          icon='cloud-off-outline'
          message={t('scan.result.fromPhone', { when: format.dateTime(answeredAt) })}
        />
      )}
      {isUnanswered && (
        <Button
          variant='outlined'
          tone={tone}
          icon='refresh'
          label={t('common.retry')}
          loading={isRetrying}
          onPress={askAgain}
        />
      )}
      {answer && hasStaleSources(answer, today) && (
        <AlertCard
          tone='amber'
          icon='database-clock-outline'
          title={t('scan.result.stale')}
          message={t('scan.result.staleText')}
        />
      )}
      {answer && <LetterCards pack={check} known={answer} />}
      {answer && <VerdictEvidence answer={answer} product={product} expiry={expiry} />}
      {product && (
        <Button
          variant='outlined'
          tone={tone}
          icon='book-open-page-variant-outline'
          label={t('scan.result.reference')}
          onPress={() => navigation.navigate('Monograph', { productId: product.id })}
        />
      )}
      {atHome && (
        <AlertCard
          tone='blue'
          icon='first-aid-kit'
          title={t('scan.result.atHome')}
          onPress={() => navigation.navigate('ItemEdit', { itemId: atHome.item.id })}
        />
      )}
      {answeredAt && !answer?.isFromList && (
        <FactLine icon='clock-outline' text={t('recall.watch.checked', { when: format.dateTime(answeredAt) })} />
      )}
      <Disclaimer />
    </Screen>
  )
}
