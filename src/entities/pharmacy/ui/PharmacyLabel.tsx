import { type Pharmacy, streetAddress } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { Icon, Row, Stack, Text, useLargeText } from '@/shared/ui'
import { distanceInWords } from '../model/wording'
import { HoursBadge } from './HoursBadge'

interface HoursAndDistanceProps {
  pharmacy: Pharmacy
  metres?: number
}

export function HoursAndDistance({ pharmacy, metres }: HoursAndDistanceProps) {
  return (
    <Row wrap>
      <HoursBadge pharmacy={pharmacy} />
      {metres !== undefined && (
        <Row gap='xs'>
          <Icon name='navigation-variant-outline' size={16} tone='secondary' />
          <Text variant='label'>{distanceInWords(metres)}</Text>
        </Row>
      )}
    </Row>
  )
}

interface PharmacyLabelProps extends HoursAndDistanceProps {
  /** Beside the name, in place of the chevron. Large text puts it above. */
  trailing?: ReactNode
}

export function PharmacyLabel({ pharmacy, metres, trailing }: PharmacyLabelProps) {
  const isLargeText = useLargeText()
  return (
    <Stack gap='sm'>
      {isLargeText && trailing}
      <Row align='flex-start'>
        <Stack grow gap='none'>
          <Text variant='strong' numberOfLines={3}>
            {pharmacy.name}
          </Text>
          <Text variant='small' tone='secondary' numberOfLines={3}>
            {streetAddress(pharmacy.address)}
          </Text>
        </Stack>
        {!isLargeText && (trailing ?? <Icon name='chevron-right' tone='secondary' />)}
      </Row>
      <HoursAndDistance pharmacy={pharmacy} metres={metres} />
    </Stack>
  )
}
