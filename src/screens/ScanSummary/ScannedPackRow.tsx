import { effectiveExpiry, itemName } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { describeStrength, MedicineImage } from '@/entities/cabinet-item'
import { OutcomeBadges, type PackOutcome } from '@/features/scan-pack'
import { useFormat, useT } from '@/shared/i18n'
import { CompactRow, Stack, Text } from '@/shared/ui'

interface ScannedPackRowProps {
  outcome: PackOutcome
  onPress: () => void
}

export function ScannedPackRow({ outcome, onPress }: ScannedPackRowProps) {
  const t = useT()
  const format = useFormat()
  const { item } = outcome
  const lastDay = effectiveExpiry(item)
  const facts = compact([
    item.batch && t('scan.recent.batch', { batch: item.batch }),
    lastDay ? t('cabinet.card.untilBrief', { day: format.day(lastDay, 'dd.MM.yyyy') }) : t('cabinet.card.noExpiry'),
  ])
  return (
    <CompactRow
      leading={<MedicineImage medicine={item} size={44} />}
      title={itemName(item)}
      suffix={describeStrength(item)}
      onPress={onPress}
    >
      <Stack gap='xs'>
        <Text variant='small' tone='secondary'>
          {facts.join(' · ')}
        </Text>
        <OutcomeBadges outcome={outcome} />
      </Stack>
    </CompactRow>
  )
}
