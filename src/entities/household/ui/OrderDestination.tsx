import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { FactLine } from '@/shared/ui'
import { householdForOrders, householdLabel, useHouseholds } from '../model/households'

interface OrderDestinationProps {
  /** Absent for one that is yet to be placed. */
  order?: { householdId?: string }
}

/** Says whose cabinet the packs go to. Draws nothing for someone with one household. */
export function OrderDestination({ order }: OrderDestinationProps) {
  const t = useT()
  const account = useAccount()
  const households = useHouseholds()
  if (households.length < 2) return null
  const named = households.find(({ id, canEdit }) => id === order?.householdId && canEdit) ?? account.ownHousehold
  const name = householdLabel(order ? named : householdForOrders(account))
  return <FactLine icon='account-group-outline' text={t('sharing.orderGoesTo', { name })} />
}
