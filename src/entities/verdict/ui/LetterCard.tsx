import {
  type Caution,
  type LetterQuote,
  readableForm,
  readableMaker,
  readableName,
  readableStrength,
} from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import type { ReactNode } from 'react'
import { Linking } from 'react-native'
import { useFormat, useT } from '@/shared/i18n'
import type { Tone } from '@/shared/theme'
import { Button, Card, Divider, KeyValueRow, showToast, Stack, Text } from '@/shared/ui'
import { wordLetterReason, wordRegistryReason } from '../model/word-reason'

interface LetterCardProps {
  quote: LetterQuote & Pick<Caution, 'inRegistry'>
  tone: Tone
  /** Why the letter is shown, where it does not plainly apply. */
  note?: string
  children?: ReactNode
}

/** A row of a regulator's letter, to be compared with the pack in hand. */
export function LetterCard({ quote, tone, note, children }: LetterCardProps) {
  const t = useT()
  const format = useFormat()
  const { letterNumber: number, link, inRegistry, outcome } = quote
  const day = format.day(quote.date)
  const reason = inRegistry ? quote.reason && wordRegistryReason(quote.reason) : wordLetterReason(quote)
  const isWithdrawal = outcome === 'recalled' || outcome === 'suspended'
  const handleOpen = (url: string) =>
    Linking.openURL(url).catch(() => showToast(t('recall.letter.notOpened'), { kind: 'error' }))

  return (
    <Card tone={tone === 'grey' ? undefined : tone}>
      <Stack gap='sm'>
        <Stack gap='none'>
          <Text variant='strong' tone={tone === 'grey' ? 'text' : tone} maxFontSizeMultiplier={1.8}>
            {t(inRegistry ? 'recall.letter.registryRow' : 'recall.letter.title')}
          </Text>
          <Text variant='small' tone='secondary'>
            {number ? t('recall.letter.numbered', { number, day }) : day}
          </Text>
        </Stack>
        {note ? <Text variant='strong'>{note}</Text> : null}
        {reason ? <Text>{`${upperFirst(reason)}.`}</Text> : null}
        <Divider />
        <KeyValueRow label={t('recall.letter.medicine')} value={readableName(quote.tradeName)} />
        <KeyValueRow label={t('recall.letter.form')} value={readableStrength(readableForm(quote.form ?? ''))} />
        <KeyValueRow label={t('recall.letter.maker')} value={readableMaker(quote.manufacturer ?? '')} />
        <KeyValueRow label={t('recall.letter.batch')} value={quote.batches ?? quote.batch} />
        <KeyValueRow
          label={t('recall.letter.decision')}
          value={outcome ? t(`recall.letter.decisions.${isWithdrawal ? outcome : 'none'}`) : quote.action}
        />
        {children}
        {link?.startsWith('https://') && (
          <Button
            variant='text'
            tone='blue'
            icon='open-in-new'
            label={t('recall.letter.open')}
            onPress={() => handleOpen(link)}
          />
        )}
      </Stack>
    </Card>
  )
}
