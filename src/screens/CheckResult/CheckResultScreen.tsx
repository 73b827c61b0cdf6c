import { packKey } from '@sklyanka/core'
import { expiryOfCheck, isPackExpired, productOfCheck } from '@/entities/pack-check'
import { Cautions, RecallWarning } from '@/entities/verdict'
import { CheckSources, correctBatchOf, useLiveCheck, VerdictCard } from '@/features/check-pack'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useRecords } from '@/shared/records'
import { useAccount } from '@/shared/session'
import { AlertCard, Button, Disclaimer, EmptyState, IconButton, Row, Screen, showToast, Stack } from '@/shared/ui'

export function CheckResultScreen({ navigation, route }: ScreenProps<'CheckResult'>) {
  const t = useT()
  const account = useAccount()
  const { checkId, placeId } = route.params
  const { check, isUnanswered, isAsking, askAgain } = useLiveCheck(checkId)
  const today = useToday()
  const items = useRecords('cabinet')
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

  const { answer, gtin, batch } = check
  const product = productOfCheck(check)
  const sameAtHome = items.find(item => packKey(item) === packKey(check))
  const handleCorrectBatch = async (corrected: string) =>
    navigation.setParams({ checkId: await correctBatchOf(account, check, corrected) })
  const handleAdd = () =>
    answer?.products.length && !product
      ? showToast(t('scan.result.pickFirst'), { kind: 'info' })
      : navigation.navigate('ItemEdit', { pack: { gtin, batch, expiry: expiryOfCheck(check), product }, placeId })

  const footer = (
    <Row>
      <Stack grow>
        <Button
          size='large'
          variant={answer?.verdict === 'approved' && !isPackExpired(check, today) ? 'filled' : 'outlined'}
          label={t('scan.result.add')}
          disabled={!answer && !isUnanswered}
          onPress={handleAdd}
        />
      </Stack>
      <IconButton size={56} variant='tinted' icon='barcode-scan' {...scanNext} />
    </Row>
  )

  return (
    <Screen footer={footer}>
      {answer && isUnanswered && (
        <AlertCard tone='blue' icon='cloud-off-outline' message={t('scan.result.notRefreshed')} />
      )}
      {!answer && isUnanswered && <RecallWarning standalone item={sameAtHome} />}
      <VerdictCard check={check} isUnanswered={isUnanswered} onCorrectBatch={handleCorrectBatch} />
      {!answer && isUnanswered && (
        <Button variant='outlined' icon='refresh' label={t('common.retry')} loading={isAsking} onPress={askAgain} />
      )}
      {answer && <Cautions cautions={answer.cautions} />}
      {product && (
        <Button
          variant='outlined'
          icon='book-open-page-variant-outline'
          label={t('scan.result.reference')}
          onPress={() => navigation.navigate('Monograph', { productId: product.id })}
        />
      )}
      {sameAtHome && (
        <AlertCard
          tone='blue'
          icon='first-aid-kit'
          title={t('scan.result.atHome')}
          onPress={() => navigation.navigate('ItemEdit', { itemId: sameAtHome.id })}
        />
      )}
      {answer && <CheckSources answer={answer} answeredAt={check.answeredAt} />}
      <Disclaimer />
    </Screen>
  )
}
