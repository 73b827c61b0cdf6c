import type { UnsentChange } from '@/shared/records'
import { MenuRow } from '@/shared/ui'
import { describeChange } from '../model/describe-change'

interface UnsentRowProps {
  change: UnsentChange
}

export function UnsentRow({ change }: UnsentRowProps) {
  const { icon, title, hint } = describeChange(change, change.since)
  return <MenuRow icon={icon} tone='grey' title={title} hint={hint} />
}
