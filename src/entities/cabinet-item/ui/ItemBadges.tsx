import { daysBetween, withdrawalOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import type { ComponentProps } from 'react'
import { verdictLooks } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { Badge, Row } from '@/shared/ui'
import type { Standing } from '../model/use-standings'

interface ItemBadgesProps {
  standing: Standing
}

/** What needs the person's attention, most urgent first. Draws nothing for an item that is fine. */
export function ItemBadges({ standing: { item, known, expiry, lastDay, supply } }: ItemBadgesProps) {
  const t = useT()
  const today = useToday()
  const withdrawal = withdrawalOf(known)
  const count = daysBetween(today, lastDay ?? today)
  const daysLeft = count ? t('cabinet.card.expiresIn', { count }) : t('cabinet.card.expiresToday')

  const badges = compact<ComponentProps<typeof Badge> | false>([
    !!withdrawal && { label: t(`recall.verdicts.${withdrawal}`), ...verdictLooks[withdrawal] },
    expiry === 'expired' && { label: t('cabinet.card.expired'), tone: 'red', icon: 'calendar-remove' },
    expiry === 'expiring' && { label: daysLeft, tone: 'amber', icon: 'calendar-clock' },
    !!known?.cautions.length && { label: t('recall.cautionBadge'), tone: 'amber', icon: 'email-alert-outline' },
    supply !== 'enough' && { label: t(`cabinet.card.${supply}`), tone: supply === 'out' ? 'grey' : 'amber' },
    !!item.openedOn && { label: t('cabinet.card.opened'), tone: 'blue', variant: 'tinted' },
  ])
  if (!badges.length) return null

  return (
    <Row wrap gap='xs'>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  )
}
