import type { DoseDraft } from '@sklyanka/core'
import { useHousehold } from '@/shared/records'
import { Text } from '@/shared/ui'
import { giverInWords, usePeople } from '../model/label'

export function GivenBy({ dose }: { dose: DoseDraft }) {
  usePeople()
  const giver = giverInWords(useHousehold(), dose)
  if (!giver) return null
  return (
    <Text variant='small' tone='secondary' numberOfLines={2}>
      {giver}
    </Text>
  )
}
