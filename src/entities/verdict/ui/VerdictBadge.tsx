import type { VerdictHeadline } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import type { Tone } from '@/shared/theme'
import { Badge, type IconName } from '@/shared/ui'

export const verdictLooks: Record<VerdictHeadline | 'pending', { tone: Tone; icon: IconName }> = {
  approved: { tone: 'green', icon: 'shield-check' },
  recalled: { tone: 'red', icon: 'alert-octagon' },
  suspended: { tone: 'amber', icon: 'pause-octagon' },
  counterfeit: { tone: 'amber', icon: 'shield-alert' },
  substandard: { tone: 'amber', icon: 'alert' },
  similar_batch: { tone: 'amber', icon: 'alert' },
  other_barcode: { tone: 'amber', icon: 'alert' },
  other_strength: { tone: 'amber', icon: 'alert' },
  similar_name: { tone: 'amber', icon: 'alert' },
  unknown_product: { tone: 'amber', icon: 'email-alert' },
  no_recall: { tone: 'grey', icon: 'text-box-check-outline' },
  not_found: { tone: 'grey', icon: 'help-circle' },
  pending: { tone: 'blue', icon: 'cloud-clock-outline' },
}

interface VerdictBadgeProps {
  verdict: VerdictHeadline | 'pending'
  /** An expired pack gets no reassuring badge. */
  isExpired?: boolean
}

export function VerdictBadge({ verdict, isExpired }: VerdictBadgeProps) {
  const t = useT()
  if (isExpired && (verdict === 'approved' || verdict === 'no_recall')) return null
  return (
    <Badge
      label={t(`recall.verdicts.${verdict}`)}
      variant={verdict === 'no_recall' ? 'tinted' : 'solid'}
      {...verdictLooks[verdict]}
    />
  )
}
