import { VerdictBadge } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { Badge, Row } from '@/shared/ui'
import type { PackOutcome } from '../model/usePackOutcome'

export function OutcomeBadges({ outcome: { verdict, isExpired } }: { outcome: PackOutcome }) {
  const t = useT()
  return (
    <Row wrap gap='xs'>
      {verdict === 'noBatch' ? (
        <Badge tone='grey' variant='tinted' icon='help-circle' label={t('scan.summary.noBatch')} />
      ) : (
        <VerdictBadge verdict={verdict} isExpired={isExpired} />
      )}
      {isExpired && <Badge tone='red' icon='calendar-remove' label={t('cabinet.card.expired')} />}
    </Row>
  )
}
