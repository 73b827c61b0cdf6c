import { daysBetween, warningOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'
import { placeIcons } from '@/entities/place'
import { verdictLooks } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useRecord } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Badge, Row } from '@/shared/ui'
import type { FullItemState } from '../model/useItemStates'

interface ItemBadgesProps {
  itemState: FullItemState
  /** For a row of a list: slim, and with no icons. */
  brief?: boolean
}

/** What needs the person's attention, most urgent first, and the cabinet unless it is the main one. */
export function ItemBadges({ itemState: { item, known, expiry, lastDay, supply }, brief }: ItemBadgesProps) {
  const t = useT()
  const today = useToday()
  const { tints } = useTheme()
  const place = useRecord('places', item.placeId)
  const warning = warningOf(known)
  const count = daysBetween(today, lastDay ?? today)
  const daysLeft = count ? t('cabinet.card.expiresIn', { count }) : t('cabinet.card.expiresToday')

  const badges = compact<ComponentProps<typeof Badge> | false>([
    !!warning && { label: t(`recall.verdicts.${warning}`), ...verdictLooks[warning] },
    expiry === 'expired' && { label: t('cabinet.card.expired'), tone: 'red', icon: 'calendar-remove' },
    expiry === 'expiring' && { label: daysLeft, tone: 'amber', icon: 'calendar-clock', variant: 'tinted' },
    !warning &&
      !!known?.cautions.length && {
        label: t('recall.cautionBadge'),
        tone: 'blue',
        icon: 'email-outline',
        variant: 'tinted',
      },
    supply !== 'enough' && {
      label: t(`cabinet.card.${supply}`),
      tone: supply === 'out' ? 'red' : 'amber',
      icon: 'package-variant',
      variant: 'tinted',
    },
    !!item.openedOn && { label: t('cabinet.card.opened'), tone: 'blue', variant: 'tinted' },
    !!place && {
      label: place.name,
      icon: placeIcons[place.kind],
      swatch: tints[place.tint],
      variant: 'tinted',
      brief: true,
    },
  ])
  if (!badges.length) return null

  return (
    <Row wrap gap='xs' style={brief ? styles.inRow : styles.badges}>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} slim={brief} icon={brief ? undefined : badge.icon} />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ badges: { marginTop: 6 }, inRow: { maxWidth: '100%' } })
