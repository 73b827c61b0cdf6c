import { describeChange } from '@/entities/record'
import { type UnsentChange, useHousehold } from '@/shared/records'
import { MenuRow } from '@/shared/ui'

interface UnsentRowProps {
  change: UnsentChange
}

export function UnsentRow({ change }: UnsentRowProps) {
  const household = useHousehold()
  const { icon, title, hint } = describeChange(household, change, change.since)
  return <MenuRow icon={icon} tone='grey' title={title} hint={hint} />
}
