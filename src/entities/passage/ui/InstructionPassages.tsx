import { type MedicineFacts, medicinesOfPerson, quotableQueryOf } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useRecentDoses, useRecords } from '@/shared/records'
import { useAccount } from '@/shared/session'
import { FactLine, Stack, Text } from '@/shared/ui'
import { loadComparison } from '../model/comparison'
import { PassageList } from './PassageList'

interface InstructionPassagesProps {
  medicine: MedicineFacts
  personId: string | undefined
}

/** What the instructions say of this medicine beside the others that the person takes. Nothing if they take no other. */
export function InstructionPassages({ medicine, personId }: InstructionPassagesProps) {
  const t = useT()
  const account = useAccount()
  const sources = { schedules: useRecords('schedules'), items: useRecords('cabinet'), doses: useRecentDoses() }
  const others = medicinesOfPerson(sources, personId, useMoment()).filter(other => other !== medicine)
  const { data } = useQuery({
    queryKey: ['passages', account.id, [medicine, ...others].map(quotableQueryOf)],
    queryFn: () => loadComparison(account, others, medicine),
    gcTime: 0,
  })
  if (others.length === 0 || data === null) return null
  return (
    <Stack gap='sm' role='group' aria-label={t('reference.passages.title')}>
      <Text role='heading' variant='strong'>
        {t('reference.passages.title')}
      </Text>
      {data ? <PassageList comparison={data} /> : <FactLine icon='timer-sand' text={t('common.loading')} />}
    </Stack>
  )
}
