import type { Pharmacy } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/shared/theme'
import { Icon, Row, Stack, Text, useLargeText } from '@/shared/ui'
import { distanceInWords, shortAddress, shortName } from '../model/wording'
import { HoursBadge } from './HoursBadge'

interface HoursAndDistanceProps {
  pharmacy: Pharmacy
  metres?: number
  /** Follows the distance. */
  children?: ReactNode
}

export function HoursAndDistance({ pharmacy, metres, children }: HoursAndDistanceProps) {
  return (
    <Row wrap style={styles.facts}>
      <HoursBadge pharmacy={pharmacy} />
      {metres !== undefined && (
        <Row gap='xs'>
          <Icon name='navigation-variant-outline' size={16} tone='secondary' />
          <Text variant='label'>{distanceInWords(metres)}</Text>
        </Row>
      )}
      {children}
    </Row>
  )
}

interface PharmacyLabelProps extends HoursAndDistanceProps {
  /** Beside the name, in place of the chevron. Large text puts it above. */
  trailing?: ReactNode
  /** Only the name and the address. */
  brief?: boolean
}

export function PharmacyLabel({ pharmacy, metres, trailing, brief, children }: PharmacyLabelProps) {
  const isLargeText = useLargeText()
  return (
    <Stack gap='xs' style={styles.label}>
      {isLargeText && trailing}
      <Row align='flex-start'>
        <Stack grow gap='none'>
          <Text variant='strong' numberOfLines={3}>
            {shortName(pharmacy)}
          </Text>
          <Text variant='small' tone='secondary' numberOfLines={3}>
            {shortAddress(pharmacy)}
          </Text>
        </Stack>
        {!isLargeText && (trailing ?? <Icon name='chevron-right' tone='secondary' />)}
      </Row>
      {!brief && (
        <HoursAndDistance pharmacy={pharmacy} metres={metres}>
          {children}
        </HoursAndDistance>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({ label: { minHeight: sizes.target }, facts: { rowGap: spacing.xs, columnGap: 12 } })
