import { type CheckResult, hasStaleSources } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, FactLine, Text } from '@/shared/ui'

interface CheckSourcesProps {
  answer: CheckResult
  answeredAt: string | undefined
}

/** How fresh the answer and the data behind it are. */
export function CheckSources({ answer, answeredAt }: CheckSourcesProps) {
  const t = useT()
  const format = useFormat()
  const isStale = hasStaleSources(answer, useToday())
  const { registryAsOf, lettersAsOf } = answer
  const dates = compact([
    answeredAt && t('recall.watch.checked', { when: format.dateTime(answeredAt) }),
    registryAsOf ? t('scan.result.registryAsOf', { day: format.day(registryAsOf) }) : t('scan.result.noRegistry'),
    lettersAsOf && t('scan.result.lettersAsOf', { day: format.day(lettersAsOf) }),
  ]).join('\n')

  if (!isStale) return <FactLine icon='database-clock-outline' text={dates} />
  return (
    <AlertCard
      tone='amber'
      icon='database-clock-outline'
      title={t('scan.result.stale')}
      message={t('scan.result.staleText')}
    >
      <Text variant='small'>{dates}</Text>
    </AlertCard>
  )
}
