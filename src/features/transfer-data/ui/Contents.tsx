import type { RecordKind } from '@sklyanka/core'
import { useFormat, useT } from '@/shared/i18n'
import { Row, Stack, Text } from '@/shared/ui'

/** Marks of warnings that were read travel too, but nobody thinks of them as records. */
export const SHOWN_KINDS = [
  'cabinet',
  'schedules',
  'doses',
  'limits',
  'readings',
  'readingReminders',
  'prescriptions',
  'people',
  'places',
  'purchases',
] as const

interface ContentsProps {
  counts: Record<RecordKind, number>
  photoCount: number
}

export function Contents({ counts, photoCount }: ContentsProps) {
  const t = useT()
  const format = useFormat()
  const all = { ...counts, photos: photoCount }
  const present = [...SHOWN_KINDS, 'photos' as const].filter(kind => all[kind] > 0)
  if (present.length === 0) return null
  return (
    <Stack gap='xs'>
      {present.map(kind => (
        <Row key={kind}>
          <Stack grow>
            <Text variant='small' tone='secondary'>
              {t(`transfer.contents.${kind}`)}
            </Text>
          </Stack>
          <Text variant='strong'>{format.number(all[kind])}</Text>
        </Row>
      ))}
    </Stack>
  )
}
