import type { Caution } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, Text } from '@/shared/ui'
import { namePack } from '../model/word-news'

interface CautionsProps {
  cautions: readonly Caution[]
}

export function Cautions({ cautions }: CautionsProps) {
  const t = useT()
  const format = useFormat()
  return cautions.map(({ kind, tradeName, manufacturer, batch, action, reason, letterNumber, date }, index) => (
    <AlertCard key={index} tone='amber' icon='email-alert-outline' title={t(`recall.cautions.${kind}`)}>
      <Text variant='label'>{compact([namePack(tradeName, batch), manufacturer]).join(' · ')}</Text>
      <Text variant='small'>
        {letterNumber
          ? t('recall.cautions.numberedLetter', { number: letterNumber, day: format.day(date) })
          : t('recall.cautions.letter', { day: format.day(date) })}
        {`: ${reason?.includes(action) ? reason : compact([action, reason]).join('. ')}`}
      </Text>
      <Text variant='small'>{t('recall.cautions.advice')}</Text>
    </AlertCard>
  ))
}
