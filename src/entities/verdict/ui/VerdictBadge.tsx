import type { Verdict } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import type { Tone } from '@/shared/theme'
import { Badge, type IconName } from '@/shared/ui'

export const verdictLooks: Record<Verdict | 'pending', { tone: Tone; icon: IconName }> = {
  approved: { tone: 'green', icon: 'shield-check' },
  recalled: { tone: 'red', icon: 'alert-octagon' },
  suspended: { tone: 'amber', icon: 'pause-octagon' },
  not_found: { tone: 'grey', icon: 'help-circle' },
  pending: { tone: 'blue', icon: 'cloud-clock-outline' },
}

interface VerdictBadgeProps {
  verdict: Verdict | 'pending'
}

export function VerdictBadge({ verdict }: VerdictBadgeProps) {
  const t = useT()
  return <Badge label={t(`recall.verdicts.${verdict}`)} {...verdictLooks[verdict]} />
}
